import {
  sumTotals,
  totalsByType,
  type Drawing,
  type ExportRequest,
  type Language,
  type Plot,
} from '@repair-record/core';
import { renderPrintSheet, renderSwatch } from '../print';
import type { PropertySnapshot } from '../sync/snapshot';
import { collectGarbage } from '../workers/collectGarbage';
import type { ReportProgress } from '../workers/protocol';
import { drawingSheet } from './sheets/drawingSheet';
import type { Report } from './sheets/report';
import { settlementSheet } from './sheets/settlementSheet';
import { totalsSheet } from './sheets/totalsSheet';
import { timeText, workbookWords } from './words';
import type { PrintedSheet } from './xlsx/printedSheet';
import { sheetNames } from './xlsx/sheetNames';
import { writeWorkbook } from './xlsx/writeWorkbook';

/** Half of a sheet's time is spent in other threads, but each takes 65 MB while it is drawn. */
const SHEETS_AT_ONCE = 2;

export interface WorkbookOrder {
  request: ExportRequest & { language: Language };
  snapshot: PropertySnapshot;
  takenAt: string;
  /** The drawings that get a sheet. */
  printed: { drawing: Drawing; imagePath: string }[];
}

export async function makeWorkbook(
  { request, snapshot, takenAt, printed }: WorkbookOrder,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const { property, types, drawings } = snapshot;
  const { language } = request;
  const words = workbookWords(language);
  const dateText = timeText(takenAt, language, request.timeZone);
  const plotsByDrawing = new Map(drawings.map(({ id }) => [id, [] as Plot[]]));
  for (const plot of snapshot.plots) plotsByDrawing.get(plot.drawingId)?.push(plot);
  const plotsOf = ({ id }: Drawing) => plotsByDrawing.get(id) ?? [];

  const sheets: PrintedSheet[] = [];
  const tabs = sheetNames(
    printed.map(({ drawing }) => drawing.name),
    [words.totals, words.settlement],
  );
  const waiting = printed.entries();
  let finished = 0;
  async function printWaitingDrawings() {
    for (const [index, { drawing, imagePath }] of waiting) {
      const picture = await renderPrintSheet({
        propertyName: property.name,
        drawing,
        imagePath,
        types,
        plots: plotsOf(drawing),
        language,
        dateText,
      });
      sheets[index] = drawingSheet(tabs[index], drawing, picture);
      await collectGarbage();
      // The last step is the tables and the file itself.
      reportProgress(++finished / (printed.length + 1));
    }
  }
  await Promise.all(Array.from({ length: SHEETS_AT_ONCE }, printWaitingDrawings));

  const drawingTotals = drawings.map((drawing) => totalsByType(types, [drawing], plotsOf(drawing)));
  const totals = sumTotals(types, drawingTotals);
  const named = new Set([...totals, ...snapshot.settlementItems].map((row) => row.repairTypeId));
  const swatches: Report['swatches'] = new Map();
  for (const type of types) if (named.has(type.id)) swatches.set(type.id, await renderSwatch(type));

  const someDrawings =
    request.drawingIds.length > 0 && new Set(request.drawingIds).size < drawings.length;
  const head = [
    [property.name, property.siteLabel].filter(Boolean).join(' · '),
    words.asOf(dateText),
    ...(someDrawings ? [words.wholeProperty] : []),
  ];
  const report: Report = { ...snapshot, words, head, drawingTotals, totals, swatches };
  if (request.sheets.includes('totals')) sheets.push(totalsSheet(report));
  if (request.sheets.includes('settlement')) sheets.push(settlementSheet(report));

  return writeWorkbook(sheets);
}
