// The other tests prove something only if the fake is as awkward as the real native module.
import { installFakeBlePlx } from '../../support/fakeBlePlx';
import { on, pass, withFakeTime } from './phone';
import { Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import { createFakeRobot } from '../../support/fakeRobot';

withFakeTime();

const isAndroid = Platform.OS === 'android';
const codeOf = (promise) => promise.then(() => 'no error').catch((error) => error.errorCode);
let phone, robot, manager;

beforeEach(async () => {
  robot = createFakeRobot({ module: 'hm10' });
  phone = installFakeBlePlx({ robots: [robot], androidApi: 30 });
  phone.setPermission(true);
  manager = new BleManager();
  await pass();
});

async function scanFor(ms, options) {
  const heard = [];
  await manager.startDeviceScan(null, options, (error) => heard.push(error?.errorCode ?? 'device'));
  await pass(ms);
  await manager.stopDeviceScan();
  return heard;
}

async function serialPort(module = 'hm10') {
  robot.characteristics = createFakeRobot({ module }).characteristics;
  await manager.connectToDevice(robot.id);
  const { service, uuid } = robot.characteristics.find((each) => each.takesLines);
  return (await manager.characteristicsForDevice(robot.id, service)).find((c) => c.uuid === uuid);
}

test('scans are slow on Android and single on iOS unless asked otherwise', async () => {
  expect(await scanFor(1000, null)).toHaveLength(isAndroid ? 0 : 1);
  const eager = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
  expect(await scanFor(1000, eager)).toHaveLength(3);
});

test("a scan's error reaches its listener and not its promise", async () => {
  phone.setRadio(false);
  expect(await scanFor(0)).toEqual([102]);
});

test("starting twice leaks the first scan's listener, and on Android the scan", async () => {
  await manager.startDeviceScan(null, null, () => {});
  const first = manager._scanEventSubscription;
  await scanFor(0);
  expect([phone.listenerCount(), phone.runningScans()]).toEqual([1, isAndroid ? 1 : 0]);
  first.remove();
});

on('android')('Location off gives 601, and a sixth start in 30 s gives 600', async () => {
  phone.locationOn = false;
  expect(await scanFor(0)).toEqual([601]);
  phone.locationOn = true;
  for (let scans = 0; scans < 5; scans++) expect(await scanFor(0)).toEqual([]);
  expect(await scanFor(0)).toEqual([600]);
});

test('denial shows in the state on iOS only', async () => {
  phone.setPermission(false);
  expect(await manager.state()).toBe(isAndroid ? 'PoweredOn' : 'Unauthorized');
});

on('ios')('making the manager prompts, and the state is Unknown until the answer', async () => {
  await manager.destroy();
  phone = installFakeBlePlx();
  phone.holdPrompt();
  expect([await new BleManager().state(), phone.prompts]).toEqual(['Unknown', 1]);
});

test('a drop, our own cancel and a failed connect all give the same event', async () => {
  const errors = [];
  manager.onDeviceDisconnected(robot.id, (error) => errors.push(error));
  await manager.connectToDevice(robot.id);
  robot.drop();
  await manager.connectToDevice(robot.id);
  await manager.cancelDeviceConnection(robot.id);
  robot.fail('connect');
  expect(await codeOf(manager.connectToDevice(robot.id))).toBe(200);
  expect(errors).toEqual([null, null, null]);
  expect(await codeOf(manager.cancelDeviceConnection(robot.id))).toBe(isAndroid ? 205 : 2);
});

test('a connect ends only through its timeout, which Android calls a cancel', async () => {
  robot.inRange = false;
  const code = codeOf(manager.connectToDevice(robot.id, { timeout: 60_000 }));
  await pass(59_999);
  expect(await Promise.race([code, 'pending'])).toBe('pending');
  await pass(1);
  expect(await code).toBe(isAndroid ? 2 : 3);
});

on('android')('an MTU among the connect options hides the real error', async () => {
  robot.fail('connect');
  expect(await codeOf(manager.connectToDevice(robot.id, { requestMTU: 185 }))).toBe(2);
});

test('a genuine HM-10 refuses a write with response, and no write is split', async () => {
  const port = await serialPort();
  expect(await codeOf(port.writeWithResponse(btoa('STOP\n')))).toBe(401);
  await port.writeWithoutResponse(btoa('S,S1,180\nS,S2,180\nS,S3,180\n'));
  expect(robot.lines).toEqual(['S,S1,180', 'S,S2,180']);
});

test('on iOS the first acknowledgement resolves every pending write', async () => {
  const port = await serialPort('nordic');
  robot.hang('write');
  const stuck = codeOf(port.writeWithResponse(btoa('STOP\n')));
  await port.writeWithResponse(btoa('STOP\n'));
  await pass();
  expect(await Promise.race([stuck, 'pending'])).toBe(isAndroid ? 'pending' : 'no error');
});

test('a reply can come before its write resolves, and removing a monitor gives code 2', async () => {
  const port = await serialPort();
  const heard = [];
  const monitor = port.monitor((error, update) =>
    heard.push(error?.errorCode ?? atob(update.value)),
  );
  await pass();
  await port.writeWithoutResponse(btoa('STOP\n'));
  heard.push('resolved');
  monitor.remove();
  await pass();
  expect(heard).toEqual(['OK\r\n', 'resolved', 2]);
});

on('android')('a characteristic used both ways can garble either', async () => {
  const port = await serialPort();
  const heard = [];
  port.monitor((_error, update) => update && heard.push(atob(update.value)));
  await pass();
  for (const direction of ['reply', 'write']) {
    phone.garbleNext = direction;
    await port.writeWithoutResponse(btoa('STOP\n'));
  }
  expect([heard[0], robot.lines[1]]).toEqual(['STOP\n', 'OK\r']);
});

test("a busy controller's buffer keeps 63 bytes", () => {
  const resume = robot.stopReading();
  robot.receive('S,S1,180\n'.repeat(8));
  resume();
  expect(robot.lines).toHaveLength(7);
});
