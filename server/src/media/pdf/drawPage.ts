import { turnSize, type Framing, type ImageSize, type Paper } from '@repair-record/core';
import sharp from 'sharp';
import type { ReportProgress } from '../../workers/protocol';
import { hasLines, widenZeroLines } from './lines';
import type { Pdfium } from './pdfium';

export interface PageLook extends Framing {
  /** Of the cropped part. */
  longEdgePx: number;
  /** At most this many times larger than wanted is the page drawn, and then reduced. */
  oversampling: number;
  format: 'png' | 'jpeg';
}

export interface PageImage extends ImageSize {
  bytes: Uint8Array;
  paper: Paper;
}

const MM_PER_POINT = 25.4 / 72;
/** PDFium draws no line thinner than a pixel, so a pixel must be about as fine as the finest pen. */
const FINEST_PEN_MM = 0.0625;
const STRIP_PIXELS = 10_000_000;
const DRAW_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const LIMITED_IMAGE_CACHE = 0x200;
const FLAGS = DRAW_ANNOTATIONS | RGBA_ORDER | LIMITED_IMAGE_CACHE;
const WHITE = 0xffffffff;

function measure(library: Pdfium, page: number, { turn, crop, longEdgePx }: PageLook) {
  const { widthPx: widthMm, heightPx: heightMm } = turnSize(
    {
      widthPx: library.FPDF_GetPageWidthF(page) * MM_PER_POINT,
      heightPx: library.FPDF_GetPageHeightF(page) * MM_PER_POINT,
    },
    turn,
  );
  const [left, top, right, bottom] = crop;
  const part = [(right - left) * widthMm, (bottom - top) * heightMm];
  const mmPerPixel = Math.max(...part) / longEdgePx;
  const [widthPx, heightPx] = part.map((mm) => Math.max(1, Math.round(mm / mmPerPixel)));
  return { widthPx, heightPx, paper: { widthMm, heightMm, mmPerPixel } };
}

/**
 * Fills `rgb` with the mean of each square of `times` × `times` pixels. sharp has no plain mean:
 * its kernels take several times as long here, and reach across the edges of a strip.
 */
function reduce(pixels: Uint32Array, times: number, width: number, rgb: Uint8Array): void {
  const count = times * times;
  for (let out = 0; out < rgb.length / 3; out++) {
    const corner = (Math.floor(out / width) * width * times + (out % width)) * times;
    // Red and blue are summed side by side, which has room for 256 pixels.
    let redBlue = 0;
    let green = 0;
    for (let row = 0, at = corner; row < times; row++, at += (width - 1) * times) {
      for (const end = at + times; at < end; at++) {
        redBlue += pixels[at] & 0xff00ff;
        green += pixels[at] & 0xff00;
      }
    }
    rgb[3 * out] = (redBlue & 0xffff) / count + 0.5;
    rgb[3 * out + 1] = (green >>> 8) / count + 0.5;
    rgb[3 * out + 2] = (redBlue >>> 16) / count + 0.5;
  }
}

/** The page as a viewer shows it, with its crop box, rotation and form fields, and then framed. */
export async function drawPage(
  library: Pdfium,
  { page, form }: { page: number; form: number },
  look: PageLook,
  report: ReportProgress,
): Promise<PageImage> {
  const { widthPx, heightPx, paper } = measure(library, page, look);
  const needed = hasLines(library, page) ? Math.ceil(paper.mmPerPixel / FINEST_PEN_MM) : 1;
  const times = Math.min(look.oversampling, needed);
  if (times > 1) widenZeroLines(library, page, paper.mmPerPixel / MM_PER_POINT);
  const [pageWidth, pageHeight] = [paper.widthMm, paper.heightMm].map((mm) =>
    Math.max(1, Math.round((mm / paper.mmPerPixel) * times)),
  );
  const [left, top] = [look.crop[0] * pageWidth, look.crop[1] * pageHeight].map(Math.round);

  const rows = Math.min(heightPx, Math.ceil(STRIP_PIXELS / (widthPx * times ** 2)));
  const [width, height] = [widthPx * times, rows * times];
  const strip = library.FPDFBitmap_Create(width, height, 0);
  const rgb = new Uint8Array(widthPx * heightPx * 3);
  for (let row = 0; row < heightPx; row += rows) {
    report(row / heightPx);
    const placing = [-left, -top - row * times, pageWidth, pageHeight, look.turn / 90] as const;
    library.FPDFBitmap_FillRect(strip, 0, 0, width, height, WHITE);
    library.FPDF_RenderPageBitmap(strip, page, ...placing, FLAGS);
    library.FPDF_FFLDraw(form, strip, page, ...placing, FLAGS);
    const pixels = library.pdfium.HEAPU32.subarray(library.FPDFBitmap_GetBuffer(strip) / 4);
    reduce(pixels, times, widthPx, rgb.subarray(row * widthPx * 3, (row + rows) * widthPx * 3));
  }
  library.FPDFBitmap_Destroy(strip);

  const raw = { width: widthPx, height: heightPx, channels: 3 } as const;
  const bytes = await sharp(rgb, { raw }).toFormat(look.format).toBuffer();
  return { bytes, widthPx, heightPx, paper };
}
