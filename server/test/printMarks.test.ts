import { SHAPES, SYMBOLS } from '@repair-record/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Paper, PX_PER_MM } from '../src/print/Paper';
import { paintSwatch, SWATCH_MM } from '../src/print/swatch';

const LOOKS = SHAPES.flatMap((shape) => SYMBOLS.map((symbol) => ({ shape, symbol })));

async function grey(look, { ground = '#FFFFFF', keyLetter = null } = {}) {
  const paper = new Paper(SWATCH_MM);
  paintSwatch(paper, look, keyLetter);
  return sharp(paper.toPng().image).flatten({ background: ground }).greyscale().raw().toBuffer();
}

/** The area in mm² over which two grey pictures plainly differ. */
const differingMm2 = (a, b, levels = 64) =>
  a.filter((level, index) => Math.abs(level - b[index]) > levels).length / PX_PER_MM ** 2;

test('all 15 marks in one colour differ pairwise in greyscale at print size', async () => {
  const marks = await Promise.all(LOOKS.map((look) => grey({ ...look, colour: '#113377' })));
  expect(marks).toHaveLength(15);
  marks.forEach((mark, i) => {
    for (let j = 0; j < i; j++) {
      expect(differingMm2(mark, marks[j]), JSON.stringify([LOOKS[i], LOOKS[j]])).toBeGreaterThan(1);
    }
  });
});

test('key letters tell look-alikes apart in greyscale', async () => {
  const look = { shape: 'point', symbol: 'square', colour: '#7777FF' };
  const marks = await Promise.all([...'ABCDEFGH'].map((keyLetter) => grey(look, { keyLetter })));
  marks.forEach((mark, i) => {
    for (let j = 0; j < i; j++) expect(differingMm2(mark, marks[j])).toBeGreaterThan(0.25);
  });
});

test('the five symbols weigh about the same, and are about 3 mm across', async () => {
  for (const symbol of SYMBOLS) {
    const mark = await grey({ shape: 'point', symbol, colour: '#000000' });
    const inkMm2 = differingMm2(mark, Buffer.alloc(mark.length, 255), 128);
    expect(inkMm2 / (Math.PI * 1.5 ** 2), symbol).toSatisfy((share) => share > 0.8 && share < 1.05);
  }
});

test.each(['#FFFFFF', '#B4B4B4', '#BA806F', '#4D4D4D'])(
  'a mark of any colour stands out on a ground of %s',
  async (ground) => {
    const plain = sharp({ create: { width: 1, height: 1, channels: 3, background: ground } });
    const [level] = await plain.greyscale().raw().toBuffer();
    for (const colour of [ground, '#FFFFFF', '#FFEE00', '#999900', '#000000']) {
      for (const shape of SHAPES) {
        const mark = await grey({ shape, symbol: 'circle', colour }, { ground });
        const standingOut = differingMm2(mark, Buffer.alloc(mark.length, level), 60);
        expect(standingOut, `${colour} ${shape}`).toBeGreaterThan(2);
      }
    }
  },
);
