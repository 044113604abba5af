import * as v from 'valibot';
import { idField } from './fields';
import { LANGUAGES } from './language';

export interface StoredImage {
  imageRef: string;
  widthPx: number;
  heightPx: number;
}

export interface StoredPdf {
  pdfRef: string;
  pageCount: number;
}

export const EXPORT_SHEETS = ['drawings', 'totals', 'settlement'] as const;
export type ExportSheet = (typeof EXPORT_SHEETS)[number];

export const exportRequestSchema = v.object({
  propertyId: idField,
  drawingIds: v.array(idField),
  sheets: v.pipe(v.array(v.picklist(EXPORT_SHEETS)), v.nonEmpty()),
  language: v.optional(v.picklist(LANGUAGES)),
});
export type ExportRequest = v.InferOutput<typeof exportRequestSchema>;

export interface ExportJob {
  id: string;
  propertyId: string;
  status: 'queued' | 'running' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  fileRef: string | null;
  error: string | null;
  createdAt: string;
}
