import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/components/common/Inline';
import { useNarrow } from '@/components/layout/useNarrow';

/** The buttons at the end of the mode bar, or on its second row. */
export function ModeTools({ children }: { children: ReactNode }) {
  return <Inline style={[styles.tools, useNarrow() && styles.ownRow]}>{children}</Inline>;
}

const styles = StyleSheet.create({
  tools: { gap: 8, justifyContent: 'flex-end' },
  ownRow: { width: '100%' },
});
