import { expect, test } from 'vitest';
import { companyKeyLetters, keyIndexesOnSaving } from '../src/legend';
import { repairTypeSchema, SYMBOLS } from '../src/model';
import * as v from 'valibot';

const line = (id, symbol, sortOrder) => ({ id, shape: 'line', symbol, sortOrder });

/** Stored without letters, as by version 1.0.0. */
const STORED = [line('early', 'circle', 1), line('a', 'square', 2), line('b', 'square', 3)];

function save(types, change) {
  const type = { ...types.find(({ id }) => id === change.id), ...change };
  const saved = { ...type, keyIndexes: keyIndexesOnSaving(type, types) };
  return [...types.filter(({ id }) => id !== type.id), saved];
}
const letters = (types) => Object.fromEntries(companyKeyLetters(types));

test('types stored without letters have them in list order', () => {
  expect(letters(STORED.toReversed())).toEqual({ a: 'A', b: 'B' });
});

test('an earlier type that takes another’s symbol gets the next letter', () => {
  expect(letters(save(STORED, { id: 'early', symbol: 'square' }))).toEqual({
    a: 'A',
    b: 'B',
    early: 'C',
  });
});

test('a letter never passes to another type, and returns with its symbol', () => {
  const left = save(save(STORED, { id: 'a', symbol: 'cross' }), line('new', 'square', 0));
  expect(letters(left)).toEqual({ b: 'B', new: 'C' });
  expect(letters(save(left, { id: 'a', symbol: 'square' }))).toEqual({ a: 'A', b: 'B', new: 'C' });
});

test('of two types given one letter offline, the second takes the next', () => {
  const offline = (id) => ({ ...line(id, 'square', 4), keyIndexes: { 'line/square': 2 } });
  const both = save(save(STORED, offline('y')), offline('x'));
  expect(letters(both)).toEqual({ a: 'A', b: 'B', y: 'C', x: 'D' });
});

test('a type sent again after a restore keeps its letter, and no edit can change one', () => {
  const resent = save(STORED, { ...line('d', 'square', 5), keyIndexes: { 'line/square': 3 } });
  const edited = save(resent, { id: 'b', sortOrder: 0, keyIndexes: { 'line/square': 7 } });
  expect(letters(edited)).toEqual({ a: 'A', b: 'B', d: 'D' });
});

test('through 300 edits, a symbol and letter always mean one type', () => {
  let seed = 11;
  const pick = (count) => (seed = (seed * 48271) % 2147483647) % count;
  let types = Array.from({ length: 12 }, (_, n) => line(`t${n}`, SYMBOLS[pick(3)], n));
  const [meanings, printed] = [new Map(), new Map()];
  for (let edit = 0; edit < 300; edit++) {
    for (const [id, letter] of companyKeyLetters(types)) {
      const { symbol } = types.find((type) => type.id === id);
      expect(meanings.get(symbol + letter) ?? id).toBe(id);
      expect(printed.get(symbol + id) ?? letter).toBe(letter);
      meanings.set(symbol + letter, id);
      printed.set(symbol + id, letter);
    }
    types = save(types, line(`t${pick(30)}`, SYMBOLS[pick(5)], pick(40)));
  }
  expect(meanings.size).toBeGreaterThan(100);
});

test.each([{ 'line/star': 0 }, { 'line/square': -1 }, { 'line/square': 'A' }])(
  'stored letters of %j are refused',
  (keyIndexes) => expect(v.is(repairTypeSchema.entries.keyIndexes, keyIndexes)).toBe(false),
);
