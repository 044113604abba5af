import { apart, type Spot } from './spots';

export interface Scale {
  readonly mmPerPixel: number;
  /** The 75 of 1:75. Null on a drawing with no scale, and for a whole drawing fitted to its page. */
  readonly ratio: number | null;
}

const ROUND_RATIOS = [7.5, 5, 4, 3, 2.5, 2, 1.5, 1];
const MOST_REDUCED = 4;
/** Beyond this a detail would show nothing but a few blurred pixels. */
const MOST_ENLARGED = 16;
/** A drawing with no scale is enlarged in the steps of one that fits its page at this ratio. */
const NOMINAL_RATIO = 300;

/** The round scales around `fitted`, from the smallest picture to the largest. */
export function roundScales(metresPerPixel: number | null, fitted: number): Scale[] {
  const trueMm = metresPerPixel === null ? fitted * NOMINAL_RATIO : metresPerPixel * 1000;
  const power = Math.floor(Math.log10(trueMm / fitted));
  return [1, 0, -1, -2]
    .flatMap((step) => ROUND_RATIOS.map((digits) => Number(`${digits}e${power + step}`)))
    .map((ratio) => ({ mmPerPixel: trueMm / ratio, ratio: metresPerPixel === null ? null : ratio }))
    .filter(({ mmPerPixel: mm }) => mm * MOST_REDUCED >= fitted && mm <= fitted * MOST_ENLARGED);
}

/** Tags find room nearby where a plot has no more than so many others within each reach. */
const ROOMY = [
  { others: 6, reachMm: 11 },
  { others: 30, reachMm: 38 },
];
const SAMPLE_SIZE = 150;
const SHARE_SERVED = 0.75;

function roomyScaleAt(spot: Spot, spots: readonly Spot[]): number {
  const distances = new Float64Array(spots.map((other) => apart(spot, other))).sort();
  return Math.max(...ROOMY.map(({ others, reachMm }) => reachMm / (distances[others] ?? Infinity)));
}

/**
 * The millimetres a pixel at which most of these plots have room. Plots stacked so closely that no
 * scale would part them have no say, and with only those the answer is null.
 */
export function roomyScale(spots: readonly Spot[], scales: readonly Scale[]): number | null {
  const step = Math.ceil(spots.length / SAMPLE_SIZE);
  const hopeless = 2 * scales[scales.length - 1].mmPerPixel;
  const wanted = spots
    .filter((_, index) => index % step === 0)
    .map((spot) => roomyScaleAt(spot, spots))
    .filter((mmPerPixel) => mmPerPixel < hopeless)
    .sort((a, b) => a - b);
  return wanted[Math.floor(wanted.length * SHARE_SERVED)] ?? null;
}

/** The first scale that reaches `least`, or else the last that stays within `most`. */
export function scaleBetween(scales: readonly Scale[], least: number, most: number): Scale {
  const allowed = scales.filter(({ mmPerPixel }, index) => index === 0 || mmPerPixel <= most);
  return allowed.find(({ mmPerPixel }) => mmPerPixel >= least) ?? allowed[allowed.length - 1];
}
