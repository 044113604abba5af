import { Text as NativeText, type TextProps } from 'react-native';
import { colours, fonts, textSizes } from '@/constants/theme';

export type Tone =
  'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'icon' | 'danger' | 'success' | 'waiting';

interface Props extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  tone?: Tone;
}

export function Text({ size = 'body', weight = 'regular', tone = 'text', style, ...rest }: Props) {
  const look = { fontSize: textSizes[size], fontFamily: fonts[weight], color: colours[tone] };
  return <NativeText style={[look, style]} {...rest} />;
}
