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
const WIDTHS = new Map(
  Object.entries({
    " ,;'ijl": 0.26,
    '.:!I': 0.29,
    '()-frt': 0.36,
    '/vxyz': 0.51,
    aceks: 0.54,
    '#STZY': 0.62,
    'ABCDGHKNOPQRUVX&~': 0.7,
    'mwMW%@': 0.89,
  }).flatMap(([characters, ems]) => [...characters].map((character) => [character, ems] as const)),
);

const isLatin = (character: string): boolean => character <= '\u024f';

function emsOf(text: string): number {
  let sum = 0;
  for (const character of text) sum += WIDTHS.get(character) ?? (isLatin(character) ? 0.57 : 1);
  return sum;
}

export function fitsIn(text: string, { ems, lines }: TextRoom): boolean {
  if (emsOf(text) <= ems) return true;
  let [line, used] = [1, 0];
  for (const part of text.match(UNBROKEN) ?? []) {
    const ink = emsOf(part.trimEnd());
    if (used > 0 && used + ink > ems) [line, used] = [line + 1, 0];
    // A word longer than a line breaks wherever it must.
    const breaks = Math.max(0, Math.ceil(ink / ems) - 1);
    line += breaks;
    used += emsOf(part) - breaks * (ems - 0.5);
    if (line > lines) return false;
  }
  return true;
}

/** Japanese breaks anywhere, even inside a word, so a text in two parts is broken between them. */
export function brokenAtSpace(text: string, { ems, lines }: TextRoom): string {
  const parts = text.split(/\s/);
  const breaks = parts.length <= lines && emsOf(text) > ems && ![...text].every(isLatin);
  return breaks && parts.every((part) => emsOf(part) <= ems) ? parts.join('\n') : text;
}
