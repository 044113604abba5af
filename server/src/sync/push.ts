import {
  hasChildren,
  isDeleted,
  type Entity,
  type Member,
  type PushResult,
} from '@repair-record/core';
import * as v from 'valibot';
import type { AppContext } from '../context';
import type { Database, Tables } from '../db/tables';
import { writeAsCompany } from '../db/transactions';
import { digest } from '../digest';
import { ApiError, describeIssue } from '../http/apiError';
import { Batch, changeSchema, Rejection, type IncomingChange } from './batch';
import { decide, type Outcome } from './decide';
import { returnFamily, takeFamily } from './deletion';
import { writeRows } from './records';

/** Their checks query the entity's other rows, so each change is stored before the next. */
const ONE_BY_ONE: Entity[] = ['repairType', 'assignmentFeedback'];

interface Pending extends IncomingChange {
  id: string;
  position: number;
  /** Marks the change as applied. With the row's id in it, two devices' "1" stay apart. */
  key: string;
}

type Applied = Tables['appliedChanges'];

function splitIntoBatches(changes: Pending[]): Pending[][] {
  const batches: Pending[][] = [];
  changes.forEach((change, index) => {
    const joinsLast = change.entity === changes[index - 1]?.entity;
    if (joinsLast && !ONE_BY_ONE.includes(change.entity)) batches[batches.length - 1].push(change);
    else batches.push([change]);
  });
  return batches;
}

async function readApplied(tx: Database, changes: Pending[]): Promise<Map<string, Applied>> {
  const keys = changes.map(({ key }) => key);
  const rows = await tx.selectFrom('appliedChanges').selectAll().where('key', 'in', keys).execute();
  return new Map(rows.map((row) => [row.key, row]));
}

const isPlain = ({ status, lost, unseen }: Outcome) => status === 'applied' && !lost && !unseen;

/** Returns the files to erase after the commit. */
async function applyBatch(batch: Batch, changes: Pending[], results: PushResult[]) {
  const { tx, member } = batch;
  const [{ entity }] = changes;
  const applied = await readApplied(tx, changes);
  const appliedRows = [...applied.values()].map(({ rowId }) => ({ id: rowId }));
  await batch.load([...changes.map(({ payload }) => payload), ...appliedRows]);
  const newlyApplied: Applied[] = [];
  const restored: string[] = [];

  async function settle(change: Pending): Promise<Omit<PushResult, 'id'>> {
    const earlier = applied.get(change.key);
    const earlierRow = earlier && batch.find(entity, earlier.rowId);
    if (earlierRow) {
      return { status: 'applied', ...JSON.parse(earlier.outcome ?? '{}'), row: earlierRow };
    }
    const { row, ...outcome } = await decide(batch, change);
    const stored = batch.find(entity, row.id);
    // It may be sent again once the row is restored.
    if (hasChildren(entity) && isDeleted(stored) && row === stored) return { ...outcome, row };
    const record = {
      key: change.key,
      companyId: member.companyId,
      rowId: row.id,
      outcome: isPlain(outcome) ? null : JSON.stringify(outcome),
    };
    if (!earlier) newlyApplied.push(record);
    applied.set(change.key, record);
    if (hasChildren(entity) && isDeleted(stored)) restored.push(row.id);
    return { ...outcome, row: row === stored ? row : batch.write(entity, row) };
  }

  for (const change of changes) {
    const outcome = await settle(change).catch((error: unknown) => {
      if (!(error instanceof Rejection)) throw error;
      return { status: 'rejected', reason: error.reason, detail: error.detail } as const;
    });
    results[change.position] = { id: change.id, ...outcome };
  }

  const written = [...batch.written.values()];
  await writeRows(tx, member.companyId, entity, written, member.id);
  if (newlyApplied.length > 0) await tx.insertInto('appliedChanges').values(newlyApplied).execute();
  for (const id of restored) await returnFamily(tx, member, id);
  const unusedFiles: string[] = [];
  for (const { id } of hasChildren(entity) ? written.filter(isDeleted) : []) {
    unusedFiles.push(...(await takeFamily(tx, member, entity, id)));
  }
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
    const { success, output, issues } = v.safeParse(changeSchema, change);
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
    for (const run of splitIntoBatches(pending)) {
      unusedFiles.push(...(await applyBatch(new Batch(tx, member, company.epoch), run, results)));
    }
  });
  await files.erase(unusedFiles);
  return results;
}
