import type { Placement } from '@repair-record/core';
import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

/** As on the canvas, the drawing is paled so that the marks stand out from its lines. */
const DRAWING_OPACITY = 0.7;
const PALED = Uint8Array.from({ length: 256 }, (_, level) =>
  Math.round(255 - (255 - level) * DRAWING_OPACITY),
);

export const rasterise = (svg: string) => renderAsync(svg, { font: { loadSystemFonts: false } });

function pasteDrawing(page: Buffer, pageWidth: number, drawing: Buffer, placement: Placement) {
  const rowBytes = placement.width * 3;
  for (let row = 0, from = 0; row < placement.height; row++) {
    let to = ((placement.top + row) * pageWidth + placement.left) * 3;
    for (const end = from + rowBytes; from < end;) page[to++] = PALED[drawing[from++]];
  }
}

/** `overlay` is premultiplied RGBA, and mostly clear. */
function blendOver(page: Buffer, overlay: Buffer) {
  for (let from = 0, to = 0; from < overlay.length; from += 4, to += 3) {
    const alpha = overlay[from + 3];
    if (alpha === 0) continue;
    const through = (255 - alpha) / 255;
    page[to] = overlay[from] + page[to] * through + 0.5;
    page[to + 1] = overlay[from + 1] + page[to + 1] * through + 0.5;
    page[to + 2] = overlay[from + 2] + page[to + 2] * through + 0.5;
  }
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
  const page = Buffer.alloc(width * height * 3, 255);
  pasteDrawing(page, width, drawing, placement);
  blendOver(page, overlay.pixels);
  return sharp(page, { raw: { width, height, channels: 3 } });
}
