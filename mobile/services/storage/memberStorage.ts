import { fileFolder } from './fileFolder';
import { KEPT_UNDER } from './keys';
import { keyValue } from './keyValue';
import { itemsOf, scoped } from './scoped';
import type { Entry, FileFolder } from './types';

const { remembered, uploads, images } = KEPT_UNDER.member;

/** Records of the member's own work, which no server can give back. */
const OWN_WORK = ['outbox/', 'refused/', `${uploads}/`, `${remembered}/`];
const isOwnWork = (key: string) => OWN_WORK.some((prefix) => key.startsWith(prefix));

export type MemberStorage = ReturnType<typeof storageAt>;

const storageAt = (scope: string) => ({
  scope,
  store: scoped(keyValue, scope),
  imageFolder: fileFolder(`${scope}/${images}`),
  uploadFolder: fileFolder(`${scope}/${uploads}`),
});

export async function emptyFolder(folder: FileFolder): Promise<void> {
  for (const name of await folder.names()) await folder.remove(name);
}

/** Version 1.0.0 made a scope for each address of the server. The last one synced comes first. */
async function scopesByAddress(memberId: string): Promise<string[]> {
  const keys = await keyValue.keys(`${memberId}_`);
  const scopes = [...new Set(keys.map((key) => key.split('/')[0]))];
  const syncTimes = await keyValue.read(scopes.map((scope) => `${scope}/lastSyncedAt`));
  return scopes
    .map((scope, index) => ({ scope, syncedAt: syncTimes[index][1] ?? '' }))
    .sort((a, b) => Number(b.syncedAt > a.syncedAt) - Number(b.syncedAt < a.syncedAt))
    .map(({ scope }) => scope);
}

/** Safe to repeat: the records move in one write, after their files have been copied. */
async function absorb(kept: MemberStorage, stranded: MemberStorage): Promise<void> {
  await emptyFolder(stranded.imageFolder);
  for (const name of await stranded.uploadFolder.names()) {
    const uri = await stranded.uploadFolder.uriOf(name);
    if (uri) await kept.uploadFolder.copyIn(name, uri);
  }
  await emptyFolder(stranded.uploadFolder);
  const keys = await stranded.store.keys('');
  const held = new Set(await kept.store.keys(''));
  const work = await stranded.store.read(keys.filter((key) => isOwnWork(key) && !held.has(key)));
  await keyValue.write([
    ...work.map(([key, value]): Entry => [`${kept.scope}/${key}`, value]),
    ...keys.map((key): Entry => [`${stranded.scope}/${key}`, null]),
  ]);
}

/**
 * A member's own part of the device. It is found by the id that the server gave them, which
 * outlasts a restored backup and a new address.
 */
export async function openMemberStorage(memberId: string): Promise<MemberStorage> {
  const scopes = itemsOf(scoped(keyValue, KEPT_UNDER.device.scopes));
  const known = await scopes.getItem(memberId);
  if (known) return storageAt(known);

  const [scope = memberId, ...stranded] = await scopesByAddress(memberId);
  const storage = storageAt(scope);
  for (const other of stranded) await absorb(storage, storageAt(other));
  await scopes.setItem(memberId, scope);
  return storage;
}

/** Leaves only the member's own work, to be sent if they are ever enabled again. */
export async function dropCompanyRows({ store }: MemberStorage): Promise<void> {
  const keys = (await store.keys('')).filter((key) => key !== 'format' && !isOwnWork(key));
  await store.write(keys.map((key) => [key, null]));
}
