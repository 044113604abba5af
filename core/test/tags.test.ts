import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../bench/seedData';
import {
  createCanvasMarks,
  distance,
  encloses,
  gapToOutline,
  leaderEnd,
  MARK_SIZES,
  markMetrics,
  placeTags,
  toScreen,
  totalsByType,
} from '../src';
import { boundsOf, clipSegment, holdsBox, meet } from '../src/marks/bounds';
import { rootOf } from '../src/marks/tags/tag';
import {
  ACTUAL_SIZE,
  AREA,
  DRAWING,
  level,
  LINE,
  plotOf,
  POINT,
  seededSurvey,
  square,
  TYPES,
} from './support/walls';

const SEEDS = [1, 2, 3, 4, 5];
const shapeOf = (plot) => TYPES.find(({ id }) => id === plot.repairTypeId).shape;
const pathOf = (plot, placement) => plot.points.map((point) => toScreen(point, placement));
const idsOf = (tags) => tags.map(({ plotId }) => plotId);

const touching = (tags) =>
  tags.filter((a, i) => tags.slice(i + 1).some((b) => meet(boundsOf(a.box), boundsOf(b.box))));

const leadersUnderTags = (tags) =>
  tags.filter(({ leaderFrom: from, box }) =>
    tags.some(
      (other) =>
        from && other.box !== box && clipSegment(from, leaderEnd(from, box), boundsOf(other.box)),
    ),
  );

/** Tags that cover part of a plot, other than the one that they sit on. */
function hiding(tags, plots, placement) {
  const paths = plots.map((plot) => pathOf(plot, placement));
  return tags.filter(({ box, plotId, leaderFrom }) => {
    const bounds = boundsOf(box);
    const isCovered = (path, n) =>
      (leaderFrom || plots[n].id !== plotId) &&
      Math.abs(path[0].y - box.top) < 500 &&
      path.some((to, i) => clipSegment(path.at(i - 1), to, bounds));
    return paths.some(isCovered);
  });
}

/** Tags that neither sit on their plot nor point at it. */
const astray = (tags, plots, placement) =>
  tags.filter((tag) => {
    const plot = plots.find(({ id }) => id === tag.plotId);
    const [shape, path, root] = [shapeOf(plot), pathOf(plot, placement), rootOf(tag)];
    return !(shape === 'area' && encloses(path, root)) && gapToOutline(root, shape, path) > 1e-6;
  });

describe('on paper', () => {
  const mmPerPixel = (DRAWING.metresPerPixel * 1000) / 75;
  const placement = {
    left: 0,
    top: 0,
    width: DRAWING.widthPx * mmPerPixel,
    height: DRAWING.heightPx * mmPerPixel,
  };
  const print = (plots, more = {}) =>
    placeTags({
      types: TYPES,
      drawing: DRAWING,
      plots,
      placement,
      bounds: placement,
      metrics: markMetrics(2.5),
      numbers: new Map(plots.map(({ id }, index) => [id, index + 1])),
      ...more,
    });

  test.each(SEEDS)('each plot of survey %i has one clear tag, and they add up', (seed) => {
    const plots = seededSurvey(seed);
    const { tags, unplaced } = print(plots);
    expect(unplaced).toEqual([]);
    expect(idsOf(tags).sort()).toEqual(plots.map(({ id }) => id).sort());
    expect(touching(tags)).toEqual([]);
    expect(hiding(tags, plots, placement)).toEqual([]);
    expect(astray(tags, plots, placement)).toEqual([]);
    expect(leadersUnderTags(tags)).toEqual([]);

    for (const total of totalsByType(TYPES, [DRAWING], plots)) {
      const own = tags.filter(({ repairTypeId }) => repairTypeId === total.repairTypeId);
      const read = own.map(({ label }) => parseFloat(label.figure.replace('×', '') || '1'));
      expect(own.reduce((sum, tag) => sum + tag.quantity, 0)).toBeCloseTo(total.quantity, 9);
      own.forEach((tag, n) => expect(Math.abs(read[n] - tag.quantity)).toBeLessThan(0.00501));
    }
  });

  test('places them the same in whatever order the plots come', () => {
    const plots = seededSurvey(1);
    const numbers = new Map(plots.map(({ id }, index) => [id, index + 1]));
    expect(print(plots.toReversed(), { numbers })).toEqual(print(plots, { numbers }));
  });

  test('fans out the tags of 50 plots on one spot', () => {
    const { tags } = print(Array.from({ length: 50 }, () => plotOf(POINT, [[900, 700]])));
    expect(tags).toHaveLength(50);
    expect([touching(tags), leadersUnderTags(tags)]).toEqual([[], []]);
  });

  test('names the plots for which the bounds have no room', () => {
    const bounds = { left: 400, top: 310, width: 30, height: 20 };
    const plots = Array.from({ length: 30 }, () => plotOf(POINT, [[900, 700]]));
    const { tags, unplaced } = print(plots, { bounds });
    expect(tags.length).toBeGreaterThan(3);
    expect([...idsOf(tags), ...unplaced].sort()).toEqual(plots.map(({ id }) => id).sort());
    expect(tags.filter(({ box }) => !holdsBox(boundsOf(bounds), box))).toEqual([]);
  });

  test('a tag gives key letter, figure and number, and says what was taped', () => {
    const plots = [
      plotOf(LINE, level(100, 100, 100)),
      plotOf(AREA, square(100, 300, 20)),
      plotOf(LINE, level(100, 500, 100), { measured: { length: 1.005 } }),
      plotOf(POINT, [[100, 700]], { count: 12 }),
      plotOf(POINT, [[100, 900]]),
    ];
    const read = (more) =>
      print(plots, { keyLetters: new Map([[AREA.id, 'B']]), ...more })
        .tags.sort((a, b) => a.box.top - b.box.top)
        .map(({ label: l }) => [l.keyLetter, l.figure, l.taped && 'taped', l.number])
        .map((parts) => parts.filter(Boolean).join(' '));
    const unchanging = ['1.01m taped #3', '×12 #4', '#5'];
    expect(read({})).toEqual(['3.45m #1', 'B 0.48m² #2', ...unchanging]);
    expect(read({ drawing: { ...DRAWING, metresPerPixel: null } })).toEqual([
      '#1',
      'B #2',
      ...unchanging,
    ]);
  });
});

describe('on screen', () => {
  const viewport = { width: 1000, height: 650 };
  const screen = boundsOf({ left: 0, top: 0, ...viewport });
  const controls = { left: 940, top: 200, width: 52, height: 150 };
  /** Zoomed in on the upper wall's most crowded stretch. */
  const zoomed = (zoom, dx = 0, dy = 0) => ({
    left: Math.min(0, 500 - 440 * zoom) + dx,
    top: Math.min(0, 325 - 145 * zoom) + dy,
    width: viewport.width * zoom,
    height: viewport.height * zoom,
  });
  const open = (first) => {
    const marksOf = createCanvasMarks();
    const usual = {
      types: TYPES,
      drawing: DRAWING,
      viewport,
      controls,
      metrics: MARK_SIZES.medium,
    };
    return (more = {}) => marksOf({ ...usual, placement: ACTUAL_SIZE, ...first, ...more });
  };
  const offsetOf = (tag) => ({ x: tag.box.left - rootOf(tag).x, y: tag.box.top - rootOf(tag).y });
  const jumped = (before, after) =>
    before.filter((tag) => {
      const now = after.find(({ plotId }) => plotId === tag.plotId);
      return now && distance(offsetOf(tag), offsetOf(now)) > 1e-6;
    });
  const inView = (plots, placement, margin) =>
    plots.filter((plot) =>
      pathOf(plot, placement).every(({ x, y }) =>
        holdsBox(screen, {
          left: x - margin,
          top: y - margin,
          width: 2 * margin,
          height: 2 * margin,
        }),
      ),
    );

  test.each(SEEDS)('tags of survey %i stay whole, apart and in place through pans', (seed) => {
    const [plots, random] = [seededSurvey(seed), seededRandom(seed)];
    for (const zoom of [1, 4, 8]) {
      const draw = open({ plots });
      let [before, dx, dy] = [[], 0, 0];
      for (let pan = 0; pan < 4; pan++) {
        const placement = zoomed(zoom, dx, dy);
        const { tags } = draw({ placement });
        expect(tags.length).toBeGreaterThan(5);
        expect(new Set(idsOf(tags)).size).toBe(tags.length);
        expect(tags.filter(({ box }) => !holdsBox(screen, box))).toEqual([]);
        expect(touching([...tags, { box: controls }])).toEqual([]);
        expect(hiding(tags, plots, placement)).toEqual([]);
        expect(astray(tags, plots, placement)).toEqual([]);
        expect(jumped(before, tags)).toEqual([]);
        const [x, y] = [(random() - 0.5) * 300, (random() - 0.5) * 120];
        // A long plot whose tag is carried right off the screen gets another on the part that shows.
        const staysInView = ({ box }) =>
          meet(screen, boundsOf({ ...box, left: box.left + x, top: box.top + y }));
        [before, dx, dy] = [tags.filter(staysInView), dx + x, dy + y];
      }
    }
  });

  test('the slight zoom of a two-finger pan moves next to none', () => {
    const draw = open({ plots: seededSurvey(1) });
    const before = draw({ placement: zoomed(6) }).tags;
    const after = draw({ placement: zoomed(6.05, 30, 10) }).tags;
    expect(jumped(before, after).length).toBeLessThan(before.length / 20);
    expect(touching(after)).toEqual([]);
  });

  test.each(SEEDS)('a plot added to survey %i moves only a tag that would hide it', (seed) => {
    const [placement, random] = [zoomed(4), seededRandom(seed)];
    let plots = seededSurvey(seed);
    const draw = open({ placement });
    let before = draw({ plots }).tags;
    for (let tap = 0; tap < 20; tap++) {
      const [x, y] = [900 + random() * 300, 250 + random() * 150];
      const added = tap % 2 ? plotOf(POINT, [[x, y]]) : plotOf(LINE, level(x, y, 20));
      plots = [...plots, added];
      if (tap % 4 < 2) draw({ plots, activePlotId: added.id, hurried: true });
      const { tags } = draw({ plots, activePlotId: added.id });
      expect(idsOf(tags)).toContain(added.id);
      expect(touching(tags)).toEqual([]);
      expect(hiding(tags, plots, placement)).toEqual([]);
      const path = pathOf(added, placement);
      const away = before.filter(({ box }) => !clipSegment(path[0], path.at(-1), boundsOf(box, 8)));
      expect(tags).toEqual(
        expect.arrayContaining(away.map(({ plotId }) => expect.objectContaining({ plotId }))),
      );
      expect(jumped(away, tags)).toEqual([]);
      before = tags;
    }
  });

  test('the wall shows at Fit, and nearly every plot gains its tag by 8×', () => {
    const plots = seededSurvey(1);
    const tagsAt = (zoom) => open({ plots })({ placement: zoomed(zoom) }).tags;
    const covered = tagsAt(1).reduce((sum, { box }) => sum + box.width * box.height, 0);
    expect(covered / (viewport.width * viewport.height)).toBeLessThan(0.06);
    const [shown, tagged] = [inView(plots, zoomed(8), 40), idsOf(tagsAt(8))];
    expect(shown.filter(({ id }) => tagged.includes(id)).length / shown.length).toBeGreaterThan(
      0.9,
    );
  });

  test('the selected plot has its tag in any crowd, and the type in front goes first', () => {
    const plots = seededSurvey(2);
    const draw = open({ plots, placement: zoomed(1) });
    const ofLine = ({ tags }) => tags.filter(({ repairTypeId }) => repairTypeId === LINE.id).length;
    expect(ofLine(draw({ focusTypeId: LINE.id }))).toBeGreaterThan(4 * ofLine(draw()));
    for (const { id } of plots.filter((_, index) => index % 7 === 0)) {
      const { tags } = draw({ activePlotId: id });
      expect(idsOf(tags)).toContain(id);
      expect(touching(tags)).toEqual([]);
    }
  });

  test('a tag sits on a lone point, a large area or across a long line, and else stands aside', () => {
    const sits = (...plots) => open({ plots })().tags.map(({ leaderFrom }) => !leaderFrom);
    const large = [
      plotOf(LINE, [
        [500, 100],
        [500, 400],
      ]),
      plotOf(AREA, square(100, 200, 200)),
    ];
    expect(sits(...large, plotOf(POINT, [[600, 300]]))).toEqual([true, true, true]);
    const small = [plotOf(LINE, level(100, 100, 30)), plotOf(AREA, square(100, 200, 20))];
    expect(sits(...small)).toEqual([false, false]);
    expect(sits(plotOf(LINE, level(100, 100, 300)))).toEqual([false]);
    expect(sits(plotOf(POINT, [[600, 300]]), plotOf(POINT, [[600, 300]]))).toEqual([false, false]);
  });

  test('a plot that mostly lies off the screen is tagged on the part that shows', () => {
    const plots = [plotOf(LINE, level(950, 100, 1400)), plotOf(AREA, square(800, 400, 1100))];
    const { tags } = open({ plots })();
    expect(tags).toHaveLength(2);
    expect(astray(tags, plots, ACTUAL_SIZE)).toEqual([]);
  });

  test('a tag follows its count, the scale, its key letter and the choice of quantities', () => {
    const [point, line] = [plotOf(POINT, [[300, 100]]), plotOf(LINE, level(300, 300, 100))];
    const draw = open({ plots: [point, line] });
    const read = (more) =>
      draw(more)
        .tags.map(({ label }) => label.keyLetter + label.figure)
        .sort();
    expect(read({})).toEqual(['', '3.45m']);
    expect(read({ plots: [{ ...point, count: 12 }, line] })).toEqual(['3.45m', '×12']);
    expect(read({ keyLetters: new Map([[LINE.id, 'B']]) })).toEqual(['', 'B3.45m']);
    expect(read({ drawing: { ...DRAWING, metresPerPixel: 0.01 } })).toEqual(['', '1.00m']);
    expect(read({ quantitiesShown: false })).toEqual(['', '']);
    expect(read({ hiddenTypeIds: [POINT.id] })).toEqual(['3.45m']);
    expect(read({ exceptPlotId: line.id })).toEqual(['']);
  });

  test('a new point or line repaints no earlier mark, until the view moves', () => {
    const plots = seededSurvey(1);
    const draw = open({ plots, placement: zoomed(1) });
    const { settled } = draw();
    const more = [...plots, plotOf(POINT, [[1200, 60]]), plotOf(LINE, level(900, 60, 40))];
    const after = draw({ plots: more, activePlotId: more.at(-1).id });
    expect(after.settled).toBe(settled);
    expect(after.fresh.paths.map(({ stroke }) => stroke)).toEqual(
      expect.arrayContaining([POINT.colour, LINE.colour]),
    );
    expect(draw({ plots: more, placement: zoomed(1, 5) }).fresh.paths).toEqual([]);
  });
});
