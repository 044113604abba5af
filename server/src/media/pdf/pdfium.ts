import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { exitOutOfMemory } from '../../workers/serveTask';

const MEMORY_CAP_BYTES = 384 * 1024 * 1024;
const WASM_PAGE_BYTES = 65_536;
const JAPANESE_FONT = '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
const SHIFT_JIS_CHARSET = 128;

/** The parts of Emscripten's runtime that we use, which the package leaves untyped. */
interface Runtime {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  addFunction(callback: (...args: number[]) => number | void, signature: string): number;
  wasmExports: {
    malloc(bytes: number): number;
    free(pointer: number): void;
    memory: { buffer: ArrayBuffer; grow(pages: number): number };
  };
}

export type Pdfium = Omit<WrappedPdfiumModule, 'pdfium'> & { pdfium: Runtime };

const { resolve } = createRequire(import.meta.url);

/** Writes a C struct whose fields are all 32 bits wide, and returns its address. */
export function allocateStruct({ pdfium }: Pdfium, fields: number[]): number {
  const pointer = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAPU32.set(fields, pointer / 4);
  return pointer;
}

// Merely refusing the memory would make PDFium leave an image out of the page, and carry on.
function capMemory({ memory }: Runtime['wasmExports']): void {
  const grow = memory.grow.bind(memory);
  memory.grow = (pages) =>
    memory.buffer.byteLength + pages * WASM_PAGE_BYTES > MEMORY_CAP_BYTES
      ? exitOutOfMemory()
      : grow(pages);
}

/** Without this, Japanese text whose font is not embedded is left out. */
function supplyJapaneseFont(library: Pdfium): void {
  const { pdfium } = library;
  const font = readFileSync(resolve(JAPANESE_FONT));
  const [NONE, FONT_HANDLE, VERSION] = [0, 1, 1];

  const mapFont = pdfium.addFunction(
    (_self, _weight, _italic, charset) => (charset === SHIFT_JIS_CHARSET ? FONT_HANDLE : NONE),
    'iiiiiiii',
  );
  const getFontData = pdfium.addFunction((_self, _handle, table, buffer, size) => {
    if (table !== 0) return 0;
    if (size >= font.length) pdfium.HEAPU8.set(font, buffer);
    return font.length;
  }, 'iiiiii');

  // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, GetFaceName,
  // GetFontCharset, DeleteFont.
  const fields = [VERSION, NONE, NONE, mapFont, NONE, getFontData, NONE, NONE, NONE];
  library.FPDF_SetSystemFontInfo(allocateStruct(library, fields));
}

/** For a worker thread only: going over the memory cap ends the thread. */
export async function loadPdfium(): Promise<Pdfium> {
  const wasmBinary = readFileSync(resolve('@embedpdf/pdfium/pdfium.wasm'));
  const library = (await init({ wasmBinary })) as unknown as Pdfium;
  capMemory(library.pdfium.wasmExports);
  library.PDFiumExt_Init();
  supplyJapaneseFont(library);
  return library;
}
