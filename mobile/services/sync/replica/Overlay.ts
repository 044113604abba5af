import {
  COMPANY,
  ENTITIES,
  ENTITY_TABLE,
  hasChildren,
  isDeleted,
  isEntity,
  parentIdOf,
  withDefaults,
  type Entity,
  type Fields,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import type { Outbox } from './Outbox';
import type { RowLog } from './RowLog';
import type { ServerRows } from './ServerRows';
import type { Stored } from './types';
import { View } from './View';

type Named = { entity: string; payload: { id: string } };

const madeAt = ({ payload }: Stored) => (payload as Row).createdAt ?? payload.updatedAt;

/** So that plots have the same order at every load. */
const oldestFirst = (a: Stored, b: Stored) =>
  (madeAt(a) === madeAt(b) ? a.payload.id < b.payload.id : madeAt(a) < madeAt(b)) ? -1 : 1;

/** Keeps a view of the server's rows with the outbox laid over them. */
export class Overlay {
  readonly view = new View();

  constructor(
    private readonly rows: ServerRows,
    private readonly outbox: Outbox,
  ) {}

  /** The newest version that this device has in memory, also of a deleted row. */
  latest<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    const stored = this.rows.get(entity, id);
    const changes = this.outbox.changesTo(entity, id);
    if (changes.length === 0) return stored;
    let fields: Fields = stored ?? {};
    for (const { payload, resent } of changes) {
      if (resent || !hasChildren(entity) || !isDeleted(fields)) fields = { ...fields, ...payload };
    }
    const row = withDefaults(entity, fields);
    // Changed fields alone are no row.
    return stored || row.createdAt || v.is(ENTITY_TABLE[entity].schema, row) ? row : undefined;
  }

  /** Live, as are all its parents. */
  liveRow<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    const row = this.view.row(entity, id);
    return row && this.hasLiveParent(entity, row) ? row : undefined;
  }

  hasLiveParent(entity: Entity, row: Fields): boolean {
    const { parent } = ENTITY_TABLE[entity];
    return !parent || this.liveRow(parent.entity, parentIdOf(entity, row) ?? '') !== undefined;
  }

  /** The property that a row is, or lies in. */
  propertyOf(entity: Entity, row: Fields & { id: string }): string | undefined {
    if (entity === 'property') return row.id;
    const { parent } = ENTITY_TABLE[entity];
    const id = parentIdOf(entity, row) ?? parentIdOf(entity, this.latest(entity, row.id) ?? {});
    return parent && id ? this.propertyOf(parent.entity, { id }) : undefined;
  }

  scopeOf(entity: Entity, row: Fields & { id: string }): string | undefined {
    return ENTITY_TABLE[entity].heldByProperty ? this.propertyOf(entity, row) : COMPANY;
  }

  refresh(rows: readonly Named[]): void {
    const typesBefore = this.view.list('repairType');
    this.showAll(rows);
    if (this.view.list('repairType') === typesBefore) return;
    for (const id of this.outbox.rowIds('plot')) this.show('plot', id);
  }

  refreshUnsent(): void {
    for (const entity of ENTITIES)
      for (const id of this.outbox.rowIds(entity)) this.show(entity, id);
  }

  load(log: RowLog): Promise<void> {
    return log.load(() => this.showAll(log.all().sort(oldestFirst)));
  }

  unload(log: RowLog): void {
    const rows = log.all();
    log.unload();
    this.showAll(rows);
  }

  private showAll(rows: readonly Named[]): void {
    for (const { entity, payload } of rows) if (isEntity(entity)) this.show(entity, payload.id);
  }

  private show(entity: Entity, id: string): void {
    const row = this.latest(entity, id);
    const isHidden = isDeleted(row) || (entity === 'plot' && this.isMisfit(id));
    this.view.show(entity, id, isHidden ? undefined : row);
  }

  /** An unsent line must not be counted as a point because its type has changed shape. */
  private isMisfit(plotId: string): boolean {
    const plot = this.outbox.changesTo('plot', plotId).length > 0 && this.latest('plot', plotId);
    return !!plot && plot.shape !== this.latest('repairType', plot.repairTypeId)?.shape;
  }
}
