import { deflateRaw } from 'node:zlib';
import { unzipSync, Zip, ZipPassThrough } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { pictures } from './pictures';
import type { PrintedSheet } from './printedSheet';
import { printSetup } from './printSetup';
import { FONT } from './table';

const DEFLATED = 8;

/** Node deflates in other threads, and several times as fast as fflate's JavaScript. */
class NativelyDeflated extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(whole: Uint8Array): void {
    deflateRaw(whole, { chunkSize: 256 * 1024 }, (error, bytes) =>
      this.ondata(error as null, bytes, true),
    );
  }
}

function zip(files: Record<string, Uint8Array>): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    const archive = new Zip((error, chunk, final) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (final) resolve(Buffer.concat(chunks));
    });
    for (const [path, bytes] of Object.entries(files)) {
      const entry = new NativelyDeflated(path);
      archive.add(entry);
      entry.push(bytes, true);
    }
    archive.end();
  });
}

/** The pictures go in afterwards: write-excel-file would spend a third of an export packing them. */
export async function writeWorkbook(sheets: PrintedSheet[]): Promise<Buffer> {
  const { feature, files } = pictures(sheets);
  const options = { ...FONT, features: [feature, printSetup(sheets)] };
  return zip({ ...unzipSync(await writeExcelFile(sheets, options).toBuffer()), ...files });
}
