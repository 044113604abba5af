import {
  exactQuantity,
  formatQuantity,
  type Language,
  type RepairType,
  type TypeTotal,
  type Unit,
} from '@repair-record/core';
import type { CellObject } from 'write-excel-file/node';
import type { PrintedImage } from '../../print';
import type { PropertySnapshot } from '../../sync/snapshot';
import type { WorkbookWords } from '../words';
import { numberCell, textCell } from '../xlsx/cells';

/** What the tables are made from. */
export interface Report extends PropertySnapshot {
  language: Language;
  words: WorkbookWords;
  /** The lines under a sheet's title. */
  head: string[];
  /** In the order of `drawings`. */
  drawingTotals: TypeTotal[][];
  totals: TypeTotal[];
  /** By type id, each with its key letter. */
  swatches: Map<string, PrintedImage>;
}

export const SWATCH_COLUMN_WIDTH = 7;

export const dashCell = (): CellObject => textCell('—', { align: 'center' });

export const flagCell = (flags: string[], style?: CellObject): CellObject =>
  textCell(flags.join('\n'), { textColor: '#C50F1F', ...style });

export const quantityCell = (quantity: number, unit: Unit): CellObject =>
  numberCell(formatQuantity(quantity, unit), exactQuantity(quantity).toFixed());

export const unscaledCell = (words: WorkbookWords): CellObject =>
  flagCell([words.unscaled], { align: 'center' });

export const typeCell = ({ name, archived }: RepairType, words: WorkbookWords): CellObject =>
  textCell(archived ? `${name} (${words.archived})` : name);

export const scaleFlags = (unscaledDrawingIds: string[], words: WorkbookWords): string[] =>
  unscaledDrawingIds.length > 0 ? [words.unscaledOn(unscaledDrawingIds.length)] : [];
