import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Only a browser has touch gestures of its own. */
export const useClaimedTouches: (surface: RefObject<View | null>) => void = () => {};
