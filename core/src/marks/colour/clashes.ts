import { rivalsOf, type Styled } from './conflicts';
import {
  appearanceOf,
  COMPARED_VISIONS,
  distance,
  separation,
  type Appearance,
  type ComparedVision,
} from './vision';

/** What types with one symbol keep between their colours, under each kind of colour blindness too. */
const SHARED_SYMBOL_GAP = 11;
/** Under this, two strokes or tints pass for one colour, and only a small symbol differs. */
const SHARED_SHAPE_GAP = 6;

export type Seen<T extends Styled = Styled> = T & { appearance: Appearance };

export const seen = <T extends Styled>(type: T): Seen<T> => ({
  ...type,
  appearance: appearanceOf(type.colour),
});

/** To whom two types look alike, if to anyone. */
export function confusedIn(a: Seen, b: Seen): ComparedVision | undefined {
  const within = (gap: number, vision: ComparedVision): boolean =>
    distance(a.appearance, b.appearance, vision) < gap;
  if (a.symbol === b.symbol) {
    return COMPARED_VISIONS.find((vision) => within(SHARED_SYMBOL_GAP, vision));
  }
  return a.shape === b.shape && within(SHARED_SHAPE_GAP, 'colour') ? 'colour' : undefined;
}

interface NearClash<T> {
  other: T;
  vision: ComparedVision;
}

/** The other types, from the most like `type` to the least. */
export function mostAlike<T extends Styled>(type: Styled, types: readonly T[]): T[] {
  const own = appearanceOf(type.colour);
  const gapTo = ({ colour, shape, symbol }: Styled): number =>
    separation(own, appearanceOf(colour)) +
    (symbol === type.symbol ? 0 : SHARED_SYMBOL_GAP) +
    (shape === type.shape ? 0 : SHARED_SHAPE_GAP);
  return rivalsOf(type, types)
    .map((other) => ({ other, gap: gapTo(other) }))
    .sort((a, b) => a.gap - b.gap)
    .map(({ other }) => other);
}

/** The type that `type` is most easily mistaken for, if there is one. */
export function nearClash<T extends Styled>(
  type: Styled,
  types: readonly T[],
): NearClash<T> | null {
  const own = seen(type);
  for (const other of mostAlike(type, types)) {
    const vision = confusedIn(own, seen(other));
    if (vision) return { other, vision };
  }
  return null;
}
