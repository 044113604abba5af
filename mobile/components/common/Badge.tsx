import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Text } from './Text';

export const GROUNDS = {
  icon: colours.iconGround,
  waiting: colours.waitingGround,
  danger: colours.dangerGround,
  success: colours.successGround,
  secondaryText: colours.track,
} as const;

export function Badge({ label, tone = 'icon' }: { label: string; tone?: keyof typeof GROUNDS }) {
  return (
    <View style={[styles.badge, { backgroundColor: GROUNDS[tone] }]}>
      <Text size="label" weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: sizes.smallRadius,
  },
});
