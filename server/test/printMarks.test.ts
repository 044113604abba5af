import {
  buildScene,
  MARK_SIZES,
  markMetrics,
  SHAPES,
  starterTypes,
  SYMBOLS,
} from '@repair-record/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { seededRandom, seedPlots } from '../../bench/seedData';
import { renderSwatch } from '../src/print';
import { rasterise } from '../src/print/compose';
import { element, sceneMarkup, svgDocument } from '../src/print/svg';

const LOOKS = SHAPES.flatMap((shape) => SYMBOLS.map((symbol) => ({ shape, symbol })));
const PX_PER_MM = 8;

async function grey(look, { ground = '#FFFFFF', keyLetter = null } = {}) {
  const { image } = await renderSwatch(look, keyLetter);
  return sharp(image).flatten({ background: ground }).greyscale().raw().toBuffer();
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

test.each([
  [5000, MARK_SIZES.medium],
  [1200, markMetrics(24)],
])('skipping buried marks leaves a crowd of %i looking the same', async (count, metrics) => {
  const types = starterTypes('en').map((type, index) => ({ ...type, id: `t${index}` }));
  const plots = seedPlots({ drawingId: 'd', types, count, random: seededRandom(2) });
  const viewport = { width: 600, height: 450 };
  const placement = { left: -40, top: 30, width: 700, height: 500 };
  const input = {
    types,
    plots,
    placement,
    metrics,
    keyLetters: new Map([
      ['t1', 'A'],
      ['t4', 'B'],
    ]),
  };
  const crowded = buildScene({ ...input, viewport });
  // In so large a viewport the same marks are no crowd, so all are painted.
  const whole = buildScene({ ...input, viewport: { width: 3000, height: 3000 } });
  const length = ({ paths }) => paths.reduce((sum, { d }) => sum + d.length, 0);
  expect(length(crowded)).toBeLessThan(length(whole) * 0.8);

  const ground = element('rect', { ...viewport, fill: '#FFFFFF' });
  const [a, b] = await Promise.all(
    [crowded, whole].map(
      async (scene) =>
        (await rasterise(svgDocument(viewport, ground + sceneMarkup(scene, 's')))).pixels,
    ),
  );
  const changed = a.filter((level, index) => Math.abs(level - b[index]) > 64).length;
  expect(changed / a.length).toBeLessThan(0.005);
});
