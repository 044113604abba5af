import { View, type ViewProps } from 'react-native';
import { cardShadow, colours, sizes } from '@/constants/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[cardStyle, style]} {...rest} />;
}

export const cardStyle = {
  ...cardShadow,
  backgroundColor: colours.card,
  borderRadius: sizes.radius,
  padding: sizes.page,
  gap: sizes.gap,
} as const;
