import { expect, test } from 'vitest';
import { plotAt } from '../src';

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

const hit = (x, y, { exact = false, zoom = 1, types = TYPES } = {}) =>
  plotAt(PLOTS, types, {
    at: { x, y },
    placement: { left: 0, top: 0, width: 1000 * zoom, height: 1000 * zoom },
    markSize: 'medium',
    exact,
  })?.id;

test('the nearest plot wins, not the first', () => {
  expect([hit(208, 200), hit(212, 200)]).toEqual(['left', 'right']);
});

test('away from any mark, the smallest area around the tap is chosen', () => {
  expect([hit(500, 500), hit(300, 500), hit(900, 500)]).toEqual(['patch', 'wall', undefined]);
});

test('an exact tap needs the symbol or the stroke', () => {
  const exact = { exact: true };
  expect([hit(200, 205, exact), hit(130, 802, exact), hit(400, 400, exact)]).toEqual([
    'left',
    'crack',
    'wall',
  ]);
  expect([hit(200, 214, exact), hit(130, 809, exact), hit(300, 500, exact)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('the reach is the same at every zoom', () => {
  expect([hit(130, 820), hit(130, 824)]).toEqual(['crack', undefined]);
  expect([hit(1040, 6420, { zoom: 8 }), hit(1040, 6424, { zoom: 8 })]).toEqual([
    'crack',
    undefined,
  ]);
});

test('plots of a type that is left out cannot be hit', () => {
  expect(hit(200, 200, { types: TYPES.slice(1) })).toBe('wall');
});
