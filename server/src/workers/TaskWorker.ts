import { Worker } from 'node:worker_threads';
import { workerScript, type WorkerName } from '../workerScript';
import { OUT_OF_MEMORY_EXIT_CODE, type ReportProgress, type WorkerMessage } from './protocol';

/** An idle worker ends, which gives its memory back. */
const IDLE_MS = 3000;

export interface WorkerLimits {
  /** How long a task may go without finishing or reporting progress. */
  silenceMs: number;
  heapMb: number;
}

export class OverLimitError extends Error {}

/** Runs one task at a time in a thread, which starts on demand and is replaced after a failure. */
export class TaskWorker<Input, Output> {
  private thread: Worker | undefined;
  private queue: Promise<unknown> = Promise.resolve();
  private idleTimer: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(
    private readonly name: WorkerName,
    private readonly limits: WorkerLimits,
  ) {}

  run(input: Input, onProgress?: ReportProgress): Promise<Output> {
    const result = this.queue.then(() => this.runNow(input, onProgress));
    this.queue = result.then(
      () => undefined,
      () => this.endThread(),
    );
    return result;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.endThread();
  }

  private async runNow(input: Input, onProgress?: ReportProgress): Promise<Output> {
    if (this.closed) throw new Error('The worker is closed.');
    clearTimeout(this.idleTimer);
    const thread = (this.thread ??= this.startThread());
    const finished = new AbortController();

    try {
      return await new Promise<Output>((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new OverLimitError('The task ran out of time.')),
          this.limits.silenceMs,
        );
        const onMessage = (message: WorkerMessage<Output>) => {
          if (message.kind === 'done') return resolve(message.output);
          timer.refresh();
          onProgress?.(message.progress);
        };
        const onError = (error: NodeJS.ErrnoException) =>
          reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? outOfMemory() : error);
        const onExit = (code: number) =>
          reject(code === OUT_OF_MEMORY_EXIT_CODE ? outOfMemory() : new Error('The worker ended.'));

        thread.on('message', onMessage).on('error', onError).on('exit', onExit);
        finished.signal.onabort = () => {
          clearTimeout(timer);
          thread.off('message', onMessage).off('error', onError).off('exit', onExit);
        };
        thread.postMessage(input);
      });
    } finally {
      finished.abort();
      this.idleTimer = setTimeout(() => void this.endThread(), IDLE_MS).unref();
    }
  }

  private startThread(): Worker {
    const thread = new Worker(workerScript(this.name), {
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: this.limits.heapMb, maxYoungGenerationSizeMb: 6 },
    });
    // A thread that fails between tasks must not take the server with it.
    return thread.on('error', () => {
      if (this.thread === thread) this.thread = undefined;
    });
  }

  private async endThread(): Promise<void> {
    const { thread } = this;
    this.thread = undefined;
    await thread?.terminate();
  }
}

const outOfMemory = () => new OverLimitError('The task ran out of memory.');
