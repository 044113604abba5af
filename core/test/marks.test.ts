import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildScene,
  createCanvasMarks,
  encloses,
  keyLettersOf,
  legendEntries,
  MARK_SIZES,
  signedArea,
  swatchScene,
  SYMBOLS,
  toScreen,
} from '../src';
import { symbolPlaces, visualCentre } from '../src/marks/anchors';
import { AREA, level, LINE, POINT, square as box, TYPES as types } from './support/walls';

const viewport = { width: 1000, height: 1000 };
const placement = { left: 0, top: 0, ...viewport };
const framing = { placement, viewport, metrics: MARK_SIZES.medium };
const sheet = (at) => at.map(([x, y]) => ({ x: x / 1000, y: y / 1000 }));
let nextId = 0;
const plot = (type, at, count = 1) => ({
  id: `p${nextId++}`,
  repairTypeId: type.id,
  points: sheet(at),
  count,
});
const sceneOf = (plots, more = {}) => buildScene({ ...framing, types, plots, ...more });
const anchors = (shape, at) =>
  shape === 'line'
    ? symbolPlaces(sheet(at), framing)
    : [toScreen(visualCentre(sheet(at), placement), placement)];
const layer = (paths, name) => paths.find(({ key }) => key.startsWith(`${name}-`))?.d ?? '';
const inkOf = (paths, type) => paths.filter((path) => (path.fill ?? path.stroke) === type.colour);
const figures = (d) => d.split('M').slice(1);
const vertices = (figure) =>
  [...figure.matchAll(/ (\S+) ([^\sz]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

describe('where symbols stand', () => {
  test('at the middle of a line, measured along it', () => {
    const [middle, ...others] = anchors('line', [
      [100, 100],
      [130, 100],
      [130, 190],
    ]);
    expect([middle.x, middle.y, others]).toEqual([expect.closeTo(130), expect.closeTo(130), []]);
  });

  test('again and again along a long line', () => {
    const xs = anchors('line', [
      [50, 500],
      [950, 500],
    ]).map(({ x }) => Math.round(x));
    expect(xs).toEqual([200, 350, 500, 650, 800]);
  });

  test('inside an L-shaped area, however thin its arms', () => {
    const length = fc.integer({ min: 100, max: 900 });
    const thickness = fc.double({ min: 0.2, max: 40, noNaN: true });
    fc.assert(
      fc.property(length, length, thickness, (w, h, t) => {
        const [{ x, y }] = anchors('area', [
          [0, 0],
          [w, 0],
          [w, t],
          [t, t],
          [t, h],
          [0, h],
        ]);
        expect(Math.min(x, y)).toBeGreaterThan(t / 4);
        expect(Math.min(x, y)).toBeLessThan(t);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('at the centre of a thin strip', () => {
    const [{ x, y }] = anchors('area', [
      [100, 100],
      [900, 100],
      [900, 102],
      [100, 102],
    ]);
    expect([x, y]).toEqual([expect.closeTo(500), expect.closeTo(101)]);
  });
});

describe('the scene', () => {
  test('paints tags above points above lines above areas, in any order of plots', () => {
    const plots = [
      plot(POINT, [[50, 50]]),
      plot(LINE, level(10, 50, 80)),
      plot(AREA, box(10, 10, 80)),
    ];
    const drawing = { widthPx: 1000, heightPx: 1000, metresPerPixel: 0.01 };
    const { paths } = createCanvasMarks()({ ...framing, types, plots, drawing }).settled;
    const colours = [AREA, LINE, POINT].map(({ colour }) => colour);
    const geometry = paths.filter(({ stroke, fill }) => !fill && colours.includes(stroke));
    expect(geometry.map(({ stroke }) => stroke)).toEqual(colours);
    const plate = paths.findIndex(({ key }) => key.startsWith('plate'));
    expect(plate).toBeGreaterThan(paths.indexOf(geometry[2]));
  });

  test('keeps strokes the same width at any zoom', () => {
    const plots = [plot(POINT, [[500, 500]]), plot(LINE, level(490, 500, 20))];
    const zoomed = { left: -2000, top: -2000, width: 5000, height: 5000 };
    const widths = ({ paths }) => paths.map(({ strokeWidth }) => strokeWidth);
    expect(widths(sceneOf(plots, { placement: zoomed }))).toEqual(widths(sceneOf(plots)));
  });

  test('draws every plot of a heap, however small', () => {
    const heap = Array.from({ length: 40 }, () => [
      plot(AREA, box(500, 500, 0.1)),
      plot(LINE, level(500, 500, 0.1)),
      plot(POINT, [[500, 500]]),
    ]);
    const { paths } = sceneOf(heap.flat());
    for (const shape of ['area', 'line', 'point'])
      expect(figures(layer(paths, shape))).toHaveLength(40);
  });

  test('repeats the symbol along a long line only', () => {
    const symbols = (length) =>
      layer(sceneOf([plot(LINE, level(50, 500, length))]).paths, 'symbol');
    expect([60, 900].map((length) => figures(symbols(length)).length)).toEqual([0, 5]);
  });

  test('winds merged areas one way, so that overlaps leave no hole', () => {
    const { paths } = sceneOf([plot(AREA, box(50, 50, 90)), plot(AREA, box(90, 90, 90).reverse())]);
    const rings = figures(layer(paths, 'area')).map(vertices);
    expect(rings.map(signedArea)).toEqual([8100, 8100]);
  });

  test('leaves out the far parts of a huge outline, but still fills the view inside it', () => {
    const circle = Array.from({ length: 2000 }, (_, i) => (i / 1000) * Math.PI).map((angle) => [
      500 + 490 * Math.cos(angle),
      500 + 490 * Math.sin(angle),
    ]);
    const zoomed = { left: -7000, top: -7000, width: 15000, height: 15000 };
    const { paths } = sceneOf([plot(AREA, circle), plot(POINT, [[5, 5]])], { placement: zoomed });
    const ring = vertices(layer(paths, 'area'));
    expect(ring.length).toBeLessThan(20);
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      for (const [x, y] of box(0, 0, 1000)) {
        expect(signedArea([from, to, { x, y }])).toBeGreaterThanOrEqual(0);
      }
    });
    expect(inkOf(paths, POINT)).toEqual([]);
  });

  test('brings a focused type and the active plot forward, and fades the rest', () => {
    const plots = [
      plot(POINT, [[50, 50]]),
      plot(AREA, box(10, 10, 80)),
      plot(LINE, level(0, 9, 90)),
    ];
    const { faded, paths } = sceneOf(plots, { focusTypeId: AREA.id, activePlotId: plots[2].id });
    const typesIn = (group) => [AREA, LINE, POINT].filter((type) => inkOf(group, type).length > 0);
    expect([typesIn(faded), typesIn(paths)]).toEqual([[POINT], [AREA, LINE]]);
  });
});

describe('a hatch', () => {
  const hatchOf = (symbol, ...rings) => {
    const plots = rings.map((ring) => plot(AREA, ring));
    return layer(sceneOf(plots, { types: [{ ...AREA, symbol }] }).paths, 'hatch');
  };
  const ELL = [
    [100, 100],
    [400, 100],
    [400, 200],
    [200, 200],
    [200, 400],
    [100, 400],
  ].map(([x, y]) => [x + 1, y + 3]);

  test('is different for each symbol', () => {
    expect(new Set(SYMBOLS.map((symbol) => hatchOf(symbol, ELL))).size).toBe(5);
  });

  test.each(['triangle', 'square', 'cross', 'diamond'])(
    'of a %s fills its area and no more',
    (symbol) => {
      const strokes = figures(hatchOf(symbol, ELL)).map(vertices);
      const lengths = strokes.map(([from, to]) => Math.hypot(to.x - from.x, to.y - from.y));
      const passes = symbol === 'square' || symbol === 'cross' ? 2 : 1;
      const covered = (lengths.reduce((a, b) => a + b) * framing.metrics.hatchSpacing) / passes;
      expect(covered / 50_000).toBeCloseTo(1, 1);
      const ring = ELL.map(([x, y]) => ({ x, y }));
      const middles = strokes.map(([a, b]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }));
      expect(middles.filter((middle, n) => lengths[n] > 1 && !encloses(ring, middle))).toEqual([]);
    },
  );

  test('is laid once where areas overlap, whichever way they were drawn', () => {
    const alone = hatchOf('cross', box(101, 103, 300));
    expect(hatchOf('cross', box(101, 103, 300), box(150, 150, 100).reverse())).toBe(alone);
  });
});

describe('the legend', () => {
  const total = ({ id }) => ({
    repairTypeId: id,
    quantity: 1,
    plotCount: 1,
    unscaledDrawingIds: [],
  });
  const twin = (n, more = {}) => ({
    ...POINT,
    id: `twin${n}`,
    name: `Twin ${n}`,
    sortOrder: 100 + n,
    ...more,
  });
  const letters = (all, used) =>
    Object.fromEntries(keyLettersOf(legendEntries(all, used.map(total))));

  test('lists the types on the drawing in one order, archived ones too', () => {
    const [used, unused] = [twin(1, { archived: true }), twin(2, { archived: true })];
    const all = [unused, used, ...types.toReversed()];
    const listed = (options) =>
      legendEntries(all, [used, AREA, LINE].map(total), options).map(({ type }) => type);
    expect(listed({})).toEqual([LINE, AREA, used]);
    expect(listed({ showAll: true })).toEqual([...types, used]);
  });

  test('gives key letters only to look-alikes that meet, and the same ones on every drawing', () => {
    const all = [...types, twin(1), twin(2)];
    expect(letters(all, types)).toEqual({});
    expect(letters(all, [POINT, twin(2), LINE])).toEqual({ [POINT.id]: 'A', twin2: 'C' });
    expect(letters(all, [twin(1), twin(2)])).toEqual({ twin1: 'B', twin2: 'C' });
  });

  test('never runs out of key letters that it can draw', () => {
    const twins = Array.from({ length: 60 }, (_, n) => twin(n));
    const drawn = Object.values(letters(twins, twins)).map((letter) =>
      layer(swatchScene(POINT, MARK_SIZES.medium, letter).paths, 'lettering'),
    );
    expect(new Set(drawn).size).toBe(60);
  });
});
