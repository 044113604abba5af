import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom, seedPlots } from '../../bench/seedData';
import {
  buildScene,
  createCanvasSceneBuilder,
  keyLettersOf,
  legendEntries,
  MARK_SIZES,
  signedArea,
  starterTypes,
  symbolAnchors,
} from '../src';

const types = starterTypes('en').map((type, index) => ({
  ...type,
  id: `t${index}`,
  updatedAt: '',
}));
const named = (name) => types.find((type) => type.name === name);
const [LINE, AREA, POINT] = ['Wide crack', 'Hollow render', 'Cracked tile'].map(named);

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
const box = (x, y, size) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
];
const sceneOf = (plots, more = {}) => buildScene({ ...framing, types, plots, ...more });
const anchors = (shape, at) => symbolAnchors(shape, sheet(at), placement, 'medium');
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
    expect(xs).toEqual([164, 332, 500, 668, 836]);
  });

  test('clear of a short line, on the same side whichever way it was drawn', () => {
    for (const line of [
      [
        [100, 100],
        [112, 100],
      ],
      [
        [100, 100],
        [100, 112],
      ],
      [
        [100, 100],
        [108, 92],
      ],
    ]) {
      const [forward] = anchors('line', line);
      const [backward] = anchors('line', line.toReversed());
      const [[ax, ay], [bx, by]] = line;
      const gap = Math.hypot(forward.x - (ax + bx) / 2, forward.y - (ay + by) / 2);
      expect(gap).toBeGreaterThan(MARK_SIZES.medium.symbolRadius);
      expect(Math.hypot(forward.x - backward.x, forward.y - backward.y)).toBeCloseTo(0);
    }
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
  test('paints points above lines above areas, across tiles and in any order of plots', () => {
    const spots = [50, 350, 650, 950];
    const { paths } = sceneOf(
      spots.flatMap((x) => [
        plot(POINT, [[x, 50]]),
        plot(LINE, [
          [x, 10],
          [x, 90],
        ]),
        plot(AREA, box(x - 40, 10, 80)),
      ]),
    );
    const places = (type) => inkOf(paths, type).map((path) => paths.indexOf(path));
    expect(places(POINT)).toHaveLength(4);
    expect(Math.max(...places(AREA))).toBeLessThan(Math.min(...places(LINE)));
    expect(Math.max(...places(LINE))).toBeLessThan(Math.min(...places(POINT)));
  });

  test('keeps symbols and strokes the same size at any zoom', () => {
    const plots = [
      plot(POINT, [[500, 500]]),
      plot(LINE, [
        [480, 500],
        [520, 500],
      ]),
    ];
    const zoomed = { left: -2000, top: -2000, width: 5000, height: 5000 };
    const sizes = ({ paths }) => paths.map((path) => path.strokeWidth ?? path.d);
    expect(sizes(sceneOf(plots, { placement: zoomed }))).toEqual(sizes(sceneOf(plots)));
  });

  test('keeps the symbol of a plot that is too small to outline', () => {
    const { paths } = sceneOf([
      plot(AREA, box(500, 500, 0.1)),
      plot(LINE, [
        [9, 9],
        [9.1, 9],
      ]),
    ]);
    expect(paths.filter((path) => path.fill === AREA.colour)).toHaveLength(1);
    expect(paths.filter((path) => path.fill === LINE.colour)).toHaveLength(1);
  });

  test('winds merged areas one way, so that overlaps leave no hole', () => {
    const { paths } = sceneOf([plot(AREA, box(50, 50, 90)), plot(AREA, box(90, 90, 90).reverse())]);
    const rings = figures(paths.find((path) => path.hatch).d).map(vertices);
    expect(rings.map(signedArea)).toEqual([8100, 8100]);
  });

  test('leaves out the far parts of a huge outline, but still fills the view inside it', () => {
    const circle = Array.from({ length: 2000 }, (_, i) => (i / 1000) * Math.PI).map((angle) => [
      500 + 490 * Math.cos(angle),
      500 + 490 * Math.sin(angle),
    ]);
    const zoomed = { left: -7000, top: -7000, width: 15000, height: 15000 };
    const { paths } = sceneOf([plot(AREA, circle), plot(POINT, [[5, 5]])], { placement: zoomed });
    const ring = vertices(paths.find((path) => path.hatch).d);
    expect(ring.length).toBeLessThan(20);
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      for (const [x, y] of box(0, 0, 1000)) {
        expect(signedArea([from, to, { x, y }])).toBeGreaterThanOrEqual(0);
      }
    });
    expect(inkOf(paths, POINT)).toEqual([]);
  });

  test('writes a count above 1, and a key letter beside every symbol of its type', () => {
    const plates = (plots, more) =>
      sceneOf(plots, more)
        .paths.filter(({ key }) => key.endsWith('label-halo'))
        .flatMap(({ d }) => figures(d));
    expect(plates([plot(POINT, [[50, 50]], 1)])).toHaveLength(0);
    expect(plates([plot(POINT, [[50, 50]], 9999)])).toHaveLength(1);
    const keyLetters = new Map([[LINE.id, 'B']]);
    expect(
      plates(
        [
          plot(LINE, [
            [50, 500],
            [950, 500],
          ]),
        ],
        { keyLetters },
      ),
    ).toHaveLength(5);
  });

  test('brings a focused type forward, fades the rest and leaves out hidden types', () => {
    const plots = [
      plot(POINT, [[50, 50]]),
      plot(AREA, box(10, 10, 80)),
      plot(LINE, [
        [0, 0],
        [90, 90],
      ]),
    ];
    const { faded, paths } = sceneOf(plots, { focusTypeId: AREA.id, hiddenTypeIds: [LINE.id] });
    const typesIn = (group) => [AREA, LINE, POINT].filter((type) => inkOf(group, type).length > 0);
    expect([typesIn(faded), typesIn(paths)]).toEqual([[POINT], [AREA]]);
  });
});

describe('the canvas', () => {
  const plots = seedPlots({ drawingId: 'd', types, count: 600, random: seededRandom(1) });
  const opened = () => {
    const build = createCanvasSceneBuilder();
    const next = (more) =>
      build({ ...framing, placement: { ...placement }, types: [...types], plots, ...more });
    return { next, first: next({}) };
  };
  const rebuilt = (before, after) => after.paths.filter((path) => !before.paths.includes(path));

  test('repaints no earlier mark when a point is placed, counted up and undone', () => {
    const { next, first } = opened();
    const point = plot(POINT, [[500, 500]]);
    const steps = [[point], [{ ...point, count: 2 }], []].map((added) =>
      next({ plots: [...plots, ...added] }),
    );
    for (const { settled } of steps) expect(settled).toBe(first.settled);
    expect(steps.map(({ fresh }) => fresh.paths.length)).toEqual([2, 4, 0]);
  });

  test('rebuilds one tile for a new line, or for the plot being edited', () => {
    const { next, first } = opened();
    const line = plot(LINE, [
      [400, 400],
      [480, 420],
    ]);
    const added = next({ plots: [...plots, line] });
    expect(rebuilt(first.settled, added.settled)).toHaveLength(4);
    expect(added.fresh.paths).toEqual([]);
    const editing = next({ plots: [...plots, line], exceptPlotId: line.id });
    expect(rebuilt(added.settled, editing.settled)).toHaveLength(4);
    expect(editing.settled).toEqual(first.settled);
  });

  test('shows a change of colour, and takes in new points when the view moves', () => {
    const { next } = opened();
    const more = [...plots, plot(POINT, [[500, 500]])];
    next({ plots: more });
    const changed = {
      plots: more,
      types: types.map((type) => (type === AREA ? { ...type, colour: '#FF00FF' } : type)),
      placement: { ...placement, left: 30 },
    };
    expect(
      next({ ...changed, placement }).settled.paths.some((path) => path.fill === '#FF00FF'),
    ).toBe(true);
    expect(next(changed).settled).toEqual(sceneOf(more, changed));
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
    const keyLetters = keyLettersOf(legendEntries(twins, twins.map(total)));
    const { paths } = sceneOf(
      twins.map((type) => plot(type, [[50, 50]])),
      { types: twins, keyLetters },
    );
    const labels = paths.filter(({ key }) => key.endsWith('label')).map(({ d }) => d);
    expect(new Set(labels).size).toBe(60);
  });
});
