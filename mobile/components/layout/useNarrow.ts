import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** True in split screen or on a small tablet, where a toolbar needs two rows. */
export const useNarrow = (): boolean => useWindowDimensions().width < sizes.formWidth;
