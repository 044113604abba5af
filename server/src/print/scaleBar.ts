import { INK, WHITE, type Paper } from './Paper';
import { POINT_MM, textWidth } from './text';
import type { PaperWords } from './words';

// All in millimetres.
const BAR_HEIGHT = 1.6;
const LABEL = { size: 8 * POINT_MM, align: 'right' } as const;
const LABEL_GAP = 1.2;

/** The longest bar of 1, 2 or 5 × 10ⁿ metres that fits. */
export function scaleBar(metresPerMm: number, longestMm: number) {
  const most = metresPerMm * longestMm;
  const power = 10 ** Math.floor(Math.log10(most));
  const digit = [5, 2].find((candidate) => candidate * power <= most) ?? 1;
  const metres = Number((digit * power).toPrecision(1));
  return { metres, lengthMm: metres / metresPerMm, parts: digit === 2 ? 4 : 5 };
}

/** On one line of text, ending at `right`. */
export function paintScaleBar(
  paper: Paper,
  metresPerMm: number | null,
  { right, baseline, longestMm }: { right: number; baseline: number; longestMm: number },
  words: PaperWords,
): void {
  if (metresPerMm === null) return paper.write(words.unscaled, right, baseline, LABEL);
  const { metres, lengthMm, parts } = scaleBar(metresPerMm, longestMm);
  const length = `${metres} m`;
  const left = right - textWidth(length, LABEL) - LABEL_GAP - lengthMm;
  const width = lengthMm / parts;
  for (let part = 0; part < parts; part++) {
    const box = { left: left + part * width, top: baseline - 1.8, width, height: BAR_HEIGHT };
    paper.fill(box, part % 2 ? WHITE : INK);
    paper.outline(box, 0.2);
  }
  paper.write('0', left - LABEL_GAP, baseline, LABEL);
  paper.write(length, right, baseline, LABEL);
}
