import { workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

// A worker does not inherit the main thread's TypeScript loader.
register();
await import(workerData);
