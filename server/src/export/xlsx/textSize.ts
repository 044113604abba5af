// Widths are in digits of the table's font, as a column's is, and err on the wide side.

function characterWidth(character: string): number {
  if (character > '\u2000') return 1.9;
  if (/[A-Zmw%&@]/.test(character)) return 1.45;
  return /[ ,.:;'()/fijlrt-]/.test(character) ? 0.6 : 1;
}

export const textWidth = (text: string): number =>
  [...text].reduce((width, character) => width + characterWidth(character), 0);

/** Merged cells never fit themselves to their text, and a swatch needs to know its row's height. */
export function countLines(text: string, width: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = 0;
    lines++;
    // A Western word stays whole where it can. Japanese breaks anywhere but before punctuation.
    for (const [, gap, word] of paragraph.matchAll(/( *)([!-\u2000]+|[^ ][、。）」ー]*)/gu)) {
      const needed = textWidth(word);
      if (used > 0 && used + textWidth(gap) + needed > width) [lines, used] = [lines + 1, 0];
      else used += textWidth(gap);
      for (used += needed; used > width; used -= width) lines++;
    }
  }
  return lines;
}
