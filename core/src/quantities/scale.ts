import { lengthPx } from '../geometry/measure';
import type { Calibration, Drawing, Paper } from '../model/entities';
import type { ImageSize, SheetPoint } from '../model/points';
import { readNumber, type NumberProblem } from './readNumber';

/** Drawings are dimensioned in millimetres, so a sheet wider than this is probably a slip. */
export const PLAUSIBLE_SHEET_METRES = 1000;
const MAX_METRES = 1_000_000;
const MAX_RATIO = 100_000;
const MIN_SPAN_PX = 2;

export type ScaleProblem =
  | NumberProblem
  | 'scale-needs-points'
  | 'scale-points-too-close'
  | 'distance-not-positive'
  | 'distance-too-large'
  | 'ratio-unreadable';

/** Always saved together. */
export interface Scale {
  metresPerPixel: number;
  calibration: Calibration;
}

export type ScaleReading = (Scale & { problem?: never }) | { problem: ScaleProblem };

export const scaleBetween = (
  image: ImageSize,
  [from, to]: readonly SheetPoint[],
  metres: number,
): Scale => ({
  metresPerPixel: metres / lengthPx([from, to], image),
  calibration: { points: [from, to], metres },
});

const scaleAtRatio = ({ mmPerPixel }: Paper, ratio: number): Scale => ({
  metresPerPixel: (mmPerPixel * ratio) / 1000,
  calibration: { ratio },
});

/** The scale that two points and the distance typed between them give. */
export function readScale(
  image: ImageSize,
  points: readonly SheetPoint[],
  typed: string,
): ScaleReading {
  if (points.length < 2) return { problem: 'scale-needs-points' };
  if (lengthPx(points, image) < MIN_SPAN_PX) return { problem: 'scale-points-too-close' };
  const [, number, unit] = /^(.*?)\s*(mm|m)?$/is.exec(typed.normalize('NFKC').trim()) ?? [];
  const reading = readNumber(number);
  if (reading.problem) return { problem: reading.problem };
  const metres = Number(reading.value) / (unit?.toLowerCase() === 'mm' ? 1000 : 1);
  if (metres <= 0) return { problem: 'distance-not-positive' };
  if (metres > MAX_METRES) return { problem: 'distance-too-large' };
  return scaleBetween(image, points, metres);
}

/** The scale that a ratio gives, as title blocks print it: `100`, `1:100` or `S=1/100`. */
export function readRatio(paper: Paper, typed: string): ScaleReading {
  const reading = readNumber(typed.normalize('NFKC').replace(/^\s*(S\s*=\s*)?1\s*[:/]/i, ''));
  const ratio = reading.problem ? 0 : Number(reading.value);
  if (ratio < 1 || ratio > MAX_RATIO) return { problem: 'ratio-unreadable' };
  return scaleAtRatio(paper, ratio);
}

/**
 * How the drawing's scale was set. Fields merge one by one, and the API can set a bare scale, so a
 * calibration counts only while it still gives the scale in force.
 */
export function calibrationInForce(drawing: Drawing): Calibration | null {
  const { calibration, paper, metresPerPixel } = drawing;
  if (!calibration || !metresPerPixel) return null;
  const scale =
    'ratio' in calibration
      ? paper && scaleAtRatio(paper, calibration.ratio)
      : scaleBetween(drawing, calibration.points, calibration.metres);
  return scale && Math.abs(scale.metresPerPixel / metresPerPixel - 1) < 1e-9 ? calibration : null;
}

const SHEET_SIZES: Record<string, [short: number, long: number]> = {
  A0: [841, 1189],
  A1: [594, 841],
  A2: [420, 594],
  A3: [297, 420],
  A4: [210, 297],
  // Japanese B sizes.
  B3: [364, 515],
  B4: [257, 364],
};

/** `A3 (420 × 297 mm)`, or the millimetres alone for a size with no name. */
export function paperText({ widthMm, heightMm }: Paper): string {
  const sides = [widthMm, heightMm].sort((a, b) => a - b);
  const name = Object.keys(SHEET_SIZES).find((key) =>
    SHEET_SIZES[key].every((side, index) => Math.abs(side - sides[index]) <= 2),
  );
  const size = `${Math.round(widthMm)} × ${Math.round(heightMm)} mm`;
  return name ? `${name} (${size})` : size;
}
