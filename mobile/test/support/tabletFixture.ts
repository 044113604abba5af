import AsyncStorage from '@react-native-async-storage/async-storage';
import { migrate, withDatabase } from '@/services/storage/sqlite';
import fixture from '../fixtures/deviceStore1.json';
import { database } from './tabletDatabase';
import { disk } from './tabletDisk';

/** Puts the tablet back as the first release left it. */
export async function layFixture({ values = {}, files = {} } = {}) {
  disk.failsHalfway = false;
  database.before = undefined;
  await withDatabase(async () => {});
  disk.secrets = new Map(Object.entries(fixture.secrets));
  disk.files = new Map(
    Object.entries({ ...fixture.files, ...files }).map(([path, bytes]) => [
      `${disk.documents}/${path}`,
      bytes,
    ]),
  );
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries({ ...fixture.values, ...values }));
  await withDatabase(async () => database.reset());
}

/** The same, as the app finds it once it has opened its database. */
export async function restoreFixture(extra) {
  await layFixture(extra);
  await withDatabase(migrate);
}
