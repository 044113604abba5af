import type { Measured } from '../model/rows/plot';

const TIMES_THE_DRAWN = 5;
/** With no scale to compare with: few repairs are this long, but every one in centimetres is. */
const UNSCALED_METRES = 15;

/** True for a taped size that looks like a slip of the unit or the decimal point. */
export function isDoubtfulSize(measured: Measured, drawn: number | null): boolean {
  const sides = Object.values(measured);
  if (drawn === null) return sides.some((side) => side >= UNSCALED_METRES);
  const ratio = sides.reduce((product, side) => product * side) / drawn;
  return ratio > TIMES_THE_DRAWN || ratio < 1 / TIMES_THE_DRAWN;
}
