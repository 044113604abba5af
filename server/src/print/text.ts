import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const FAMILY = 'Print Sans';
const FACES = { 400: '400Regular', 700: '700Bold' };

// Every thread of the process shares these.
if (!GlobalFonts.has(FAMILY)) {
  const { resolve } = createRequire(import.meta.url);
  for (const [weight, face] of Object.entries(FACES)) {
    const path = resolve(`@expo-google-fonts/noto-sans-jp/${face}/NotoSansJP_${face}.ttf`);
    GlobalFonts.registerFromPath(path, FAMILY, { weight });
  }
}

export const POINT_MM = 25.4 / 72;

export interface TextStyle {
  readonly size: number;
  readonly bold?: boolean;
}

export const fontOf = (sizePx: number, bold = false): string =>
  `${bold ? 700 : 400} ${sizePx}px "${FAMILY}"`;

export const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

const RULER_PX = 100;
const ruler = createCanvas(1, 1).getContext('2d');

/** In the unit of the style's size. */
export function textWidth(text: string, { size, bold }: TextStyle): number {
  ruler.font = fontOf(RULER_PX, bold);
  return (ruler.measureText(printable(text)).width * size) / RULER_PX;
}

/** A Western word stays whole where it can; Japanese breaks anywhere but beside punctuation. */
const UNBROKEN = /[（「]*(?:[!-\u1fff]+|[^])[ 、。）」ー\p{Mark}]*/gu;

export function wrapText(text: string, style: TextStyle, width: number): string[] {
  const fits = (line: string) => textWidth(line.trimEnd(), style) <= width;
  if (fits(text)) return [text];
  const pieces = (text.match(UNBROKEN) ?? []).flatMap((word) => (fits(word) ? word : [...word]));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines[lines.length - 1] + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}
