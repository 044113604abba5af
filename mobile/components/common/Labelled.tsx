import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { LiveText } from './LiveText';
import { Text } from './Text';

export interface LabelProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above and its error below. */
export function Labelled({
  label,
  hideLabel,
  error,
  style,
  children,
}: LabelProps & { children: ReactNode }) {
  return (
    <View style={[styles.group, style]}>
      {!hideLabel && (
        <Text size="label" tone="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <LiveText size="value" tone="danger" role="alert">
          {error}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 4 } });

export const fieldBoxStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: sizes.field,
  borderRadius: sizes.radius,
  backgroundColor: colours.field,
} as const;
