import {
  COMPANY,
  ENTITIES,
  ENTITY_TABLE,
  hasChildren,
  isDeleted,
  isEntity,
  seqOf,
  type Change,
  type Entity,
  type Fields,
  type PullReply,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import { ApiError } from '../../api/ApiError';
import { NO_STRETCH } from './chunks';
import { lookupIn, lostRows, resendOrder, type RowLookup } from './lostRows';
import type { Outbox } from './Outbox';
import type { Overlay } from './Overlay';
import type { Refusals } from './Refusals';
import type { RowLog } from './RowLog';
import type { ServerRows } from './ServerRows';
import { SUMMARY } from './storedFormat';
import type { Answer, Stored } from './types';

interface Parts {
  rows: ServerRows;
  outbox: Outbox;
  overlay: Overlay;
  refusals: Refusals;
  now: () => number;
  newId: () => string;
}

/** Rows of an unknown entity are stored for a later release. One that would be misread stops sync. */
function rowsOf(scope: string, { changes, summaries = [] }: PullReply): Stored[] {
  for (const { entity, payload } of scope === COMPANY ? changes : []) {
    if (isEntity(entity) && !isDeleted(payload) && !v.is(ENTITY_TABLE[entity].schema, payload)) {
      throw new ApiError('app-too-old');
    }
  }
  return [...changes, ...summaries.map((payload) => ({ entity: SUMMARY, payload }))];
}

/** Why the server did not take a change, if it did not. */
function reasonOf({ change: { entity, payload, resent }, status, row, reason }: Answer) {
  if (status === 'rejected') return reason ?? 'invalid';
  if (status !== 'superseded' || resent || !hasChildren(entity)) return undefined;
  if (isDeleted(row)) return 'parent-deleted';
  // A colleague has restored it since.
  return isDeleted(payload) ? 'work-arrived' : undefined;
}

/** Takes in what the server says. */
export class Intake {
  constructor(private readonly parts: Parts) {}

  takeAnswers(answers: readonly Answer[]): void {
    const { rows, outbox, overlay, refusals } = this.parts;
    const answered = answers.flatMap(({ change: { entity }, row }) =>
      row ? { entity, payload: row } : [],
    );
    // First, while the outbox still tells where a new drawing lies.
    const byLog = new Map<RowLog, Stored[]>();
    for (const row of answered) {
      const scope = overlay.scopeOf(row.entity, row.payload);
      const log = scope && rows.logOf(scope);
      if (log && !byLog.get(log)?.push(row)) byLog.set(log, [row]);
    }
    for (const [log, own] of byLog) log.append(own, rows.company.position.epoch, NO_STRETCH);

    for (const answer of answers) {
      const reason = reasonOf(answer);
      if (!reason) refusals.addMerged(answer);
      else if (outbox.has(answer.change)) this.refuse(answer, reason);
      if (answer.row) refusals.dropMoot(answer.row);
      outbox.remove(answer.change);
    }
    overlay.refresh([...answers.map(({ change }) => change), ...answered]);
  }

  /** Returns false if the page brought nothing. */
  takePage(scope: string, from: number, page: PullReply): boolean {
    const log = this.parts.rows.logOf(scope);
    const stretch = { from, to: seqOf(page.cursor, page.epoch), done: !page.more };
    const taken = rowsOf(scope, page);
    const { seq, epoch, complete } = log.position;
    if (taken.length === 0 && stretch.to === seq && epoch === page.epoch && complete) return false;
    log.append(taken, page.epoch, stretch);
    if (log.isLoaded) this.parts.overlay.refresh(taken);
    for (const { payload } of page.changes) this.parts.refusals.dropMoot(payload);
    return true;
  }

  /** Takes all that a restored server has in a scope, and queues what it lost. Needs the log loaded. */
  takeRestored(log: RowLog, all: PullReply, company: RowLookup): void {
    const { rows, outbox, overlay, newId } = this.parts;
    const [before, after] = [log.all(), rowsOf(log.scope, all)];
    const own = lookupIn(after);
    const lost = lostRows(
      before,
      (entity, id) => rows.get(entity, id),
      (entity, id) => own(entity, id) ?? company(entity, id),
    );
    outbox.add(lost.map((row) => ({ ...row, id: newId(), resent: true, order: resendOrder(row) })));
    log.replace(after, all.epoch, { from: 0, to: seqOf(all.cursor, all.epoch), done: true });
    overlay.refresh([...before, ...after]);
  }

  /** Queues again the work that was refused for want of a row, once that row is back. */
  retryRestored(): void {
    const { outbox, overlay, refusals, now } = this.parts;
    const waiting = refusals
      .list()
      .filter(({ reason, change: { entity } }) =>
        reason === 'not-found' ? !ENTITY_TABLE[entity].file : reason === 'parent-deleted',
      );
    for (const entity of ENTITIES) {
      for (const refusal of waiting.filter(({ change }) => change.entity === entity)) {
        const { payload } = refusal.change;
        const row = overlay.latest(entity, payload.id);
        const fields: Fields = { ...row, ...payload };
        const lacks = (other: Entity, id = fields[`${other}Id`]) =>
          typeof id === 'string' && !overlay.liveRow(other, id);
        if (hasChildren(entity) && isDeleted(row)) continue;
        if (!overlay.hasLiveParent(entity, fields) || ENTITIES.some((other) => lacks(other)))
          continue;
        outbox.add([{ ...refusal.change, order: outbox.nextOrder(now()) }]);
        refusals.dismiss(refusal);
        overlay.refresh([refusal.change]);
      }
    }
  }

  private refuse({ change, row: answered }: Answer, reason: NonNullable<Answer['reason']>): void {
    const { rows, outbox, overlay, refusals } = this.parts;
    const { entity, payload } = change;
    const row: Row | undefined = answered ?? overlay.latest(entity, payload.id);
    if (answered || !row || rows.get(entity, payload.id))
      return refusals.addRefused(change, reason, row);
    // The later edits of a row that the server never took have nothing to apply to.
    refusals.addRefused({ ...change, payload: row } as Change, reason, row);
    for (const later of outbox.changesTo(entity, payload.id)) outbox.remove(later);
  }
}
