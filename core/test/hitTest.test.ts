import { expect, test } from 'vitest';
import { isDoubtfulSize, plotNear, plotUnderInk } from '../src';

const TYPES = ['point', 'line', 'area'].map((shape) => ({ id: shape, shape }));
const plot = (id, repairTypeId, ...pairs) => ({
  id,
  repairTypeId,
  points: pairs.map(([x, y]) => ({ x: x / 1000, y: y / 1000 })),
});
const PLOTS = [
  plot('wall', 'area', [100, 100], [700, 100], [700, 700], [100, 700]),
  plot('patch', 'area', [450, 450], [650, 450], [650, 650], [450, 650]),
  plot('left', 'point', [200, 200]),
  plot('right', 'point', [220, 200]),
  plot('crack', 'line', [100, 800], [300, 800]),
];
const tag = (plotId, x, y, leaderFrom = null) => ({
  plotId,
  box: { left: x - 9, top: y - 9, width: 50, height: 18 },
  swatchAt: { x, y },
  leaderFrom,
});
const TAGS = [tag('crack', 200, 800), tag('right', 260, 160, { x: 220, y: 200 })];

const shown = ({ zoom = 1, types = TYPES, tags = [] } = {}) => ({
  plots: PLOTS,
  types,
  tags,
  placement: { left: 0, top: 0, width: 1000 * zoom, height: 1000 * zoom },
});
const near = (x, y, options) => plotNear({ x, y }, shown(options))?.id;
const inked = (x, y, options) => plotUnderInk({ x, y }, shown({ tags: TAGS, ...options }), 14)?.id;

test('the nearest plot or tag wins, not the first', () => {
  expect([near(208, 200), near(212, 200)]).toEqual(['left', 'right']);
  expect([near(290, 160, { tags: TAGS }), near(290, 160)]).toEqual(['right', 'wall']);
});

test('away from any mark, the smallest area around the tap is chosen', () => {
  expect([near(500, 500), near(300, 500), near(900, 500)]).toEqual(['patch', 'wall', undefined]);
});

test('the reach is the same at every zoom', () => {
  expect([near(130, 820), near(130, 824)]).toEqual(['crack', undefined]);
  const zoomed = { zoom: 8 };
  expect([near(1040, 6420, zoomed), near(1040, 6424, zoomed)]).toEqual(['crack', undefined]);
});

test('ink is a symbol on its plot, or a dot', () => {
  expect([inked(205, 803), inked(202, 202)]).toEqual(['crack', 'left']);
});

test.each([
  ['beside a symbol', 200, 808],
  ['a figure', 225, 800],
  ['a stroke', 130, 800],
  ['an edge', 100, 300],
  ['the inside of an area', 500, 500],
  ['a tag that stands aside', 260, 160],
])('%s is not ink', (_, x, y) => expect(inked(x, y)).toBeUndefined());

test('plots of a type that is left out cannot be hit', () => {
  const types = TYPES.slice(1);
  expect([near(200, 200, { types }), inked(200, 200, { types })]).toEqual(['wall', undefined]);
});

test.each([
  [{ length: 0.6 }, 0.43, false],
  [{ length: 2 }, 0.43, false],
  [{ length: 600 }, 0.43, true],
  [{ length: 0.06 }, 0.43, true],
  [{ width: 0.6, height: 0.3 }, 0.2, false],
  [{ width: 6, height: 0.3 }, 0.2, true],
  [{ length: 6 }, null, false],
  [{ width: 60, height: 0.3 }, null, true],
])('a taped %o against %s drawn is doubtful: %s', (measured, drawn, doubtful) =>
  expect(isDoubtfulSize(measured, drawn)).toBe(doubtful),
);
