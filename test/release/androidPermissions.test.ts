import { existsSync, readdirSync } from 'node:fs';

import { getGeneratedPath, readAndroidManifest, readXml } from './support/generatedFiles';
import lockfile from '../../package-lock.json';

function getPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    mergeRule: attributes['tools:node'],
  }));
}

async function readLibraryManifests() {
  const manifestPaths = Object.keys(lockfile.packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(getGeneratedPath(manifestPath)));
  const documents = await Promise.all(manifestPaths.map(readXml));
  return documents.map(({ manifest }) => manifest);
}

function getMergedPermissionNames(manifests) {
  const permissions = manifests.flatMap(getPermissions);
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, mergeRule } of permissions) {
    if (mergeRule === 'remove') names.delete(name);
  }
  return [...names].sort();
}

test.each(['ACCESS_NETWORK_STATE', 'INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
  'the main manifest removes %s',
  async (name) => {
    const permissions = getPermissions(await readAndroidManifest('main'));

    expect(permissions.filter((permission) => permission.name === name)).toEqual([
      { name, mergeRule: 'remove' },
    ]);
  },
);

test('only debug build types override the main manifest', () => {
  const sourceSets = readdirSync(getGeneratedPath('android/app/src')).sort();

  expect(sourceSets).toEqual(['debug', 'debugOptimized', 'main']);
});

test('the app and its npm packages request only camera, storage and vibration', async () => {
  const manifests = [await readAndroidManifest('main'), ...(await readLibraryManifests())];

  expect(getMergedPermissionNames(manifests)).toEqual([
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

describe.each(['debug', 'debugOptimized'])('the %s manifest', (buildType) => {
  test('restores INTERNET for Metro', async () => {
    const permissions = getPermissions(await readAndroidManifest(buildType));

    expect(permissions).toContainEqual({ name: 'INTERNET', mergeRule: 'replace' });
  });

  test('allows cleartext traffic for Metro', async () => {
    const manifest = await readAndroidManifest(buildType);

    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });
});
