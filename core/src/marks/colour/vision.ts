import {
  clampRgb,
  converter,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  formatHex,
  wcagLuminance,
  type Lab65,
  type Lrgb,
  type Rgb,
} from 'culori';

/** The ways in which a mark may be seen. `grey` is a black-and-white copy. */
export const VISIONS = ['colour', 'grey', 'protanopia', 'deuteranopia', 'tritanopia'] as const;
export type Vision = (typeof VISIONS)[number];

/** Symbols and key letters, not colours, tell types apart in grey. */
export const COMPARED_VISIONS = VISIONS.filter((vision) => vision !== 'grey');
export type ComparedVision = (typeof COMPARED_VISIONS)[number];

const DEFICIENCIES = {
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};

const toLinear = converter('lrgb');
const toLab = converter('lab65');
const ciede2000 = differenceCiede2000();

function simulate(colour: string, vision: Vision): Lrgb {
  const linear = toLinear(colour);
  if (!linear) throw new RangeError(`Not a colour: ${colour}`);
  if (vision === 'colour') return linear;
  if (vision === 'grey') {
    const luminance = wcagLuminance(linear);
    return { mode: 'lrgb', r: luminance, g: luminance, b: luminance };
  }
  // The matrices are meant for linear light, but culori applies them to whatever is called rgb.
  const seen = DEFICIENCIES[vision]<Rgb>({ ...linear, mode: 'rgb' });
  return { ...clampRgb(seen), mode: 'lrgb' };
}

export const colourAsSeen = (colour: string, vision: Vision): string =>
  formatHex(simulate(colour, vision)).toUpperCase();

/** A colour under each compared vision, converted once so that it is cheap to compare. */
export type Appearance = Record<ComparedVision, Lab65>;

export const appearanceOf = (colour: string): Appearance => ({
  colour: toLab(simulate(colour, 'colour')),
  protanopia: toLab(simulate(colour, 'protanopia')),
  deuteranopia: toLab(simulate(colour, 'deuteranopia')),
  tritanopia: toLab(simulate(colour, 'tritanopia')),
});

/** CIEDE2000, in which about 2 is just noticeable. */
export const distance = (a: Appearance, b: Appearance, vision: ComparedVision): number =>
  ciede2000(a[vision], b[vision]);

/** The distance for whoever finds the two colours hardest to tell apart. */
export const separation = (a: Appearance, b: Appearance): number =>
  Math.min(...COMPARED_VISIONS.map((vision) => distance(a, b, vision)));
