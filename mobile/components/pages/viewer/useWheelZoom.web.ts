import { useEffect } from 'react';
import type { UseWheelZoom } from './useWheelZoom';

const REST_MS = 120;
// A trackpad's pinch arrives as a wheel with Ctrl, in much smaller steps.
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

export const useWheelZoom: UseWheelZoom = (surface, camera) => {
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
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [surface, camera]);
};
