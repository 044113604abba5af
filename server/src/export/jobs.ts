import type { ExportJob, ExportRequest } from '@repair-record/core';
import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../db/tables';
import { notFound } from '../http/apiError';
import { timestamp } from '../time';

/** A running job that has been silent for this long lost its process. */
export const ABANDONED_AFTER_MS = 10_000;

const PUBLIC_COLUMNS = [
  'id',
  'propertyId',
  'status',
  'progress',
  'fileRef',
  'error',
  'drawingName',
  'createdAt',
] as const;

export type JobRow = Tables['exportJobs'];

export function queueJob(
  db: Database,
  companyId: string,
  request: ExportRequest,
): Promise<ExportJob> {
  return db
    .insertInto('exportJobs')
    .values({
      id: randomUUID(),
      companyId,
      propertyId: request.propertyId,
      request: JSON.stringify(request),
      status: 'queued',
      progress: 0,
      attempts: 0,
      fileRef: null,
      error: null,
      drawingName: null,
      heartbeatAt: null,
      createdAt: timestamp(),
    })
    .returning(PUBLIC_COLUMNS)
    .executeTakeFirstOrThrow();
}

export const readJob = (db: Database, companyId: string, id: string): Promise<ExportJob> =>
  db
    .selectFrom('exportJobs')
    .select(PUBLIC_COLUMNS)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(notFound);

/** Counting the attempt is the claim: of all who read one count, only one can raise it. */
const sameAttempt = (db: Database, { id, attempts }: JobRow) =>
  db
    .updateTable('exportJobs')
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .where('status', 'in', ['queued', 'running']);

/** Takes the oldest job that no process is running. */
export async function claimJob(db: Database): Promise<JobRow | undefined> {
  for (;;) {
    const job = await db
      .selectFrom('exportJobs')
      .selectAll()
      .where('status', 'in', ['queued', 'running'])
      .where((eb) =>
        eb('status', '=', 'queued').or('heartbeatAt', '<', timestamp(-ABANDONED_AFTER_MS)),
      )
      .orderBy('createdAt')
      .limit(1)
      .executeTakeFirst();
    if (!job) return undefined;
    const claimed = await sameAttempt(db, job)
      .set({ status: 'running', progress: 0, attempts: job.attempts + 1, heartbeatAt: timestamp() })
      .returningAll()
      .executeTakeFirst();
    if (claimed) return claimed;
  }
}

/** Also shows that the job's process is alive. False if the job is no longer this attempt's. */
export async function updateJob(
  db: Database,
  job: JobRow,
  changes: Partial<Pick<JobRow, 'status' | 'progress' | 'fileRef' | 'error' | 'drawingName'>>,
): Promise<boolean> {
  const { numUpdatedRows } = await sameAttempt(db, job)
    .set({ ...changes, heartbeatAt: timestamp() })
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
