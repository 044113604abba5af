import { StyleSheet, View, type ViewProps } from 'react-native';
import { useObservable } from '@/services/observable';
import { openSheets } from './sheets';

/**
 * Fills the screen, and is hidden from a tablet's screen reader while more than `level` sheets are
 * open. `aria-modal` does this in a browser, and nothing on a native view.
 */
export function Coverable({ level, ...view }: ViewProps & { level: number }) {
  const covered = useObservable(openSheets).length > level;
  return (
    <View
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      {...view}
    />
  );
}
