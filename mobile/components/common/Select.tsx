import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { Icon } from './Icon';
import { fieldBoxStyle, Labelled, type LabelProps } from './Labelled';
import { choose, type Choice } from './overlays/choose';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends LabelProps {
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value>({ options, value, onChange, ...labelled }: Props<Value>) {
  const current = options.find((option) => option.value === value);
  const open = async () => {
    const choice = await choose(labelled.label, options, value);
    if (choice) onChange(choice.value);
  };
  return (
    <Labelled {...labelled}>
      <Touchable
        aria-label={`${labelled.label}: ${current?.label ?? ''}`}
        onPress={open}
        style={[fieldBoxStyle, styles.box]}
      >
        {current?.leading}
        <Text numberOfLines={2} style={styles.value}>
          {current?.label}
        </Text>
        <Icon name="chevron-down" tone="secondaryText" />
      </Touchable>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingHorizontal: sizes.gap },
  value: { flex: 1 },
});
