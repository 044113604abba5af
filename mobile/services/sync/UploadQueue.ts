import {
  framingQuery,
  LIMITS,
  nextSortOrder,
  WHOLE_PICTURE,
  type Drawing,
  type Framing,
  type StoredImage,
} from '@repair-record/core';
import { ApiError } from '../api/ApiError';
import type { FileToSend, PickedFile, Transfer } from '../api/files';
import { createObservable, type Observable } from '../observable';
import { StorageError } from '../storage/StorageError';
import type { FileFolder, KeyValueStore } from '../storage/types';
import type { Replica } from './replica/Replica';
import { parsed } from './replica/storedFormat';

export interface NewDrawing extends Pick<Drawing, 'id' | 'propertyId' | 'name' | 'kind'> {
  framing?: Framing;
}

export interface Upload extends NewDrawing {
  mimeType: string;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  /** A problem code, once an attempt has failed. */
  problem?: string;
}

interface Surroundings {
  store: KeyValueStore;
  folder: FileFolder;
  replica: Replica;
  send: (file: FileToSend, options: Transfer & { params: object }) => Promise<StoredImage>;
}

const BAD_FILE = [
  'not-found',
  'not-an-image',
  'image-damaged',
  'image-too-large',
  'image-too-many-pixels',
  'image-progressive-too-large',
];

/** No retry can help with these. */
export const isBadFile = (problem = ''): boolean => BAD_FILE.includes(problem);

const FIRST_PAUSE_MS = 30_000;
const LONGEST_PAUSE_MS = 600_000;

/** Drawings whose image has yet to reach the server. They go one at a time, and outlast a restart. */
export class UploadQueue {
  readonly uploads = createObservable<readonly Upload[]>([]);
  /** How many a connection would send. */
  readonly waiting: Observable<number> = {
    subscribe: this.uploads.subscribe,
    get: () => this.uploads.get().filter(({ problem }) => !isBadFile(problem)).length,
  };

  private readonly attempts = new Map<string, { abort: AbortController; ended: Promise<void> }>();
  private readonly pauses = new Map<string, { ms: number; until: number }>();
  private line: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor(private readonly surroundings: Surroundings) {}

  async load(): Promise<void> {
    const stored = await this.surroundings.store.readAll('');
    const uploads = stored.flatMap(([, text]) => parsed<Upload>(text) ?? []);
    this.uploads.set(uploads.map((upload) => ({ ...upload, problem: 'offline' })));
  }

  async add(drawing: NewDrawing, { uri, mimeType, size }: PickedFile): Promise<void> {
    if (size > LIMITS.imageBytes) throw new ApiError('image-too-large');
    const { folder, store } = this.surroundings;
    const upload = { ...drawing, mimeType };
    try {
      await folder.copyIn(upload.id, uri);
      await store.write([[upload.id, JSON.stringify(upload)]]);
    } catch (error) {
      throw new StorageError('device-storage-failed', error);
    }
    this.uploads.set([...this.uploads.get(), upload]);
    void this.send(upload.id);
  }

  /** Starts an attempt, unless one is under way, and resolves when it has ended either way. */
  async send(id: string): Promise<void> {
    const upload = this.find(id);
    if (upload && !this.stopped && !this.attempts.has(id)) {
      const abort = new AbortController();
      this.update(id, { problem: undefined });
      this.line = this.line.then(async () => {
        if (!abort.signal.aborted) await this.attempt(upload, abort.signal);
        this.attempts.delete(id);
      });
      this.attempts.set(id, { abort, ended: this.line });
    }
    await this.attemptEnded(id);
  }

  async attemptEnded(id: string): Promise<void> {
    await this.attempts.get(id)?.ended;
  }

  async sendAll(): Promise<void> {
    this.pauses.clear();
    await this.sendDue();
  }

  /** For when the server has answered. An image that it failed to take waits longer each time. */
  async sendDue(): Promise<void> {
    const due = ({ id, problem }: Upload) =>
      !isBadFile(problem) && (this.pauses.get(id)?.until ?? 0) <= performance.now();
    await Promise.all(
      this.uploads
        .get()
        .filter(due)
        .map(({ id }) => this.send(id)),
    );
  }

  async discard(id: string): Promise<void> {
    const { folder, store } = this.surroundings;
    this.attempts.get(id)?.abort.abort();
    this.unlist(id);
    await store.write([[id, null]]);
    await folder.remove(id);
  }

  stop(): void {
    this.stopped = true;
    this.attempts.forEach(({ abort }) => abort.abort());
  }

  find(id: string): Upload | undefined {
    return this.uploads.get().find((upload) => upload.id === id);
  }

  private async attempt(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, propertyId, name, kind, mimeType, framing = WHOLE_PICTURE } = upload;
    const { folder, replica, send } = this.surroundings;
    try {
      if (!replica.latest('drawing', id)) {
        const uri = await folder.uriOf(id);
        if (!uri) throw new ApiError('not-found');
        const onProgress = (progress: number) => this.update(id, { progress });
        const params = framingQuery(framing);
        const image = await send({ uri, mimeType }, { params, signal, onProgress });
        if (signal.aborted) return;
        const sortOrder = nextSortOrder(replica.drawingsOf(propertyId));
        replica.saveAll('drawing', [{ id, propertyId, name, kind, sortOrder, ...image }]);
      }
      this.unlist(id);
      await replica.flush();
      if (!replica.writeFailed) await this.discard(id);
    } catch (error) {
      if (signal.aborted) return;
      const problem = error instanceof ApiError ? error.code : 'unexpected';
      if (problem !== 'offline') this.pause(id);
      this.update(id, { problem, progress: undefined });
    }
  }

  private pause(id: string): void {
    const last = this.pauses.get(id);
    const ms = last ? Math.min(2 * last.ms, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
    this.pauses.set(id, { ms, until: performance.now() + ms });
  }

  private unlist(id: string): void {
    this.uploads.set(this.uploads.get().filter((upload) => upload.id !== id));
  }

  private update(id: string, fields: Partial<Upload>): void {
    this.uploads.set(
      this.uploads.get().map((upload) => (upload.id === id ? { ...upload, ...fields } : upload)),
    );
  }
}
