import type { ImageSize, Viewport } from '@repair-record/core';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { FIT, middleOf, moveCamera, placeDrawing, type Camera, type CameraMove } from './camera';

/**
 * The camera twice over: `live` follows the fingers without a render, and `placement` is where it
 * last came to rest, which is where marks are drawn.
 */
export function useCamera({ widthPx, heightPx }: ImageSize, viewport: Viewport) {
  const [resting, setResting] = useState(FIT);
  const moving = useRef(FIT);
  const placement = useMemo(
    () => placeDrawing(resting, { widthPx, heightPx }, viewport),
    [resting, widthPx, heightPx, viewport],
  );
  const live = useSharedValue(placement);

  const controls = useMemo(() => {
    const image = { widthPx, heightPx };
    const current = () => placeDrawing(moving.current, image, viewport);
    const follow = (camera: Camera) => {
      moving.current = camera;
      live.set(current());
    };
    const settle = () => setResting(moving.current);
    return {
      current,
      settle,
      follow,
      move: (move: CameraMove) => follow(moveCamera(moving.current, move, image, viewport)),
      /** `shiftX` puts the camera's centre that far right of the viewport's. */
      jump(camera: Camera, shiftX = 0) {
        const from = middleOf(viewport);
        follow(
          moveCamera(
            camera,
            { from, to: { ...from, x: from.x + shiftX }, scale: 1 },
            image,
            viewport,
          ),
        );
        settle();
      },
    };
  }, [widthPx, heightPx, viewport, live]);

  useLayoutEffect(() => live.set(controls.current()), [controls, live]);

  return { resting, placement, live, controls };
}
