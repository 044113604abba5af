import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  /** The key of the row to scroll to, if it is out of view. */
  revealKey: string | undefined;
  children: ReactElement[];
}

export function RevealingList({ revealKey, children }: Props) {
  const list = useRef<ScrollView>(null);
  const heights = useRef(new Map<string | null, number>());
  const view = useRef({ top: 0, height: 0 });
  const keys = children.map(({ key }) => key);

  const reveal = useEffectEvent((key: string) => {
    const heightOf = (row: string | null) => heights.current.get(row) ?? 0;
    const top = keys.slice(0, keys.indexOf(key)).reduce((sum, row) => sum + heightOf(row), 0);
    const y = Math.min(top, Math.max(view.current.top, top + heightOf(key) - view.current.height));
    if (y !== view.current.top) list.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (revealKey) reveal(revealKey);
  }, [revealKey]);

  return (
    <ScrollView
      ref={list}
      role="list"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
      style={styles.list}
    >
      {children.map((row) => (
        <View
          key={row.key}
          onLayout={({ nativeEvent }) => heights.current.set(row.key, nativeEvent.layout.height)}
        >
          {row}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
