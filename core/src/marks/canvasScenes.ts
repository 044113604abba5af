import { createSceneBuilder, framingKey, type Scene, type SceneInput } from './scene';
import type { ScenePlot } from './tiles';

export interface CanvasSceneInput extends SceneInput {
  /** The plot being edited, which is drawn elsewhere. */
  readonly exceptPlotId?: string | null;
}

export interface CanvasScenes {
  readonly settled: Scene;
  /** Points placed since the view last moved. They go above `settled`, as points do anyway. */
  readonly fresh: Scene;
}

/** More than this came by sync, not by hand. */
const MAX_FRESH = 200;

/**
 * Splits a drawing into two scenes, so that placing a point repaints none of the marks that
 * were there. On Android, any change to a picture repaints the whole of it.
 */
export function createCanvasSceneBuilder(): (input: CanvasSceneInput) => CanvasScenes {
  const buildSettled = createSceneBuilder();
  const buildFresh = createSceneBuilder();
  let settledView = '';
  let settledCount = 0;

  return ({ exceptPlotId, ...input }) => {
    const { plots, types, focusTypeId } = input;
    const view = `${framingKey(input)} ${focusTypeId ?? ''}`;
    if (view !== settledView || plots.length > settledCount + MAX_FRESH)
      settledCount = plots.length;
    settledView = view;
    settledCount = Math.min(settledCount, plots.length);

    const isPoint = ({ repairTypeId }: ScenePlot) =>
      types.find(({ id }) => id === repairTypeId)?.shape === 'point';
    const isShown = ({ id }: ScenePlot) => id !== exceptPlotId;
    const earlier = plots.slice(0, settledCount);
    const later = plots.slice(settledCount).filter(isShown);
    const settled = (exceptPlotId ? earlier.filter(isShown) : earlier).concat(
      later.filter((plot) => !isPoint(plot)),
    );
    return {
      settled: buildSettled({ ...input, plots: settled }),
      fresh: buildFresh({ ...input, plots: later.filter(isPoint) }),
    };
  };
}
