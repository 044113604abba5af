import {
  legendEntries,
  sumTotals,
  totalsByType,
  type Drawing,
  type ExportRequest,
  type Language,
  type Plot,
} from '@repair-record/core';
import { pageCountOf, planSheet, printSheets, renderSwatch, type SheetPlan } from '../print';
import type { PropertySnapshot } from '../sync/snapshot';
import { collectGarbage } from '../workers/collectGarbage';
import type { ReportProgress } from '../workers/protocol';
import { exitOutOfMemory } from '../workers/serveTask';
import { drawingSheet } from './sheets/drawingSheet';
import { plotListSheet } from './sheets/plotListSheet';
import type { Report } from './sheets/report';
import { settlementSheet } from './sheets/settlementSheet';
import { totalsSheet } from './sheets/totalsSheet';
import { timeText, workbookWords } from './words';
import { sheetNames } from './xlsx/sheetNames';
import { writeWorkbook } from './xlsx/writeWorkbook';

/** Each page is a picture of up to a megabyte, and the file is put together in memory. */
const MOST_PAGES = 200;

export interface WorkbookOrder {
  request: ExportRequest & { language: Language };
  snapshot: PropertySnapshot;
  takenAt: string;
  /** By the id of each drawing that gets a sheet. */
  imagePaths: Map<string, string>;
}

type PlotsOf = (drawing: Drawing) => Plot[];

function reportOf(
  { request, snapshot }: WorkbookOrder,
  plotsOf: PlotsOf,
  dateText: string,
): Report {
  const { property, types, drawings, settlementItems } = snapshot;
  const { language, drawingIds } = request;
  const words = workbookWords(language);
  const drawingTotals = drawings.map((drawing) => totalsByType(types, [drawing], plotsOf(drawing)));
  const totals = sumTotals(types, drawingTotals);

  const named = new Set([...totals, ...settlementItems].map((row) => row.repairTypeId));
  const letters = new Map(legendEntries(types, totals).map((e) => [e.type.id, e.keyLetter]));
  const swatches = new Map(
    types
      .filter(({ id }) => named.has(id))
      .map((type) => [type.id, renderSwatch(type, letters.get(type.id) ?? null)]),
  );

  const someDrawings = drawingIds.length > 0 && new Set(drawingIds).size < drawings.length;
  const head = [
    [property.name, property.siteLabel].filter(Boolean).join(' · '),
    words.asOf(dateText),
    ...(someDrawings ? [words.wholeProperty] : []),
  ];
  return { ...snapshot, language, words, head, drawingTotals, totals, swatches };
}

export async function makeWorkbook(
  order: WorkbookOrder,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const { request, snapshot, takenAt, imagePaths } = order;
  const { property, types, drawings } = snapshot;
  const dateText = timeText(takenAt, request.language, request.timeZone);
  const plotsByDrawing = new Map(drawings.map(({ id }) => [id, [] as Plot[]]));
  for (const plot of snapshot.plots) plotsByDrawing.get(plot.drawingId)?.push(plot);
  const plotsOf: PlotsOf = ({ id }) => plotsByDrawing.get(id) ?? [];
  const report = reportOf(order, plotsOf, dateText);
  const { words } = report;

  // The plot list takes its numbers from the pages, also of drawings that are not printed.
  const listsPlots = request.sheets.includes('plots');
  const plans: SheetPlan[] = [];
  const printed: { plan: SheetPlan; imagePath: string }[] = [];
  let pageCount = 0;
  for (const drawing of drawings) {
    const imagePath = imagePaths.get(drawing.id);
    if (!imagePath && !listsPlots) continue;
    const plots = plotsOf(drawing);
    const plan = planSheet({ propertyName: property.name, dateText, drawing, types, plots, words });
    plans.push(plan);
    reportProgress(0);
    if (!imagePath) continue;
    printed.push({ plan, imagePath });
    pageCount += pageCountOf(plan);
    if (pageCount > MOST_PAGES) exitOutOfMemory();
  }

  let finished = 0;
  // The last step is the file itself.
  const pages = await printSheets(printed, () => reportProgress(++finished / (pageCount + 1)));
  await collectGarbage();
  const tables = [
    ...(request.sheets.includes('totals') ? [totalsSheet(report)] : []),
    ...(request.sheets.includes('settlement') ? [settlementSheet(report)] : []),
    ...(listsPlots ? [plotListSheet(report, plans)] : []),
  ];
  const names = printed.map(({ plan }) => plan.drawing.name);
  const tabs = sheetNames(
    names,
    tables.map(({ sheet }) => sheet),
  );
  return writeWorkbook([
    ...tabs.map((tab, index) => drawingSheet(tab, names[index], pages[index])),
    ...tables,
  ]);
}
