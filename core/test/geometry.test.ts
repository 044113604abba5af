import { expect, test } from 'vitest';
import { geometryProblem } from '../src';
import cases from './cases/geometry.json';

const ring = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

test.each(cases)('$name', ({ shape, points, expected }) => {
  expect(geometryProblem(shape, points)).toBe(expected);
});

test.each([
  ['a vertex on another edge', ring([0, 0], [4, 0], [4, 4], [2, 0], [0, 4]), 'edges-cross'],
  ['two corners that touch', ring([0, 0], [4, 0], [2, 2], [4, 4], [0, 4], [2, 2]), 'edges-cross'],
  ['a flat triangle', ring([0, 0], [1, 1], [2, 2]), 'edges-cross'],
  ['a vertex along a straight edge', ring([0, 0], [2, 0], [4, 0], [4, 4]), null],
  [
    'a U, with edges in line but apart',
    ring([0, 0], [1, 0], [1, 2], [2, 2], [2, 0], [3, 0], [3, 3], [0, 3]),
    null,
  ],
])('%s', (_, points, expected) => {
  expect(geometryProblem('area', points)).toBe(expected);
});
