import {
  COMPANY,
  hasChildren,
  isDeleted,
  parentIdOf,
  seqOf,
  withDefaults,
  type Entity,
  type PulledRow,
  type Row,
  type Summary,
} from '@repair-record/core';
import { StorageError } from '../../storage/StorageError';
import type { Entry, KeyValueStore } from '../../storage/types';
import { changeFor } from './changeFor';
import { pack } from './chunks';
import { KEYS, parsed, SUMMARY } from './storedFormat';
import type { Queued, Stored } from './types';

export interface Surroundings {
  store: KeyValueStore;
  now: () => number;
  newId: () => string;
}

function summarise(id: string, rows: readonly PulledRow[]): Stored {
  // The server's own summaries come with the next pull, and replace this one.
  const summary: Summary = { id, seq: 0, updatedAt: '', plots: {} };
  for (const { entity, payload } of rows) {
    if (payload.updatedAt > summary.updatedAt) summary.updatedAt = payload.updatedAt;
    if (entity !== 'plot' || payload.deleted) continue;
    const byType = (summary.plots[payload.drawingId] ??= {});
    byType[payload.repairTypeId] = (byType[payload.repairTypeId] ?? 0) + 1;
  }
  return { entity: SUMMARY, payload: summary };
}

/** Format 1 sent a plot whole, and no change said what its author had seen. */
function narrowChanges(queued: Queued[], rows: readonly PulledRow[], cursor: string): Entry[] {
  const latest = new Map(
    rows.map(({ entity, payload }) => [payload.id, { entity, row: withDefaults(entity, payload) }]),
  );
  const isIn = (id: string, entity: Entity, row: Row): boolean => {
    const parent = latest.get(parentIdOf(entity, row) ?? '');
    return !isDeleted(row) && (row.id === id || (!!parent && isIn(id, parent.entity, parent.row)));
  };
  const plotsIn = (id: string) =>
    [...latest.values()].filter(({ entity, row }) => entity === 'plot' && isIn(id, entity, row));

  return queued
    .sort((a, b) => a.order - b.order)
    .map((change): Entry => {
      const { entity, payload, resent } = change;
      const before = latest.get(payload.id)?.row;
      const narrowed = resent
        ? change
        : changeFor(entity, payload, before, Date.parse(payload.updatedAt ?? '') || 0);
      const counted =
        hasChildren(entity) && isDeleted(payload) && !resent
          ? { plots: plotsIn(payload.id).length, cursor }
          : undefined;
      latest.set(payload.id, { entity, row: withDefaults(entity, { ...before, ...payload }) });
      const text = narrowed ? JSON.stringify({ ...change, ...narrowed, counted }) : null;
      return [KEYS.outbox + change.id, text];
    });
}

/** Format 1 held the whole company under one cursor. Every property counts as just opened. */
async function splitByProperty({ store, now, newId }: Surroundings): Promise<Entry[]> {
  const chunks = await store.readAll(KEYS.rows);
  const rows = chunks.flatMap(([, text]) => parsed<PulledRow[]>(text) ?? []);
  const [[, text]] = await store.read(['position']);
  const position = parsed<{
    cursor: string;
    epoch?: string;
    downloaded: boolean;
    rowCount: number;
  }>(text);
  const epoch = position?.epoch ?? '';
  const isWhole = position !== undefined && rows.length >= position.rowCount;
  const done = isWhole && position.downloaded;
  const to = done ? seqOf(position.cursor, epoch) : 0;

  const propertyOf = new Map(
    rows.flatMap(({ entity, payload }) =>
      entity === 'drawing' ? [[payload.id, payload.propertyId]] : [],
    ),
  );
  const company: Stored[] = [];
  const byProperty = new Map<string, PulledRow[]>();
  for (const row of rows) {
    if (row.entity !== 'plot' && row.entity !== 'settlementItem') {
      company.push(row);
      continue;
    }
    const id =
      row.entity === 'plot' ? propertyOf.get(row.payload.drawingId) : row.payload.propertyId;
    if (id && !byProperty.get(id)?.push(row)) byProperty.set(id, [row]);
  }
  for (const [id, own] of byProperty) company.push(summarise(id, own));
  const queued = (await store.readAll(KEYS.outbox)).flatMap(
    ([, each]) => parsed<Queued>(each) ?? [],
  );
  return [
    ...narrowChanges(queued, rows, position?.cursor ?? ''),
    ...['position', 'revision', ...chunks.map(([key]) => key)].map((key): Entry => [key, null]),
    ...pack(company, { scope: COMPANY, epoch, from: 0, to: 0, done }, newId),
    ...[...byProperty].flatMap(([scope, own]): Entry[] => [
      ...pack(own, { scope, epoch, from: 0, to, done }, newId),
      [KEYS.opened + scope, String(now())],
    ]),
  ];
}

/** The first gives the writes that turn format 1 into format 2, and so on. */
const MIGRATIONS = [splitByProperty];
const FORMAT = MIGRATIONS.length + 1;

/** Each migration is one write. Resolves with the entry for a store that is new. */
export async function migrate(surroundings: Surroundings): Promise<Entry | undefined> {
  const { store } = surroundings;
  for (;;) {
    const [entry] = await store.read([KEYS.format]);
    if (entry[1] === null) return [KEYS.format, String(FORMAT)];
    const format = Number(entry[1]);
    if (format === FORMAT) return undefined;
    if (format > FORMAT) throw new StorageError('app-too-old');
    const writes = await MIGRATIONS[format - 1](surroundings);
    // Nothing is written if another browser tab has been quicker.
    await store.write([...writes, [KEYS.format, String(format + 1)]], entry);
  }
}
