import type { StoredImage } from '@repair-record/core';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import { onConnectionChange } from '../api/connection';
import { sendFile } from '../api/files';
import { reportFailure } from '../crashReports';
import { newId } from '../newId';
import { createObservable } from '../observable';
import { persistQueries } from '../session/queries';
import { KEPT_UNDER } from '../storage/keys';
import { dropCompanyRows, emptyFolder, openMemberStorage } from '../storage/memberStorage';
import { askToPersist } from '../storage/persistence';
import { scoped } from '../storage/scoped';
import { keptDrafts } from '../store/keptDrafts';
import { ImageCache } from './ImageCache';
import { findOrphanedDrafts, type KeptDraft } from './orphanedDrafts';
import { Replica } from './replica/Replica';
import { SyncEngine } from './SyncEngine';
import { SyncSchedule } from './SyncSchedule';
import { httpTransport } from './transport';
import { UploadQueue } from './UploadQueue';

/** Replicas that storage had no room for when their member was signed out. */
const unstored = new Map<string, Replica>();

const reportStorage = (error: unknown) => reportFailure('storage', error);

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Opens what one member has on this device, and keeps it in sync until closed. */
export async function openWorkspace(
  memberId: string,
  client: AxiosInstance,
  afterSync: () => void,
) {
  askToPersist();
  const storage = await openMemberStorage(memberId);
  const { scope, store, imageFolder, uploadFolder } = storage;
  const replica = unstored.get(scope) ?? (await Replica.open({ store, now: Date.now, newId }));
  unstored.delete(scope);
  const engine = new SyncEngine(replica, httpTransport(client, imageFolder));

  // On a slow line, an opened property's plots come before its images.
  const images: ImageCache = new ImageCache(imageFolder, client, async () => {
    if (replica.holdings.inUse().every((id) => replica.rows.isComplete(id))) return;
    await schedule.now().catch(() => undefined);
  });
  const orphanedDrafts = createObservable<readonly KeptDraft[]>([]);
  const listDrafts = () =>
    keptDrafts().then((kept) => findOrphanedDrafts(replica, kept, orphanedDrafts), reportStorage);
  let keptImages: string | undefined;
  async function tidyImages() {
    const imageRefs = replica.imageRefs();
    const names = imageRefs && [...imageRefs].sort().join();
    if (!imageRefs || names === keptImages) return;
    keptImages = names;
    await images.removeAllBut(imageRefs);
  }

  const uploadQueue = new UploadQueue({
    store: scoped(store, KEPT_UNDER.member.uploads),
    folder: uploadFolder,
    replica,
    send: (file, options) =>
      sendFile<StoredImage>(client, { method: 'POST', url: '/images', ...options }, file),
  });
  await uploadQueue.load();

  const schedule = new SyncSchedule(
    async () => {
      const result = await engine.sync().finally(() => void listDrafts());
      void uploadQueue.sendDue();
      void images.retryMissing();
      tidyImages().catch(reportStorage);
      afterSync();
      return result;
    },
    (error) => reportFailure('sync', error),
  );
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') schedule.inBackground();
  });
  const stopListening = [
    replica.subscribe(() => replica.waiting > 0 && schedule.soon()),
    onConnectionChange(schedule.soon),
    () => foreground.remove(),
    persistQueries(store),
  ];
  schedule.inBackground();

  /** Unsent work is always kept. A disabled member keeps nothing else. */
  async function close({ disabled }: { disabled: boolean }) {
    stopListening.forEach((stop) => stop());
    [schedule, engine, uploadQueue, images].forEach((part) => part.stop());
    // First, since it may make room for what is still to be stored.
    if (disabled) await emptyFolder(imageFolder).catch(reportStorage);
    await replica.flush();
    if (replica.writeFailed) unstored.set(scope, replica);
    else if (disabled) await dropCompanyRows(storage);
  }

  return {
    scope,
    store,
    replica,
    schedule,
    images,
    uploadQueue,
    orphanedDrafts,
    listDrafts,
    close,
  };
}
