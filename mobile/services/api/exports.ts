import type { ExportJob, ExportProblem, ExportRequest } from '@repair-record/core';
import { hasCode } from './ApiError';
import { api } from './client';

const POLL_MS = 400;
/** A job outlasts a restart of the server, so the wait does too. */
const OUTAGE_MS = 20_000;

export class ExportError extends Error {
  override name = 'ExportError';

  constructor(
    readonly code: ExportProblem,
    readonly drawingName?: string | null,
  ) {
    super(code);
  }
}

/** Has the server make a spreadsheet, and resolves with its file ref. */
export async function runExportJob(
  request: ExportRequest,
  signal: AbortSignal,
  onProgress: (job: ExportJob) => void,
): Promise<string> {
  let job = (await api.post<ExportJob>('/exports', request, { signal })).data;
  let answeredAt = Date.now();
  while (job.status === 'queued' || job.status === 'running') {
    onProgress(job);
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    try {
      job = (await api.get<ExportJob>(`/exports/${job.id}`, { signal })).data;
      answeredAt = Date.now();
    } catch (error) {
      const briefOutage = hasCode(error, 'offline') && Date.now() - answeredAt < OUTAGE_MS;
      if (signal.aborted || !briefOutage) throw error;
    }
  }
  if (!job.fileRef) throw new ExportError(job.error ?? 'export-failed', job.drawingName);
  return job.fileRef;
}
