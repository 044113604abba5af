/** Writes the stack alone: an error's other fields can hold a query's values or a password. */
export function logError(doing: string, error: unknown): void {
  const cause = error instanceof Error ? error.stack : String(error);
  console.error(`${new Date().toISOString()} ${doing}: ${cause}`);
}
