import {
  ENTITIES,
  ENTITY_SCHEMAS,
  mergeFields,
  type Entity,
  type Plot,
  type PulledRow,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import { isDeleted } from './lostRows';
import { Outbox } from './Outbox';
import { ServerRows } from './ServerRows';
import type { Contents } from './storedFormat';
import { View } from './View';

/** Shows the server's rows with the outbox laid over them. */
export class Overlay extends View {
  protected readonly serverRows: ServerRows;
  protected readonly outbox = new Outbox();
  private readonly lastPlotEdits = new Map<string, string>();

  constructor({ chunks, outbox }: Contents) {
    super();
    this.serverRows = new ServerRows(chunks);
    this.outbox.merge(outbox);
    for (const entity of ENTITIES) {
      for (const { id } of this.serverRows.all(entity)) this.refresh(entity, id);
      for (const id of this.outbox.rowIds(entity)) this.refresh(entity, id);
    }
  }

  /** The newest version that this device knows, also of a deleted row. */
  latest<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    let row: Row | undefined = this.serverRows.get(entity, id);
    for (const { payload } of this.outbox.changesTo(entity, id)) {
      row = entity === 'plot' ? (payload as Plot) : mergeFields<Row>(row, payload);
    }
    return row as Row<E> | undefined;
  }

  /** When a plot on the drawing was last added, changed or deleted. Empty if never. */
  lastPlotEditOf = (drawingId: string): string => this.lastPlotEdits.get(drawingId) ?? '';

  isWaiting(rowId: string): boolean {
    return ENTITIES.some((entity) => this.outbox.changesTo(entity, rowId).length > 0);
  }

  protected refresh(entity: Entity, id: string): void {
    if (entity === 'plot') return this.refreshPlot(id);
    const shapeBefore = this.row('repairType', id)?.shape;
    // The schema fills in the defaults of a row that the server has not seen yet.
    const latest = v.safeParse(ENTITY_SCHEMAS[entity], this.latest(entity, id));
    const row = latest.success ? latest.output : this.serverRows.get(entity, id);
    this.showRow(entity, id, isDeleted(row) ? undefined : row);
    if (shapeBefore && shapeBefore !== this.row('repairType', id)?.shape) {
      for (const plotId of this.outbox.rowIds('plot')) this.refreshPlot(plotId);
    }
  }

  protected takeRows(rows: readonly PulledRow[]): void {
    let drawingDeleted = false;
    for (const row of rows) {
      const { entity, payload } = row;
      this.serverRows.put(row);
      this.refresh(entity, payload.id);
      drawingDeleted ||= entity === 'drawing' && payload.deleted;
    }
    if (drawingDeleted) this.dropOrphans();
  }

  protected dropRow(entity: Entity, row: Row): void {
    this.serverRows.remove(entity, row.id);
    if ('drawingId' in row && !this.latest('plot', row.id)) this.hidePlot(row);
    else this.refresh(entity, row.id);
  }

  private refreshPlot(id: string): void {
    const plot = this.latest('plot', id);
    if (!plot) return;
    if (plot.updatedAt > this.lastPlotEditOf(plot.drawingId))
      this.lastPlotEdits.set(plot.drawingId, plot.updatedAt);
    // An unsent line must not be counted as a point because its type has changed shape.
    const misfit =
      this.outbox.changesTo('plot', id).length > 0 &&
      plot.shape !== this.row('repairType', plot.repairTypeId)?.shape;
    if (plot.deleted || misfit) this.hidePlot(plot);
    else this.showPlot(plot);
  }

  /**
   * A deleted drawing's plots get no markers of their own. Unsent ones stay in the outbox, so that
   * the server's refusal lets them be put back.
   */
  private dropOrphans(): void {
    for (const plot of this.serverRows.all('plot')) {
      if (this.serverRows.get('drawing', plot.drawingId)?.deleted) this.dropRow('plot', plot);
    }
  }
}
