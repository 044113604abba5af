import { markMetrics, swatchScene, swatchSize, type MarkLook } from '@repair-record/core';
import { Paper, PX_PER_MM, type PrintedImage } from './Paper';

/** Gives symbols about 3 mm across. */
const METRICS = markMetrics(3.25 * PX_PER_MM);
const { width, height } = swatchSize(METRICS);
export const SWATCH_MM = { width: width / PX_PER_MM, height: height / PX_PER_MM };

export const paintSwatch = (paper: Paper, look: MarkLook, keyLetter: string | null): void =>
  paper.marks(swatchScene(look, METRICS, keyLetter));

/** A type's mark at print size, on white: a clear ground prints with a grey fringe. */
export function renderSwatch(look: MarkLook, keyLetter: string | null): PrintedImage {
  const paper = new Paper(SWATCH_MM);
  paper.wipe();
  paintSwatch(paper, look, keyLetter);
  return paper.toPng();
}
