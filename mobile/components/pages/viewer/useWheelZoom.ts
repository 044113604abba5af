import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CameraMove } from './camera';

export type UseWheelZoom = (
  surface: RefObject<View | null>,
  camera: { move: (move: CameraMove) => void; settle: () => void },
) => void;

/** A tablet has no wheel. */
export const useWheelZoom: UseWheelZoom = () => {};
