import { expect, test } from 'vitest';
import { calibrationInForce, paperText, readRatio, readScale } from '../src';

const paper = { widthMm: 841, heightMm: 594, mmPerPixel: 0.35 };
const drawing = { widthPx: 1000, heightPx: 500, paper };
const ends = [
  { x: 0.1, y: 0.2 },
  { x: 0.4, y: 1 },
];

test.each(['100', '1:100', '1 / 100', 'S=1/100', 'Ｓ＝１：１００'])('the ratio "%s"', (typed) => {
  expect(readRatio(paper, typed)).toEqual({ metresPerPixel: 0.035, calibration: { ratio: 100 } });
});

test.each(['', '0', '0.01', '1:', '2:100', '1.100,5', '1/8" = 1\'', '1:1000000'])(
  '"%s" is no ratio',
  (typed) => {
    expect(readRatio(paper, typed)).toEqual({ problem: 'ratio-unreadable' });
  },
);

test('a calibration counts only while it gives the scale in force', () => {
  const [byPoints, byRatio] = [readScale(drawing, ends, '5'), readRatio(paper, '100')];
  expect(calibrationInForce({ ...drawing, ...byPoints })).toEqual({ points: ends, metres: 5 });
  expect(calibrationInForce({ ...drawing, ...byRatio })).toEqual({ ratio: 100 });
  expect(calibrationInForce({ ...drawing, ...byPoints, metresPerPixel: 0.035 })).toBeNull();
  expect(calibrationInForce({ ...drawing, ...byRatio, metresPerPixel: null })).toBeNull();
  expect(calibrationInForce({ ...drawing, ...byRatio, paper: null })).toBeNull();
});

test.each([
  [841, 594.1, 'A1 (841 × 594 mm)'],
  [296.9, 419.8, 'A3 (297 × 420 mm)'],
  [863.6, 558.8, '864 × 559 mm'],
])('paper of %d × %d', (widthMm, heightMm, text) => {
  expect(paperText({ widthMm, heightMm })).toBe(text);
});
