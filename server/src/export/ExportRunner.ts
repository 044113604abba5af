import { existsSync } from 'node:fs';
import { exportFileName, XLSX_TYPE, type Drawing, type ExportProblem } from '@repair-record/core';
import type { AppContext } from '../context';
import { ApiError, isDiskFull, notFound } from '../http/apiError';
import { logError } from '../log';
import { readPropertySnapshot } from '../sync/snapshot';
import { MINUTE, timestamp } from '../time';
import type { ReportProgress } from '../workers/protocol';
import { OverLimitError, TaskWorker } from '../workers/TaskWorker';
import { ABANDONED_AFTER_MS, claimJob, updateJob, type JobRow } from './jobs';
import type { WorkbookOrder } from './workbook';

const LOOK_EVERY_MS = 1000;
const HEARTBEAT_MS = ABANDONED_AFTER_MS / 4;
/** A job that brings its server down must not do so for ever. */
const MAX_ATTEMPTS = 5;

class MissingImageError extends Error {
  constructor(readonly drawing: Drawing) {
    super(`The image file ${drawing.imageRef} is missing.`);
  }
}

function problemOf(error: unknown): ExportProblem {
  if (error instanceof ApiError && error.code === 'not-found') return 'not-found';
  logError('Exporting', error);
  if (error instanceof MissingImageError) return 'export-image-missing';
  if (error instanceof OverLimitError) return 'export-too-large';
  return isDiskFull(error) ? 'storage-full' : 'export-failed';
}

/** Runs the database's export jobs one at a time. Every server process has one. */
export class ExportRunner {
  private readonly worker = new TaskWorker<WorkbookOrder, Uint8Array>('exportWorker', {
    silenceMs: 2 * MINUTE,
    heapMb: 512,
  });
  private timer: NodeJS.Timeout | undefined;
  private running: Promise<void> | undefined;
  private stopped = false;

  constructor(private readonly context: AppContext) {}

  start(): void {
    this.timer = setInterval(() => this.lookForJobs(), LOOK_EVERY_MS);
  }

  lookForJobs(): void {
    this.running ??= this.runWaitingJobs()
      .catch((error) => logError('Running export jobs', error))
      .finally(() => (this.running = undefined));
  }

  /** A job in hand goes back to the queue. */
  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.worker.close();
    await this.running;
  }

  private async runWaitingJobs(): Promise<void> {
    while (!this.stopped) {
      const job = await claimJob(this.context.db);
      if (!job) return;
      await this.run(job);
    }
  }

  private async run(job: JobRow): Promise<void> {
    const { db, files } = this.context;
    let progress = 0;
    const beat = () =>
      void updateJob(db, job, { progress }).catch((error) => logError('Exporting', error));
    const heartbeat = setInterval(beat, HEARTBEAT_MS);
    try {
      if (job.attempts > MAX_ATTEMPTS) throw new Error('The job was interrupted too often.');
      const fileRef = await this.makeFile(job, (reported) => {
        progress = reported;
        beat();
      });
      const recorded = await updateJob(db, job, { status: 'done', progress: 1, fileRef });
      if (!recorded) await files.remove(fileRef);
    } catch (error) {
      const drawingName = error instanceof MissingImageError ? error.drawing.name : null;
      if (this.stopped) await updateJob(db, job, { status: 'queued', progress: 0 });
      else await updateJob(db, job, { status: 'failed', error: problemOf(error), drawingName });
    } finally {
      clearInterval(heartbeat);
    }
  }

  private async makeFile(job: JobRow, onProgress: ReportProgress): Promise<string> {
    const { companyId, propertyId } = job;
    const { files } = this.context;
    const request: WorkbookOrder['request'] = JSON.parse(job.request);
    const takenAt = timestamp();
    const snapshot = await readPropertySnapshot(this.context, companyId, propertyId);

    const wanted = new Set(request.sheets.includes('drawings') ? request.drawingIds : []);
    const printed = snapshot.drawings.filter(({ id }) => wanted.has(id));
    if (printed.length < wanted.size) throw notFound();
    const imagePaths = new Map(printed.map(({ id, imageRef }) => [id, files.pathOf(imageRef)]));
    const lost = printed.find(({ imageRef }) => !existsSync(files.pathOf(imageRef)));
    if (lost) throw new MissingImageError(lost);

    const bytes = await this.worker.run({ request, snapshot, takenAt, imagePaths }, onProgress);
    const name = exportFileName(snapshot.property.name);
    return (await files.save({ companyId, kind: 'export', contentType: XLSX_TYPE, name }, bytes))
      .ref;
  }
}
