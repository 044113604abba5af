import type { Shape } from '../model/entities';
import type { SheetPoint } from '../model/points';
import { boundsOf, type Viewport } from './bounds';
import { drawFigures } from './drawFigures';
import { figuresIn } from './figures';
import { Painting, type MarkLook } from './inks';
import { textWidth } from './lettering';
import type { MarkMetrics } from './metrics';
import { moveTo } from './pathText';
import { penFor } from './pen';
import type { Scene } from './scene';
import { kitFor } from './tags/drawTags';

const SAMPLES: Record<Exclude<Shape, 'point'>, SheetPoint[]> = {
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
  width: Math.round(symbolSize * 2.7),
  height: Math.round(symbolSize * 1.9),
});

/** A sample plot of the type with its symbol and key letter. A tag carries it in miniature. */
export function swatchScene(
  look: MarkLook,
  metrics: MarkMetrics,
  keyLetter?: string | null,
): Scene {
  const { shape, colour, symbol } = look;
  const placement = { left: 0, top: 0, ...swatchSize(metrics) };
  const view = boundsOf(placement);
  const id = 'sample';
  const input = {
    types: [{ id, shape, colour, symbol, unit: 'count' as const }],
    plots: shape === 'point' ? [] : [{ id, repairTypeId: id, points: SAMPLES[shape], count: 1 }],
    placement,
    metrics,
  };
  const painting = new Painting();
  drawFigures(painting, figuresIn(view, input), view, input);

  const { symbolSize, labelHeight } = metrics;
  const letterWidth = textWidth(keyLetter ?? '', labelHeight);
  const [x, y] = [(placement.width - letterWidth) / 2, placement.height / 2];
  painting.stamp(penFor(look, metrics).symbolStamps, moveTo(x, y));
  if (keyLetter) {
    const kit = kitFor(metrics);
    const left = x + symbolSize * 0.58;
    painting.draw(kit.plate, moveTo(left, y - metrics.tagHeight / 2) + kit.platePath(letterWidth));
    painting.draw(kit.bold, kit.letter(keyLetter, left, y));
  }
  return { faded: [], paths: painting.paths() };
}
