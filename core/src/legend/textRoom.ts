/** The room for a label: so many lines, each so many times the font's size wide. */
export interface TextRoom {
  ems: number;
  lines: number;
}

const LATIN = '!-~\\u00a1-\\u024f';
const OPENS = '（「【';
const CLOSES = '）」】、。・…ーァィゥェォッャュョっゃゅょ';

/** What a line never breaks inside: a word, or one Japanese character with what clings to it. */
const UNBROKEN = new RegExp(`[${OPENS}]*(?:[${LATIN}]+|\\S)[${CLOSES}]*\\s*`, 'gu');

// Roboto Medium's widths, rounded up. Estimated, since measuring text would cost a second layout.
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'ijl]/, 0.28],
  [/[()/\-frtI]/, 0.38],
  [/[mwMW%]/, 0.89],
  [/[A-Z]/, 0.69],
  [new RegExp(`[${LATIN}]`), 0.57],
];

const emsOf = (text: string): number =>
  [...text].reduce((sum, char) => sum + (WIDTHS.find(([kind]) => kind.test(char))?.[1] ?? 1), 0);

export function fitsIn(text: string, { ems, lines }: TextRoom): boolean {
  let [line, used] = [1, 0];
  for (const part of text.match(UNBROKEN) ?? []) {
    if (used > 0 && used + emsOf(part.trimEnd()) > ems) [line, used] = [line + 1, 0];
    // A word longer than a line breaks wherever it must.
    const breaks = Math.max(0, Math.ceil(emsOf(part.trimEnd()) / ems) - 1);
    line += breaks;
    used += emsOf(part) - breaks * (ems - 0.5);
  }
  return line <= lines;
}
