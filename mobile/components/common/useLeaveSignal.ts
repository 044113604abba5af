import { useEffect, useRef } from 'react';

/** Gives a signal that aborts when the component goes, for work that must not finish unseen. */
export function useLeaveSignal(): () => AbortSignal {
  const controller = useRef(new AbortController());
  useEffect(() => {
    const mounted = (controller.current = new AbortController());
    return () => mounted.abort();
  }, []);
  return () => controller.current.signal;
}
