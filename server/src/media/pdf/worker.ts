import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import sharp from 'sharp';
import { serveTask } from '../../workers/serveTask';
import { allocateStruct, loadPdfium, type Pdfium } from './pdfium';

export interface PageRequest {
  /** Counted from 1. */
  number: number;
  longEdgePx: number;
  format: 'png' | 'jpeg';
}

export interface PdfRequest {
  path: string;
  /** Without a page that the file has, its pages are only counted. */
  page?: PageRequest;
}

export interface PageImage {
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export type PdfProblem = 'not-a-pdf' | 'pdf-protected' | 'pdf-damaged';

export type PdfReply = { problem: PdfProblem } | { pageCount: number; image?: PageImage };

const ERROR_PASSWORD = 4;
const ERROR_SECURITY = 5;
const HEADER_WITHIN_BYTES = 1024;
const DRAW_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const WHITE = 0xffffffff;

const loading = loadPdfium().then((library) => {
  const { pdfium } = library;
  // PDFium reads only the blocks that it needs, so a large file is never in memory whole.
  const readBlock = pdfium.addFunction(
    (file, position, buffer, size) =>
      Number(readSync(file, pdfium.HEAPU8, buffer, size, position) === size),
    'iiiii',
  );
  return { library, readBlock };
});

/** The page as a viewer shows it: PDFium applies the crop box and the rotation. */
async function drawPage(
  library: Pdfium,
  page: number,
  { longEdgePx, format }: PageRequest,
): Promise<PageImage> {
  const size = [library.FPDF_GetPageWidthF(page), library.FPDF_GetPageHeightF(page)];
  const scale = longEdgePx / Math.max(...size);
  const [width, height] = size.map((points) => Math.max(1, Math.round(points * scale)));

  const bitmap = library.FPDFBitmap_Create(width, height, 0);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(
    bitmap,
    page,
    0,
    0,
    width,
    height,
    0,
    DRAW_ANNOTATIONS | RGBA_ORDER,
  );
  const start = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = library.pdfium.HEAPU8.subarray(start, start + width * height * 4);
  const bytes = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .toFormat(format)
    .toBuffer();
  library.FPDFBitmap_Destroy(bitmap);
  return { bytes, widthPx: width, heightPx: height };
}

async function readDocument(
  library: Pdfium,
  document: number,
  wanted?: PageRequest,
): Promise<PdfReply> {
  const pageCount = library.FPDF_GetPageCount(document);
  if (pageCount < 1) return { problem: 'pdf-damaged' };
  if (!wanted || wanted.number > pageCount) return { pageCount };

  const page = library.FPDF_LoadPage(document, wanted.number - 1);
  if (!page) return { problem: 'pdf-damaged' };
  const image = await drawPage(library, page, wanted);
  library.FPDF_ClosePage(page);
  return { pageCount, image };
}

function whyUnreadable(library: Pdfium, file: number): PdfProblem {
  if ([ERROR_PASSWORD, ERROR_SECURITY].includes(library.FPDF_GetLastError()))
    return 'pdf-protected';
  const start = Buffer.alloc(HEADER_WITHIN_BYTES);
  readSync(file, start, 0, start.length, 0);
  return start.includes('%PDF-') ? 'pdf-damaged' : 'not-a-pdf';
}

// Whatever throws here ends the thread, and Node closes the files that a thread leaves open.
async function readPdf({ path, page }: PdfRequest): Promise<PdfReply> {
  const { library, readBlock } = await loading;
  const file = openSync(path, 'r');
  const access = allocateStruct(library, [fstatSync(file).size, readBlock, file]);
  const document = library.FPDF_LoadCustomDocument(access, '');
  const reply = document
    ? await readDocument(library, document, page)
    : { problem: whyUnreadable(library, file) };

  library.FPDF_CloseDocument(document);
  library.pdfium.wasmExports.free(access);
  closeSync(file);
  return reply;
}

serveTask(readPdf);
