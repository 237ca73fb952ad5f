import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFakeRobot } from '../../../tests/support/fakeRobot';
import { createFakeWebBluetooth } from '../../../tests/support/fakeWebBluetooth';
import { watchConnection } from '../../../tests/support/linkHarness';
import { createWebBluetoothTransport } from './webBluetooth';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function linkInBrowser(robots?) {
  const browser = createFakeWebBluetooth({ robots });
  const link = watchConnection(createWebBluetoothTransport(browser.bluetooth));
  const find = (showAll = false) => link.connection.scan({ showAll });
  /** The chooser stays open until the result is called with a pick. */
  function holdChooser() {
    let pick;
    const picked = new Promise((resolve) => (pick = resolve));
    browser.choose = () => picked;
    return pick;
  }
  return { ...link, browser, find, holdChooser };
}

test('the chooser opens with no timer in between, and its pick is connected', async () => {
  const link = linkInBrowser();
  await link.find();
  expect(link.statuses()).toEqual(['idle', 'scanning', 'connecting', 'connected']);
  expect(link.state()).toMatchObject({ devices: [], scanSecondsLeft: 0 });
});

test('the chooser lists the kit, or on request everything', async () => {
  const link = linkInBrowser([createFakeRobot({ id: 'other', name: 'HMSoft' })]);
  await link.find();
  expect(link.state().status).toBe('idle');
  await link.find(true);
  expect(link.state()).toMatchObject({ status: 'connected', deviceName: 'HMSoft' });
});

test('the chooser may stay open, and closing it is no problem', async () => {
  const link = linkInBrowser();
  const pick = link.holdChooser();
  const done = link.find();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(link.state().status).toBe('scanning');
  pick(null);
  await done;
  expect([link.state().status, link.problems(), link.errors]).toEqual(['idle', [], []]);
});

test.each([
  ['a cancel', (connection) => connection.cancel(), 'idle'],
  ['the practice robot', (connection) => connection.connectPractice(), 'connected'],
])('a pick that comes after %s is ignored', async (_case, overtake, status) => {
  const link = linkInBrowser();
  const pick = link.holdChooser();
  const done = link.find();
  await vi.advanceTimersByTimeAsync(0);
  await overtake(link.connection);
  await done;
  pick(link.browser.robot);
  await vi.advanceTimersByTimeAsync(0);
  expect([link.state().status, link.browser.robot.connectAttempts]).toEqual([status, 0]);
});

test("the last robot's slow goodbye does not end the next chooser", async () => {
  const link = linkInBrowser();
  await link.find();
  link.browser.robot.replyDelayMs = 200;
  void link.connection.disconnect();
  const pick = link.holdChooser();
  void link.find();
  await vi.advanceTimersByTimeAsync(2000);
  pick(link.browser.robot);
  await vi.advanceTimersByTimeAsync(1000);
  expect(link.state().status).toBe('connected');
});

test('a reconnect needs no chooser', async () => {
  const link = linkInBrowser();
  await link.find();
  link.browser.robot.drop();
  await vi.advanceTimersByTimeAsync(0);
  expect([link.browser.robot.connectAttempts, link.browser.choosersOpened]).toEqual([2, 1]);
});

test.each([
  ['blocked', (browser) => (browser.blocked = true), 0],
  ['permissionDenied', (browser) => browser.setPermission(false), 0],
  ['scanFailed', (browser) => (browser.choose = () => Promise.reject(new Error('crash'))), 1],
])('%s is told apart', async (problem, cause, errorsLogged) => {
  const link = linkInBrowser();
  cause(link.browser);
  await link.find();
  expect([link.problems(), link.errors.length]).toEqual([[problem], errorsLogged]);
});

test('a page served over plain HTTP says that Bluetooth needs HTTPS', async () => {
  const link = watchConnection(createWebBluetoothTransport(undefined, { isSecureContext: false }));
  await link.connection.scan({ showAll: false });
  expect(link.problems()).toEqual(['needsHttps']);
});

test('a browser without Bluetooth says so, and still has the practice robot', async () => {
  const link = watchConnection(createWebBluetoothTransport(undefined));
  await link.connection.scan({ showAll: false });
  expect(link.state()).toMatchObject({ status: 'idle', problem: 'noBluetooth' });
  expect(await link.connection.connectPractice()).toBe(true);
  expect(link.state()).toMatchObject({ practice: true, problem: null });
});
