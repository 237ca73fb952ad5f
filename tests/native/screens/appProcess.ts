// Starts and kills the app. Each start loads src/ afresh, so only the disk carries anything over.
import { act, cleanupAsync, getMockContext, renderRouter } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { disk } from '../../support/fakeFileSystem';

/** These are loaded once: they are slow to load, and React and the native fakes must stay single. */
const LIBRARIES = [
  'es-toolkit',
  'expo-constants',
  'expo-document-picker',
  'expo-font',
  'expo-keep-awake',
  'expo-localization',
  'expo-router',
  'expo-sharing',
  'expo-status-bar',
  'react',
  'react-native',
  'react-native-ble-plx',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'zod',
];

const BLUETOOTH_EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

function loadOnce(name) {
  const library = require(name);
  jest.doMock(name, () => library);
}

LIBRARIES.forEach(loadOnce);

// A phone has no Buffer. Seeing one, this library would take Expo's TextDecoder for Node's.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
loadOnce('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

/** Lets time pass, and the screen catch up with it. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function startApp() {
  const routes = {};
  jest.isolateModules(() => {
    const files = getMockContext('src/app');
    for (const file of files.keys()) routes[file.replace(/^\.\/|\.tsx$/g, '')] = files(file);
  });
  renderRouter(routes);
  await wait();
}

/** Like a force-quit, it gives the app no chance to save: what unmounting writes is thrown away. */
export async function killApp() {
  const files = Object.fromEntries(disk.files);
  await cleanupAsync();
  // A dead process hears no more from Bluetooth, and its manager goes with it.
  for (const event of BLUETOOTH_EVENTS) DeviceEventEmitter.removeAllListeners(event);
  BleManager.sharedInstance = null;
  await wait();
  // Clearing the timers also winds the date back.
  const today = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(today);
  disk.reset(files);
}
