import { parentPort, type Transferable } from 'node:worker_threads';
import { OUT_OF_MEMORY_EXIT_CODE, type Task, type WorkerMessage } from './protocol';

/** Called once in a worker's entry file. `transfers` names buffers to move instead of copying. */
export function serveTask<Input, Output>(
  task: Task<Input, Output>,
  transfers: (output: Output) => Transferable[] = () => [],
): void {
  const send = (message: WorkerMessage<Output>, moved?: Transferable[]) =>
    parentPort?.postMessage(message, moved);

  parentPort?.on('message', async (input: Input) => {
    const output = await task(input, (progress) => send({ kind: 'progress', progress }));
    send({ kind: 'done', output }, transfers(output));
  });
}

/** Ends this worker, and only it, for memory that the thread's own limit does not count. */
export const exitOutOfMemory = (): never => process.exit(OUT_OF_MEMORY_EXIT_CODE);
