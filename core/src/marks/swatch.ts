import type { Shape } from '../model/entities';
import type { SheetPoint } from '../model/points';
import type { MarkLook } from './inks';
import type { MarkMetrics } from './metrics';
import { buildScene, type Scene } from './scene';
import type { Viewport } from './tiles';

const SAMPLES: Record<Shape, SheetPoint[]> = {
  point: [{ x: 0.5, y: 0.5 }],
  line: [
    { x: 0.07, y: 0.5 },
    { x: 0.93, y: 0.5 },
  ],
  area: [
    { x: 0.06, y: 0.09 },
    { x: 0.94, y: 0.09 },
    { x: 0.94, y: 0.91 },
    { x: 0.06, y: 0.91 },
  ],
};

export const swatchSize = ({ symbolSize }: MarkMetrics): Viewport => ({
  width: Math.round(symbolSize * 3.3),
  height: Math.round(symbolSize * 2.3),
});

/** A sample plot of the type, drawn exactly as it is on a drawing. */
export function swatchScene(
  look: MarkLook,
  metrics: MarkMetrics,
  keyLetter?: string | null,
): Scene {
  const viewport = swatchSize(metrics);
  const id = 'sample';
  return buildScene({
    types: [{ ...look, id }],
    plots: [{ id, repairTypeId: id, points: SAMPLES[look.shape], count: 1 }],
    placement: { left: 0, top: 0, ...viewport },
    viewport,
    metrics,
    keyLetters: new Map([[id, keyLetter ?? '']]),
  });
}
