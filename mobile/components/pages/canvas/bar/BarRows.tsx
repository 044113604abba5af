import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { colours, sizes } from '@/constants/theme';

/** One row; or the label above the tools; or that, with icons in place of words. */
export type Room = 'wide' | 'stacked' | 'tight';

export const BarRoom = createContext<Room>('wide');

export function roomIn(width: number, fontScale: number): Room {
  const inLetters = width / Math.max(1, fontScale);
  if (inLetters >= 720) return 'wide';
  return inLetters >= 500 ? 'stacked' : 'tight';
}

const LINE = 17;
const PADDING = 4;

export function barHeight(room: Room, fontScale: number): number {
  const lines = (count: number) => count * LINE * Math.max(1, fontScale);
  const rows = room === 'wide' ? lines(4) : Math.max(sizes.touch, lines(2)) + sizes.largeButton;
  return rows + 2 * PADDING + 1;
}

interface Props {
  start?: ReactNode;
  label: ReactNode;
  /** The tools, which keep their places counted from the end. */
  children?: ReactNode;
  selected?: boolean;
}

/** Tools that do not fit scroll, and start at their end, where Done is. */
function Scrolling({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      style={styles.scroller}
      contentContainerStyle={[styles.row, styles.tools, styles.scrolled]}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {children}
    </ScrollView>
  );
}

export function BarRows({ start, label, children, selected }: Props) {
  const wide = use(BarRoom) === 'wide';
  return (
    <View style={[styles.bar, wide && styles.row, selected && styles.selected]}>
      <View style={[styles.row, styles.words]}>
        {start}
        {label}
      </View>
      {wide ? (
        <View style={[styles.row, styles.tools]}>{children}</View>
      ) : (
        <Scrolling>{children}</Scrolling>
      )}
    </View>
  );
}

/** For a button that changes the bar: the second half of a double tap must not press another. */
export const shielded = (action: () => unknown) => () => {
  shieldLastTap();
  action();
};

/** In words where there is room. */
export function BarButton(props: { icon: IconName; label: string; onPress: () => void }) {
  if (use(BarRoom) === 'tight') return <IconButton tone="primary" {...props} />;
  return <Button look="outlined" label={props.label} onPress={props.onPress} />;
}

/** The button at the bar's end, where Done stands. */
export function MainButton(props: { label: string; onPress: () => void; disabled?: boolean }) {
  return <Button large {...props} style={styles.main} />;
}

const styles = StyleSheet.create({
  bar: { flex: 1, paddingHorizontal: 8, paddingVertical: PADDING },
  selected: { backgroundColor: colours.waitingGround },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1, minWidth: 0 },
  tools: { justifyContent: 'flex-end', minHeight: sizes.largeButton },
  scroller: { flexGrow: 0 },
  scrolled: { flexGrow: 1, gap: 4 },
  main: { minWidth: 96, paddingHorizontal: 12 },
});
