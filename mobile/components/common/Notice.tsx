import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { GROUNDS } from './Badge';
import { Inline } from './Inline';
import { useAnnouncement } from './LiveText';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: keyof typeof GROUNDS;
  /** What to do about it, such as a retry button. */
  children?: ReactNode;
}

/** A message that stays on the page for as long as it is true. */
export function Notice({ text, tone = 'waiting', children }: Props) {
  useAnnouncement(text);
  return (
    <Inline wrap style={[styles.notice, { backgroundColor: GROUNDS[tone] }]}>
      <Text
        size="value"
        tone={tone}
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { padding: sizes.gap, borderRadius: sizes.radius },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
