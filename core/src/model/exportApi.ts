import * as v from 'valibot';
import { idField, labelField } from './fields';
import { LANGUAGES } from './language';

export const EXPORT_SHEETS = ['drawings', 'totals', 'settlement', 'plots'] as const;
export type ExportSheet = (typeof EXPORT_SHEETS)[number];

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface ExportChoice {
  drawingIds: string[];
  sheets: ExportSheet[];
}

export const hasSheets = ({ drawingIds, sheets }: ExportChoice): boolean =>
  sheets.some((sheet) => sheet !== 'drawings' || drawingIds.length > 0);

export const exportRequestSchema = v.pipe(
  v.object({
    propertyId: idField,
    drawingIds: v.array(idField),
    sheets: v.array(v.picklist(EXPORT_SHEETS)),
    language: v.optional(v.picklist(LANGUAGES)),
    /** An IANA name, such as Asia/Tokyo, for the time that the file states. */
    timeZone: v.optional(labelField),
  }),
  v.check((request) => hasSheets(request), 'The file would have no sheet.'),
);
export type ExportRequest = v.InferOutput<typeof exportRequestSchema>;

export type ExportProblem =
  'export-failed' | 'export-too-large' | 'export-image-missing' | 'storage-full' | 'not-found';

export interface ExportJob {
  id: string;
  propertyId: string;
  status: 'queued' | 'running' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  fileRef: string | null;
  error: ExportProblem | null;
  /** With `export-image-missing`, the drawing whose image it is. */
  drawingName: string | null;
  createdAt: string;
}

/** Legal on every file system and in a file URL, and within 255 bytes. */
export function exportFileName(propertyName: string): string {
  const legal = propertyName.replace(/[^ -\uffff]|[<>:"/\\|?*%#[\]^]/g, '-').replace(/^\.+/, '');
  return `${[...legal].slice(0, 60).join('').trim() || 'export'}.xlsx`;
}
