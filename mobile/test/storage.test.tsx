import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { resumeSession, sessionState, signIn, signOut } from '@/services/session/session';
import { SessionProvider } from '@/services/session/SessionProvider';
import { keyValue } from '@/services/storage/keyValue';
import { openMemberStorage } from '@/services/storage/memberStorage';
import { migrate, withDatabase } from '@/services/storage/sqlite';
import { allRemembered } from '@/services/storage/useRemembered';
import { currentReplica, currentWorkspace, syncNow } from '@/services/sync/current';
import fixture from './fixtures/deviceStore1.json';
import { database } from './support/tabletDatabase';
import { disk } from './support/tabletDisk';
import { layFixture, restoreFixture } from './support/tabletFixture';
import { network } from './support/tabletNetwork';

jest.mock('expo-file-system', () => require('./support/tabletDisk').fileSystem);
jest.mock('expo-secure-store', () => require('./support/tabletDisk').secureStore);

const { member } = JSON.parse(fixture.secrets['session.1']);
const SCOPE = `${member.id}_repairs.example.com`;
const DRAFT = { repairTypeId: 'type', points: [{ x: 0.1, y: 0.2 }] };
const WITH_DRAFT = { values: { [`${SCOPE}/remembered/draft/wall`]: JSON.stringify(DRAFT) } };

const everything = async () => Object.fromEntries(await keyValue.readAll(''));
const uploadNames = () =>
  currentWorkspace()
    .uploadQueue.uploads.get()
    .map(({ name }) => name)
    .sort();

function signInAt(address, as = member) {
  network.routes = { 'POST /session': () => ({ data: { token: 'new', member: as } }) };
  return signIn(address, { email: as.email, password: 'x' });
}

/** Runs `task` with its first statement failing, then its second, until it gets through. */
async function cutShortEverywhere(prepare, task, check) {
  for (let allowed = 0, failed = true; failed; allowed++) {
    await prepare();
    let left = allowed;
    database.before = () => {
      if (left-- <= 0) throw new Error('Killed');
    };
    failed = await task().then(
      () => false,
      () => true,
    );
    database.before = undefined;
    await task();
    await check();
    expect(failed || allowed > 5).toBe(true);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  Object.assign(network, { routes: {}, requests: [] });
  await restoreFixture(WITH_DRAFT);
});
afterEach(() => act(signOut));

describe('the SQLite store', () => {
  test('keeps any text, and finds keys by a prefix that holds wildcards', async () => {
    const text = JSON.stringify({ note: `𠮷 "窓" \\ '); --\n\u0000` });
    await keyValue.write([
      ['a_%/2', '007'],
      ['a_%/1', text],
      ['a_%/gone', 'x'],
      ['abc/1', 'x'],
      ['a_%/gone', null],
    ]);
    expect(await keyValue.readAll('a_%')).toEqual([
      ['a_%/1', text],
      ['a_%/2', '007'],
    ]);
    expect(await keyValue.read(['a_%/gone', 'a_%/2'])).toEqual([
      ['a_%/gone', null],
      ['a_%/2', '007'],
    ]);
  });

  test('a failed write leaves nothing, is never seen, and takes no other with it', async () => {
    database.before = (sql) => {
      if (sql.startsWith('DELETE')) throw new Error('disk I/O error');
    };
    const outcomes = await Promise.allSettled([
      keyValue.write([
        ['x/failed', '1'],
        ['x/old', null],
      ]),
      keyValue.keys('x/'),
      keyValue.write([['x/kept', '1']]),
    ]);
    expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: [] }, {}]);
    expect(await keyValue.keys('x/')).toEqual(['x/kept']);
  });

  test("a later release's database is refused", async () => {
    await withDatabase((db) => db.execAsync('PRAGMA user_version = 99'));
    await expect(withDatabase(migrate)).rejects.toMatchObject({ code: 'app-too-old' });
  });
});

describe('moving out of AsyncStorage', () => {
  const values = {
    ...WITH_DRAFT.values,
    ...Object.fromEntries(Array.from({ length: 250 }, (_, n) => [`more/${n}`, `"${n}"`])),
  };

  test('loses nothing wherever it is cut short', () =>
    cutShortEverywhere(
      () => layFixture({ values }),
      () => withDatabase(migrate),
      async () => {
        expect(await everything()).toEqual({ ...fixture.values, ...values });
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
      },
    ));

  test('a failed read is tried again, and never taken for an empty store', async () => {
    await layFixture();
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database is locked'));
    await expect(withDatabase(migrate)).rejects.toThrow('locked');
    await withDatabase(migrate);
    expect(await everything()).toEqual(fixture.values);
  });
});

test('there is one writer however often the app is mounted', async () => {
  const opened = new Set();
  const stop = sessionState.subscribe(() => opened.add(currentReplica()));
  render(<SessionProvider />).unmount();
  await act(() => Promise.all([resumeSession(), resumeSession()]));
  render(<SessionProvider />);
  await act(resumeSession);
  stop();
  expect([sessionState.get().status, opened.size]).toEqual(['ready', 1]);
});

describe("the server's address", () => {
  test('can change without stranding work, and another member sees none of it', async () => {
    await signInAt('http://192.168.1.77:3000', { ...member, id: 'colleague' });
    expect([currentReplica().waiting, currentReplica().properties(), uploadNames()]).toEqual([
      0,
      [],
      [],
    ]);
    await signInAt('http://192.168.1.77:3000');
    expect([currentReplica().waiting, uploadNames()]).toEqual([3, ['Roof plan']]);
    expect(await allRemembered('draft/')).toEqual([['wall', DRAFT]]);
  });

  test('work that the first release stranded at an earlier one is taken over', async () => {
    const earlier = `${member.id}_10.0.0.5_3000`;
    const find = (part) => Object.entries(fixture.values).find(([key]) => key.includes(part));
    const change = JSON.parse(find('/outbox/')[1]);
    const stranded = {
      values: {
        [`${earlier}/format`]: '1',
        [`${earlier}/lastSyncedAt`]: '"2026-12-01T00:00:00.000Z"',
        [`${earlier}/rows/0`]: '[]',
        [`${earlier}/outbox/old`]: JSON.stringify({
          ...change,
          id: 'old',
          payload: { ...change.payload, id: 'old-plot' },
        }),
        [`${earlier}/uploads/east`]: JSON.stringify({
          ...JSON.parse(find('/uploads/')[1]),
          id: 'east',
          name: 'East',
        }),
      },
      files: { [`${earlier}/uploads/east`]: 'east bytes', [`${earlier}/images/x`]: 'image' },
    };
    await cutShortEverywhere(
      () => restoreFixture(stranded),
      () => openMemberStorage(member.id),
      async () => {
        expect(await keyValue.keys(earlier)).toEqual([]);
        expect(await keyValue.keys(`${SCOPE}/outbox/`)).toHaveLength(4);
        expect(disk.files.get(`${disk.documents}/${SCOPE}/uploads/east`)).toBe('east bytes');
        expect([...disk.files.keys()].join()).not.toContain(earlier);
      },
    );
    await resumeSession();
    expect([currentReplica().waiting, uploadNames()]).toEqual([4, ['East', 'Roof plan']]);
    expect(currentReplica().properties()).toHaveLength(1);
  });
});

test("a disabled member's tablet keeps their unsent work and nothing of the company's", async () => {
  await resumeSession();
  const [{ name }] = currentReplica().properties();
  const refuse = () => ({ status: 403, data: { code: 'account-disabled' } });
  network.routes = new Proxy({}, { get: () => refuse });
  await expect(syncNow()).rejects.toBeDefined();
  await resumeSession();
  await jest.advanceTimersByTimeAsync(5000);

  expect(sessionState.get()).toMatchObject({ error: { code: 'account-disabled' } });
  const left = JSON.stringify(await everything());
  for (const text of [name, 'Fine crack', '窓の下']) expect(left).not.toContain(text);
  expect([...disk.files.keys()]).toEqual([expect.stringContaining('/uploads/')]);

  await signInAt('https://repairs.example.com');
  expect([currentReplica().waiting, uploadNames()]).toEqual([3, ['Roof plan']]);
  expect(await allRemembered('draft/')).toEqual([['wall', DRAFT]]);
});
