import * as fc from 'fast-check';
import { geometryProblem, lengthPx } from '@repair-record/core';
import { claimDrag } from '@/components/pages/canvas/canvasDrags';
import { activePlotId, canvasActions } from '@/services/store/canvasSlice';
import {
  cancelDraft,
  chooseType,
  dropEmptyFocus,
  editPlot,
  finishDraft,
  finishRectangle,
  redo,
  undo,
} from '@/services/store/canvasSteps';
import { addTrace } from '@/services/store/canvasTouches';
import { openCanvas, tapAt } from './canvasRig';

const PLACEMENT = { left: 0, top: 0, width: 1000, height: 1000 };

const tap = (x, y) => tapAt({ x, y }, PLACEMENT);
const spots = (...pairs) => pairs.map(([x, y]) => ({ x: x / 1000, y: y / 1000 }));
const pixels = ({ points }) => points.map(({ x, y }) => [x, y].map((n) => Math.round(n * 1000)));
const stroke = (repairTypeId, shape, ...pairs) =>
  addTrace({ repairTypeId, shape, points: spots(...pairs) });

const editInHand = (edit) => (dispatch, getState) => {
  const id = activePlotId(getState());
  if (id) dispatch(editPlot(id, edit));
};

const drag =
  ([x, y], [toX, toY]) =>
  (dispatch) => {
    const claimed = dispatch(claimDrag({ x, y }, PLACEMENT, () => {}));
    claimed?.move({ x: toX, y: toY });
    claimed?.finish();
  };

const place = fc.integer({ min: 0, max: 8 }).map((step) => step * 100);
const step = fc.oneof(
  { weight: 8, arbitrary: fc.tuple(place, place).map((args) => tap(...args)) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(null, 'Fine crack', 'Hollow render', 'Cracked tile').map(chooseType),
  },
  { weight: 3, arbitrary: fc.constantFrom(finishDraft(), cancelDraft(), undo(), redo()) },
  {
    weight: 2,
    arbitrary: fc.constantFrom({ count: 7 }, { note: 'wet' }, { deleted: true }).map(editInHand),
  },
);

test('undoing everything restores the start, and redoing it restores the end', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      const { play, getState, plots } = openCanvas();
      play(...steps);
      const end = { plots: plots(), draft: getState().draft };
      for (const { shape, points } of end.plots) expect(geometryProblem(shape, points)).toBeNull();

      const taken = getState().past.length;
      play(...Array(taken).fill(undo()));
      expect({ plots: plots(), draft: getState().draft }).toEqual({ plots: [], draft: null });
      play(...Array(taken).fill(redo()));
      expect({ plots: plots(), draft: getState().draft }).toEqual(end);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the palette neither retypes a selected plot nor drops a line that cannot be finished', () => {
  const { play, getState, plots, told } = openCanvas();
  play(chooseType('Cracked tile'), tap(100, 100), tap(100, 100), chooseType('Rebar spall'));
  expect(plots()).toMatchObject([{ repairTypeId: 'Cracked tile' }]);

  play(chooseType('Fine crack'), tap(300, 300), tap(301, 301), chooseType('Wide crack'));
  expect(told).toEqual(['plot-unfinished']);
  expect(getState()).toMatchObject({ typeId: 'Fine crack', draft: { points: [{ x: 0.3 }] } });
});

test('a patch smaller than a fingertip keeps its fourth corner', () => {
  const { play, plots } = openCanvas();
  play(chooseType('Hollow render'), tap(100, 100), tap(110, 99), tap(110, 108), tap(100, 106));
  play(tap(99, 101));
  expect(pixels(plots()[0])).toHaveLength(4);
});

test('two corners make a rectangle, which one Undo removes whole', () => {
  const { play, getState, plots } = openCanvas();
  play(chooseType('Hollow render'), tap(100, 100), tap(130, 120), finishRectangle());
  expect(pixels(plots()[0]).join(' ')).toBe('100,100 130,100 130,120 100,120');
  play(undo());
  expect([plots(), getState().draft, getState().past]).toEqual([[], null, []]);
});

test('a traced area that crosses itself is kept to be mended, until it is traced again', () => {
  const { play, getState, plots, told } = openCanvas();
  play(stroke('Hollow render', 'area', [0, 0], [90, 90], [90, 0], [0, 90]));
  expect([plots(), getState().draft.points.length]).toEqual([[], 4]);
  play(stroke('Hollow render', 'area', [0, 0], [90, 0], [90, 90]));
  expect([plots().length, getState().draft, told]).toEqual([
    1,
    null,
    ['edges-cross', 'draftDropped'],
  ]);
});

test('a stroke neither joins nor finishes a line that is being tapped', () => {
  const { play, getState, plots } = openCanvas();
  play(chooseType('Fine crack'), tap(100, 100), tap(200, 100));
  play(stroke('Fine crack', 'line', [200, 100], [200, 300]));
  expect([...plots(), getState().draft].map(pixels).join(' ')).toBe(
    '200,100,200,300 100,100,200,100',
  );
});

test('a line takes its 2,000th vertex and refuses the next', () => {
  const { play, getState, told } = openCanvas();
  const points = Array.from({ length: 1999 }, (_, i) => ({ x: i / 2000, y: 0.5 }));
  const after = { repairTypeId: 'Fine crack', shape: 'line', points };
  play(canvasActions.stepTaken({ of: 'draft', before: null, after }), tap(900, 900), tap(100, 900));
  expect([getState().draft.points.length, told]).toEqual([2000, ['too-many-points']]);
});

test('a short crack is dragged by its end, or whole by its middle, but not off the sheet', () => {
  const { play, plots } = openCanvas();
  play(chooseType('Fine crack'), tap(100, 100), tap(120, 100), finishDraft());
  play(drag([110, 100], [300, 300]), chooseType(null));
  expect(pixels(plots()[0]).join(' ')).toBe('100,100 120,100');

  play(tap(110, 110), drag([122, 103], [132, 103]), drag([114, 104], [214, 154]));
  expect(pixels(plots()[0]).join(' ')).toBe('200,150 230,150');
  play(drag([215, 150], [-80, 150]));
  expect(pixels(plots()[0]).join(' ')).toBe('0,150 30,150');
  expect(lengthPx(plots()[0].points, { widthPx: 1000, heightPx: 1000 })).toBeCloseTo(30, 9);
});

test('undo shows the type and the place that it touches', () => {
  const { play, getState } = openCanvas();
  play(chooseType('Cracked tile'), tap(100, 100), tap(700, 700), undo());
  play(canvasActions.visibilityToggled('Cracked tile'));
  expect(getState()).toMatchObject({ hiddenTypeIds: ['Cracked tile'], typeId: null });
  play(undo());
  expect(getState()).toMatchObject({ hiddenTypeIds: [], sight: { points: spots([100, 100]) } });
});

test('a type stays in front when another is shown again, but not when its last plot goes', () => {
  const { play, getState } = openCanvas();
  const toggleOther = canvasActions.visibilityToggled('Fine crack');
  play(chooseType('Cracked tile'), tap(100, 100), toggleOther);
  play(canvasActions.focusToggled('Cracked tile'), toggleOther, dropEmptyFocus());
  expect(getState().focusTypeId).toBe('Cracked tile');
  play(editPlot('plot 0', { deleted: true }), dropEmptyFocus());
  expect(getState().focusTypeId).toBeNull();
});

describe('after a colleague’s change', () => {
  function edited(theirs) {
    const canvas = openCanvas();
    canvas.play(chooseType('Cracked tile'), tap(100, 100), editInHand({ count: 3 }));
    canvas.savePlot({ id: 'plot 0', ...theirs });
    canvas.play(undo());
    return canvas;
  }

  test('undo keeps their other fields, and does not delete their work', () => {
    const { play, plots, told } = edited({ note: 'wet' });
    expect([plots(), told]).toMatchObject([[{ count: 1, note: 'wet' }], []]);
    play(undo());
    expect([plots().length, told]).toEqual([1, ['plot-changed']]);
  });

  test('undo keeps their value of the same field', () => {
    const { plots, told } = edited({ count: 25 });
    expect([plots(), told]).toMatchObject([[{ count: 25 }], ['plot-changed']]);
  });

  test('neither undo nor redo revives what they deleted', () => {
    const { play, plots } = edited({ deleted: true });
    play(undo(), redo(), redo());
    expect(plots()).toEqual([]);
  });
});
