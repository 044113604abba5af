import AsyncStorage from '@react-native-async-storage/async-storage';
import fixture from '../fixtures/deviceStore1.json';
import { disk } from './tabletDisk';

/** Puts the tablet back as the first release left it. */
export async function restoreFixture() {
  disk.failsHalfway = false;
  disk.secrets = new Map(Object.entries(fixture.secrets));
  disk.files = new Map(
    Object.entries(fixture.files).map(([path, bytes]) => [`${disk.documents}/${path}`, bytes]),
  );
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(fixture.values));
}
