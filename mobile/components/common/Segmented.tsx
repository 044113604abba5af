import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Labelled, type LabelProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends LabelProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
  ...labelled
}: Props<Value>) {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} style={styles.group}>
        <View style={styles.track} />
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, chosen && styles.chosen]}>
                <Text
                  size="value"
                  weight="medium"
                  tone={chosen ? 'text' : 'secondaryText'}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

// The track is 40 high, inside touch targets of 44.
const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: sizes.radius,
    backgroundColor: colours.track,
  },
  segment: { flex: 1, paddingVertical: 5, paddingHorizontal: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 4, borderRadius: 9 },
  chosen: { backgroundColor: colours.card },
  label: { textAlign: 'center' },
});
