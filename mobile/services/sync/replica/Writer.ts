import type { Entry, KeyValueStore } from '../../storage/types';
import type { ServerRows } from './ServerRows';
import { FORMAT, KEYS, parsed, type Contents, type StoredPosition } from './storedFormat';
import type { Position, Queued } from './types';

/** Stores what changed in memory, in an order that loses nothing wherever it is cut short. */
export class Writer {
  failed = false;
  /** By key. Undefined removes the record. */
  private readonly records = new Map<string, { value: unknown }>();
  private readonly answered = new Set<string>();
  private readonly knownChanges: Set<string>;
  private position: Position | undefined;
  private revision: string | null;
  private keepsRows = true;
  private running = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly rows: ServerRows,
    contents: Contents,
    private readonly newId: () => string,
  ) {
    this.revision = contents.revision;
    this.knownChanges = new Set(contents.outbox.map(({ id }) => KEYS.outbox + id));
    if (this.revision === null) this.setRecord(KEYS.format, FORMAT);
  }

  setRecord(key: string, value: unknown): void {
    this.records.set(key, { value });
  }

  addChange(change: Queued): void {
    this.knownChanges.add(KEYS.outbox + change.id);
    this.setRecord(KEYS.outbox + change.id, change);
  }

  /** Its record goes once the row that the server answered with is stored. */
  retireChange({ id }: Queued): void {
    this.records.delete(KEYS.outbox + id);
    this.answered.add(KEYS.outbox + id);
  }

  setPosition(position: Position): void {
    this.position = position;
  }

  /** Changes that another browser tab has stored since the last look. */
  async foreignChanges(): Promise<Queued[]> {
    const keys = (await this.store.keys(KEYS.outbox)).filter((key) => !this.knownChanges.has(key));
    const entries = await this.store.read(keys);
    for (const key of keys) this.knownChanges.add(key);
    return entries.flatMap(([, text]) => parsed<Queued>(text) ?? []);
  }

  /** Never rejects. What could not be written is tried again by the next call. */
  flush(): Promise<void> {
    this.running = this.running.then(async () => {
      try {
        // A row may be dropped only after the record that takes its place is stored.
        while (this.records.size > 0) await this.writeRecords();
        await this.writeRows();
        this.failed = false;
      } catch {
        this.failed = true;
      }
    });
    return this.running;
  }

  private async writeRecords(): Promise<void> {
    const records = [...this.records];
    const entries = records.map(([key, { value }]): Entry => [key, JSON.stringify(value) ?? null]);
    await this.store.write([
      entries.filter(([, text]) => text !== null),
      entries.filter(([, text]) => text === null),
    ]);
    for (const [key, record] of records) {
      if (this.records.get(key) === record) this.records.delete(key);
    }
  }

  /**
   * Of two browser tabs, the first to write rows keeps them. The other follows the server in
   * memory, and leaves its answered changes for the keeper to send again and retire.
   */
  private async writeRows(): Promise<void> {
    const { position, rows } = this;
    const chunks = [...rows.changedChunks];
    const answered = [...this.answered];
    if (!this.keepsRows || (!position && chunks.length + answered.length === 0)) return;

    const revision = this.newId();
    const stored: StoredPosition | undefined = position && { ...position, rowCount: rows.count };
    const steps: Entry[][] = [
      [
        [KEYS.revision, revision],
        ...chunks.map(({ number, rows: held }): Entry => [
          KEYS.rows + number,
          held.length > 0 ? JSON.stringify(held) : null,
        ]),
      ],
      stored ? [[KEYS.position, JSON.stringify(stored)]] : [],
      answered.map((key) => [key, null]),
    ];
    rows.changedChunks.clear();
    try {
      this.keepsRows = await this.store.write(steps, [KEYS.revision, this.revision]);
    } catch (error) {
      for (const chunk of chunks) rows.changedChunks.add(chunk);
      throw error;
    }
    this.revision = revision;
    for (const key of answered) this.answered.delete(key);
    if (this.position === position) this.position = undefined;
  }
}
