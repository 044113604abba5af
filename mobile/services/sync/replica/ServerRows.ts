import { COMPANY, ENTITY_TABLE, type Entity, type Row, type Summary } from '@repair-record/core';
import { chunkOf, type Chunk } from './chunks';
import { RowLog } from './RowLog';
import { SUMMARY } from './storedFormat';
import type { Writer } from './Writer';

/** The rows as the server last gave them: one log for the company, and one for each property held. */
export class ServerRows {
  readonly company: RowLog;
  private readonly logs = new Map<string, RowLog>();

  constructor(
    keys: readonly string[],
    private readonly writer: Writer,
    private readonly newId: () => string,
  ) {
    const chunks = new Map<string, Chunk[]>();
    for (const chunk of keys.map(chunkOf)) {
      if (!chunks.get(chunk.scope)?.push(chunk)) chunks.set(chunk.scope, [chunk]);
    }
    for (const [scope, own] of chunks) this.logs.set(scope, new RowLog(scope, own, writer, newId));
    this.company = this.logOf(COMPANY);
  }

  find(scope: string): RowLog | undefined {
    return this.logs.get(scope);
  }

  logOf(scope: string): RowLog {
    const log = this.logs.get(scope) ?? new RowLog(scope, [], this.writer, this.newId);
    this.logs.set(scope, log);
    return log;
  }

  propertyLogs(): RowLog[] {
    return [...this.logs.values()].filter((log) => log !== this.company);
  }

  remove(log: RowLog): void {
    log.erase();
    this.logs.delete(log.scope);
  }

  /** Finds only what is in memory. */
  get<E extends Entity>(entity: E, id: string): Row<E> | undefined {
    if (!ENTITY_TABLE[entity].heldByProperty) return this.company.get(entity, id) as Row<E>;
    for (const log of this.logs.values()) {
      const row = log.get(entity, id);
      if (row) return row as Row<E>;
    }
    return undefined;
  }

  /** A property that has never had a plot or an item has none. */
  summaryOf(propertyId: string): Summary | undefined {
    return this.company.get(SUMMARY, propertyId) as Summary | undefined;
  }

  isComplete(propertyId: string): boolean {
    return this.find(propertyId)?.position.complete ?? false;
  }

  isBehind(propertyId: string): boolean {
    const { seq = 0, complete = false } = this.find(propertyId)?.position ?? {};
    return !complete || seq < (this.summaryOf(propertyId)?.seq ?? 0);
  }

  /** Whether some rows came from before a backup was restored. */
  isFromAnotherEpoch(epoch: string): boolean {
    return [...this.logs.values()].some(({ position }) => ![epoch, ''].includes(position.epoch));
  }
}
