// The tablet that the app runs on. Import this first: it puts the fake Bluetooth module in place.
import { installFakeBlePlx } from '../../support/fakeBlePlx';
import { killApp, startApp, wait } from './appProcess';
import { act } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import keepAwakeModule from '../../../node_modules/expo-keep-awake/src/ExpoKeepAwake';
import { disk } from '../../support/fakeFileSystem';
import { storedFiles } from '../../support/storedFiles';

export { disk, wait };

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

/** For behaviour that only one system has. The other does not list the test. */
export const on = (os) => (Platform.OS === os ? test : () => {});

const appStateListeners = new Set();
const wakeLocks = new Set();
let languages = [];

AppState.addEventListener = (type, listener) => {
  const entry = { type, listener };
  appStateListeners.add(entry);
  return { remove: () => appStateListeners.delete(entry) };
};
Object.assign(keepAwakeModule, {
  activate: async (tag) => void wakeLocks.add(tag),
  deactivate: async (tag) => void wakeLocks.delete(tag),
});
for (const name of ['getLocales', 'useLocales']) {
  Object.defineProperty(require('expo-localization'), name, {
    value: () =>
      languages.map((languageTag) => ({
        languageTag,
        regionCode: /[A-Z]{2}$/.exec(languageTag)?.[0] ?? null,
      })),
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T09:00:00Z') });
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockClear();
});

afterEach(async () => {
  await killApp();
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

/** Installs the app with these projects and settings, opens it, and returns the fake Bluetooth. */
export async function launch({
  projects = [],
  settings = undefined,
  files = projects.length || settings ? storedFiles(projects, settings) : {},
  systemLanguages = ['en-GB'],
  size = TABLET,
  ...bluetooth
} = {}) {
  disk.reset(files);
  setSystemLanguages(systemLanguages);
  const shape = { scale: 2, fontScale: 1, ...size };
  Dimensions.set({ window: shape, screen: shape });
  const phone = installFakeBlePlx(bluetooth);
  await startApp();
  return phone;
}

export async function forceQuitAndReopen() {
  await killApp();
  await startApp();
}

/** Runs no timer, since those freeze when the app leaves the foreground. */
async function tellApp(event: 'change' | 'blur', state?: string) {
  await act(async () => {
    for (const { type, listener } of appStateListeners) if (type === event) listener(state);
  });
}

export const setAppState = (state: 'active' | 'inactive' | 'background') =>
  tellApp('change', state);

/** Android's notification shade takes the focus, and leaves the app active. */
export const pullDownShade = () => tellApp('blur');

export const pressAndroidBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function setSystemLanguages(tags: string[]) {
  languages = tags;
}

export const isKeptAwake = () => wakeLocks.size > 0;

export const storedFile = (path) => JSON.parse(disk.files.get(path));

/** Something happens outside the app, and the screen catches up with it. */
export async function happen(event: () => unknown) {
  await act(async () => void event());
  await wait();
}
