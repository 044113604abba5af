import {
  buildScene,
  keyLettersOf,
  legendEntries,
  markMetrics,
  swatchScene,
  swatchSize,
  totalsByType,
  type Language,
  type MarkLook,
  type Placement,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import { composePage, rasterise } from './compose';
import { USUAL_PX_PER_MM, layOutSheet } from './layout';
import { SYMBOL_MM, legendMarkup } from './legend';
import { scaleBarMarkup } from './scaleBar';
import { element, sceneMarkup, svgDocument } from './svg';
import { titleMarkup, type SheetTitle } from './title';
import { paperWords } from './words';

export interface PrintSheetInput extends SheetTitle {
  readonly imagePath: string;
  /** All of the company's types, since key letters depend on them. */
  readonly types: readonly RepairType[];
  readonly plots: readonly Plot[];
  readonly language: Language;
}

export interface PrintedImage {
  readonly image: Buffer;
  readonly contentType: 'image/jpeg' | 'image/png';
  readonly widthPx: number;
  readonly heightPx: number;
  readonly widthMm: number;
  readonly heightMm: number;
}

/** A drawing with its marks, title, scale bar and legend, for A3. `placement` locates the drawing. */
export async function renderPrintSheet(
  input: PrintSheetInput,
): Promise<PrintedImage & { placement: Placement }> {
  const { drawing, imagePath, language } = input;
  const words = paperWords(language);
  const plots = input.plots.filter((plot) => !plot.deleted && plot.drawingId === drawing.id);
  const entries = legendEntries(input.types, totalsByType(input.types, [drawing], plots));
  const layout = layOutSheet(input, entries, words);
  const { pxPerMm, pageMm, pagePx, printScale, placement } = layout;
  const scene = buildScene({
    types: entries.map(({ type }) => type),
    plots,
    placement,
    viewport: pagePx,
    metrics: markMetrics(SYMBOL_MM * pxPerMm),
    keyLetters: keyLettersOf(entries),
  });
  const pixelsPerMm = (drawing.widthPx / placement.width) * pxPerMm;
  const metresPerMm = drawing.metresPerPixel === null ? null : drawing.metresPerPixel * pixelsPerMm;
  const margins =
    titleMarkup(layout.title, pageMm.width) + scaleBarMarkup(metresPerMm, pageMm.height, words);
  const svg = svgDocument(
    pagePx,
    sceneMarkup(scene, 'drawing') +
      legendMarkup(layout.legend, words, layout.legendOriginMm, pxPerMm) +
      element('g', { transform: `scale(${pxPerMm})` }, margins),
  );
  const page = await composePage(imagePath, placement, svg);
  return {
    // Full colour resolution keeps thin coloured strokes clean.
    image: await page
      .jpeg({ quality: 90, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer(),
    contentType: 'image/jpeg',
    widthPx: pagePx.width,
    heightPx: pagePx.height,
    widthMm: pageMm.width * printScale,
    heightMm: pageMm.height * printScale,
    placement,
  };
}

/** A type's mark at print size, on a clear ground. */
export async function renderSwatch(
  look: MarkLook,
  keyLetter?: string | null,
): Promise<PrintedImage> {
  const metrics = markMetrics(SYMBOL_MM * USUAL_PX_PER_MM);
  const { width, height } = swatchSize(metrics);
  const markup = sceneMarkup(swatchScene(look, metrics, keyLetter), 'swatch');
  return {
    image: (await rasterise(svgDocument({ width, height }, markup))).asPng(),
    contentType: 'image/png',
    widthPx: width,
    heightPx: height,
    widthMm: width / USUAL_PX_PER_MM,
    heightMm: height / USUAL_PX_PER_MM,
  };
}
