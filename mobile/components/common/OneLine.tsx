import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children' | 'style'> & { text: string };

// A plain space would be dropped at the start of a line.
const NO_BREAK_SPACE = '\u00A0';
const START_AND_END = /^(.{8,}?)(\s*.{12})$/su;

/** Cuts a long name in its middle, since names in a set mostly differ at the end. */
export function OneLine({ text, role, ...look }: Props) {
  const [, start = text, end] = START_AND_END.exec(text) ?? [];
  // A browser's own ellipsis can only stand at the end.
  return (
    <View accessible role={role} aria-label={text} style={styles.line}>
      <Text {...look} numberOfLines={1} style={styles.start}>
        {start}
      </Text>
      {end && (
        <Text {...look} numberOfLines={1} style={styles.end}>
          {end.replace(/^\s/, NO_BREAK_SPACE)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    alignSelf: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
  },
  start: { flexShrink: 1 },
  end: { flexShrink: 0 },
});
