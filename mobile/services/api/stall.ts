import type { GenericAbortSignal } from 'axios';

/**
 * Runs a transfer for as long as it keeps calling `moved`. After `stallMs` without that, it is
 * aborted and this rejects, with an error that is no cancellation.
 */
export async function untilStalled<Result>(
  stallMs: number,
  outer: GenericAbortSignal | undefined,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let settled = false;
  function moved() {
    clearTimeout(timer);
    if (!settled) timer = setTimeout(abort, stallMs);
  }

  if (outer?.aborted) abort();
  outer?.addEventListener?.('abort', abort);
  moved();
  try {
    return await transfer(controller.signal, moved);
  } catch (error) {
    throw controller.signal.aborted && !outer?.aborted ? new Error('Stalled') : error;
  } finally {
    settled = true;
    clearTimeout(timer);
    outer?.removeEventListener?.('abort', abort);
  }
}
