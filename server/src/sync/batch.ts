import {
  ENTITIES,
  idField,
  type Entity,
  type Fields,
  type Member,
  type RejectionReason,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import type { Database } from '../db/tables';
import { describeIssue } from '../http/apiError';
import { readRow, type StoredRow } from './records';

export const changeSchema = v.object({
  entity: v.picklist(ENTITIES),
  payload: v.looseObject({ id: idField }),
  base: v.optional(v.looseObject({})),
  counted: v.optional(v.object({ plots: v.number(), cursor: v.optional(v.string(), '') })),
  resent: v.optional(v.boolean(), false),
});
export type IncomingChange = v.InferOutput<typeof changeSchema>;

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

/** A field that names another row is called after that row's entity. */
const ID_FIELDS = ['id', ...ENTITIES.map((entity) => `${entity}Id`)];

/** Consecutive changes to one entity, with the rows that they name read beforehand. */
export class Batch {
  readonly now = Date.now();
  readonly written = new Map<string, StoredRow>();
  private readonly held = new Map<string, { entity: Entity; row: StoredRow }>();
  private memberIds: Set<string> | undefined;

  constructor(
    readonly tx: Database,
    readonly member: Member,
    readonly epoch: string,
  ) {}

  async load(payloads: Fields[]): Promise<void> {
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
    const found = records.map(({ entity, body }) => ({ entity, row: readRow(entity, body) }));
    for (const held of found) this.held.set(held.row.id, held);
    // A change need not repeat its row's parents.
    await this.load(found.map(({ row }) => row));
  }

  /** Refuses an id that another company, or another kind of row, has. */
  find<E extends Entity>(entity: E, id: string): StoredRow<E> | undefined {
    const { companyId } = this.member;
    const held = this.held.get(id);
    if (
      id === companyId ||
      (held && (held.entity !== entity || held.row.companyId !== companyId))
    ) {
      throw new Rejection('not-found');
    }
    return held?.row as StoredRow<E> | undefined;
  }

  require<E extends Entity>(entity: E, id: string): StoredRow<E> {
    const row = this.find(entity, id);
    if (!row) throw new Rejection('not-found');
    return row;
  }

  async isColleague(memberId: string): Promise<boolean> {
    if (!this.memberIds) {
      const members = this.tx.selectFrom('members').select('id');
      const found = await members.where('companyId', '=', this.member.companyId).execute();
      this.memberIds = new Set(found.map(({ id }) => id));
    }
    return this.memberIds.has(memberId);
  }

  write(entity: Entity, row: Row): StoredRow {
    const stored = { ...row, companyId: this.member.companyId };
    this.held.set(row.id, { entity, row: stored });
    this.written.set(row.id, stored);
    return stored;
  }
}
