import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseSheetFocus = (sheet: RefObject<View | null>) => void;

/** A tablet has no Tab key to hold in. */
export const useSheetFocus: UseSheetFocus = () => {};
