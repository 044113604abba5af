import type { AxiosInstance } from 'axios';
import { hasCode } from '../api/ApiError';
import { createObservable } from '../observable';
import type { FileFolder } from '../storage/types';

export interface DrawingImage {
  uri: string | undefined;
  /** `missing`: not on this device, and not to be had now. */
  status: 'loading' | 'ready' | 'missing';
}

const LOADING: DrawingImage = { uri: undefined, status: 'loading' };
const MISSING: DrawingImage = { uri: undefined, status: 'missing' };

/** The drawings' images, downloaded once and kept on the device. */
export class ImageCache {
  private readonly images = createObservable<ReadonlyMap<string, DrawingImage>>(new Map());
  private readonly retryable = new Set<string>();
  private readonly downloads = new AbortController();
  readonly subscribe = this.images.subscribe;

  constructor(
    private readonly folder: FileFolder,
    private readonly client: AxiosInstance,
  ) {}

  imageOf(imageRef: string): DrawingImage {
    return this.images.get().get(imageRef) ?? LOADING;
  }

  async want(imageRef: string): Promise<void> {
    if (this.images.get().has(imageRef) && this.imageOf(imageRef) !== MISSING) return;
    this.retryable.delete(imageRef);
    this.set(imageRef, LOADING);
    await this.fetch(imageRef);
  }

  async retryMissing(): Promise<void> {
    for (const imageRef of [...this.retryable]) {
      if (this.retryable.delete(imageRef)) await this.fetch(imageRef);
    }
  }

  async removeAllBut(imageRefs: ReadonlySet<string>): Promise<void> {
    for (const name of await this.folder.names()) {
      if (!imageRefs.has(name)) await this.folder.remove(name);
    }
  }

  stop(): void {
    this.downloads.abort();
  }

  private async fetch(imageRef: string): Promise<void> {
    const { folder, client, downloads } = this;
    try {
      if (!(await folder.uriOf(imageRef)))
        await folder.download(imageRef, { client, ref: imageRef, signal: downloads.signal });
      this.set(imageRef, { uri: await folder.uriOf(imageRef), status: 'ready' });
    } catch (error) {
      // Any other failure would repeat at every sync, so it waits until the image is next shown.
      if (hasCode(error, 'offline', 'server-error')) this.retryable.add(imageRef);
      this.set(imageRef, MISSING);
    }
  }

  private set(imageRef: string, image: DrawingImage): void {
    this.images.set(new Map(this.images.get()).set(imageRef, image));
  }
}
