import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import app from '../apps/mobile/package.json';
import { unattendedExpo } from './support/expo';
import { appFolder } from './support/run';

const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
  cwd: appFolder,
  preferLocal: true,
  env: unattendedExpo,
});
const { ios, android } = JSON.parse(stdout)._internal.modResults;

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function libraryPermissions() {
  const folders = createRequire(path.join(appFolder, 'package.json')).resolve.paths('expo')!;
  return Object.keys(app.dependencies)
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .map((library) => path.join(library, 'android/src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('iOS asks only for the camera, photos and (before iOS 17) the calendar, and says why', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsUsageDescription: expect.stringContaining('only to add a time'),
    NSCameraUsageDescription: expect.stringContaining('things that you give away'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your listings'),
  });
  expect(Object.keys(ios.entitlements)).toEqual(['aps-environment']);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks only for what the app uses', () => {
  const permissions = new Set(libraryPermissions());
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('neither platform allows plain HTTP across the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  const [application] = android.manifest.manifest.application;
  expect(application.$['android:usesCleartextTraffic']).not.toBe('true');
});
