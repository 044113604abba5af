import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

test('an Android build has room for the store, and can reach an office server', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { gradleProperties, manifest } = JSON.parse(output)._internal.modResults.android;
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
  expect(manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
});
