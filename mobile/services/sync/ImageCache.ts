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

/**
 * The drawings' images, downloaded once and kept on the device. They come one at a time: on a weak
 * signal, several at once would starve each other and the sync.
 */
export class ImageCache {
  private readonly images = createObservable<ReadonlyMap<string, DrawingImage>>(new Map());
  private readonly fetching = new Map<string, Promise<void>>();
  private readonly retryable = new Set<string>();
  /** Those that wait for a download, the next first. */
  private readonly queue: { imageRef: string; run: () => Promise<void> }[] = [];
  private lastTurn = Promise.resolve();
  private readonly downloads = new AbortController();
  readonly subscribe = this.images.subscribe;

  constructor(
    private readonly folder: FileFolder,
    private readonly client: AxiosInstance,
    /** Resolves, and never rejects, when nothing more urgent needs the connection. */
    private readonly giveWay: () => Promise<unknown> = async () => {},
  ) {}

  imageOf(imageRef: string): DrawingImage {
    return this.images.get().get(imageRef) ?? LOADING;
  }

  /** Asking again for one that waits, as opening its drawing does, makes it the next. */
  async want(imageRef: string): Promise<void> {
    if (this.imageOf(imageRef).status === 'ready') return;
    const place = this.queue.findIndex((waiting) => waiting.imageRef === imageRef);
    if (place > 0) this.queue.unshift(...this.queue.splice(place, 1));
    this.set(imageRef, LOADING);
    await this.fetchOnce(imageRef);
  }

  async retryMissing(): Promise<void> {
    await Promise.all([...this.retryable].map((imageRef) => this.fetchOnce(imageRef)));
  }

  /** Also spares those asked for since the app started, which may be on the screen. */
  async removeAllBut(imageRefs: ReadonlySet<string>): Promise<void> {
    for (const name of await this.folder.names()) {
      if (!imageRefs.has(name) && !this.images.get().has(name)) await this.folder.remove(name);
    }
  }

  stop(): void {
    this.downloads.abort();
  }

  private fetchOnce(imageRef: string): Promise<void> {
    const fetched =
      this.fetching.get(imageRef) ??
      this.fetch(imageRef).finally(() => this.fetching.delete(imageRef));
    this.fetching.set(imageRef, fetched);
    return fetched;
  }

  private async fetch(imageRef: string): Promise<void> {
    const { folder, client, downloads } = this;
    this.retryable.delete(imageRef);
    try {
      if (!(await folder.uriOf(imageRef))) {
        await this.inTurn(imageRef, () =>
          folder.download(imageRef, { client, ref: imageRef, signal: downloads.signal }),
        );
      }
      this.set(imageRef, { uri: await folder.uriOf(imageRef), status: 'ready' });
    } catch (error) {
      // Any other failure would repeat at every sync, so it waits until the image is next shown.
      if (hasCode(error, 'offline', 'server-error', 'busy')) this.retryable.add(imageRef);
      this.set(imageRef, MISSING);
    }
  }

  private inTurn(imageRef: string, download: () => Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      this.queue.push({ imageRef, run: () => download().then(resolve, reject) });
      this.lastTurn = this.lastTurn.then(this.giveWay).then(() => this.queue.shift()?.run());
    });
  }

  private set(imageRef: string, image: DrawingImage): void {
    this.images.set(new Map(this.images.get()).set(imageRef, image));
  }
}
