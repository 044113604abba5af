import { expect, test } from 'vitest';
import {
  acceptedStamp,
  changesBetween,
  ENTITIES,
  ENTITY_TABLE,
  mergeFields,
  sameValue,
  stampAfter,
  withDefaults,
} from '../src';

const NINE = '2027-01-06T09:00:00.000Z';
const TEN = '2027-01-06T10:00:00.000Z';
const JUST_AFTER_TEN = '2027-01-06T10:00:00.001Z';

test('an edit is later than the version it edits, on a slow clock too', () => {
  expect(stampAfter(NINE, Date.parse(TEN))).toBe(TEN);
  expect(stampAfter(TEN, Date.parse(NINE))).toBe(JUST_AFTER_TEN);
});

test('the server keeps a past time and pulls a future one back', () => {
  expect(acceptedStamp(NINE, undefined, Date.parse(TEN))).toBe(NINE);
  expect(acceptedStamp(TEN, undefined, Date.parse(NINE))).toBe(NINE);
  expect(acceptedStamp('2030-01-01T00:00:00.000Z', TEN, Date.parse(TEN))).toBe(JUST_AFTER_TEN);
});

const plot = { updatedAt: '2027-01-06T08:00:00.000Z', count: 1, note: '' };
const apply = (row, { updatedAt, ...fields }) =>
  mergeFields(row, { updatedAt, ...fields }, Object.keys(fields));
const content = ({ count, note }) => ({ count, note });

test('each field keeps its last write, in every order of arrival', () => {
  const edits = [
    { updatedAt: NINE, count: 8, note: 'early' },
    { updatedAt: TEN, count: 3 },
    { updatedAt: TEN, count: 4 },
  ];
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    const merged = [...order].reduce((row, index) => apply(row, edits[index]), plot);
    expect(content(merged)).toEqual({ count: 4, note: 'early' });
  }
});

test('a late arrival still makes a later version, and one that wins nothing makes none', () => {
  const counted = apply(plot, { updatedAt: TEN, count: 3 });
  expect(apply(counted, { updatedAt: NINE, note: 'x' }).updatedAt).toBe(JUST_AFTER_TEN);
  expect(apply(counted, { updatedAt: NINE, count: 8 })).toBe(counted);
});

test('values are compared as JSON', () => {
  expect(sameValue({ width: 1, height: 2 }, { height: 2, width: 1 })).toBe(true);
  expect(sameValue(undefined, null)).toBe(true);
  expect(
    sameValue(
      [{ x: 0, y: 0 }],
      [
        { x: 0, y: 0 },
        { x: 0, y: 0 },
      ],
    ),
  ).toBe(false);
  expect([sameValue(0, null), sameValue('', null), sameValue({}, null)]).toEqual([
    false,
    false,
    false,
  ]);
});

test("a row's content and defaults follow its schema", () => {
  const stored = withDefaults('plot', { id: 'a', points: [], count: 2 });
  expect(stored).toEqual({
    id: 'a',
    points: [],
    count: 2,
    note: '',
    measured: null,
    deleted: false,
  });
  const edited = { ...stored, updatedAt: TEN, points: [], measured: { length: 1 } };
  expect(changesBetween('plot', stored, edited)).toEqual({ measured: { length: 1 } });
});

test('the table lists parents before their children', () => {
  for (const entity of ENTITIES) {
    const { parent } = ENTITY_TABLE[entity];
    expect(ENTITIES.indexOf(parent?.entity)).toBeLessThan(ENTITIES.indexOf(entity));
  }
});
