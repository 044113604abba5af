/** Under this key, changed fields carry the values that their form began with. */
export const SEEN = Symbol('seen');

/**
 * What a form changed. Saving only this keeps a colleague's edit to another field, and one to the
 * same field that arrived while the form was open is announced.
 */
export function changedFields<Fields extends object>(opened: Fields | undefined, edited: Fields) {
  const before = (name: string) => opened?.[name as keyof Fields];
  const changed = Object.entries(edited).filter(([name, value]) => before(name) !== value);
  const seen = Object.fromEntries(changed.map(([name]) => [name, before(name)]));
  return { ...(Object.fromEntries(changed) as Partial<Fields>), [SEEN]: seen } as Partial<Fields>;
}
