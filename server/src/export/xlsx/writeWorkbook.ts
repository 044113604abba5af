import { unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { pictures } from './pictures';
import type { PrintedSheet } from './printedSheet';
import { printSetup } from './printSetup';
import { FONT } from './table';

/** Packed again because write-excel-file streams its zip, with flags that strict readers refuse. */
export async function writeWorkbook(sheets: PrintedSheet[]): Promise<Uint8Array> {
  const { feature, files } = pictures(sheets);
  const options = { ...FONT, features: [feature, printSetup(sheets)] };
  const parts = unzipSync(await writeExcelFile(sheets, options).toBuffer());
  return zipSync({ ...parts, ...files }, { level: 1 });
}
