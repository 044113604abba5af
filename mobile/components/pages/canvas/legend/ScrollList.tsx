import { createContext, useRef, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { colours } from '@/constants/theme';

const MIN_THUMB = 32;

/** A row calls this to be scrolled into view, if it is out of it. */
export const RevealRow = createContext<(row: View) => void>(() => {});

/** Scrolls, with a bar that stays in view while there is more: a tablet's own bar fades away. */
export function ScrollList({ children }: { children: ReactNode }) {
  const list = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const place = useRef({ top: 0, height: 0, contentHeight: 0 });
  const [scrolled] = useState(() => new Animated.Value(0));
  const [overflow, setOverflow] = useState<{ height: number; hidden: number } | null>(null);

  function resize(change: Partial<typeof place.current>) {
    const { height, contentHeight } = Object.assign(place.current, change);
    const hidden = contentHeight - height;
    setOverflow(height > 0 && hidden > 1 ? { height, hidden } : null);
  }

  const [reveal] = useState(() => (row: View) => {
    if (!content.current) return;
    row.measureLayout(content.current, (_left, rowTop, _width, rowHeight) => {
      const { top, height } = place.current;
      const y = Math.min(rowTop, Math.max(top, rowTop + rowHeight - height));
      if (height > 0 && y !== top) list.current?.scrollTo({ y, animated: false });
    });
  });

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={list}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          scrolled.setValue((place.current.top = nativeEvent.contentOffset.y))
        }
        onLayout={({ nativeEvent }) => resize({ height: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => resize({ contentHeight })}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <RevealRow value={reveal}>{children}</RevealRow>
        </View>
      </ScrollView>
      {overflow && <ScrollBar scrolled={scrolled} {...overflow} />}
    </View>
  );
}

function ScrollBar(props: { scrolled: Animated.Value; height: number; hidden: number }) {
  const { scrolled, height, hidden } = props;
  const thumb = Math.min(height, Math.max(MIN_THUMB, height ** 2 / (height + hidden)));
  const translateY = scrolled.interpolate({
    inputRange: [0, hidden],
    outputRange: [0, height - thumb],
    extrapolate: 'clamp',
  });
  return (
    <View testID="scroll-bar" style={styles.track}>
      <Animated.View style={[styles.thumb, { height: thumb, transform: [{ translateY }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: 12 },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 3,
    width: 4,
    borderRadius: 2,
    backgroundColor: colours.track,
    pointerEvents: 'none',
  },
  thumb: { borderRadius: 2, backgroundColor: colours.secondaryText },
});
