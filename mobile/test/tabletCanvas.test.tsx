import './support/tabletNetwork';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Root } from '@/app/Root';
import { i18n } from '@/locales';
import { signOut } from '@/services/session/session';
import { currentReplica } from '@/services/sync/current';
import { restoreFixture } from './support/tabletFixture';

jest.mock('expo-file-system', () => require('./support/tabletDisk').fileSystem);
jest.mock('expo-secure-store', () => require('./support/tabletDisk').secureStore);
jest.mock('@sentry/react-native', () => ({ setUser() {}, captureException() {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  createURL: () => 'repairrecord://',
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

/** The whole native app, started with no connection on what a tablet had stored. */
async function openProperty() {
  await restoreFixture();
  render(<Root />);
  const row = await screen.findByText(/図面/);
  await act(() => i18n.changeLanguage('en'));
  fireEvent.press(row);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => act(signOut));

test('a touch on the native canvas plots a point and changes the total', async () => {
  await openProperty();
  fireEvent.press(await screen.findByRole('button', { name: 'Renamed offline' }));
  fireEvent.press(await screen.findByRole('radio', { name: /^Efflorescence/ }));
  fireEvent(screen.getByTestId('stage'), 'layout', {
    nativeEvent: { layout: { width: 800, height: 600 } },
  });

  const gesture = getByGestureTestId('viewer');
  // Every handler is a worklet, so the gesture runs on the UI thread.
  expect(gesture.handlers.isWorklet.filter(() => true)).toEqual([true, true, true, true]);
  expect(gesture.config.runOnJS).toBeUndefined();
  const { onTouchesDown, onTouchesUp } = gesture.handlers;
  const touch = { changedTouches: [{ id: 0, x: 400, y: 300 }] };
  await act(async () => {
    onTouchesDown(touch);
    onTouchesUp(touch);
  });

  const replica = currentReplica();
  const [drawing] = replica.drawingsOf(replica.properties()[0].id);
  expect(replica.plotsOf(drawing.id).at(-1).points).toEqual([
    { x: expect.closeTo(0.5), y: expect.closeTo(0.5) },
  ]);
  expect(screen.getByLabelText('Efflorescence, point with diamond, 1, 1 plot')).toBeOnTheScreen();
});

test('pickers open only when chosen, and a refusal shows the settings hint', async () => {
  await openProperty();
  fireEvent.press(await screen.findByRole('button', { name: 'Add drawing' }));
  const choosePhoto = await screen.findByRole('button', { name: 'Choose a photo' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(getDocumentAsync).not.toHaveBeenCalled();

  launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), {
      code: 'ERR_USER_REJECTED_PERMISSIONS',
    }),
  );
  fireEvent.press(choosePhoto);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a', name: 'North.jpg', size: 9 }],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  expect(await screen.findByDisplayValue('North')).toBeOnTheScreen();
});
