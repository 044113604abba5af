/** The workers that `scripts/lib/serverBundle.js` builds. */
export type WorkerName = 'exportWorker' | 'pdfWorker';

// This file and the bundles lie equally deep, so the path holds from either.
export const workerScript = (name: WorkerName): URL =>
  new URL(`../dist/${name}.js`, import.meta.url);
