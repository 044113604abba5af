import { resolve } from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';

/** Public sample files are kept outside the project; tests that need them skip without them. */
export const hasSamples = Boolean(process.env.SAMPLES_DIR);

export const samplePath = (name) => resolve(ROOT, process.env.SAMPLES_DIR, name);
