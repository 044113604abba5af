import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { createObservable, useObservable } from '@/services/observable';

export const DOUBLE_TAP_MS = 400;

let lastTap: { left: number; top: number; at: number } | undefined;
const shielded = createObservable<typeof lastTap>(undefined);

export function noteTap({ nativeEvent }: Partial<GestureResponderEvent> = {}): void {
  // A key or a screen reader presses with no place.
  lastTap = nativeEvent?.pageX
    ? { left: nativeEvent.pageX, top: nativeEvent.pageY, at: performance.now() }
    : undefined;
}

/** Call when a tap changes what is under the finger, so that a second tap does not land on that. */
export function shieldLastTap(): void {
  const tap = lastTap;
  if (!tap || performance.now() - tap.at > 2 * DOUBLE_TAP_MS) return;
  shielded.set(tap);
  setTimeout(() => shielded.get() === tap && shielded.set(undefined), DOUBLE_TAP_MS);
}

/** Mounted once, at the root. It covers only the spot, so a deliberate tap elsewhere goes through. */
export function TapShield() {
  const spot = useObservable(shielded);
  return spot && <View style={[styles.shield, { left: spot.left, top: spot.top }]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    margin: -sizes.touch / 2,
    backgroundColor: colours.unseen,
  },
});
