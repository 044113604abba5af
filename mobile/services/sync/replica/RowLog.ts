import { isEntity, withDefaults } from '@repair-record/core';
import { StorageError } from '../../storage/StorageError';
import { chunkOf, NO_STRETCH, pack, positionOf, prefixOf, type Chunk } from './chunks';
import { parsed } from './storedFormat';
import type { Stored, Stretch } from './types';
import type { Writer } from './Writer';

type Payload = Stored['payload'];

const versionOf = ({ seq, updatedAt }: Payload) => seq ?? updatedAt;

/**
 * The server's rows of one scope. They are stored as a log of chunks, in which a row's newest
 * version counts. So it grows without being read, and two browser tabs can both add to it.
 */
export class RowLog {
  position;
  /** By entity and id, while the log is in memory. */
  private rows: Map<string, Map<string, Payload>> | undefined;

  constructor(
    readonly scope: string,
    private chunks: Chunk[],
    private readonly writer: Writer,
    private readonly newId: () => string,
  ) {
    this.position = positionOf(chunks);
  }

  get isLoaded(): boolean {
    return this.rows !== undefined;
  }

  get isFragmented(): boolean {
    const large = this.chunks.filter(({ isLarge }) => isLarge).length;
    return this.chunks.length - large > 100 + 5 * large;
  }

  get(entity: string, id: string): Payload | undefined {
    return this.rows?.get(entity)?.get(id);
  }

  all(): Stored[] {
    return [...(this.rows ?? [])].flatMap(([entity, byId]) =>
      Array.from(byId.values(), (payload) => ({ entity, payload })),
    );
  }

  /** Calls `then` in the same turn as the rows appear, unless they are in memory already. */
  async load(then: () => void): Promise<void> {
    const take = (values: Map<string, string>) => {
      if (this.rows) return;
      this.rows = new Map();
      this.setChunks([...values.keys()].map(chunkOf));
      const contents = [...values.values()].map((text) => parsed<Stored[]>(text));
      for (const rows of contents) this.remember(rows ?? []);
      // Without a position, what cannot be read is downloaded again.
      if (contents.includes(undefined)) this.replace(this.all(), this.position.epoch, NO_STRETCH);
      then();
    };
    if (this.rows) return;
    await this.writer.read(prefixOf(this.scope), take).catch((error: unknown) => {
      throw new StorageError('device-storage-unreadable', error);
    });
  }

  unload(): void {
    this.rows = undefined;
  }

  append(rows: readonly Stored[], epoch: string, stretch: Stretch): void {
    const entries = pack(rows, { scope: this.scope, epoch, ...stretch }, this.newId);
    for (const [key, text] of entries) this.writer.setText(key, text);
    this.setChunks([...this.chunks, ...entries.map(([key]) => chunkOf(key))]);
    this.remember(rows);
  }

  replace(rows: readonly Stored[], epoch: string, stretch: Stretch): void {
    this.erase();
    this.append(rows, epoch, stretch);
  }

  /** Needs the log in memory. */
  compact(): void {
    const { epoch, seq, complete } = this.position;
    if (this.rows) this.replace(this.all(), epoch, { from: 0, to: seq, done: complete });
  }

  erase(): void {
    for (const { key } of this.chunks) this.writer.setText(key, null);
    this.setChunks([]);
    this.rows?.clear();
  }

  private setChunks(chunks: Chunk[]): void {
    this.chunks = chunks;
    this.position = positionOf(chunks);
  }

  private remember(rows: readonly Stored[]): void {
    if (!this.rows) return;
    for (const { entity, payload } of rows) {
      let byId = this.rows.get(entity);
      if (!byId) this.rows.set(entity, (byId = new Map()));
      const known = byId.get(payload.id);
      if (known && versionOf(known) > versionOf(payload)) continue;
      byId.set(payload.id, isEntity(entity) ? withDefaults(entity, payload) : payload);
    }
  }
}
