import { expect, test } from 'vitest';
import { acceptedStamp, mergeFields, plotWins, stampAfter } from '../src';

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

test('the later plot wins, and a tie has one winner whichever arrives first', () => {
  const plot = {
    updatedAt: NINE,
    deleted: false,
    repairTypeId: 'a',
    count: 1,
    note: '',
    points: [],
  };
  expect(plotWins({ ...plot, updatedAt: TEN }, plot)).toBe(true);
  expect(plotWins(plot, { ...plot, updatedAt: TEN })).toBe(false);
  expect(plotWins({ ...plot, count: 2 }, plot)).toBe(!plotWins(plot, { ...plot, count: 2 }));
});

test('changed fields leave the others alone, and cannot revive a deleted row', () => {
  const drawing = { name: 'North', metresPerPixel: 0.01, deleted: false };
  expect(mergeFields(drawing, { name: 'South' })).toEqual({ ...drawing, name: 'South' });
  expect(mergeFields({ ...drawing, deleted: true }, { deleted: false }).deleted).toBe(true);
});
