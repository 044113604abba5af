import { ENTITIES, type Entity } from '@repair-record/core';
import type { KeyValueStore } from '../../storage/types';
import { mapsByEntity } from './byEntity';
import { KEYS, parsed } from './storedFormat';
import type { Queued } from './types';
import type { Writer } from './Writer';

const NONE: readonly Queued[] = [];

const inOrder = (a: Queued, b: Queued) => a.order - b.order;

/** The changes that the server has not answered yet, in the order that they are sent. */
export class Outbox {
  private readonly queue = new Map<string, Queued>();
  private readonly byRow = mapsByEntity<Queued[]>();
  private readonly knownKeys = new Set<string>();
  private lastOrder = 0;
  /** Stored changes that cannot be read. They are left as they are. */
  damagedCount = 0;

  constructor(
    private readonly store: KeyValueStore,
    private readonly writer: Writer,
  ) {}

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

  has(change: Queued): boolean {
    return this.queue.has(change.id);
  }

  add(changes: readonly Queued[]): void {
    for (const change of changes) {
      this.knownKeys.add(KEYS.outbox + change.id);
      this.writer.set(KEYS.outbox + change.id, change);
    }
    this.merge(changes);
  }

  /** Takes in the stored changes that are new to it: at first all, later another browser tab's. */
  async adopt(): Promise<Queued[]> {
    const keys = (await this.store.keys(KEYS.outbox)).filter((key) => !this.knownKeys.has(key));
    const entries = (await this.store.read(keys)).filter(([, text]) => text !== null);
    const changes = entries.flatMap(([, text]) => parsed<Queued>(text) ?? []);
    for (const [key] of entries) this.knownKeys.add(key);
    this.damagedCount += entries.length - changes.length;
    this.merge(changes.sort(inOrder));
    return changes;
  }

  remove({ id, entity, payload }: Queued): void {
    this.queue.delete(id);
    this.writer.set(KEYS.outbox + id, undefined);
    const rest = this.changesTo(entity, payload.id).filter((change) => change.id !== id);
    if (rest.length > 0) this.byRow[entity].set(payload.id, rest);
    else this.byRow[entity].delete(payload.id);
  }

  private merge(changes: readonly Queued[]): void {
    let arriving = changes;
    if (changes.some(({ order }) => order < this.lastOrder)) {
      arriving = [...this.queue.values(), ...changes].sort(inOrder);
      this.queue.clear();
      for (const entity of ENTITIES) this.byRow[entity].clear();
    }
    for (const change of arriving) {
      const { entity, payload } = change;
      this.queue.set(change.id, change);
      this.byRow[entity].set(payload.id, [...this.changesTo(entity, payload.id), change]);
      this.lastOrder = Math.max(this.lastOrder, change.order);
    }
  }
}
