import { moveTo, numbers } from './pathText';

// Tags are lettered in pen strokes, as a draughtsman would. Thousands then merge into a
// few paths, and screen and paper need no font to agree.

/** A stroke adds its own width to the grid's 8. */
const GLYPH_HEIGHT = 9;
const SPACING = 1.9;
const USUAL_WIDTH = 5;
const WIDTHS: Record<string, number> = { '.': 0.7, '²': 3, 1: 3.6, m: 6.4, M: 5.8, W: 6 };

/** Moves, lines and quadratic curves on a grid 5 wide and 8 high, with y downward. */
const GLYPHS: Record<string, string> = {
  '×': 'M0.6 3 L4.6 7 M4.6 3 L0.6 7',
  '.': 'M0.2 7.6 L0.5 7.6 L0.5 7.9 L0.2 7.9 L0.2 7.6',
  '#': 'M2 0.6 L1 7.6 M4.4 0.6 L3.4 7.6 M0.4 2.8 L5.1 2.8 M0.1 5.4 L4.8 5.4',
  '²': 'M0.1 0.3 Q0.4 -0.5 1.5 -0.5 Q2.9 -0.5 2.8 0.8 Q2.7 1.5 0.2 3.6 L3 3.6',
  m: 'M0 8 L0 2.8 L4.6 2.8 Q6.4 2.8 6.4 4.6 L6.4 8 M3.2 2.8 L3.2 8',
  0: 'M2.5 0 Q5 0 5 4 Q5 8 2.5 8 Q0 8 0 4 Q0 0 2.5 0',
  1: 'M0.2 1.6 L2.6 0 L2.6 8',
  2: 'M0.2 1.8 Q0.5 0 2.5 0 Q4.8 0 4.8 2.1 Q4.8 3.4 3.2 4.9 L0.1 8 L5 8',
  3: 'M0.3 1.3 Q0.8 0 2.5 0 Q4.7 0 4.7 1.9 Q4.7 3.8 2.1 3.8 Q5 3.8 5 5.9 Q5 8 2.5 8 Q0.6 8 0.1 6.6',
  4: 'M3.9 8 L3.9 0 L0 5.8 L5.2 5.8',
  5: 'M4.5 0 L0.8 0 L0.4 3.6 Q1.3 3 2.5 3 Q5 3 5 5.5 Q5 8 2.4 8 Q0.7 8 0.1 6.8',
  6: 'M4 0 Q0 0.2 0 5.2 Q0 8 2.5 8 Q5 8 5 5.5 Q5 3.2 2.6 3.2 Q0.8 3.2 0 5',
  7: 'M0 0 L5 0 L1.8 8',
  8: 'M2.5 3.8 Q0.3 3.6 0.3 1.9 Q0.3 0 2.5 0 Q4.7 0 4.7 1.9 Q4.7 3.6 2.5 3.8 Q0 4 0 5.9 Q0 8 2.5 8 Q5 8 5 5.9 Q5 4 2.5 3.8',
  9: 'M1 8 Q5 7.8 5 2.8 Q5 0 2.5 0 Q0 0 0 2.5 Q0 4.8 2.4 4.8 Q4.2 4.8 5 3',
  A: 'M-0.4 8 L2.5 0 L5.4 8 M0.6 5.7 L4.4 5.7',
  B: 'M0 3.8 L2.5 3.8 Q4.7 3.8 4.7 1.9 Q4.7 0 2.5 0 L0 0 L0 8 L2.7 8 Q5.1 8 5.1 5.9 Q5.1 3.8 2.5 3.8',
  C: 'M5.2 1.5 Q4.5 0 2.8 0 Q-0.2 0 -0.2 4 Q-0.2 8 2.8 8 Q4.5 8 5.2 6.5',
  D: 'M0 0 L0 8 L1.8 8 Q5.3 8 5.3 4 Q5.3 0 1.8 0 L0 0',
  E: 'M4.8 0 L0.2 0 L0.2 8 L4.8 8 M0.2 3.9 L4.2 3.9',
  F: 'M4.8 0 L0.2 0 L0.2 8 M0.2 4 L4.2 4',
  G: 'M5.1 1.4 Q4.5 0 2.8 0 Q-0.2 0 -0.2 4 Q-0.2 8 2.8 8 Q4.4 8 5.2 7 L5.2 4.4 L3 4.4',
  H: 'M0 0 L0 8 M5 0 L5 8 M0 3.9 L5 3.9',
  J: 'M4.4 0 L4.4 5.6 Q4.4 8 2.3 8 Q0.4 8 0.2 6.2',
  K: 'M0 0 L0 8 M4.8 0 L0 5 M1.7 3.4 L5 8',
  L: 'M0.4 0 L0.4 8 L4.8 8',
  M: 'M-0.4 8 L-0.4 0 L2.5 6 L5.4 0 L5.4 8',
  N: 'M0 8 L0 0 L5 8 L5 0',
  P: 'M0 8 L0 0 L2.6 0 Q5 0 5 2.3 Q5 4.6 2.6 4.6 L0 4.6',
  R: 'M0 8 L0 0 L2.6 0 Q4.9 0 4.9 2.2 Q4.9 4.4 2.6 4.4 L0 4.4 M2.7 4.4 L5 8',
  T: 'M-0.2 0 L5.2 0 M2.5 0 L2.5 8',
  U: 'M0 0 L0 5.2 Q0 8 2.5 8 Q5 8 5 5.2 L5 0',
  V: 'M-0.3 0 L2.5 8 L5.3 0',
  W: 'M-0.7 0 L0.8 8 L2.5 2 L4.2 8 L5.7 0',
  Y: 'M-0.2 0 L2.5 4.4 L5.2 0 M2.5 4.4 L2.5 8',
};

function relativeGlyph(glyph: string, scale: number): string {
  let pen = [0, 0];
  return GLYPHS[glyph].replace(/([MLQ])([^MLQ]+)/g, (_, command: string, text: string) => {
    const values = text.trim().split(' ').map(Number);
    const steps = values.map((value, index) => (value - pen[index % 2]) * scale);
    pen = values.slice(-2);
    return command.toLowerCase() + numbers(...steps);
  });
}

export function textWidth(text: string, height: number): number {
  let width = 0;
  for (let i = 0; i < text.length; i++) width += (WIDTHS[text[i]] ?? USUAL_WIDTH) + SPACING;
  return (width * height) / GLYPH_HEIGHT;
}

/** Gives the strokes of a text of this height, from the middle of its left end. */
export function lettererFor(height: number): (text: string, left: number, y: number) => string {
  const scale = height / GLYPH_HEIGHT;
  const glyphs: Record<string, string> = {};
  return (text, left, y) => {
    let d = '';
    let x = left + (SPACING / 2) * scale;
    for (let i = 0; i < text.length; i++) {
      d += moveTo(x, y - 4 * scale) + (glyphs[text[i]] ??= relativeGlyph(text[i], scale));
      x += ((WIDTHS[text[i]] ?? USUAL_WIDTH) + SPACING) * scale;
    }
    return d;
  };
}
