import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseSheetFocus = (sheet: RefObject<View | null>) => void;

/** On a tablet, `aria-modal` does this. */
export const useSheetFocus: UseSheetFocus = () => {};
