import type { Image, Sheet } from 'write-excel-file/node';
import type { PrintedImage } from '../../print';

export type FileContent = Image['content'];

export const MM_PER_INCH = 25.4;
export const MARGIN_MM = 8;

export interface PrintSetup {
  paper: 'A3' | 'A4';
  orientation: 'landscape' | 'portrait';
  /** A table runs over numbered pages and repeats its head. */
  table?: { pagesWide: number; headRows: number; headColumns: number };
  /** Rows that begin a page, counted from 0. */
  breaksBefore?: number[];
}

export interface PlacedPicture {
  picture: PrintedImage;
  /** The cell that its corner lies in, counted from 0. */
  row: number;
  column: number;
  offsetMm?: { x: number; y: number };
  description?: string;
}

export interface PrintedSheet extends Sheet<FileContent> {
  sheet: string;
  print: PrintSetup;
  pictures: PlacedPicture[];
}
