import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';
import { element, svgDocument } from './svg';

export const PRINT_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf',
);

export const TEXT_INK = '#1A1A1A';
export const POINT_MM = 25.4 / 72;

const EM = 100;

interface Glyph {
  readonly d: string;
  readonly advance: number;
}

/** The outline of `text`, and where a bar set straight after it begins. */
function outline(text: string): { d: string; barX: number } {
  const line = element(
    'text',
    { 'font-size': EM, 'xml:space': 'preserve' },
    text + element('tspan', { fill: '#ff0000' }, '|'),
  );
  const font = { loadSystemFonts: false, fontFiles: [PRINT_FONT_PATH] };
  const svg = new Resvg(svgDocument({ width: EM, height: EM }, line), {
    font,
    logLevel: 'off',
  }).toString();
  return {
    d: /fill="#000000"[^>]* d="([^"]*)"/.exec(svg)?.[1] ?? '',
    barX: Number(/fill="#ff0000"[^>]* d="M (\S+)/.exec(svg)?.[1] ?? 0),
  };
}

// resvg cannot wrap text, and parses the font again for every character that it sets. So each
// character is outlined once, and then measured and stamped from here.
const glyphs = new Map<string, Glyph>();
let barBearing: number | undefined;

function glyphOf(character: string): Glyph {
  let glyph = glyphs.get(character);
  if (!glyph) {
    barBearing ??= outline('').barX;
    const { d, barX } = outline(`&#${character.codePointAt(0)};`);
    glyph = { d, advance: Math.max(0, barX - barBearing) };
    glyphs.set(character, glyph);
  }
  return glyph;
}

const printable = (text: string): string[] => [
  ...text
    .normalize('NFC')
    .replace(/[\p{Cf}\p{Cs}\p{Variation_Selector}\p{Noncharacter_Code_Point}]/gu, '')
    .replace(/\p{Cc}/gu, ' '),
];

export const textWidth = (text: string, size: number): number =>
  (printable(text).reduce((sum, character) => sum + glyphOf(character).advance, 0) * size) / EM;

/** A Western word stays whole where it can; Japanese breaks anywhere but before punctuation. */
const UNBROKEN = /(?:[!-\u024f]+|[^])[ 、。）」ー]*/gu;

/** Breaks text into lines, and ends the last with an ellipsis if there would be more. */
export function wrapText(text: string, size: number, width: number, maxLines = Infinity): string[] {
  const fits = (line: string) => textWidth(line.trimEnd(), size) <= width;
  const pieces = (text.match(UNBROKEN) ?? []).flatMap((word) => (fits(word) ? word : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    const last = lines.length - 1;
    if (fits(lines[last] + piece)) lines[last] += piece;
    else if (lines.length < maxLines) lines.push(piece);
    else {
      const kept = [...lines[last]];
      while (kept.length > 0 && !fits(`${kept.join('')}…`)) kept.pop();
      lines[last] = `${kept.join('')}…`;
      break;
    }
  }
  return lines.map((line) => line.trim());
}

interface Setting {
  size: number;
  align?: 'left' | 'centre' | 'right';
  bold?: boolean;
}

/** One line of text as outlines, with its baseline at `y`. */
export function textMarkup(text: string, x: number, y: number, setting: Setting): string {
  const { size, align = 'left', bold } = setting;
  const left = x - textWidth(text, size) * { left: 0, centre: 0.5, right: 1 }[align];
  let pen = 0;
  let content = '';
  for (const { d, advance } of printable(text).map(glyphOf)) {
    if (d) content += element('path', { d, transform: `translate(${pen})` });
    pen += advance;
  }
  return element(
    'g',
    {
      transform: `translate(${left} ${y}) scale(${size / EM})`,
      fill: TEXT_INK,
      ...(bold && { stroke: TEXT_INK, 'stroke-width': EM / 30 }),
    },
    content,
  );
}
