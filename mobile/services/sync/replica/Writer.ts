import type { Entry, KeyValueStore } from '../../storage/types';
import { KEYS } from './storedFormat';

/** Stores what changed in memory. All that is set in one turn is stored together, or not at all. */
export class Writer {
  failed = false;
  /** Null removes the key. */
  private readonly pending = new Map<string, string | null>();
  private running: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  setText(key: string, text: string | null): void {
    this.pending.set(key, text);
  }

  /** Undefined removes the key. */
  set(key: string, value: unknown): void {
    this.setText(key, JSON.stringify(value) ?? null);
  }

  /** Hands over what is stored, or about to be, with no write in between. */
  read(prefix: string, use: (values: Map<string, string>) => void): Promise<void> {
    return this.inTurn(async () => {
      const values = new Map<string, string>();
      for (const [key, text] of [...(await this.store.readAll(prefix)), ...this.pending]) {
        if (text === null) values.delete(key);
        else if (key.startsWith(prefix)) values.set(key, text);
      }
      use(values);
    });
  }

  /** Never rejects. What could not be written is tried again by the next call. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      try {
        // New work goes first and alone: a disk with no room for a download may have room for it.
        await this.write(([key, text]) => text !== null && key.startsWith(KEYS.outbox));
        await this.write(() => true);
        this.failed = false;
      } catch {
        this.failed = true;
      }
    });
  }

  private async write(isDue: (entry: Entry) => boolean): Promise<void> {
    const entries = [...this.pending].filter(isDue);
    if (entries.length === 0) return;
    await this.store.write(entries);
    for (const [key, text] of entries) if (this.pending.get(key) === text) this.pending.delete(key);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.running.then(work);
    this.running = done.catch(() => undefined);
    return done;
  }
}
