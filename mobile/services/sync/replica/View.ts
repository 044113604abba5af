import {
  bySortOrder,
  byTypeOrder,
  type Entity,
  type Plot,
  type Property,
  type Row,
} from '@repair-record/core';
import { mapsByEntity } from './byEntity';

export type ListedEntity = Exclude<Entity, 'plot'>;

const NONE: readonly never[] = [];
const NAMES = new Intl.Collator(undefined, { numeric: true });

const byName = (a: Property, b: Property) =>
  NAMES.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);

const looksTheSame = (a: Plot, b: Plot): boolean =>
  a.repairTypeId === b.repairTypeId &&
  a.count === b.count &&
  a.note === b.note &&
  JSON.stringify(a.measured) === JSON.stringify(b.measured) &&
  a.points.length === b.points.length &&
  a.points.every(({ x, y }, index) => x === b.points[index]?.x && y === b.points[index]?.y);

/** What screens show: live rows only. Each row and list keeps its identity until it changes. */
export class View {
  private readonly rows = mapsByEntity<Row>();
  private readonly lists = mapsByEntity<{ rows: readonly Row[]; stale: boolean }>();
  private readonly sheets = new Map<string, { plots: Map<string, Plot>; list?: readonly Plot[] }>();

  types = () => this.list('repairType', '', (all) => all.sort(byTypeOrder));

  properties = () => this.list('property', '', (all) => all.sort(byName));

  feedback = () => this.list('assignmentFeedback', '', (all) => all);

  property = (id: string) => this.row('property', id);

  drawing = (id: string) => {
    const drawing = this.row('drawing', id);
    return drawing && this.property(drawing.propertyId) ? drawing : undefined;
  };

  drawingsOf = (propertyId: string) => this.childrenOf('drawing', propertyId);

  settlementItemsOf = (propertyId: string) => this.childrenOf('settlementItem', propertyId);

  /** Unchanged plots keep their identity and place, and new ones come last. */
  plotsOf = (drawingId: string): readonly Plot[] => {
    const sheet = this.sheets.get(drawingId);
    if (!sheet || !this.drawing(drawingId)) return NONE;
    return (sheet.list ??= Array.from(sheet.plots.values()));
  };

  plotOn = (drawingId: string, id: string) => this.sheets.get(drawingId)?.plots.get(id);

  protected row<E extends ListedEntity>(entity: E, id: string): Row<E> | undefined {
    return this.rows[entity].get(id) as Row<E> | undefined;
  }

  protected showRow(entity: ListedEntity, id: string, row: Row | undefined): void {
    if (JSON.stringify(row) === JSON.stringify(this.row(entity, id))) return;
    if (row) this.rows[entity].set(id, row);
    else this.rows[entity].delete(id);
    for (const list of this.lists[entity].values()) list.stale = true;
  }

  protected showPlot(plot: Plot): void {
    let sheet = this.sheets.get(plot.drawingId);
    if (!sheet) this.sheets.set(plot.drawingId, (sheet = { plots: new Map() }));
    const shown = sheet.plots.get(plot.id);
    if (shown && looksTheSame(shown, plot)) return;
    sheet.plots.set(plot.id, plot);
    sheet.list = undefined;
  }

  protected hidePlot({ id, drawingId }: Pick<Plot, 'id' | 'drawingId'>): void {
    const sheet = this.sheets.get(drawingId);
    if (sheet?.plots.delete(id)) sheet.list = undefined;
  }

  private childrenOf<E extends 'drawing' | 'settlementItem'>(
    entity: E,
    propertyId: string,
  ): readonly Row<E>[] {
    if (!this.property(propertyId)) return NONE;
    return this.list(entity, propertyId, (all) =>
      all.filter((row) => row.propertyId === propertyId).sort(bySortOrder),
    );
  }

  private list<E extends ListedEntity>(
    entity: E,
    key: string,
    arrange: (all: Row<E>[]) => Row<E>[],
  ): readonly Row<E>[] {
    const last = this.lists[entity].get(key);
    if (last && !last.stale) return last.rows as Row<E>[];
    const fresh = arrange([...this.rows[entity].values()] as Row<E>[]);
    const same =
      last?.rows.length === fresh.length && fresh.every((row, at) => row === last.rows[at]);
    const rows = same ? (last.rows as Row<E>[]) : fresh;
    this.lists[entity].set(key, { rows, stale: false });
    return rows;
  }
}
