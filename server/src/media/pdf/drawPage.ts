import { turnSize, type Framing, type ImageSize, type Paper } from '@repair-record/core';
import sharp from 'sharp';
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

/** The page as a viewer shows it, with its crop box, rotation and form fields, and then framed. */
export async function drawPage(
  library: Pdfium,
  { page, form }: { page: number; form: number },
  look: PageLook,
  report: (progress: number) => void,
): Promise<PageImage> {
  const { widthPx, heightPx, paper } = measure(library, page, look);
  const times = Math.min(look.oversampling, Math.ceil(paper.mmPerPixel / FINEST_PEN_MM));
  const [pageWidth, pageHeight] = [paper.widthMm, paper.heightMm].map((mm) =>
    Math.max(1, Math.round((mm / paper.mmPerPixel) * times)),
  );
  const [left, top] = [look.crop[0] * pageWidth, look.crop[1] * pageHeight].map(Math.round);

  async function drawStrip(firstRow: number, rows: number): Promise<Buffer> {
    const [width, height] = [widthPx * times, rows * times];
    const bitmap = library.FPDFBitmap_Create(width, height, 0);
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    const placing = [
      -left,
      -top - firstRow * times,
      pageWidth,
      pageHeight,
      look.turn / 90,
    ] as const;
    library.FPDF_RenderPageBitmap(bitmap, page, ...placing, FLAGS);
    library.FPDF_FFLDraw(form, bitmap, page, ...placing, FLAGS);
    const start = library.FPDFBitmap_GetBuffer(bitmap);
    const pixels = library.pdfium.HEAPU8.subarray(start, start + width * height * 4);
    // The fourth byte is padding. Calling it opaque alpha that is already applied spares sharp work.
    const reduced = await sharp(pixels, {
      raw: { width, height, channels: 4, premultiplied: true },
    })
      .resize(widthPx, rows, { fit: 'fill', kernel: 'linear' })
      .removeAlpha()
      .raw()
      .toBuffer();
    library.FPDFBitmap_Destroy(bitmap);
    return reduced;
  }

  const rowsPerStrip = Math.ceil(STRIP_PIXELS / (widthPx * times ** 2));
  const strips = [];
  for (let row = 0; row < heightPx; row += rowsPerStrip) {
    report(row / heightPx);
    strips.push(await drawStrip(row, Math.min(rowsPerStrip, heightPx - row)));
  }
  const raw = { width: widthPx, height: heightPx, channels: 3 } as const;
  const bytes = await sharp(Buffer.concat(strips), { raw }).toFormat(look.format).toBuffer();
  return { bytes, widthPx, heightPx, paper };
}
