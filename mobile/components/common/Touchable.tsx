import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/constants/theme';
import { noteTap } from './overlays/tapShield';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      onPress={(event) => {
        noteTap(event);
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
