// Fails unless the generated native config asks for Bluetooth and nothing else, and can launch.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { version as reanimated } from 'react-native-reanimated/package.json';
import { dependencies } from '../package.json';

const BLUETOOTH = [
  'ACCESS_COARSE_LOCATION up to API 30',
  'ACCESS_FINE_LOCATION up to API 30',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN neverForLocation',
];

function generatedConfig(variant: string) {
  const env = { ...process.env, APP_VARIANT: variant };
  return JSON.parse(execSync('npx expo config --type introspect --json', { env }).toString());
}

function androidPermissions(config): string[] {
  const { manifest } = config._internal.modResults.android.manifest;
  return [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [
      $['android:name'].replace('android.permission.', ''),
      $['android:usesPermissionFlags'],
      $['android:maxSdkVersion'] && `up to API ${$['android:maxSdkVersion']}`,
    ])
    .map((words) => words.filter(Boolean).join(' '))
    .sort();
}

/** Gradle adds what the libraries' own manifests ask for, unless the app's manifest names it. */
function addedByLibraries(config): string[] {
  const named = JSON.stringify(config._internal.modResults.android.manifest);
  return Object.keys(dependencies)
    .map((library) => `node_modules/${library}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*:name=("[^"]+")/g),
    ])
    .map(([, permission]) => permission)
    .filter((permission) => !named.includes(permission));
}

const release = generatedConfig('release');
assert.deepEqual(androidPermissions(release), BLUETOOTH);
assert.deepEqual(androidPermissions(generatedConfig('development')), [...BLUETOOTH, 'INTERNET']);
assert.deepEqual(addedByLibraries(release), []);

const { infoPlist, entitlements } = release._internal.modResults.ios;
assert.deepEqual(
  Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  // The second is the development client's, and Xcode strips it from a release build.
  ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
);
assert.equal(infoPlist.UIBackgroundModes?.length ?? 0, 0);
assert.deepEqual(entitlements, {});

// Built with Xcode 27, an app without scenes stops at launch. Two at once would share one storage.
const scenes = infoPlist.UIApplicationSceneManifest;
assert.equal(scenes?.UISceneConfigurations.UIWindowSceneSessionRoleApplication.length, 1);
assert.equal(scenes.UIApplicationSupportsMultipleScenes, false);

// Before 4.5.3, Reanimated drops settled values when the app is paused.
assert.ok(reanimated.localeCompare('4.5.3', 'en', { numeric: true }) >= 0);

const promptIn = (language: string) =>
  JSON.parse(readFileSync(release.locales[language], 'utf8')).ios.NSBluetoothAlwaysUsageDescription;
assert.equal(infoPlist.NSBluetoothAlwaysUsageDescription, promptIn('en'));
assert.match(promptIn('zh-Hant'), /藍牙/);
assert.match(promptIn('zh-Hans'), /蓝牙/);

console.log('The generated config asks for Bluetooth only, and uses iOS scenes.');
