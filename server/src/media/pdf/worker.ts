import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import type { ReportProgress } from '../../workers/protocol';
import { serveTask } from '../../workers/serveTask';
import { drawPage, type PageImage, type PageLook } from './drawPage';
import { allocateStruct, loadPdfium, type Pdfium } from './pdfium';

export interface PageRequest extends PageLook {
  /** Counted from 1. */
  number: number;
}

export interface PdfRequest {
  path: string;
  /** Without a page that the file has, its pages are only counted. */
  page?: PageRequest;
}

export type PdfProblem = 'not-a-pdf' | 'pdf-protected' | 'pdf-damaged';

export type PdfReply = { problem: PdfProblem } | { pageCount: number; image?: PageImage };

const ERROR_PASSWORD = 4;
const ERROR_SECURITY = 5;
const HEADER_WITHIN_BYTES = 1024;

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

async function readDocument(
  library: Pdfium,
  document: number,
  wanted: PageRequest | undefined,
  report: ReportProgress,
): Promise<PdfReply> {
  const pageCount = library.FPDF_GetPageCount(document);
  if (pageCount < 1) return { problem: 'pdf-damaged' };
  if (!wanted || wanted.number > pageCount) return { pageCount };

  // Only a form-filling environment draws what was typed into a page's fields.
  const formInfo = library.PDFiumExt_OpenFormFillInfo();
  const form = library.PDFiumExt_InitFormFillEnvironment(document, formInfo);
  const page = library.FPDF_LoadPage(document, wanted.number - 1);
  library.FORM_OnAfterLoadPage(page, form);
  const reply: PdfReply = page
    ? { pageCount, image: await drawPage(library, { page, form }, wanted, report) }
    : { problem: 'pdf-damaged' };

  library.FORM_OnBeforeClosePage(page, form);
  library.FPDF_ClosePage(page);
  library.PDFiumExt_ExitFormFillEnvironment(form);
  library.PDFiumExt_CloseFormFillInfo(formInfo);
  return reply;
}

function whyUnreadable(library: Pdfium, file: number): PdfProblem {
  if ([ERROR_PASSWORD, ERROR_SECURITY].includes(library.FPDF_GetLastError()))
    return 'pdf-protected';
  const start = Buffer.alloc(HEADER_WITHIN_BYTES);
  readSync(file, start, 0, start.length, 0);
  return start.includes('%PDF-') ? 'pdf-damaged' : 'not-a-pdf';
}

// Whatever throws here ends the thread, and Node closes the files that a thread leaves open.
async function readPdf({ path, page }: PdfRequest, report: ReportProgress): Promise<PdfReply> {
  const { library, readBlock } = await loading;
  const file = openSync(path, 'r');
  const access = allocateStruct(library, [fstatSync(file).size, readBlock, file]);
  const document = library.FPDF_LoadCustomDocument(access, '');
  const reply = document
    ? await readDocument(library, document, page, report)
    : { problem: whyUnreadable(library, file) };

  library.FPDF_CloseDocument(document);
  library.pdfium.wasmExports.free(access);
  closeSync(file);
  return reply;
}

serveTask(readPdf);
