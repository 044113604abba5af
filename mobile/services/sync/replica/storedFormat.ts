import type { PulledRow } from '@repair-record/core';
import { StorageError } from '../../storage/StorageError';
import type { KeyValueStore } from '../../storage/types';
import type { Chunk } from './ServerRows';
import type { Position, Queued, Refusal } from './types';

/** The first migration turns format 1 into format 2, and so on. Each must be safe to repeat. */
const MIGRATIONS: readonly ((store: KeyValueStore) => Promise<void>)[] = [];
export const FORMAT = MIGRATIONS.length + 1;

export const KEYS = {
  format: 'format',
  position: 'position',
  revision: 'revision',
  lastSyncedAt: 'lastSyncedAt',
  rows: 'rows/',
  outbox: 'outbox/',
  refused: 'refused/',
} as const;

export interface StoredPosition extends Position {
  rowCount: number;
}

export interface Contents {
  chunks: Chunk[];
  position: StoredPosition | undefined;
  revision: string | null;
  lastSyncedAt: string | null;
  outbox: Queued[];
  refused: Refusal[];
  /** Unsent changes that cannot be read. They are left as they are. */
  damagedCount: number;
}

export function parsed<Value>(text: string | null | undefined): Value | undefined {
  try {
    return (JSON.parse(text ?? '') as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}

async function migrate(store: KeyValueStore): Promise<void> {
  const [entry] = await store.read([KEYS.format]);
  const format = Number(entry?.[1] ?? FORMAT);
  if (format > FORMAT) throw new StorageError('app-too-old');
  for (const [done, migration] of MIGRATIONS.slice(format - 1).entries()) {
    await migration(store);
    await store.write([[[KEYS.format, String(format + done + 1)]]]);
  }
}

export async function readContents(store: KeyValueStore): Promise<Contents> {
  await migrate(store);
  // Read first: if another tab writes during the rest, this one finds its revision out of date.
  const head = new Map(await store.read([KEYS.revision, KEYS.position, KEYS.lastSyncedAt]));
  const outbox = (await store.readAll(KEYS.outbox)).map(([, text]) => parsed<Queued>(text));
  return {
    revision: head.get(KEYS.revision) ?? null,
    position: parsed(head.get(KEYS.position)),
    lastSyncedAt: parsed<string>(head.get(KEYS.lastSyncedAt)) ?? null,
    outbox: outbox.filter((change) => change !== undefined),
    damagedCount: outbox.filter((change) => change === undefined).length,
    refused: (await store.readAll(KEYS.refused)).flatMap(([, text]) => parsed<Refusal>(text) ?? []),
    chunks: (await store.readAll(KEYS.rows)).map(([key, text]) => ({
      number: Number(key.slice(KEYS.rows.length)),
      rows: parsed<PulledRow[]>(text) ?? [],
    })),
  };
}
