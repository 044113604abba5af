import * as v from 'valibot';
import type { ImageSize } from './points';
import type { Paper } from './rows/drawing';

export interface StoredImage {
  imageRef: string;
  widthPx: number;
  heightPx: number;
}

export interface StoredPage extends StoredImage {
  paper: Paper;
}

export interface StoredPdf {
  pdfRef: string;
  pageCount: number;
}

const TURNS = [0, 90, 180, 270] as const;

/** Degrees clockwise. */
export type Turn = (typeof TURNS)[number];

/** Fractions of the turned picture. */
export type Crop = readonly [left: number, top: number, right: number, bottom: number];

/** Which part of a picture becomes a drawing, and which way up. */
export interface Framing {
  turn: Turn;
  crop: Crop;
}

export const WHOLE_PICTURE: Framing = { turn: 0, crop: [0, 0, 1, 1] };

/** A smaller crop is a slip, and would have a PDF page drawn at an enormous size. */
export const SMALLEST_CROP = 0.005;

const fraction = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.toNumber(),
  v.minValue(0),
  v.maxValue(1),
);

export const framingQuerySchema: v.GenericSchema<unknown, Framing> = v.object({
  turn: v.optional(v.pipe(v.string(), v.toNumber(), v.picklist(TURNS)), '0'),
  crop: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.strictTuple([fraction, fraction, fraction, fraction]),
      v.check(
        ([left, top, right, bottom]) => Math.min(right - left, bottom - top) >= SMALLEST_CROP,
        `Give left,top,right,bottom, at least ${SMALLEST_CROP} apart.`,
      ),
    ),
    '0,0,1,1',
  ),
});

export const isWhole = (crop: Crop): boolean => crop.join() === WHOLE_PICTURE.crop.join();

export const framingQuery = ({ turn, crop }: Framing) => ({
  turn: turn || undefined,
  crop: isWhole(crop) ? undefined : crop.join(),
});

/** Where the same part lies once its picture is turned that many degrees further clockwise. */
export function turnCrop(crop: Crop, degrees: number): Crop {
  const [left, top, right, bottom] = crop;
  return degrees % 360 === 0 ? crop : turnCrop([1 - bottom, left, 1 - top, right], degrees - 90);
}

/** The same part, a quarter turn further clockwise. */
export const turnFraming = ({ turn, crop }: Framing): Framing => ({
  turn: TURNS[(TURNS.indexOf(turn) + 1) % TURNS.length],
  crop: turnCrop(crop, 90),
});

export const turnSize = ({ widthPx, heightPx }: ImageSize, degrees: number): ImageSize =>
  degrees % 180 === 0 ? { widthPx, heightPx } : { widthPx: heightPx, heightPx: widthPx };

/** A crop in whole pixels, never fewer than one. */
export function cropPixels([left, top, right, bottom]: Crop, { widthPx, heightPx }: ImageSize) {
  const along = (from: number, to: number, length: number) => {
    const span = Math.max(1, Math.round((to - from) * length));
    return [Math.min(Math.round(from * length), length - span), span];
  };
  const [[x, width], [y, height]] = [along(left, right, widthPx), along(top, bottom, heightPx)];
  return { left: x, top: y, width, height };
}
