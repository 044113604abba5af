import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { android, ios } = JSON.parse(output)._internal.modResults;

// Android cannot allow plain HTTP for a range of addresses, so the sign-in form does the limiting.
test('an Android build can reach an office server', () => {
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});

test('system parts stay light on both systems', () => {
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
    _: 'light',
  });
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('an iPad build declares its scene, without which iPadOS 27 ends it at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});
