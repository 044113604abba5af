import { MARK_SIZES, starterTypes } from '@repair-record/core';
import { spotUnder } from '@/components/pages/viewer/pointing';
import { createCanvasStore } from '@/services/store/canvasStore';
import { tapCanvas } from '@/services/store/canvasTouches';

export const TYPES = starterTypes('en').map((type) => ({ ...type, id: type.name }));

/** A canvas store over plots in memory. `told` collects its refusals and hints. */
export function openCanvas(start = []) {
  const saved = new Map(start.map((plot) => [plot.id, plot]));
  const told = [];
  let ids = 0;
  const plots = () => [...saved.values()].filter((plot) => !plot.deleted);
  const savePlot = (change) => saved.set(change.id, { ...saved.get(change.id), ...change });
  const store = createCanvasStore(
    {
      drawingId: 'wall',
      types: () => TYPES,
      plots,
      plot: (id) => saved.get(id),
      savePlot,
      newId: () => `plot ${ids++}`,
      refuse: (problem) => told.push(problem),
      hint: (hint) => told.push(hint),
    },
    { draft: null, camera: null },
  );
  const play = (...actions) => actions.forEach((action) => store.dispatch(action));
  return { ...store, play, plots, told, savePlot };
}

let time = 0;

/** Each comes a second after the last. */
export const tapAt = (at, placement, tags = []) =>
  tapCanvas({
    at,
    placement,
    tags,
    spot: spotUnder(at, placement),
    time: (time += 1000),
    symbolSize: MARK_SIZES.medium.symbolSize,
  });
