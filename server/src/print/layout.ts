import type { LegendEntry, Placement, Viewport } from '@repair-record/core';
import { flowLegend, legendRow, legendWidth, type LegendColumns } from './legend';
import { setTitle, TRIM, type SheetTitle, type TitleBlock } from './title';
import type { PaperWords } from './words';

// In millimetres: A3 inside 10 mm margins.
const LONG_EDGE = 400;
const SHORT_EDGE = 277;
const FOOTER_HEIGHT = 9;
/** Room for the marks of plots on the drawing's very edge. */
const EDGE_ROOM = 6;
const LEGEND_GAP = 2;
const MIN_DRAWING_WIDTH = 120;

export const USUAL_PX_PER_MM = 8;
/** Between these, the sheet takes on the drawing's own density, so its lines are not resampled. */
const MIN_PX_PER_MM = 7;
const MAX_PX_PER_MM = 10;

export interface SheetLayout {
  readonly pxPerMm: number;
  readonly pageMm: Viewport;
  readonly pagePx: Viewport;
  /** Under 1 only where a legend too long for A3 has widened the page. */
  readonly printScale: number;
  /** The drawing, in whole pixels. */
  readonly placement: Placement;
  readonly title: TitleBlock;
  readonly legend: LegendColumns;
  readonly legendOriginMm: { readonly left: number; readonly top: number };
}

/** Landscape, or portrait where that shows the drawing clearly larger. */
export function layOutSheet(
  sheetTitle: SheetTitle,
  entries: readonly LegendEntry[],
  words: PaperWords,
): SheetLayout {
  const image = sheetTitle.drawing;
  const rows = entries.map((entry) => legendRow(entry, words));
  const [landscape, portrait] = [
    [LONG_EDGE, SHORT_EDGE],
    [SHORT_EDGE, LONG_EDGE],
  ].map(([paperWidth, height]) => {
    const title = setTitle(sheetTitle, paperWidth);
    const legend = flowLegend(rows, height - title.height - LEGEND_GAP);
    const taken = legendWidth(legend) + LEGEND_GAP + 2 * EDGE_ROOM;
    const width = Math.max(paperWidth, taken + MIN_DRAWING_WIDTH);
    const room = {
      width: width - taken,
      height: height - title.height - FOOTER_HEIGHT - 2 * EDGE_ROOM,
    };
    const density = Math.max(image.widthPx / room.width, image.heightPx / room.height);
    return { title, legend, width, height, room, density, printScale: paperWidth / width };
  });
  const isPortrait = portrait.printScale === 1 && portrait.density * 1.1 < landscape.density;
  const { title, legend, width, height, room, density, printScale } = isPortrait
    ? portrait
    : landscape;

  const keepsPixels = density >= MIN_PX_PER_MM && density <= MAX_PX_PER_MM;
  const pxPerMm = keepsPixels ? density : USUAL_PX_PER_MM * printScale;
  const px = (mm: number) => Math.round(mm * pxPerMm);
  const drawnWidth = Math.max(1, px(image.widthPx / density));
  const drawnHeight = Math.max(1, px(image.heightPx / density));
  return {
    pxPerMm,
    pageMm: { width, height },
    pagePx: { width: px(width), height: px(height) },
    printScale,
    placement: {
      left: px(EDGE_ROOM + room.width / 2) - Math.round(drawnWidth / 2),
      top: px(title.height + EDGE_ROOM + room.height / 2) - Math.round(drawnHeight / 2),
      width: drawnWidth,
      height: drawnHeight,
    },
    title,
    legend,
    legendOriginMm: { left: width - legendWidth(legend) - TRIM, top: title.height + LEGEND_GAP },
  };
}
