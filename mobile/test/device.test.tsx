import { network } from './support/tabletNetwork';
import { totalsByType } from '@repair-record/core';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { SignInScreen } from '@/components/pages/account/SignInScreen';
import { VerifyEmailScreen } from '@/components/pages/account/VerifyEmailScreen';
import { i18n } from '@/locales';
import { restoreLanguage } from '@/services/session/language';
import { resumeSession, sessionState, signIn, signOut } from '@/services/session/session';
import { SessionProvider } from '@/services/session/SessionProvider';
import { currentReplica, currentWorkspace, save, syncNow } from '@/services/sync/current';
import { useDrawingImage } from '@/services/sync/drawingImages';
import { addDrawingFromImage, retryUpload } from '@/services/sync/uploads';
import fixture from './fixtures/deviceStore1.json';
import { database } from './support/tabletDatabase';
import { disk } from './support/tabletDisk';
import { restoreFixture } from './support/tabletFixture';

jest.mock('expo-file-system', () => require('./support/tabletDisk').fileSystem);
jest.mock('expo-secure-store', () => require('./support/tabletDisk').secureStore);
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove() {} })) }));

const { member, serverUrl } = JSON.parse(fixture.secrets['session.1']);

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  Object.assign(network, { routes: {}, requests: [] });
  await restoreFixture();
  await i18n.changeLanguage('en');
});
afterEach(() => act(signOut));

function openProperty() {
  const replica = currentReplica();
  const [property] = replica.properties();
  return { replica, property, drawing: replica.drawingsOf(property.id)[0] };
}

async function signInAgain(change = {}) {
  network.routes['POST /session'] = () => ({
    data: { token: 'new', member: { ...member, ...change } },
  });
  await signIn(serverUrl, { email: member.email, password: 'x' });
}

const uploads = () => currentWorkspace().uploadQueue.uploads.get();

test('a store of format 1 opens whole, with no connection', async () => {
  await restoreLanguage();
  await resumeSession();
  const { replica, property, drawing } = openProperty();
  expect(sessionState.get()).toEqual({ status: 'ready', member });
  expect(i18n.language).toBe('ja');
  expect(drawing.name).toBe('Renamed offline');
  const totals = totalsByType(replica.types(), [drawing], replica.plotsOf(drawing.id));
  expect(totals.map(({ quantity }) => quantity.toFixed(2))).toEqual(['3.00', '4.20', '4.00']);
  expect(replica.plotsOf(drawing.id)).toContainEqual(
    expect.objectContaining({ note: '窓の下', measured: null }),
  );
  expect(replica.settlementItemsOf(property.id)).toMatchObject([{ unitPrice: '1000' }]);
  expect(replica.feedback()).toMatchObject([{ normalisedText: 'tilereplacement' }]);
  expect(replica.refused()).toMatchObject([{ change: { payload: { note: 'On the old sheet' } } }]);
  expect(replica).toMatchObject({ waiting: 3, downloaded: true });
  expect(uploads()).toMatchObject([{ name: 'Roof plan' }]);
});

test('drawings and uploads are found after the documents folder moves', async () => {
  disk.moveDocuments('file:///container-2/Documents');
  network.routes['POST /images'] = () => ({ data: { imageRef: 'ref', widthPx: 9, heightPx: 9 } });
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  await resumeSession();
  const { replica, drawing } = openProperty();
  const { result } = renderHook(() => useDrawingImage(drawing.imageRef));
  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(result.current.uri).toContain('container-2');

  const [{ id }] = uploads();
  await retryUpload(id);
  expect(append).toHaveBeenCalledWith('file', {
    uri: expect.stringContaining('container-2'),
    name: 'file',
    type: 'image/png',
  });
  expect(replica.drawing(id)).toMatchObject({ name: 'Roof plan', imageRef: 'ref' });
  expect([...disk.files.keys()]).toEqual([result.current.uri]);
  append.mockRestore();
});

test('a half-written image is never shown, and is fetched again', async () => {
  await resumeSession();
  const { images } = currentWorkspace();
  network.routes['GET /files/other'] = () => ({ data: new Uint8Array([1, 2, 3]).buffer });
  disk.failsHalfway = true;
  await images.want('other');
  expect(images.imageOf('other')).toEqual({ uri: undefined, status: 'missing' });
  disk.failsHalfway = false;
  await images.want('other');
  expect(disk.files.get(images.imageOf('other').uri)).toHaveLength(3);
});

test("a failed upload outlasts the picker's file and a new sign-in", async () => {
  await resumeSession();
  const drawing = { propertyId: openProperty().property.id, name: 'East', kind: 'elevation' };
  const file = { uri: 'file:///cache/picked', name: 'east.png', mimeType: 'image/png', size: 5 };
  disk.files.set(file.uri, 'bytes');
  await expect(addDrawingFromImage(drawing, { ...file, size: 26 * 2 ** 20 })).rejects.toMatchObject(
    {
      code: 'image-too-large',
    },
  );
  const id = await addDrawingFromImage(drawing, file);
  disk.files.delete(file.uri);
  await signOut();
  await signInAgain();
  expect(uploads()).toContainEqual(expect.objectContaining({ id, problem: 'offline' }));
  expect([...disk.files.values()]).toContain('bytes');
});

test('a change that storage had no room for outlasts a 401', async () => {
  await resumeSession();
  const { property } = openProperty();
  database.setFull(true);
  save('property', { id: property.id, name: 'Unstored' });
  network.routes['POST /sync/push'] = () => ({ status: 401, data: '' });
  await expect(syncNow()).rejects.toMatchObject({ code: 'signed-out' });
  expect([sessionState.get().status, disk.secrets.size]).toEqual(['signedOut', 0]);

  database.setFull(false);
  network.routes = {};
  await signInAgain();
  expect(openProperty().property.name).toBe('Unstored');
});

test("a Wi-Fi portal's page counts as no connection, and a failing server is tried less often", async () => {
  await resumeSession();
  network.routes['POST /sync/push'] = () => ({
    headers: { 'content-type': 'text/html' },
    data: '<html>',
  });
  await expect(syncNow()).rejects.toMatchObject({ code: 'offline' });
  const requestsInAMinute = async () => {
    network.requests = [];
    await jest.advanceTimersByTimeAsync(60_000);
    return network.requests.length;
  };
  expect(await requestsInAMinute()).toBe(7);
  network.routes['POST /sync/push'] = () => ({ status: 500, data: '' });
  await requestsInAMinute();
  expect(await requestsInAMinute()).toBe(1);
  expect([sessionState.get().status, currentReplica().waiting]).toEqual(['ready', 3]);
});

test('the verification link lets the member in', async () => {
  await signInAgain({ emailVerified: false });
  render(<VerifyEmailScreen />, { wrapper: SessionProvider });
  await act(async () => {});
  expect(sessionState.get().status).toBe('unverified');
  network.routes['GET /session'] = () => ({ data: { member } });
  await act(async () => addEventListener.mock.lastCall[1]({ url: 'repairrecord://verify-email' }));
  await waitFor(() => expect(sessionState.get().status).toBe('ready'));
});

describe("the server's address", () => {
  async function signInAt(address) {
    render(<SignInScreen />);
    await screen.findByDisplayValue(serverUrl);
    fireEvent.changeText(screen.getByLabelText('Server address'), address);
    fireEvent.changeText(screen.getByLabelText('E-mail'), member.email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  }

  test.each([
    [' Repairs.Example.com/sign-in ', 'https://repairs.example.com/api'],
    ['ｈｔｔｐ：／／１９２.１６８.1.20:3000/', 'http://192.168.1.20:3000/api'],
    ['http://office.local:3000', 'http://office.local:3000/api'],
  ])('"%s" is read as %s', async (typed, baseURL) => {
    await signInAt(typed);
    await screen.findByText(/cannot be reached/);
    expect(network.requests).toMatchObject([{ baseURL }]);
  });

  test.each([
    ['http://repairs.example.com', /Use https/],
    ['two words', /Enter an address/],
  ])('"%s" is sent no password', async (typed, message) => {
    await signInAt(typed);
    await screen.findByText(message);
    expect(network.requests).toEqual([]);
  });
});
