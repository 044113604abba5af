import * as fc from 'fast-check';
import { geometryProblem, starterTypes } from '@repair-record/core';
import { canvasActions } from '@/services/store/canvasSlice';
import {
  cancelDraft,
  chooseType,
  editPlot,
  finishDraft,
  redo,
  undo,
} from '@/services/store/canvasSteps';
import { createCanvasStore } from '@/services/store/canvasStore';
import { addTrace, tapCanvas } from '@/services/store/canvasTouches';

const TYPES = starterTypes('en').map((type) => ({ ...type, id: type.name }));
const PLACEMENT = { left: 0, top: 0, width: 1000, height: 1000 };

function openCanvas() {
  const saved = new Map();
  const problems = [];
  let ids = 0;
  const plots = () => [...saved.values()].filter((plot) => !plot.deleted);
  const store = createCanvasStore(
    {
      drawingId: 'wall',
      types: () => TYPES,
      plots,
      plot: (id) => saved.get(id),
      savePlot: (plot) => saved.set(plot.id, plot),
      newId: () => `plot ${ids++}`,
      refuse: (problem) => problems.push(problem),
    },
    null,
  );
  return { ...store, plots, problems, saved };
}

const tap = (x, y, long = false) =>
  tapCanvas({
    at: { x, y },
    spot: { x: x / 1000, y: y / 1000 },
    long,
    placement: PLACEMENT,
    markSize: 'medium',
  });

const editSelected = (edit) => (dispatch, getState) => {
  const { selectedId } = getState();
  if (selectedId) dispatch(editPlot(selectedId, edit));
};

const place = fc.integer({ min: 0, max: 8 }).map((step) => step * 100);
const step = fc.oneof(
  { weight: 8, arbitrary: fc.tuple(place, place, fc.boolean()).map((args) => tap(...args)) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(null, 'Fine crack', 'Hollow render', 'Cracked tile').map(chooseType),
  },
  { weight: 3, arbitrary: fc.constantFrom(finishDraft(), cancelDraft(), undo(), redo()) },
  {
    weight: 2,
    arbitrary: fc.constantFrom({ count: 7 }, { note: 'wet' }, { deleted: true }).map(editSelected),
  },
);

test('undoing everything restores the start, and redoing it restores the end', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
      const { dispatch, getState, plots } = openCanvas();
      steps.forEach((action) => dispatch(action));
      const end = { plots: plots(), draft: getState().draft };
      for (const { shape, points } of end.plots) expect(geometryProblem(shape, points)).toBeNull();

      const taken = getState().past.length;
      for (let i = 0; i < taken; i++) dispatch(undo());
      expect({ plots: plots(), draft: getState().draft }).toEqual({ plots: [], draft: null });
      for (let i = 0; i < taken; i++) dispatch(redo());
      expect({ plots: plots(), draft: getState().draft }).toEqual(end);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the palette neither retypes a selected plot nor drops a line that cannot be finished', () => {
  const { dispatch, getState, plots, problems } = openCanvas();
  [chooseType('Cracked tile'), tap(100, 100), chooseType('Rebar spall')].forEach((action) =>
    dispatch(action),
  );
  expect(plots()).toMatchObject([{ repairTypeId: 'Cracked tile' }]);

  [chooseType('Fine crack'), tap(300, 300), tap(301, 301), chooseType('Wide crack')].forEach(
    (action) => dispatch(action),
  );
  expect(problems).toEqual(['plot-unfinished']);
  expect(getState()).toMatchObject({ typeId: 'Fine crack', draft: { points: [{ x: 0.3 }] } });
});

test('a traced area that crosses itself is kept to be mended', () => {
  const { dispatch, getState, plots, problems } = openCanvas();
  const points = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ];
  dispatch(addTrace({ repairTypeId: 'Hollow render', shape: 'area', points }));
  expect([plots(), problems, getState().draft.points]).toEqual([[], ['edges-cross'], points]);
});

test('a line takes its 2,000th vertex and refuses the next', () => {
  const { dispatch, getState, problems } = openCanvas();
  const points = Array.from({ length: 1998 }, (_, i) => ({ x: i / 2000, y: 0.5 }));
  [
    chooseType('Fine crack'),
    tap(0, 0),
    addTrace({ repairTypeId: 'Fine crack', shape: 'line', points }),
    tap(900, 900),
    tap(100, 900),
  ].forEach((action) => dispatch(action));
  expect([getState().draft.points.length, problems]).toEqual([2000, ['too-many-points']]);
});

test('undo shows the type that it touches', () => {
  const { dispatch, getState } = openCanvas();
  [
    chooseType('Cracked tile'),
    tap(100, 100),
    canvasActions.visibilityToggled('Cracked tile'),
  ].forEach((action) => dispatch(action));
  expect(getState()).toMatchObject({ hiddenTypeIds: ['Cracked tile'], typeId: null });
  dispatch(undo());
  expect(getState().hiddenTypeIds).toEqual([]);
});

test('undo and redo leave a colleague’s later edit, or deletion, standing', () => {
  const { dispatch, plots, problems, saved } = openCanvas();
  [
    chooseType('Cracked tile'),
    tap(100, 100),
    editSelected({ points: [{ x: 0.5, y: 0.5 }] }),
  ].forEach((action) => dispatch(action));
  const colleague = (edit) => saved.set('plot 0', { ...saved.get('plot 0'), ...edit });

  colleague({ count: 25 });
  dispatch(undo());
  expect(plots()).toMatchObject([{ count: 25, points: [{ x: 0.1, y: 0.1 }] }]);
  colleague({ deleted: true });
  dispatch(redo());
  expect([plots(), problems]).toEqual([[], ['not-found']]);
});
