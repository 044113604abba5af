import { lengthPx } from '../geometry/measure';
import type { ImageSize, SheetPoint } from '../model/points';
import { readNumber, type NumberProblem } from './readNumber';

/** Drawings are dimensioned in millimetres, so a sheet wider than this is probably a slip. */
export const PLAUSIBLE_SHEET_METRES = 1000;
const MAX_METRES = 1_000_000;
const MIN_SPAN_PX = 2;

export type ScaleProblem =
  | NumberProblem
  | 'scale-needs-points'
  | 'scale-points-too-close'
  | 'distance-not-positive'
  | 'distance-too-large';

export type ScaleReading =
  { metres: number; metresPerPixel: number; problem?: never } | { problem: ScaleProblem };

/** The scale that two points and the distance typed between them give. */
export function readScale(
  image: ImageSize,
  points: readonly SheetPoint[],
  typed: string,
): ScaleReading {
  if (points.length < 2) return { problem: 'scale-needs-points' };
  const span = lengthPx(points, image);
  if (span < MIN_SPAN_PX) return { problem: 'scale-points-too-close' };
  const [, number, unit] = /^(.*?)\s*(mm|m)?$/is.exec(typed.normalize('NFKC').trim()) ?? [];
  const reading = readNumber(number);
  if (reading.problem) return { problem: reading.problem };
  const metres = Number(reading.value) / (unit?.toLowerCase() === 'mm' ? 1000 : 1);
  if (metres <= 0) return { problem: 'distance-not-positive' };
  if (metres > MAX_METRES) return { problem: 'distance-too-large' };
  return { metres, metresPerPixel: metres / span };
}
