import { parentPort } from 'node:worker_threads';
import { collectGarbage } from './collectGarbage';
import { OUT_OF_MEMORY_EXIT_CODE, type Task, type WorkerMessage } from './protocol';

/** Called once in a worker's entry file. */
export function serveTask<Input, Output>(task: Task<Input, Output>): void {
  const send = (message: WorkerMessage<Output>, handedOver: ArrayBuffer[] = []) =>
    parentPort?.postMessage(message, handedOver);

  parentPort?.on('message', async (input: Input) => {
    const output = await task(input, (progress) => send({ kind: 'progress', progress }));
    // A finished file is handed over, since a copy would double it in memory.
    send(
      { kind: 'done', output },
      output instanceof Uint8Array ? [output.buffer as ArrayBuffer] : [],
    );
    await collectGarbage();
  });
}

/** Ends this worker, and only it, for memory that the thread's own limit does not count. */
export const exitOutOfMemory = (): never => process.exit(OUT_OF_MEMORY_EXIT_CODE);
