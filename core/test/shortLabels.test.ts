import { describe, expect, test } from 'vitest';
import { brokenAtSpace, fitsIn, shortLabels } from '../src/legend';
import { starterTypes } from '../src/model';
import { LONG_NAMES } from './cases/longNames';

const ENGLISH = ['Crack repair', 'Joint repair'].flatMap((work) =>
  ['automatic low-pressure', 'manual', 'mechanical'].flatMap((method) =>
    ['under 0.2 mm', '0.2–1.0 mm', 'over 1.0 mm', 'over 11.0 mm'].map(
      (width) => `${work}, ${method} epoxy resin injection (width ${width})`,
    ),
  ),
);
const numbersIn = (text) => text.match(/[\d.–]+ ?(?:mm)?(?:以上|未満)?/g) ?? [];

describe.each([
  { ems: 8.3, lines: 3 },
  { ems: 7, lines: 3 },
  { ems: 12, lines: 2 },
])('in $lines lines of $ems ems', (room) => {
  test.each([
    ['Japanese', LONG_NAMES],
    ['English', ENGLISH],
  ])('long %s names differ, fit and keep their numbers whole', (_, names) => {
    const labels = shortLabels(names, room);
    expect(new Set(labels).size).toBe(names.length);
    labels.forEach((label, at) => {
      expect(fitsIn(label, room), label).toBe(true);
      expect(numbersIn(label), label).not.toEqual([]);
      expect(numbersIn(names[at])).toEqual(expect.arrayContaining(numbersIn(label)));
    });
  });
});

test.each(['en', 'ja'])('the starter types are never shortened in %s', (language) => {
  const names = starterTypes(language).map(({ name }) => name);
  expect(shortLabels([...names, ...LONG_NAMES], { ems: 6.6, lines: 2 }).slice(0, 10)).toEqual(
    names,
  );
});

test('a name with no spaces, or no words at all, still has a label', () => {
  const names = ['a'.repeat(199) + 'b', 'a'.repeat(199) + 'c', '('.repeat(200), '𠮷'.repeat(100)];
  const labels = shortLabels(names, { ems: 8, lines: 3 });
  expect(new Set(labels).size).toBe(4);
  for (const label of labels) expect(label.isWellFormed()).toBe(true);
});

test.each([
  [10, 'ひび割れ 0.3mm未満'],
  [8, 'ひび割れ\n0.3mm未満'],
  [4.5, 'ひび割れ 0.3mm未満'],
])('in lines of %d ems, a name breaks at its space only if that helps', (ems, label) =>
  expect(brokenAtSpace('ひび割れ 0.3mm未満', { ems, lines: 2 })).toBe(label),
);
