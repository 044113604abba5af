import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const gc: () => void = runInNewContext('gc');

/**
 * Frees this thread's finished bitmaps now. V8 sees only their small handles, so it would let
 * hundreds of megabytes of them pile up.
 */
export async function collectGarbage(): Promise<void> {
  gc();
  // Native memory is released in the next turn of the event loop.
  await setImmediate();
}
