/** Under this key, changed fields carry the row that their form began with. */
export const SEEN = Symbol('seen');

/**
 * What a form changed. Saving only this keeps a colleague's edit to another field, and one to the
 * same field that arrived while the form was open is announced.
 */
export function changedFields<Fields extends object>(opened: Fields | undefined, edited: Fields) {
  const changed = Object.entries(edited).filter(
    ([name, value]) => opened?.[name as keyof Fields] !== value,
  );
  return { ...(Object.fromEntries(changed) as Partial<Fields>), [SEEN]: opened } as Partial<Fields>;
}
