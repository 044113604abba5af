import {
  legendEntries,
  planDetails,
  totalsByType,
  wholePlacement,
  type Box,
  type Drawing,
  type LegendEntry,
  type PaperPage,
  type Plot,
  type RepairType,
  type Viewport,
} from '@repair-record/core';
import { columnsWithin, flowLegend, legendRow, legendWidth, type LegendColumns } from './legend';
import { setTitle, TRIM, type TitleBlock } from './title';
import type { PaperWords } from './words';

// In millimetres: A3 inside 10 mm margins.
const LANDSCAPE = { width: 400, height: 277 };
const PORTRAIT = { width: 277, height: 400 };
const GAP = 4;
/** Under the legend, for the notes and the scale bar. */
const NOTES_HEIGHT = 50;
/** A longer legend goes on over pages of its own, so that the drawing keeps its room. */
const MOST_COLUMNS = 2;

export interface SheetInput {
  readonly propertyName: string;
  readonly dateText: string;
  readonly drawing: Drawing;
  /** All of the company's types, since key letters depend on them. */
  readonly types: readonly RepairType[];
  /** The drawing's own, and none that is deleted. */
  readonly plots: readonly Plot[];
  readonly words: PaperWords;
}

interface PageLayout {
  readonly size: Viewport;
  readonly title: TitleBlock;
  /** Where the drawing and its details go. */
  readonly room: Box;
  /** Where the legend and its notes go. */
  readonly side: Box;
  readonly legend: LegendColumns;
  readonly legendPages: readonly LegendColumns[];
}

/** A drawing's pages: its overview, its details, and what is left of a very long legend. */
export interface SheetPlan extends SheetInput, PageLayout {
  readonly entries: readonly LegendEntry[];
  /** The overview first. It has no view if it has no tags. */
  readonly pages: readonly PaperPage[];
}

function layOutPage(size: Viewport, input: SheetInput, entries: LegendEntry[]): PageLayout {
  const title = setTitle({ ...input, drawingName: input.drawing.name }, size.width);
  const top = Math.ceil(title.height) + 1;
  const height = size.height - top - TRIM;
  const rows = entries.map((entry) => legendRow(entry, input.words));
  const columns = [...flowLegend(rows, height - NOTES_HEIGHT)];
  const legend = columns.splice(0, MOST_COLUMNS);
  const legendPages = [];
  while (columns.length > 0) legendPages.push(columns.splice(0, columnsWithin(size.width)));
  const width = legendWidth(legend.length);
  const side = { left: size.width - TRIM - width, top, width, height };
  const room = { left: TRIM, top, width: side.left - GAP - TRIM, height };
  return { size, title, room, side, legend, legendPages };
}

/** Landscape, or portrait where that shows the drawing clearly larger. */
export function planSheet(input: SheetInput): SheetPlan {
  const { drawing, types, plots } = input;
  const entries = legendEntries(types, totalsByType(types, [drawing], plots));
  const [landscape, portrait] = [LANDSCAPE, PORTRAIT].map((size) =>
    layOutPage(size, input, entries),
  );
  const drawnWidth = ({ room }: PageLayout) => wholePlacement(drawing, room).width;
  const isPortrait =
    portrait.legend.length === 1 && drawnWidth(portrait) > 1.1 * drawnWidth(landscape);
  const layout = isPortrait ? portrait : landscape;

  const { width, height } = layout.room;
  const pages = planDetails(types, drawing, plots, { width, height });
  if (pages[0].views[0]?.letter) pages.unshift({ views: [], tags: [] });
  return { ...input, ...layout, entries, pages };
}

export const pageCountOf = ({ pages, legendPages }: SheetPlan): number =>
  pages.length + legendPages.length;
