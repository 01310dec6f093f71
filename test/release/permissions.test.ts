import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { expo as appConfig } from '../../app.json';
import { dependencies } from '../../package.json';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

it('asks Android only for the permissions that the app uses', () => {
  const entries = nativeConfig.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...readLibraryPermissions(),
  ]);
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach((entry) => permissions.delete(entry['android:name']));

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    // The image picker needs both storage permissions on old Android versions.
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('asks iOS only for the camera and photos, in both languages', () => {
  const expectedKeys = [
    'NSCameraUsageDescription',
    // The share sheet's Save Image action runs with the app's permissions.
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(expectedKeys);
  expect(Object.keys(appConfig.locales.da.ios).sort()).toEqual(expectedKeys);
});
