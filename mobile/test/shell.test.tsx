import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native';
import Toast from 'react-native-toast-message';
import { Notice } from '@/components/common/Notice';
import { Coverable } from '@/components/common/overlays/Coverable';
import { dismissSheets, presentSheet } from '@/components/common/overlays/sheets';
import { TextField } from '@/components/common/TextField';
import { HoldsEdgeSwipes } from '@/components/layout/HoldsEdgeSwipes';

jest.mock('expo-font', () => ({ isLoaded: () => true }));
afterEach(() => jest.restoreAllMocks());

test('a screen reader reaches only what is on top', () => {
  render(
    ['page', 'first sheet'].map((name, level) => (
      <Coverable key={name} level={level}>
        <Text>{name}</Text>
      </Coverable>
    )),
  );
  const reachable = () => screen.queryAllByText(/./).map(({ props }) => props.children);

  act(() => void presentSheet('First', () => null));
  expect(reachable()).toEqual(['first sheet']);
  act(() => void presentSheet('Second', () => null));
  expect(reachable()).toEqual([]);
  act(() => dismissSheets());
  expect(reachable()).toContain('page');
});

test('errors and notices are spoken once each', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const page = (error) => (
    <>
      <Notice tone="danger" text="Not saved" />
      <TextField label="Name" error={error} />
    </>
  );
  render(page(undefined));
  screen.rerender(page('Enter a name.'));
  screen.rerender(page('Enter a name.'));
  expect(announce.mock.calls).toEqual([['Not saved'], ['Enter a name.']]);
});

test("on Android, a swipe from the drawing's edge does not leave it", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const show = jest.spyOn(Toast, 'show').mockImplementation(() => {});
  const Stack = createNativeStackNavigator();
  const stack = (opened) => (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Canvas">{() => opened && <HoldsEdgeSwipes />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(stack(false));
  screen.rerender(stack(true));

  // Android asks the latest listener first, and stops at one that answers true.
  const [, latest] = listen.mock.lastCall;
  expect(latest()).toBe(true);
  expect(show).toHaveBeenCalledWith(expect.objectContaining({ type: 'info' }));
});
