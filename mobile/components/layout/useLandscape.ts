import { useWindowDimensions } from 'react-native';

/** By the window, not the device, so split screen counts as portrait. */
export function useLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
