export const KEYS = {
  format: 'format',
  lastSyncedAt: 'lastSyncedAt',
  authors: 'authors',
  rows: 'rows/',
  opened: 'opened/',
  outbox: 'outbox/',
  refused: 'refused/',
} as const;

/** Summaries are kept among the company's rows, under this name in place of an entity. */
export const SUMMARY = 'summary';

export function parsed<Value>(text: string | null | undefined): Value | undefined {
  try {
    return (JSON.parse(text ?? '') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}
