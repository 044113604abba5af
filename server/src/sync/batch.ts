import {
  idField,
  type Entity,
  type Member,
  type RejectionReason,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import type { Database } from '../db/tables';
import { describeIssue } from '../http/apiError';
import type { StoredRow } from './records';

export const changeSchema = v.object({
  payload: v.looseObject({ id: idField }),
  resent: v.optional(v.boolean(), false),
});
export type IncomingChange = v.InferOutput<typeof changeSchema>;

/** What a rule decides for a change that it does not refuse. */
export interface Verdict<E extends Entity = Entity> {
  status: 'applied' | 'superseded';
  row: Row<E>;
}

/** Refuses one change. The others in the push go on. */
export class Rejection extends Error {
  constructor(
    readonly reason: RejectionReason,
    readonly detail?: string,
  ) {
    super(reason);
  }
}

export function parseOrReject<S extends v.GenericSchema>(
  schema: S,
  input: unknown,
): v.InferOutput<S> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (!parsed.success) throw new Rejection('invalid', describeIssue(parsed.issues[0]));
  return parsed.output;
}

const ID_FIELDS = ['id', 'propertyId', 'drawingId', 'repairTypeId'];

/** Consecutive changes to one entity, with the rows that they name read beforehand. */
export class Batch {
  readonly now = Date.now();
  readonly written = new Map<string, StoredRow>();
  private readonly held = new Map<string, { entity: Entity; row: StoredRow }>();

  constructor(
    readonly tx: Database,
    readonly member: Member,
  ) {}

  async load(payloads: Record<string, unknown>[]): Promise<void> {
    const named = new Set(payloads.flatMap((payload) => ID_FIELDS.map((field) => payload[field])));
    const ids = [...named]
      .filter((id) => v.is(idField, id))
      .map((id) => id.toLowerCase())
      .filter((id) => !this.held.has(id));
    if (ids.length === 0) return;
    const records = await this.tx
      .selectFrom('records')
      .select(['entity', 'body'])
      .where('id', 'in', ids)
      .execute();
    const found = records.map(({ entity, body }) => ({ entity, row: JSON.parse(body) }));
    for (const held of found) this.held.set(held.row.id, held);
    // A change need not repeat its row's parents.
    await this.load(found.map(({ row }) => row));
  }

  /** Refuses an id that another company, or another kind of row, has. */
  find<E extends Entity>(entity: E, id: string): StoredRow<E> | undefined {
    const held = this.held.get(id);
    if (held && (held.entity !== entity || held.row.companyId !== this.member.companyId)) {
      throw new Rejection('not-found');
    }
    return held?.row as StoredRow<E> | undefined;
  }

  require<E extends Entity>(entity: E, id: string): StoredRow<E> {
    const row = this.find(entity, id);
    if (!row) throw new Rejection('not-found');
    return row;
  }

  write(entity: Entity, row: Row): StoredRow {
    const { companyId, id: memberId } = this.member;
    const stored = {
      ...row,
      companyId,
      createdBy: this.find(entity, row.id)?.createdBy ?? memberId,
    };
    this.held.set(row.id, { entity, row: stored });
    this.written.set(row.id, stored);
    return stored;
  }
}
