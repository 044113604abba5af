import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CameraMove } from './camera';

export type UseBrowserInput = (
  surface: RefObject<View | null>,
  camera: { move: (move: CameraMove) => void; settle: () => void },
) => void;

/** Only a browser has a wheel, and touch gestures of its own. */
export const useBrowserInput: UseBrowserInput = () => {};
