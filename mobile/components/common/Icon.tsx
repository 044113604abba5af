import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colours } from '@/constants/theme';
import type { Tone } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={colours[tone]} aria-hidden />;
}
