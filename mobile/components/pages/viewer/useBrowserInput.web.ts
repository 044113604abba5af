import { useEffect } from 'react';
import type { UseBrowserInput } from './useBrowserInput';

const REST_MS = 120;
// A trackpad's pinch arrives as a wheel with Ctrl, in much smaller steps.
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

export const useBrowserInput: UseBrowserInput = (surface, camera) => {
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    let rest: number | undefined;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const box = element.getBoundingClientRect();
      const at = { x: event.clientX - box.left, y: event.clientY - box.top };
      const rate = event.ctrlKey ? ZOOM_PER_PIXEL.pinch : ZOOM_PER_PIXEL.wheel;
      camera.move({ from: at, to: at, scale: Math.exp(-event.deltaY * rate) });
      window.clearTimeout(rest);
      rest = window.setTimeout(camera.settle, REST_MS);
    };
    // Left to itself, the browser flings after a drag and swallows the next tap on a button.
    const claim = (event: TouchEvent) => event.preventDefault();

    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    element.addEventListener('wheel', zoom, options);
    element.addEventListener('touchstart', claim, options);
    return () => listening.abort();
  }, [surface, camera]);
};
