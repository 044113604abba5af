import { ApiError } from '../../http/apiError';
import { OverLimitError, TaskWorker, type WorkerLimits } from '../../workers/TaskWorker';
import type { PageImage } from './drawPage';
import type { PageRequest, PdfProblem, PdfReply, PdfRequest } from './worker';

const WORKER_LIMITS: WorkerLimits = { silenceMs: 45_000, heapMb: 128 };

type Refusal = PdfProblem | 'pdf-too-complex' | 'not-found';

const REFUSALS: Record<Refusal, [status: number, message: string]> = {
  'not-a-pdf': [415, 'The file is not a PDF.'],
  'pdf-protected': [422, 'The PDF is protected by a password.'],
  'pdf-damaged': [422, 'The PDF is damaged.'],
  'pdf-too-complex': [422, 'The page needs too much time or memory.'],
  'not-found': [404, 'The PDF has no such page.'],
};

function refuse(problem: Refusal): never {
  const [status, message] = REFUSALS[problem];
  throw new ApiError(status, problem, message);
}

function refuseFailure(error: unknown): never {
  if (error instanceof OverLimitError) refuse('pdf-too-complex');
  // WebAssembly's name for a crash inside PDFium.
  if (error instanceof Error && error.name === 'RuntimeError') refuse('pdf-damaged');
  throw error;
}

/** Reads PDFs in a worker thread. What is wrong with a file is thrown as an ApiError. */
export class PdfReader {
  private readonly worker: TaskWorker<PdfRequest, PdfReply>;

  constructor(limits = WORKER_LIMITS) {
    this.worker = new TaskWorker('pdfWorker', limits);
  }

  async countPages(path: string): Promise<number> {
    return (await this.read({ path })).pageCount;
  }

  async drawPage(path: string, page: PageRequest): Promise<PageImage> {
    return (await this.read({ path, page })).image ?? refuse('not-found');
  }

  close(): Promise<void> {
    return this.worker.close();
  }

  private async read(request: PdfRequest) {
    const reply = await this.worker.run(request).catch(refuseFailure);
    return 'problem' in reply ? refuse(reply.problem) : reply;
  }
}
