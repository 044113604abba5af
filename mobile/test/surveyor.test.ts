import { createCanvasMarks, distance, MARK_SIZES, toScreen } from '@repair-record/core';
import * as fc from 'fast-check';
import { claimDrag, mayTakeDrags } from '@/components/pages/canvas/canvasDrags';
import { createControls } from '@/components/pages/viewer/useCamera';
import { activePlotId, canvasActions } from '@/services/store/canvasSlice';
import { chooseType, finishDraft, finishRectangle, undo } from '@/services/store/canvasSteps';
import { plotAtSpot } from '@/services/store/canvasTouches';
import survey from '../../core/test/cases/survey.json';
import { openCanvas, tapAt, TYPES } from './canvasRig';

const { widthPx, heightPx } = survey;
const WALL = survey.plots.map(({ type, at, count = 1 }, index) => ({
  id: `survey ${index}`,
  repairTypeId: type,
  points: at.map(([x, y]) => ({ x: x / widthPx, y: y / heightPx })),
  count,
}));

/** Seeded numbers from 0 to 1. */
function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 30_000 });
  return () => rolls.pop() / 1_000_000;
}

/** The viewer's controls, the store and the tags, wired as the canvas wires them. */
function openWall(viewport) {
  const canvas = openCanvas(WALL);
  const marksOf = createCanvasMarks();
  const tagsAt = (placement) =>
    marksOf({
      types: TYPES,
      drawing: survey,
      plots: canvas.plots(),
      metrics: MARK_SIZES.medium,
      activePlotId: activePlotId(canvas.getState()),
      placement,
      viewport,
    }).tags;
  const options = {
    room: { ...viewport, widthPx, heightPx },
    takesDrags: { get: () => mayTakeDrags(canvas.getState()) },
    claimDrag: (from, placement) => canvas.dispatch(claimDrag(from, placement, () => {})),
    onTap: (at, placement) => canvas.play(tapAt(at, placement, tagsAt(placement))),
  };
  const controls = createControls(options, jest.fn(), () => options);
  const touch = async (phase, at) =>
    controls.touch({ phase, contacts: [{ id: 0, ...at }], pen: false, time: 0 });
  async function finger(path) {
    await touch('down', path[0]);
    for (const at of path.slice(1)) await touch('move', at);
    await touch('up', path.at(-1));
  }
  return { ...canvas, controls, finger };
}

test.each([
  ['landscape', { width: 868, height: 570 }, 1],
  ['portrait', { width: 796, height: 620 }, 2],
])('500 actions with an unsteady finger plot what was meant, in %s', async (_, viewport, seed) => {
  const roll = dice(seed);
  const within = (least, most) => least + roll() * (most - least);
  const oneOf = (items) => items[Math.floor(roll() * items.length)];
  const away = ({ x, y }, by, angle = within(0, 2 * Math.PI)) => ({
    x: x + by * Math.cos(angle),
    y: y + by * Math.sin(angle),
  });
  const { play, getState, plots, told, controls, finger } = openWall(viewport);
  const meant = [];
  let offers = 0;
  let aim;

  async function tap(at) {
    const landed = away(at, within(0, 3));
    await finger([landed, away(landed, within(0, 4)), away(landed, within(0, 8))]);
  }

  /** Taps the corners, given from the aim. A bar that offers to plot there is answered. */
  async function draw(shape, xs, ys, finish, vertices = xs.length) {
    const { id } = oneOf(TYPES.filter((type) => type.shape === shape));
    if (getState().typeId !== id) play(chooseType(id));
    if (getState().tracing) play(canvasActions.traceToggled());
    const [flipX, flipY] = [oneOf([1, -1]), oneOf([1, -1])];
    for (const [i, x] of xs.entries()) {
      await tap({ x: aim.x + x * flipX, y: aim.y + ys[i] * flipY });
      const { offeredSpot } = getState();
      if (offeredSpot) play(plotAtSpot(offeredSpot));
      if (offeredSpot) offers++;
    }
    await finish?.();
    meant.push({ repairTypeId: id, vertices, start: aim, placement: controls.current() });
  }

  const done = () => play(finishDraft());
  const close = () => (roll() < 0.5 ? done() : tap(aim));
  const rectangle = () => play(finishRectangle());
  const side = () => within(16, 60);
  const actions = {
    point: () => draw('point', [0], [0]),
    crack: () => draw('line', [0, within(14, 60)], [0, within(0, 30)], done),
    bentCrack: () => draw('line', [0, 16, 16], [0, 0, side()], done),
    strip: (long = within(16, 200)) => draw('area', [0, long, long, 0], [0, 0, 16, 16], close),
    patch: () => draw('area', [0, side()], [0, side()], rectangle, 4),
    ell: (arm = within(32, 70)) =>
      draw('area', [0, arm, arm, 16, 16, 0], [0, 0, 16, 16, arm, arm], close),
    async trace() {
      const { id } = oneOf(TYPES.filter((type) => type.shape === 'line'));
      play(chooseType(id));
      if (!getState().tracing) play(canvasActions.traceToggled());
      const angle = within(0, 2 * Math.PI);
      await finger([0, 4, 9, 15, 22, 30].map((along) => away(aim, along, angle)));
      meant.push({ repairTypeId: id, vertices: 2, start: aim, placement: controls.current() });
    },
    undo() {
      play(undo());
      meant.pop();
    },
    async pan() {
      if (getState().tracing) play(canvasActions.traceToggled());
      const last = plots().at(-1).points[0];
      const from = away(toScreen(last, controls.current()), within(0, 22));
      await finger([from, away(from, 6), away(from, 40), away(from, 80)]);
    },
  };

  for (let action = 0; action < 500; action++) {
    // A few repairs to a place, among those that are there.
    if (action % 10 === 0) controls.jump({ zoom: within(4, 8), centre: oneOf(WALL).points[0] });
    const newest = oneOf([plots().at(-1), plots().at(-2)]).points[0];
    const middle = { x: viewport.width / 2, y: viewport.height / 2 };
    const beside = toScreen(newest, controls.current());
    aim = away(distance(beside, middle) < 60 ? beside : middle, within(14, 40));
    await oneOf([actions.point, actions.point, ...Object.values(actions)])();
  }

  const made = plots().slice(WALL.length);
  expect(plots().slice(0, WALL.length)).toEqual(WALL);
  expect(made.map((plot) => [plot.repairTypeId, plot.points.length, plot.count])).toEqual(
    meant.map(({ repairTypeId, vertices }) => [repairTypeId, vertices, 1]),
  );
  const misses = meant.map(({ start, placement }, i) =>
    distance(toScreen(made[i].points[0], placement), start),
  );
  expect(Math.max(...misses)).toBeLessThanOrEqual(3);
  expect([getState().draft, told]).toEqual([null, []]);
  expect(meant.length).toBeGreaterThan(300);
  expect(offers / meant.length).toBeLessThan(0.15);
});
