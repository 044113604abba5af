import { setTimeout as sleep } from 'node:timers/promises';
import ExcelJS from 'exceljs';
import sharp from 'sharp';

export const ALL_SHEETS = ['drawings', 'totals', 'settlement'];

/** Polls until the job satisfies `reached`: by default, until it has ended. */
export async function awaitJob(api, { id }, reached = (job) => job.fileRef || job.error) {
  for (;;) {
    const job = await api.call('GET', `/exports/${id}`);
    if (reached(job)) return job;
    await sleep(20);
  }
}

export const startExport = (api, property, drawings, options = {}) =>
  api.call('POST', '/exports', {
    propertyId: property.id,
    drawingIds: drawings.map(({ id }) => id),
    sheets: ALL_SHEETS,
    ...options,
  });

export const fileBytes = async (api, ref) =>
  Buffer.from(await (await api.request('GET', `/files/${ref}`)).arrayBuffer());

export async function exportBytes(api, ...request) {
  const job = await awaitJob(api, await startExport(api, ...request));
  if (job.error) throw new Error(job.error);
  return fileBytes(api, job.fileRef);
}

/** Opens the file with a library that had no part in writing it. */
export const readWorkbook = (bytes) => new ExcelJS.Workbook().xlsx.load(bytes);

/** A cell as a spreadsheet shows it. */
function shown({ value, numFmt }) {
  if (typeof value !== 'number') return value ?? '';
  const decimals = /\.(0+)/.exec(numFmt)?.[1].length ?? 0;
  return new Intl.NumberFormat('en', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
    signDisplay: numFmt.startsWith('+') && value !== 0 ? 'always' : 'auto',
  }).format(String(value));
}

/** The lines above and below a sheet's table, and its rows by heading. */
export function readTable(sheet) {
  const lines = [];
  const grid = [];
  sheet.eachRow((row) => {
    const cells = Array.from({ length: sheet.columnCount }, (_, at) => row.getCell(at + 1));
    if (!cells[0].border?.left) lines.push(cells[0].value);
    else grid.push(cells.map((cell) => (cell.master === cell ? shown(cell) : '')));
  });
  const [headings, ...rest] = grid;
  const rows = rest.map((cells) => Object.fromEntries(headings.map((key, at) => [key, cells[at]])));
  return { lines, headings, rows };
}

export const picturesOf = (sheet) =>
  sheet.getImages().map(({ imageId, range }) => ({ range, ...sheet.workbook.getImage(imageId) }));

export async function readPixels(image) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => {
    const start = (Math.round(y) * info.width + Math.round(x)) * 3;
    return [...data.subarray(start, start + 3)];
  };
  return { width: info.width, height: info.height, data, at };
}
