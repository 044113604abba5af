import { ENTITIES, type Entity, type Member, type PushResult } from '@repair-record/core';
import * as v from 'valibot';
import type { AppContext } from '../context';
import type { Database, Tables } from '../db/tables';
import { writeAsCompany } from '../db/transactions';
import { digest } from '../digest';
import { ApiError, describeIssue } from '../http/apiError';
import { Batch, changeSchema, Rejection, type IncomingChange, type Verdict } from './batch';
import { cascade } from './cascade';
import {
  decideDrawing,
  decideFeedback,
  decideProperty,
  decideRepairType,
  decideSettlementItem,
} from './fieldRules';
import { decidePlot } from './plotRule';
import { isDeleted, writeRows } from './records';

type Rule = (batch: Batch, change: IncomingChange) => Verdict | Promise<Verdict>;

const RULES: Record<Entity, Rule> = {
  repairType: decideRepairType,
  property: decideProperty,
  drawing: decideDrawing,
  plot: decidePlot,
  settlementItem: decideSettlementItem,
  assignmentFeedback: decideFeedback,
};

/** Their rules query the entity's other rows, so each change is stored before the next. */
const ONE_BY_ONE: Entity[] = ['repairType', 'assignmentFeedback'];

const entityChangeSchema = v.object({ ...changeSchema.entries, entity: v.picklist(ENTITIES) });

interface Pending extends IncomingChange {
  id: string;
  entity: Entity;
  position: number;
  /** Marks the change as applied. With the row's id in it, two devices' "1" stay apart. */
  key: string;
}

function splitIntoBatches(changes: Pending[]): Pending[][] {
  const batches: Pending[][] = [];
  changes.forEach((change, index) => {
    const joinsLast = change.entity === changes[index - 1]?.entity;
    if (joinsLast && !ONE_BY_ONE.includes(change.entity)) batches[batches.length - 1].push(change);
    else batches.push([change]);
  });
  return batches;
}

/** The id of the row that each of these changes was applied to, if it was. */
async function readApplied(tx: Database, changes: Pending[]): Promise<Map<string, string>> {
  const keys = changes.map(({ key }) => key);
  const rows = await tx
    .selectFrom('appliedChanges')
    .select(['key', 'rowId'])
    .where('key', 'in', keys)
    .execute();
  return new Map(rows.map(({ key, rowId }) => [key, rowId]));
}

async function applyBatch(tx: Database, member: Member, changes: Pending[], results: PushResult[]) {
  const [{ entity }] = changes;
  const { companyId } = member;
  const applied = await readApplied(tx, changes);
  const batch = new Batch(tx, member);
  const appliedRows = [...applied.values()].map((id) => ({ id }));
  await batch.load([...changes.map(({ payload }) => payload), ...appliedRows]);
  const newlyApplied: Tables['appliedChanges'][] = [];

  async function settle(change: Pending): Promise<Omit<PushResult, 'id'>> {
    const appliedTo = applied.get(change.key);
    const earlier = appliedTo && batch.find(entity, appliedTo);
    if (earlier) return { status: 'applied', row: earlier };
    const { status, row } = await RULES[entity](batch, change);
    if (status === 'superseded') return { status, row };
    if (!appliedTo) newlyApplied.push({ key: change.key, companyId, rowId: row.id });
    applied.set(change.key, row.id);
    return { status, row: batch.write(entity, row) };
  }

  for (const change of changes) {
    const outcome = await settle(change).catch((error: unknown) => {
      if (!(error instanceof Rejection)) throw error;
      return { status: 'rejected', reason: error.reason, detail: error.detail } as const;
    });
    results[change.position] = { id: change.id, ...outcome };
  }

  const written = [...batch.written.values()];
  await writeRows(tx, companyId, entity, written);
  if (newlyApplied.length > 0) await tx.insertInto('appliedChanges').values(newlyApplied).execute();
  const unusedFiles: string[] = [];
  for (const row of written.filter(isDeleted))
    unusedFiles.push(...(await cascade(tx, entity, row)));
  return unusedFiles;
}

/** Applies the changes in order, in one transaction, and gives each its own result. */
export async function push(
  { db, files }: AppContext,
  member: Member,
  { changes, epoch }: { changes: { id: string }[]; epoch?: string | null },
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  const pending: Pending[] = [];
  changes.forEach((change, position) => {
    const { id } = change;
    const { success, output, issues } = v.safeParse(entityChangeSchema, change);
    if (success) {
      const key = digest(member.companyId + output.payload.id + id);
      pending.push({ ...output, id, position, key });
    } else {
      const detail = describeIssue(issues[0]);
      results[position] = { id, status: 'rejected', reason: 'invalid', detail };
    }
  });

  const unusedFiles: string[] = [];
  await writeAsCompany(db, member.companyId, async (tx, company) => {
    // Otherwise changes would be refused for want of parents that the device can send again.
    if (epoch && epoch !== company.epoch) {
      throw new ApiError(409, 'new-epoch', 'The server was restored from a backup. Pull first.');
    }
    for (const batch of splitIntoBatches(pending)) {
      unusedFiles.push(...(await applyBatch(tx, member, batch, results)));
    }
  });
  await files.erase(unusedFiles);
  return results;
}
