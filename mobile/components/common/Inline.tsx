import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '@/constants/theme';

/** Lays its children side by side. */
export function Inline({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** Takes the width that its neighbours leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});
