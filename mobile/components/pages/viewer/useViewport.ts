import type { Viewport } from '@repair-record/core';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** A view's size, known before its first paint so that the drawing arrives with its screen. */
export function useViewport() {
  const stage = useRef<View>(null);
  const [viewport, setViewport] = useState<Viewport>();
  const resize = useCallback((width = 0, height = 0) => {
    // A screen that another covers measures nothing; it keeps its camera for the way back.
    if (width === 0 || height === 0) return;
    setViewport((known) =>
      known?.width === width && known.height === height ? known : { width, height },
    );
  }, []);
  useLayoutEffect(() => resize(stage.current?.offsetWidth, stage.current?.offsetHeight), [resize]);
  // Rounded as the offsets are, or the first layout would draw everything again.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    resize(Math.round(layout.width), Math.round(layout.height));
  return { stage, viewport, onLayout };
}
