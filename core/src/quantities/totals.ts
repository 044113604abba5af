import { areaPx, lengthPx } from '../geometry/measure';
import type { Drawing, Plot, RepairType, Unit } from '../model/entities';

type MeasuredType = Pick<RepairType, 'shape' | 'unit'>;
type MeasuredDrawing = Pick<Drawing, 'widthPx' | 'heightPx' | 'metresPerPixel'>;
type MeasuredPlot = Pick<Plot, 'points' | 'count'> & Partial<Pick<Plot, 'measured'>>;

export interface TypeTotal {
  repairTypeId: string;
  /** Unrounded. Leaves out what lies on `unscaledDrawingIds`. */
  quantity: number;
  plotCount: number;
  unscaledDrawingIds: string[];
}

export const needsScale = (unit: Unit): boolean => unit === 'm' || unit === 'm2';

/** A total's figure, or null where none of its plots can be measured for want of a scale. */
export const knownQuantity = (
  total: Pick<TypeTotal, 'quantity' | 'unscaledDrawingIds'>,
): number | null =>
  total.quantity === 0 && total.unscaledDrawingIds.length > 0 ? null : total.quantity;

/** A plot's quantity as drawn, or null where that needs a scale that is not set. */
export function drawnQuantity(
  type: MeasuredType,
  drawing: MeasuredDrawing,
  plot: MeasuredPlot,
): number | null {
  const scale = drawing.metresPerPixel;
  switch (type.shape) {
    case 'point':
      return plot.count;
    case 'line':
      return scale === null ? null : lengthPx(plot.points, drawing) * scale;
    case 'area':
      if (type.unit === 'count') return 1;
      return scale === null ? null : areaPx(plot.points, drawing) * scale * scale;
  }
}

/** A plot's quantity from the tape, or null if it has no taped size in its type's unit. */
export function tapedQuantity({ unit }: MeasuredType, { measured }: MeasuredPlot): number | null {
  if (!measured) return null;
  if ('length' in measured) return unit === 'm' ? measured.length : null;
  return unit === 'm2' ? measured.width * measured.height : null;
}

/** What a plot adds to its type's total: a taped size beats a drawn one. */
export const plotQuantity: typeof drawnQuantity = (type, drawing, plot) =>
  tapedQuantity(type, plot) ?? drawnQuantity(type, drawing, plot);

/** Totals in the order of `types`, for each type that has plots on these drawings. */
export function totalsByType(
  types: readonly (MeasuredType & { id: string })[],
  drawings: readonly (MeasuredDrawing & { id: string; deleted?: boolean })[],
  plots: readonly (MeasuredPlot & Pick<Plot, 'drawingId' | 'repairTypeId' | 'deleted'>)[],
): TypeTotal[] {
  const drawingsById = new Map(drawings.filter((d) => !d.deleted).map((d) => [d.id, d]));
  const tallies = new Map(
    types.map((type) => [
      type.id,
      { type, sum: 0, lost: 0, plotCount: 0, unscaled: new Set<string>() },
    ]),
  );

  let drawing: (typeof drawings)[number] | undefined;
  for (const plot of plots) {
    if (drawing?.id !== plot.drawingId) drawing = drawingsById.get(plot.drawingId);
    const tally = tallies.get(plot.repairTypeId);
    if (plot.deleted || !drawing || !tally) continue;
    tally.plotCount++;
    const quantity = plotQuantity(tally.type, drawing, plot);
    if (quantity === null) {
      tally.unscaled.add(drawing.id);
      continue;
    }
    // Kahan summation: device and server hold plots in different orders, yet must agree.
    const term = quantity - tally.lost;
    const sum = tally.sum + term;
    tally.lost = sum - tally.sum - term;
    tally.sum = sum;
  }

  return [...tallies.values()]
    .filter((tally) => tally.plotCount > 0)
    .map(({ type, sum, plotCount, unscaled }) => ({
      repairTypeId: type.id,
      quantity: sum,
      plotCount,
      unscaledDrawingIds: [...unscaled],
    }));
}

/** Adds up the totals of separate sets of plots. */
export function sumTotals(
  types: readonly { id: string }[],
  sets: readonly (readonly TypeTotal[])[],
): TypeTotal[] {
  const all = sets.flat();
  return types.flatMap(({ id }) => {
    const parts = all.filter((total) => total.repairTypeId === id);
    if (parts.length === 0) return [];
    return {
      repairTypeId: id,
      quantity: parts.reduce((sum, part) => sum + part.quantity, 0),
      plotCount: parts.reduce((sum, part) => sum + part.plotCount, 0),
      unscaledDrawingIds: [...new Set(parts.flatMap((part) => part.unscaledDrawingIds))],
    };
  });
}
