import { ENTITIES, type Entity } from '@repair-record/core';
import { mapsByEntity } from './byEntity';
import type { Queued } from './types';

const NONE: readonly Queued[] = [];

/** The changes that the server has not answered yet, in the order that they are sent. */
export class Outbox {
  private readonly queue = new Map<string, Queued>();
  private readonly byRow = mapsByEntity<Queued[]>();
  private lastOrder = 0;

  /** A row that was changed several times counts once. */
  get rowCount(): number {
    return ENTITIES.reduce((count, entity) => count + this.byRow[entity].size, 0);
  }

  changes(): IterableIterator<Queued> {
    return this.queue.values();
  }

  changesTo(entity: Entity, rowId: string): readonly Queued[] {
    return this.byRow[entity].get(rowId) ?? NONE;
  }

  rowIds(entity: Entity): string[] {
    return [...this.byRow[entity].keys()];
  }

  /** Follows the clock where it can, so that the changes of two browser tabs interleave. */
  nextOrder(now: number): number {
    return Math.max(now, this.lastOrder + 1);
  }

  append(change: Queued): void {
    const { entity, payload } = change;
    this.queue.set(change.id, change);
    this.byRow[entity].set(payload.id, [...this.changesTo(entity, payload.id), change]);
    this.lastOrder = Math.max(this.lastOrder, change.order);
  }

  /** Takes in changes that may belong ahead of those it holds. */
  merge(changes: readonly Queued[]): void {
    const all = [...this.queue.values(), ...changes].sort((a, b) => a.order - b.order);
    this.queue.clear();
    for (const entity of ENTITIES) this.byRow[entity].clear();
    for (const change of all) this.append(change);
  }

  remove({ id, entity, payload }: Queued): void {
    this.queue.delete(id);
    const rest = this.changesTo(entity, payload.id).filter((change) => change.id !== id);
    if (rest.length > 0) this.byRow[entity].set(payload.id, rest);
    else this.byRow[entity].delete(payload.id);
  }
}
