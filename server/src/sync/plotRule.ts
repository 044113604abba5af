import {
  acceptedStamp,
  geometryProblem,
  plotSchema,
  plotWins,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import { parseOrReject, Rejection, type Batch, type IncomingChange, type Verdict } from './batch';

function checkShape(plot: Plot, type: RepairType, stored: Plot | undefined): void {
  const drawnAs = stored && !stored.deleted ? stored.shape : plot.shape;
  const suitsType = drawnAs === type.shape && plot.shape === type.shape;
  if (!suitsType || (type.shape === 'point' && plot.points.length > 1)) {
    throw new Rejection('shape-changed');
  }
  const problem = geometryProblem(type.shape, plot.points);
  if (problem) throw new Rejection(problem);
}

/** A plot travels whole, and the last write wins. */
export function decidePlot(batch: Batch, { payload }: IncomingChange): Verdict<'plot'> {
  const stored = batch.find('plot', payload.id);
  // A deletion need not repeat the plot, but it competes by its own time.
  const whole = payload.deleted ? { ...stored, updatedAt: undefined, ...payload } : payload;
  const sent = parseOrReject(plotSchema, { ...whole, createdBy: undefined });

  if (batch.require('drawing', sent.drawingId).deleted) {
    if (sent.deleted && !stored) return { status: 'superseded', row: sent };
    throw new Rejection('parent-deleted');
  }
  const type = batch.require('repairType', sent.repairTypeId);
  if (stored && stored.drawingId !== sent.drawingId) {
    throw new Rejection('invalid', 'drawingId: a plot stays on its drawing');
  }
  const plot = {
    ...sent,
    shape: sent.shape ?? stored?.shape ?? type.shape,
    updatedAt: acceptedStamp(sent.updatedAt, stored?.updatedAt, batch.now),
  };
  if (stored && !plotWins(plot, stored)) return { status: 'superseded', row: stored };
  if (!plot.deleted) checkShape(plot, type, stored);
  return { status: 'applied', row: plot };
}
