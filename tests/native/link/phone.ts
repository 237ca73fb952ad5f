import { installFakeBlePlx } from '../../support/fakeBlePlx';
import { createFakeWebBluetooth } from '../../support/fakeWebBluetooth';
import { watchConnection } from '../../support/linkHarness';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBluetoothTransport } from '@/lib/transports/bluetooth';
import { createWebBluetoothTransport } from '@/lib/transports/webBluetooth';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** For behaviour that only one system has. The other does not list the test. */
export const on = (os) => (Platform.OS === os ? test : () => {});

const connections = [];

/** The library's manager is a singleton, so a link left alive would use the next test's phone. */
export async function cleanUp() {
  for (const connection of connections.splice(0)) void connection.disconnect();
  await BleManager.sharedInstance?.destroy();
  await pass(20_000);
  jest.clearAllTimers();
}

function watch(transport) {
  const link = watchConnection(transport);
  connections.push(link.connection);
  return link;
}

export function withFakeTime() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(cleanUp);
}

/** The whole link on a phone: state machine, transport and library, over the fake native module. */
export function linkOnPhone(options) {
  const phone = installFakeBlePlx(options);
  const link = watch(createBluetoothTransport());
  const tap = ({ id, name } = phone.robot) => link.connection.connect({ id, name, rssi: null });
  return { ...link, system: phone, phone, robot: phone.robot, tap };
}

/** The same in a browser, where a tap is a pick in the chooser. */
export function linkInBrowser(options) {
  const browser = createFakeWebBluetooth(options);
  const link = watch(createWebBluetoothTransport(browser.bluetooth));
  async function tap(robot = browser.robot) {
    browser.choose = () => robot;
    await link.connection.scan({ showAll: true });
    return link.state().status === 'connected' && link.state().deviceId === robot.id;
  }
  return { ...link, system: browser, browser, robot: browser.robot, tap };
}

export const BOTH_RADIOS = [
  ['ble-plx', linkOnPhone],
  ['Web Bluetooth', linkInBrowser],
];

export async function connected(link) {
  expect(await link.tap()).toBe(true);
  await pass();
  return link;
}
