import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof TONES;
  large?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Makes it a switch, filled while on. */
  on?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES = { filled: 'onPrimary', outlined: 'primary', danger: 'danger' } as const;

export function Button({
  label,
  onPress,
  look = 'filled',
  large,
  icon,
  busy,
  disabled,
  on,
  style,
}: Props) {
  const switchLook = on ? 'filled' : 'outlined';
  const shownLook = on === undefined ? look : switchLook;
  const tone = TONES[shownLook];
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[shownLook], large && styles.large, style]}
    >
      {busy && <ActivityIndicator color={colours[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={20} />}
      <Text size={large ? 'body' : 'value'} weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: sizes.smallRadius,
    borderWidth: 2,
  },
  large: { minHeight: sizes.largeButton, borderRadius: sizes.radius, paddingHorizontal: 32 },
  filled: { backgroundColor: colours.primary, borderColor: colours.primary },
  outlined: { backgroundColor: colours.card, borderColor: colours.outline },
  danger: { backgroundColor: colours.card, borderColor: colours.danger },
  label: { flexShrink: 1, textAlign: 'center' },
});
