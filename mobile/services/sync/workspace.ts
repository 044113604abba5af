import type { StoredImage } from '@repair-record/core';
import type { AxiosInstance } from 'axios';
import { AppState } from 'react-native';
import { onConnectionChange } from '../api/connection';
import { sendFile } from '../api/files';
import { reportFailure } from '../crashReports';
import { newId } from '../newId';
import { fileFolder } from '../storage/fileFolder';
import { keyValue } from '../storage/keyValue';
import { scoped } from '../storage/scoped';
import { ImageCache } from './ImageCache';
import { Replica } from './replica/Replica';
import { SyncEngine } from './SyncEngine';
import { SyncSchedule } from './SyncSchedule';
import { httpTransport } from './transport';
import { UploadQueue } from './UploadQueue';

/** Replicas that storage had no room for when their member was signed out. */
const unstored = new Map<string, Replica>();

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** Opens what one member has on this device for one server, and keeps it in sync until closed. */
export async function openWorkspace(scope: string, client: AxiosInstance, afterSync: () => void) {
  const store = scoped(keyValue, scope);
  const replica = unstored.get(scope) ?? (await Replica.open({ store, now: Date.now, newId }));
  unstored.delete(scope);
  const imageFolder = fileFolder(`${scope}/images`);
  const engine = new SyncEngine(replica, httpTransport(client, imageFolder));

  const images = new ImageCache(imageFolder, client);
  if (replica.position.downloaded) {
    const drawings = replica.properties().flatMap(({ id }) => replica.drawingsOf(id));
    await images
      .removeAllBut(new Set(drawings.map(({ imageRef }) => imageRef)))
      .catch((error: unknown) => reportFailure('storage', error));
  }

  const uploadQueue = new UploadQueue({
    store: scoped(store, 'uploads'),
    folder: fileFolder(`${scope}/uploads`),
    replica,
    send: (file) => sendFile<StoredImage>(client, { method: 'POST', url: '/images' }, file),
  });
  await uploadQueue.load();

  const schedule = new SyncSchedule(
    async () => {
      const result = await engine.sync();
      void uploadQueue.retryOffline();
      void images.retryMissing();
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
  ];
  schedule.inBackground();

  async function close() {
    stopListening.forEach((stop) => stop());
    [schedule, engine, uploadQueue].forEach((part) => part.stop());
    await replica.flush();
    if (replica.writeFailed) unstored.set(scope, replica);
  }

  return { scope, replica, schedule, images, uploadQueue, close };
}
