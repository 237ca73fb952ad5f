// Fails unless the generated native config asks for Bluetooth, and for nothing else.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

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

const release = generatedConfig('release');
assert.deepEqual(androidPermissions(release), BLUETOOTH);
assert.deepEqual(androidPermissions(generatedConfig('development')), [...BLUETOOTH, 'INTERNET']);

const { infoPlist } = release._internal.modResults.ios;
assert.deepEqual(
  Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  // The second is the development client's, and Xcode strips it from a release build.
  ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
);
assert.equal(infoPlist.UIBackgroundModes?.length ?? 0, 0);

const promptIn = (language: string) =>
  JSON.parse(readFileSync(release.locales[language], 'utf8')).ios.NSBluetoothAlwaysUsageDescription;
assert.equal(infoPlist.NSBluetoothAlwaysUsageDescription, promptIn('en'));
assert.match(promptIn('zh-Hant'), /藍牙/);
assert.match(promptIn('zh-Hans'), /蓝牙/);

console.log('The generated config asks for Bluetooth only.');
