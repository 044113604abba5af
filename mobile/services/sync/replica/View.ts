import {
  bySortOrder,
  byTypeOrder,
  parentIdOf,
  sameContent,
  type Entity,
  type Row,
} from '@repair-record/core';
import { mapsByEntity } from './byEntity';

const NONE: readonly never[] = [];
const NAMES = new Intl.Collator(undefined, { numeric: true });

/** Other rows keep their places, and new ones come last. */
const ORDERS: { [E in Entity]?: (a: Row<E>, b: Row<E>) => number } = {
  repairType: byTypeOrder,
  property: (a, b) => NAMES.compare(a.name, b.name) || (a.id < b.id ? -1 : 1),
  drawing: bySortOrder,
  settlementItem: bySortOrder,
};

/** What screens show. Each row and list keeps its identity until its content changes. */
export class View {
  private readonly rows = mapsByEntity<Row>();
  /** By parent. */
  private readonly groups = mapsByEntity<{ rows: Map<string, Row>; list?: readonly Row[] }>();

  row<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    return this.rows[entity].get(id) as Row<E> | undefined;
  }

  list<E extends Entity>(entity: E, parentId = ''): readonly Row<E>[] {
    const group = this.groups[entity].get(parentId);
    if (!group) return NONE;
    if (!group.list) {
      const [rows, order] = [[...group.rows.values()] as Row<E>[], ORDERS[entity]];
      group.list = order ? rows.sort(order) : rows;
    }
    return group.list as readonly Row<E>[];
  }

  /** Undefined hides the row. */
  show(entity: Entity, id: string, row: Row | undefined): void {
    const shown = this.rows[entity].get(id);
    const either = row ?? shown;
    if (!either || (shown && row && sameContent(entity, shown, row))) return;
    const parentId = parentIdOf(entity, either) ?? '';
    const rows = this.groups[entity].get(parentId)?.rows ?? new Map<string, Row>();
    for (const map of [rows, this.rows[entity]]) {
      if (row) map.set(id, row);
      else map.delete(id);
    }
    if (rows.size > 0) this.groups[entity].set(parentId, { rows });
    else this.groups[entity].delete(parentId);
  }
}
