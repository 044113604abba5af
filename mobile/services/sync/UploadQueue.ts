import { LIMITS, nextSortOrder, type Drawing, type StoredImage } from '@repair-record/core';
import { ApiError } from '../api/ApiError';
import type { FileToSend, PickedFile } from '../api/files';
import { createObservable } from '../observable';
import { StorageError } from '../storage/StorageError';
import type { FileFolder, KeyValueStore } from '../storage/types';
import type { Replica } from './replica/Replica';
import { parsed } from './replica/storedFormat';

export type NewDrawing = Pick<Drawing, 'id' | 'propertyId' | 'name' | 'kind'>;

export interface Upload extends NewDrawing {
  mimeType: string;
  /** A problem code, once an attempt has failed. */
  problem?: string;
}

interface Surroundings {
  store: KeyValueStore;
  folder: FileFolder;
  replica: Replica;
  send: (file: FileToSend) => Promise<StoredImage>;
}

/** Drawings whose image has yet to reach the server. They outlast a restart. */
export class UploadQueue {
  readonly uploads = createObservable<readonly Upload[]>([]);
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
      await store.write([[[upload.id, JSON.stringify(upload)]]]);
    } catch (error) {
      throw new StorageError('device-storage-failed', error);
    }
    this.uploads.set([...this.uploads.get(), upload]);
    void this.attempt(upload);
  }

  async retry(id: string): Promise<void> {
    const upload = this.find(id);
    if (upload?.problem) await this.attempt(upload);
  }

  async retryOffline(): Promise<void> {
    for (const { id, problem } of this.uploads.get())
      if (problem === 'offline') await this.retry(id);
  }

  async discard(id: string): Promise<void> {
    const { folder, store } = this.surroundings;
    this.unlist(id);
    await store.write([[[id, null]]]);
    await folder.remove(id);
  }

  stop(): void {
    this.stopped = true;
  }

  private async attempt({ id, propertyId, name, kind, mimeType }: Upload): Promise<void> {
    const { folder, replica, send } = this.surroundings;
    this.setProblem(id, undefined);
    try {
      if (!replica.latest('drawing', id)) {
        const uri = await folder.uriOf(id);
        if (!uri) throw new ApiError('not-found');
        const image = await send({ uri, mimeType });
        if (this.stopped || !this.find(id)) return;
        const sortOrder = nextSortOrder(replica.drawingsOf(propertyId));
        replica.saveAll('drawing', [{ id, propertyId, name, kind, sortOrder, ...image }]);
      }
      this.unlist(id);
      await replica.flush();
      if (!replica.writeFailed) await this.discard(id);
    } catch (error) {
      this.setProblem(id, error instanceof ApiError ? error.code : 'unexpected');
    }
  }

  private find(id: string): Upload | undefined {
    return this.uploads.get().find((upload) => upload.id === id);
  }

  private unlist(id: string): void {
    this.uploads.set(this.uploads.get().filter((upload) => upload.id !== id));
  }

  private setProblem(id: string, problem: string | undefined): void {
    this.uploads.set(
      this.uploads.get().map((upload) => (upload.id === id ? { ...upload, problem } : upload)),
    );
  }
}
