import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatDecimal,
  formatQuantity,
  plotQuantity,
  readNumber,
  readScale,
  readUnit,
  sumTotals,
  totalsByType,
} from '../src';
import measuredCases from './cases/measured.json';
import totalsCases from './cases/totals.json';

describe('totals', () => {
  test.each([...totalsCases, ...measuredCases])('$name', ({ types, drawings, plots, expected }) => {
    const totals = totalsByType(types, drawings, plots);
    const shown = totals.map(({ repairTypeId, quantity, ...rest }) => [
      repairTypeId,
      {
        shown: formatQuantity(quantity, types.find((type) => type.id === repairTypeId).unit),
        ...rest,
      },
    ]);
    expect(Object.fromEntries(shown)).toEqual(expected);
    const perDrawing = drawings.map((drawing) => totalsByType(types, [drawing], plots));
    expect(sumTotals(types, perDrawing)).toEqual(totals);
  });

  test('plots on a deleted drawing do not count', () => {
    const { types, drawings, plots } = totalsCases[0];
    expect(totalsByType(types, [{ ...drawings[0], deleted: true }], plots)).toEqual([]);
  });

  const drawing = { widthPx: 2400, heightPx: 1700, metresPerPixel: 0.013 };
  const half = fc.double({ min: 0, max: 0.5, noNaN: true });
  const point = fc.record({ x: half, y: half });
  const outline = fc.array(point, { minLength: 3, maxLength: 30 });
  const measure = (shape, points) =>
    plotQuantity({ shape, unit: shape === 'line' ? 'm' : 'm2' }, drawing, { points, count: 1 });

  test.each(['line', 'area'])('a %s measures the same reversed or moved', (shape) => {
    fc.assert(
      fc.property(outline, point, (points, shift) => {
        const moved = points.map(({ x, y }) => ({ x: x + shift.x, y: y + shift.y }));
        expect(measure(shape, points.toReversed())).toBeCloseTo(measure(shape, points), 9);
        expect(measure(shape, moved)).toBeCloseTo(measure(shape, points), 9);
      }),
      { seed: 1 },
    );
  });

  test('an area measures the same from any starting vertex', () => {
    fc.assert(
      fc.property(outline, fc.nat(), (points, turn) => {
        const turned = points.map((_, i) => points[(i + turn) % points.length]);
        expect(measure('area', turned)).toBeCloseTo(measure('area', points), 9);
      }),
      { seed: 2 },
    );
  });

  test('a negative that rounds to nothing has no sign', () => {
    expect(formatDecimal('-0.004', 2)).toBe('0.00');
    expect(formatDecimal('-0.005', 2)).toBe('-0.01');
  });
});

test.each([
  ['㎡', 'm2'],
  ['M²', 'm2'],
  ['ヶ所', 'count'],
  ['ｹ所', 'count'],
  ['Nos.', 'count'],
  ['枚', 'sheet'],
  ['式', null],
])('the unit %s is %s', (written, unit) => expect(readUnit(written)).toBe(unit));

test.each([
  ['３．６', { value: '3.6' }],
  [' ￥１，２００ ', { value: '1200' }],
  ['1,200.50円', { value: '1200.5' }],
  ['▲3', { value: '-3' }],
  ['-¥40', { value: '-40' }],
  ['$1,200.50', { value: '1200.5' }],
  ['¥1,200-', { value: '1200' }],
  ['1,200-', { problem: 'not-a-number' }],
  ['$1,200-', { problem: 'not-a-number' }],
  ['', { value: null }],
  ['12,5', { problem: 'ambiguous-number' }],
  ['1.234,5', { problem: 'ambiguous-number' }],
  ['1e3', { problem: 'not-a-number' }],
  ['TBC', { problem: 'not-a-number' }],
])('the number "%s"', (text, reading) => expect(readNumber(text)).toEqual(reading));

describe('scale', () => {
  const image = { widthPx: 1000, heightPx: 500 };
  const points = [
    { x: 0, y: 0 },
    { x: 0.3, y: 0.8 },
  ];

  test.each(['3.6', '３．６', ' 3.6 m', '3,600mm'])('"%s" over 500 pixels', (typed) => {
    expect(readScale(image, points, typed).metresPerPixel).toBeCloseTo(0.0072, 12);
  });

  test.each([
    [points, '0', 'distance-not-positive'],
    [points, '', 'distance-not-positive'],
    [points, '-2', 'distance-not-positive'],
    [points, '3,6', 'ambiguous-number'],
    [points, '12 ft', 'not-a-number'],
    [points.slice(1), '3', 'scale-needs-points'],
    [[points[0], points[0]], '3', 'scale-points-too-close'],
  ])('refusal %#', (ends, typed, problem) => {
    expect(readScale(image, ends, typed)).toEqual({ problem });
  });
});
