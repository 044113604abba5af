import fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, distance, geometryProblem, lengthPx, signedArea, traceVertices } from '../src';

const PIXELS = { widthPx: 1, heightPx: 1 };
const range = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const jitter = (count) =>
  fc.array(
    fc.integer({ min: -30, max: 30 }).map((n) => n / 10),
    { minLength: count, maxLength: count },
  );

test('a shaky finger adds under 2% to a straight line', () => {
  fc.assert(
    fc.property(jitter(302), fc.integer({ min: 2, max: 8 }), (shake, pace) => {
      const stroke = range(151, (i) => ({ x: i * pace + shake[i] / 2, y: shake[151 + i] }));
      expect(lengthPx(traceVertices('line', stroke), PIXELS) / (150 * pace)).toBeLessThan(1.02);
    }),
    { seed: 1 },
  );
});

test.each([12, 25, 40, 80])('so does a tremor that repeats every %i points', (wavelength) => {
  const stroke = range(151, (i) => ({ x: i * 2, y: 3 * Math.sin((i * 4 * Math.PI) / wavelength) }));
  expect(lengthPx(traceVertices('line', stroke), PIXELS)).toBeLessThan(306);
});

test('a real corner is kept', () => {
  const stroke = range(101, (i) => ({ x: Math.min(i, 50) * 4, y: Math.max(i - 50, 0) * 4 }));
  expect(lengthPx(traceVertices('line', stroke), PIXELS)).toBeGreaterThan(392);
});

test('a traced ring closes with its area, whether it stops short or runs past its start', () => {
  const turns = fc.integer({ min: 92, max: 130 });
  const drift = fc.integer({ min: -8, max: 8 });
  fc.assert(
    fc.property(turns, drift, jitter(131), (percent, spiral, shake) => {
      const stroke = range(percent + 1, (i) => {
        const radius = 100 + spiral * (i / 100 - 0.5) + shake[i] / 2;
        return {
          x: radius * Math.cos((i * Math.PI) / 50),
          y: radius * Math.sin((i * Math.PI) / 50),
        };
      });
      const ring = traceVertices('area', stroke);
      expect(geometryProblem('area', ring)).toBeNull();
      expect(Math.abs(Math.abs(signedArea(ring)) / (Math.PI * 100 ** 2) - 1)).toBeLessThan(0.04);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('a figure of eight is not passed off as one of its loops', () => {
  const stroke = range(101, (i) => ({
    x: 150 * Math.cos((i * Math.PI) / 50),
    y: 60 * Math.sin((i * Math.PI) / 25),
  }));
  expect(geometryProblem('area', traceVertices('area', stroke))).toBe('edges-cross');
});

/** A finger's samples along a path of corners, turned by some angle. */
function walk(corners, pace, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const stroke = [];
  let ahead = 0;
  corners.slice(1).forEach((to, i) => {
    const length = distance(corners[i], to);
    for (; ahead < length; ahead += pace) stroke.push(between(corners[i], to, ahead / length));
    ahead -= length;
  });
  return [...stroke, corners.at(-1)].map(({ x, y }) => ({
    x: x * cos - y * sin,
    y: x * sin + y * cos,
  }));
}

const traced = (check) =>
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 30 }), fc.integer({ min: 0, max: 359 }), (pace, turn) =>
      check((shape, corners) => traceVertices(shape, walk(corners, pace / 10, turn))),
    ),
    { seed: 3, numRuns: 40 },
  );

function expectWithin3Percent(got, meant) {
  expect(Math.abs(got / meant - 1)).toBeLessThan(0.03);
}

test.each([12, 15, 30])('stairs with steps of %i keep their length', (step) => {
  const stairs = range(17, (i) => ({ x: Math.ceil(i / 2) * step, y: Math.floor(i / 2) * step }));
  traced((trace) => expectWithin3Percent(lengthPx(trace('line', stairs), PIXELS), 16 * step));
});

test.each([30, 45, 100, 300])('a ring %i across keeps its length and its area', (across) => {
  const ring = range(201, (i) => ({
    x: (across / 2) * Math.cos((i * Math.PI) / 100),
    y: (across / 2) * Math.sin((i * Math.PI) / 100),
  }));
  traced((trace) => {
    expectWithin3Percent(lengthPx(trace('line', ring), PIXELS), Math.PI * across);
    expectWithin3Percent(Math.abs(signedArea(trace('area', ring))), (Math.PI * across ** 2) / 4);
  });
});

test('a stroke that turns back on itself keeps both legs', () => {
  const hairpin = [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 50, y: 2 },
  ];
  traced((trace) => expectWithin3Percent(lengthPx(trace('line', hairpin), PIXELS), 150));
});
