import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Card, cardStyle } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Stands in the icon's place. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({ title, subtitle, icon, leading, trailing, onPress, style }: Props) {
  const content = (
    <>
      {icon && (
        <View style={styles.iconGround}>
          <Icon name={icon} tone="icon" />
        </View>
      )}
      {leading}
      <Inline wrap style={styles.body}>
        <View style={styles.titles}>
          <Text weight="medium">{title}</Text>
          {!!subtitle && (
            <Text size="value" tone="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </Inline>
    </>
  );
  if (!onPress) return <Card style={[styles.row, style]}>{content}</Card>;
  return (
    <Touchable onPress={() => onPress()} style={[cardStyle, styles.row, style]}>
      {content}
      <Icon name="chevron-right" tone="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // With large text, what trails drops below the title.
  body: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  iconGround: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.smallRadius,
    backgroundColor: colours.iconGround,
  },
});
