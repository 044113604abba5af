import type { Placement } from '@repair-record/core';
import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

export const rasterise = (svg: string) => renderAsync(svg, { font: { loadSystemFonts: false } });

/** A quarter of the way to white, four bytes at a time, so that marks stand out from the drawing. */
function pale(words: Int32Array) {
  for (let i = 0; i < words.length; i++) words[i] += (~words[i] >>> 2) & 0x3f3f3f3f;
}

/** Lays a row of premultiplied RGBA, which is mostly clear, over a row of RGB. */
function blendRow(row: Uint8Array, overlay: Int32Array) {
  for (let x = 0; x < overlay.length; x++) {
    const pixel = overlay[x];
    if (pixel === 0) continue;
    const through = (255 - (pixel >>> 24)) / 255;
    const at = 3 * x;
    row[at] = (pixel & 255) + row[at] * through + 0.5;
    row[at + 1] = ((pixel >> 8) & 255) + row[at + 1] * through + 0.5;
    row[at + 2] = ((pixel >> 16) & 255) + row[at + 2] * through + 0.5;
  }
}

/** Turns `overlay` into the finished RGB page where it lies, which saves a page's memory. */
function underlay(overlay: Buffer, pageWidth: number, drawing: Buffer, placement: Placement) {
  const pixels = new Int32Array(overlay.buffer, overlay.byteOffset, overlay.length / 4);
  const words = new Int32Array(Math.ceil((pageWidth * 3) / 4));
  const row = new Uint8Array(words.buffer, 0, pageWidth * 3);
  const rowBytes = placement.width * 3;
  for (let y = 0; y < pixels.length / pageWidth; y++) {
    row.fill(255);
    const from = (y - placement.top) * rowBytes;
    if (from >= 0 && from < drawing.length) {
      row.set(drawing.subarray(from, from + rowBytes), placement.left * 3);
      pale(words);
    }
    blendRow(row, pixels.subarray(y * pageWidth, (y + 1) * pageWidth));
    overlay.set(row, y * row.length);
  }
  return overlay.subarray(0, pixels.length * 3);
}

/**
 * The drawing on a white page, under `svg`. Sharp's own compositing works in floating point on
 * every pixel, and takes several times as long as all the rest of a sheet.
 */
export async function composePage(
  imagePath: string,
  placement: Placement,
  svg: string,
): Promise<Sharp> {
  const [drawing, overlay] = await Promise.all([
    sharp(imagePath, { autoOrient: true })
      .resize(placement.width, placement.height, { fit: 'fill', kernel: 'cubic' })
      .flatten({ background: '#FFFFFF' })
      .toColourspace('srgb')
      .raw()
      .toBuffer(),
    rasterise(svg),
  ]);
  const { width, height } = overlay;
  const page = underlay(overlay.pixels, width, drawing, placement);
  return sharp(page, { raw: { width, height, channels: 3 } });
}
