import { formatHex, lch, wcagContrast, type Rgb } from 'culori';
import * as v from 'valibot';
import { colourField } from '../../model/fields';
import { starterTypes } from '../../model/starterTypes';

/** Strong colours far from the starters and from each other, colour blindness included. */
const FURTHER_COLOURS = [
  '#FF5577',
  '#8866AA',
  '#BB2288',
  '#557755',
  '#0000BB',
  '#AA6600',
  '#EE22DD',
  '#774455',
];

/** Orange and yellow are clear only while pale, so they rely on the dark halo of pale marks. */
const PALE_COLOURS = ['#FFA500', '#FFE600'];

export const SUGGESTED_COLOURS: readonly string[] = [
  ...starterTypes('en').map(({ colour }) => colour),
  ...FURTHER_COLOURS,
  ...PALE_COLOURS,
];

/** The same colours round the colour wheel, which is how people look for one. */
export const coloursByHue = (): string[] =>
  [...SUGGESTED_COLOURS].sort((a, b) => (lch(a)?.h ?? 0) - (lch(b)?.h ?? 0));

const MIN_CONTRAST = 3;
// Darker or greyer than this, a mark passes for the drawing's own line work.
const MIN_LIGHTNESS = 15;
const MIN_CHROMA = 18;
const CHANNEL_STEPS = [0, 2, 4, 6, 8, 10, 12, 15].map((step) => step / 15);

/** Whether a colour has under 3:1 contrast on white paper. */
export const isFaint = (colour: string): boolean => wcagContrast(colour, '#FFFFFF') < MIN_CONTRAST;

/** An even spread of strong colours, for when the suggested ones run out. */
export const reserveColours = (): string[] =>
  CHANNEL_STEPS.flatMap((r) =>
    CHANNEL_STEPS.flatMap((g) => CHANNEL_STEPS.map((b): Rgb => ({ mode: 'rgb', r, g, b }))),
  )
    .filter((colour) => lch(colour).l >= MIN_LIGHTNESS && lch(colour).c >= MIN_CHROMA)
    .map((colour) => formatHex(colour).toUpperCase())
    .filter((colour) => !isFaint(colour));

/** A hex colour as people type it: with or without `#`, of three or six digits, full-width too. */
export const typedColourField = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.transform((typed) => `#${typed.replace(/^#\s*/, '').replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3')}`),
  colourField,
);

export function readColour(typed: string): string | null {
  const reading = v.safeParse(typedColourField, typed);
  return reading.success ? reading.output : null;
}
