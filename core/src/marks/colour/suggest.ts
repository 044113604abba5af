import { SYMBOLS, type MarkSymbol, type Shape } from '../../model/entities';
import { confusedIn, seen, type Seen } from './clashes';
import { rivalsOf, sameColour, type Look, type Styled } from './conflicts';
import { isFaint, reserveColours, SUGGESTED_COLOURS } from './palette';
import { appearanceOf, distance, separation, type Appearance } from './vision';

interface Candidate {
  colour: string;
  appearance: Appearance;
}

let candidates: { suggested: Candidate[]; reserve: Candidate[] } | undefined;

/** Converted on first use, so that starting the app does not pay for it. */
function candidateColours(): NonNullable<typeof candidates> {
  const convert = (colour: string): Candidate => ({ colour, appearance: appearanceOf(colour) });
  candidates ??= {
    suggested: SUGGESTED_COLOURS.filter((colour) => !isFaint(colour)).map(convert),
    reserve: reserveColours().map(convert),
  };
  return candidates;
}

const lookOf = ({ colour, symbol }: Look): Look => ({ colour, symbol });

const unused = (colours: readonly Candidate[], rivals: readonly Styled[]): Candidate[] =>
  colours.filter(({ colour }) => !rivals.some((rival) => sameColour(rival.colour, colour)));

const isClear = (option: Seen, rivals: readonly Seen[]): boolean =>
  rivals.every((rival) => !confusedIn(option, rival));

/** The symbols that this shape uses least; of those, the least used by any shape come first. */
function freestSymbols(shape: Shape, rivals: readonly Styled[]): MarkSymbol[] {
  const uses = (symbol: MarkSymbol, among: readonly Styled[]): number =>
    among.filter((rival) => rival.symbol === symbol).length;
  const ofShape = rivals.filter((rival) => rival.shape === shape);
  const fewest = Math.min(...SYMBOLS.map((symbol) => uses(symbol, ofShape)));
  return SYMBOLS.filter((symbol) => uses(symbol, ofShape) === fewest).sort(
    (a, b) => uses(a, rivals) - uses(b, rivals),
  );
}

/** The first of the options whose nearest neighbour is furthest away. */
function furthest(
  options: readonly Seen[],
  neighbours: (option: Seen) => readonly Seen[],
): Seen | undefined {
  let best: Seen | undefined;
  let bestGap = -1;
  for (const option of options) {
    let gap = Infinity;
    for (const neighbour of neighbours(option)) {
      gap = Math.min(gap, separation(option.appearance, neighbour.appearance));
      if (gap <= bestGap) break;
    }
    if (gap > bestGap) [best, bestGap] = [option, gap];
  }
  return best;
}

/** The most distinct free look for a new type of this shape. Archived types keep theirs. */
export function suggestLook(shape: Shape, types: readonly Styled[]): Look {
  const rivals = types.map(seen);
  const symbols = freestSymbols(shape, rivals);
  const optionsIn = (colours: readonly Candidate[]): Seen[] =>
    symbols.flatMap((symbol) => colours.map((candidate) => ({ ...candidate, shape, symbol })));
  const clearestIn = (colours: readonly Candidate[]): Seen | undefined =>
    furthest(
      optionsIn(unused(colours, rivals)).filter((option) => isClear(option, rivals)),
      () => rivals,
    );
  const { suggested, reserve } = candidateColours();
  const best =
    clearestIn(suggested) ??
    clearestIn(reserve) ??
    // From about 45 types no look is clear of all others, so keep away from the symbol's own.
    furthest(optionsIn(reserve), ({ symbol }) => rivals.filter((rival) => rival.symbol === symbol));
  if (!best) throw new RangeError('There are no colours to suggest.');
  return lookOf(best);
}

/**
 * The smallest change that sets `type` apart: a symbol that its shape does not use yet, else the
 * nearest colour that is clear. Null where no look would be.
 */
export function clearLook(type: Styled, types: readonly Styled[]): Look | null {
  const rivals = rivalsOf(type, types).map(seen);
  const own = seen(type);
  const isSpare = (symbol: MarkSymbol): boolean =>
    !rivals.some((rival) => rival.shape === type.shape && rival.symbol === symbol);
  const { suggested, reserve } = candidateColours();
  const colours = unused([...suggested, ...reserve], rivals)
    .map((candidate) => ({
      ...candidate,
      gap: distance(own.appearance, candidate.appearance, 'colour'),
    }))
    .sort((a, b) => a.gap - b.gap);
  const symbols = freestSymbols(type.shape, rivals);
  const fix = [
    ...symbols.filter(isSpare).map((symbol) => ({ ...own, symbol })),
    ...[type.symbol, ...symbols].flatMap((symbol) =>
      colours.map((candidate) => ({ ...own, ...candidate, symbol })),
    ),
  ].find((option) => isClear(option, rivals));
  return fix ? lookOf(fix) : null;
}
