import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Otherwise the browser flings after a drag, and the next tap only stops the fling. */
export function useClaimedTouches(surface: RefObject<View | null>): void {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const claim = (event: TouchEvent) => event.preventDefault();
    element.addEventListener('touchstart', claim, { passive: false });
    return () => element.removeEventListener('touchstart', claim);
  }, [surface]);
}
