/** What a form changed. Sending only this keeps a colleague's edit to another field. */
export const changedFields = <Fields extends object>(opened: Fields | undefined, edited: Fields) =>
  Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => opened?.[name as keyof Fields] !== value),
  ) as Partial<Fields>;
