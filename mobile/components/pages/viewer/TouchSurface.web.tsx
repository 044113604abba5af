import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { SurfaceProps } from './TouchSurface';

const REST_MS = 120;
// A trackpad's pinch arrives as a wheel with Ctrl, in much smaller steps.
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

/**
 * Pointer events are read directly. Gesture Handler gives every contact the type of the first, and
 * cancels them all together, so a palm would take a pen's stroke with it.
 */
export function TouchSurface({ controls, ...view }: SurfaceProps) {
  const surface = useRef<View>(null);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const placeOf = ({ clientX, clientY }: MouseEvent) => {
      const { left, top } = element.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };

    for (const phase of ['down', 'move', 'up', 'cancel'] as const) {
      const pass = (event: PointerEvent) => {
        const { pointerId: id, pointerType, button, timeStamp: time } = event;
        if (phase === 'down') {
          if (button !== 0) return;
          element.setPointerCapture(id);
        }
        const contacts = [{ id, ...placeOf(event) }];
        controls.touch({ phase, contacts, pen: pointerType === 'pen', time });
      };
      element.addEventListener(`pointer${phase}`, pass, options);
    }

    let rest: number | undefined;
    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const at = placeOf(event);
      const rate = event.ctrlKey ? ZOOM_PER_PIXEL.pinch : ZOOM_PER_PIXEL.wheel;
      controls.move({ from: at, to: at, scale: Math.exp(-event.deltaY * rate) });
      window.clearTimeout(rest);
      rest = window.setTimeout(controls.settle, REST_MS);
    };
    element.addEventListener('wheel', zoom, options);

    // Left to itself, the browser flings after a drag and swallows the next tap on a button.
    element.addEventListener('touchstart', (event) => event.preventDefault(), options);
    Object.assign(element.style, { touchAction: 'none', userSelect: 'none' });
    return () => listening.abort();
  }, [controls]);
  return <View ref={surface} {...view} />;
}
