/** Tells the caller how far a task is, from 0 to 1, and restarts its time limit. */
export type ReportProgress = (progress: number) => void;

export type Task<Input, Output> = (input: Input, report: ReportProgress) => Promise<Output>;

export type WorkerMessage<Output> =
  { kind: 'progress'; progress: number } | { kind: 'done'; output: Output };

export const OUT_OF_MEMORY_EXIT_CODE = 75;
