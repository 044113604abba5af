import { element } from './svg';
import { POINT_MM, TEXT_INK, textMarkup } from './typeset';
import type { PaperWords } from './words';

// All in millimetres.
const LONGEST_BAR = 80;
const BAR_HEIGHT = 1.6;
const BAR_LEFT = 6;
const SMALL_TEXT = 9 * POINT_MM;

/** The longest bar of 1, 2 or 5 × 10ⁿ metres that fits. */
export function scaleBar(metresPerMm: number): { metres: number; lengthMm: number; parts: number } {
  const most = metresPerMm * LONGEST_BAR;
  const power = 10 ** Math.floor(Math.log10(most));
  const digit = [5, 2].find((candidate) => candidate * power <= most) ?? 1;
  const metres = Number((digit * power).toPrecision(1));
  return { metres, lengthMm: metres / metresPerMm, parts: digit === 2 ? 4 : 5 };
}

export function scaleBarMarkup(
  metresPerMm: number | null,
  pageHeight: number,
  words: PaperWords,
): string {
  const [left, bottom] = [BAR_LEFT, pageHeight - 1];
  if (metresPerMm === null)
    return textMarkup(words.unscaled, left, bottom - 1, { size: SMALL_TEXT });
  const { metres, lengthMm, parts } = scaleBar(metresPerMm);
  const y = bottom - BAR_HEIGHT;
  const width = lengthMm / parts;
  const blocks = Array.from({ length: parts }, (_, index) =>
    element('rect', {
      x: left + index * width,
      y,
      width,
      height: BAR_HEIGHT,
      fill: index % 2 ? 'none' : TEXT_INK,
      stroke: TEXT_INK,
      'stroke-width': 0.2,
    }),
  );
  const label = (text: string, x: number) =>
    textMarkup(text, x, y - 1.2, { size: SMALL_TEXT, align: 'centre' });
  return blocks.join('') + label('0', left) + label(`${metres} m`, left + lengthMm);
}
