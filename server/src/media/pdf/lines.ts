import { allocateStruct, type Pdfium } from './pdfium';

const [TEXT, PATH, IMAGE, FORM] = [1, 2, 3, 5];

const objectsOn = (library: Pdfium, page: number) =>
  Array.from({ length: library.FPDFPage_CountObjects(page) }, (_, index) =>
    library.FPDFPage_GetObject(page, index),
  );

/** A scan or a page of text has none. */
export const hasLines = (library: Pdfium, page: number): boolean =>
  objectsOn(library, page).some(
    (object) => ![TEXT, IMAGE].includes(library.FPDFPageObj_GetType(object)),
  );

/**
 * A line of width 0 asks for one pixel, and CAD plots without line weights have no other kind.
 * Left at 0, it would get one pixel of the enlarged page, and all but vanish when that is reduced.
 */
export function widenZeroLines(library: Pdfium, page: number, widthPoints: number): void {
  const { pdfium } = library;
  const answer = allocateStruct(library, [0, 0, 0, 0, 0, 0]);
  const floats = () => new Float32Array(pdfium.HEAPU8.buffer, answer, 6);

  function scaleOf(object: number): number {
    library.FPDFPageObj_GetMatrix(object, answer);
    const [a, b, c, d] = floats();
    return Math.sqrt(Math.abs(a * d - b * c)) || 1;
  }

  function widen(object: number, width: number): void {
    const type = library.FPDFPageObj_GetType(object);
    if (type === FORM) {
      const inside = width / scaleOf(object);
      for (let index = library.FPDFFormObj_CountObjects(object) - 1; index >= 0; index--) {
        widen(library.FPDFFormObj_GetObject(object, index), inside);
      }
    } else if (type === PATH) {
      library.FPDFPageObj_GetStrokeWidth(object, answer);
      if (floats()[0] === 0) library.FPDFPageObj_SetStrokeWidth(object, width / scaleOf(object));
    }
  }

  for (const object of objectsOn(library, page)) widen(object, widthPoints);
  pdfium.wasmExports.free(answer);
}
