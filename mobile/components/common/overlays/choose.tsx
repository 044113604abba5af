import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { presentSheet } from './sheets';

export interface Choice<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
  destructive?: boolean;
}

/** Resolves with the chosen option, or undefined if the sheet is dismissed. */
export const choose = <Value,>(title: string, options: readonly Choice<Value>[], current?: Value) =>
  presentSheet<Choice<Value>>(title, (close) => (
    <View role="menu">
      {options.map((option, index) => (
        <Touchable
          key={index}
          role="menuitem"
          aria-label={option.label}
          aria-selected={option.value === current}
          onPress={() => close(option)}
          style={styles.option}
        >
          {option.leading}
          <Text tone={option.destructive ? 'danger' : 'text'} style={styles.label}>
            {option.label}
          </Text>
          {option.value === current && <Icon name="check" tone="primary" />}
        </Touchable>
      ))}
    </View>
  ));

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gap,
    minHeight: 52,
    borderTopWidth: 1,
    borderColor: colours.track,
  },
  label: { flex: 1 },
});
