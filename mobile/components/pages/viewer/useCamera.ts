import type { Camera } from '@repair-record/core';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { cameraShowing, FIT, moveCamera, placeDrawing, zoomCamera } from './camera';
import type { CameraMove, Room } from './camera';
import { relayToTools, type Tools } from './tools';
import { NO_TOUCH, track, type ToolSignal, type TouchInput } from './touchTracker';

export interface CameraOptions extends Tools {
  startAt?: Camera;
  onRest?: (camera: Camera) => void;
  /** While it is false, a pan starts without asking `claimDrag`, however busy the app is. */
  takesDrags?: SharedValue<boolean>;
}

type Latest = CameraOptions & { room: Room };

export function createControls(
  first: Latest,
  setResting: (camera: Camera) => void,
  latest: () => Latest,
) {
  const { takesDrags } = first;
  const camera = makeMutable(first.startAt ?? FIT);
  const room = makeMutable(first.room);
  const tracker = makeMutable(NO_TOUCH);
  const declined = makeMutable(0);
  const relay = relayToTools((press) => declined.set(press));

  const tell = (signal: ToolSignal, seen: Camera) =>
    relay(signal, latest(), placeDrawing(seen, latest().room));
  // A shared value that is set from here is read back only a frame later.
  let resting = first.startAt ?? FIT;
  const rest = (reached: Camera) => {
    resting = reached;
    setResting(reached);
    latest().onRest?.(reached);
  };
  const jump = (next: Camera) => {
    camera.set(next);
    rest(next);
  };
  const move = (by: CameraMove) => {
    'worklet';
    camera.set(moveCamera(camera.get(), by, room.get()));
  };
  const touch = (input: TouchInput) => {
    'worklet';
    const mayDrag = takesDrags?.get() !== false && declined.get() !== tracker.get().presses;
    const [next, ...signals] = track(tracker.get(), input, mayDrag);
    tracker.set(next);
    for (const signal of signals) {
      if (signal.kind === 'move') move(signal.move);
      else if (signal.kind === 'rest') scheduleOnRN(rest, camera.get());
      else scheduleOnRN(tell, signal, camera.get());
    }
  };

  return {
    camera,
    room,
    touch,
    move,
    jump,
    settle: () => rest(camera.get()),
    current: () => placeDrawing(resting, latest().room),
    zoom: (scale: number) => jump(zoomCamera(resting, scale, latest().room)),
    show(sight: Parameters<typeof cameraShowing>[0]) {
      const next = cameraShowing(sight, resting, latest().room);
      if (next !== resting) jump(next);
    },
  };
}

export type CameraControls = ReturnType<typeof createControls>;

/**
 * The camera twice over: `controls.camera` follows the fingers on the UI thread, and `placement` is
 * where it last came to rest, which is where marks are drawn.
 */
export function useCamera(room: Room, options: CameraOptions) {
  const [resting, setResting] = useState(options.startAt ?? FIT);
  const latest = useRef({ ...options, room });
  useLayoutEffect(() => {
    latest.current = { ...options, room };
  });
  // eslint-disable-next-line react-hooks/refs -- read by touches only, never while rendering.
  const [controls] = useState(() =>
    createControls({ ...options, room }, setResting, () => latest.current),
  );
  useLayoutEffect(() => controls.room.set(room), [controls, room]);
  return { controls, placement: useMemo(() => placeDrawing(resting, room), [resting, room]) };
}
