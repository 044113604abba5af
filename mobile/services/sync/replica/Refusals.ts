import {
  fieldsIn,
  hasChildren,
  isDeleted,
  mergeFields,
  parentIdOf,
  sameValue,
  type Change,
  type Fields,
  type Row,
} from '@repair-record/core';
import type { Entry } from '../../storage/types';
import { conflictsOf } from './conflicts';
import { KEYS, parsed } from './storedFormat';
import type { Answer, Refusal, RefusalReason } from './types';
import type { Writer } from './Writer';

/** Whether the server's row has all that the refusal keeps, so that nothing is left to choose. */
function isMoot({ change: { entity, payload, resent } }: Refusal, row: Row): boolean {
  if (row.deletedWith) return false;
  const fields = fieldsIn(entity, payload);
  if (resent) return mergeFields(row, payload as Row, fields) === row;
  return fields.every((field) => sameValue((payload as Fields)[field], (row as Fields)[field]));
}

function isWorthListing({ change: { entity, payload, resent }, reason, row }: Refusal) {
  // A lost type is for an administrator to resend.
  if (!isDeleted(payload)) return !(resent && reason === 'admin-only');
  // A row that the server has would otherwise come back with its parent.
  const outlasts = !resent && !payload.createdAt && (!hasChildren(entity) || !!row?.deletedWith);
  return reason === 'work-arrived' || (reason === 'parent-deleted' && outlasts);
}

/** The work that the server did not keep. It stays listed until it is dealt with. */
export class Refusals {
  /** By row, then by stored key. */
  private readonly byRow = new Map<string, Map<string, Refusal>>();
  private cachedList: readonly Refusal[] | undefined;

  constructor(
    stored: readonly Entry[],
    private readonly writer: Writer,
  ) {
    for (const [key, text] of stored) {
      const refusal = parsed<Refusal>(text);
      if (refusal) this.remember(key, refusal);
    }
  }

  list(): readonly Refusal[] {
    return (this.cachedList ??= [...this.byRow.values()].flatMap((own) => [...own.values()]));
  }

  /** Several edits of a row that were refused for one reason make one entry. */
  addRefused(change: Change, given: RefusalReason, row: Row | undefined): void {
    const { entity, payload, base } = change;
    const parents = this.byRow.get(parentIdOf(entity, payload) ?? '')?.values() ?? [];
    const waitsForParent = [...parents].some(({ reason }) => reason === 'parent-deleted');
    const reason = given === 'not-found' && waitsForParent ? 'parent-deleted' : given;
    const earlier = this.get(payload.id, reason)?.change;
    const joined = {
      ...change,
      payload: { ...earlier?.payload, ...payload },
      base: base && { ...base, ...earlier?.base },
    } as Change;
    const refusal = { change: joined, reason, row };
    if (isWorthListing(refusal)) this.set(payload.id, reason, refusal);
  }

  addMerged(answer: Answer): void {
    const { entity, payload, resent } = answer.change;
    // The member's own later value takes the place of one that lost.
    for (const field of resent ? [] : fieldsIn(entity, payload))
      this.set(payload.id, field, undefined);
    for (const [name, refusal] of conflictsOf(answer)) this.set(payload.id, name, refusal);
  }

  /** For a version of a row that has just come from the server. */
  dropMoot(row: Row): void {
    for (const [key, refusal] of this.byRow.get(row.id) ?? []) {
      if (isMoot(refusal, row)) this.forget(row.id, key);
    }
  }

  dismiss(refusal: Refusal): void {
    const { id } = refusal.change.payload;
    for (const [key, listed] of this.byRow.get(id) ?? [])
      if (listed === refusal) this.forget(id, key);
  }

  /** Drops what another browser tab has dealt with. */
  async dropForeignDismissals(): Promise<void> {
    if (this.byRow.size === 0) return;
    await this.writer.read(KEYS.refused, (stored) => {
      for (const [rowId, own] of this.byRow) {
        for (const key of own.keys()) if (!stored.has(key)) this.forget(rowId, key);
      }
    });
  }

  private get(rowId: string, name: string): Refusal | undefined {
    return this.byRow.get(rowId)?.get(`${KEYS.refused}${rowId}/${name}`);
  }

  private set(rowId: string, name: string, refusal: Refusal | undefined): void {
    const key = `${KEYS.refused}${rowId}/${name}`;
    if (!refusal) return this.forget(rowId, key);
    this.remember(key, refusal);
    this.writer.set(key, refusal);
  }

  private remember(key: string, refusal: Refusal): void {
    const { id } = refusal.change.payload;
    this.byRow.set(id, (this.byRow.get(id) ?? new Map()).set(key, refusal));
    this.cachedList = undefined;
  }

  private forget(rowId: string, key: string): void {
    const own = this.byRow.get(rowId);
    if (!own?.delete(key)) return;
    if (own.size === 0) this.byRow.delete(rowId);
    this.writer.set(key, undefined);
    this.cachedList = undefined;
  }
}
