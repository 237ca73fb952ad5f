import { connected, linkOnPhone, on, pass, withFakeTime } from './phone';
import { NativeModules } from 'react-native';
import { ConnectionPriority } from 'react-native-ble-plx';

withFakeTime();

async function startScan({ connection }) {
  void connection.scan({ showAll: false });
  await pass();
}

async function comeBack({ connection }) {
  connection.recheck();
  await pass();
}

describe('permission', () => {
  test('nothing prompts before the student looks for a real robot', async () => {
    const link = linkOnPhone();
    await comeBack(link);
    await link.connection.connectPractice();
    link.practice.drop();
    await pass();
    await link.connection.reset();
    expect([link.phone.prompts, link.phone.managersMade]).toEqual([0, 0]);

    await startScan(link);
    await startScan(link);
    expect([link.phone.prompts, link.phone.managersMade]).toEqual([1, 1]);
  });

  test('denied, then granted in the system settings', async () => {
    const link = linkOnPhone();
    link.phone.setPermission(false);
    await startScan(link);
    const { prompts } = link.phone;
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'unauthorized', problem: 'permissionDenied' });

    link.phone.setPermission(true);
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'idle', problem: null });
    expect(link.phone.prompts).toBe(prompts);
  });

  test('once granted, a radio that is off is the next thing said', async () => {
    const link = linkOnPhone();
    link.phone.setPermission(false);
    await link.tap();
    link.phone.setRadio(false);
    link.phone.setPermission(true);
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'off', problem: 'radioOff' });
  });

  test('the scan waits for a prompt that stays up, and then gets its full 10 s', async () => {
    const link = linkOnPhone();
    const answer = link.phone.holdPrompt();
    await startScan(link);
    await pass(30_000);
    await comeBack(link);
    answer();
    await pass(9000);
    expect(link.state()).toMatchObject({ status: 'scanning', scanSecondsLeft: 1, problem: null });
  });

  test('a cancel during the prompt means that no scan follows', async () => {
    const link = linkOnPhone();
    const answer = link.phone.holdPrompt();
    await startScan(link);
    link.connection.cancel();
    answer();
    await pass();
    expect([link.state().status, link.phone.runningScans()]).toEqual(['idle', 0]);
  });

  test('a prompt that is never answered does not leave the status stuck', async () => {
    const link = linkOnPhone();
    link.phone.holdPrompt();
    const result = link.tap();
    await pass(130_000);
    expect([await result, link.state().status]).toEqual([false, 'idle']);
  });

  for (const [androidApi, names] of [
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    [30, ['ACCESS_FINE_LOCATION']],
  ]) {
    on('android')(`API ${androidApi} asks for ${names}`, async () => {
      const link = linkOnPhone({ androidApi });
      await startScan(link);
      expect(link.phone.permissionsAsked).toEqual(names.map((n) => `android.permission.${n}`));
    });
  }
});

describe('the radio', () => {
  test('off is said, stays the status once dismissed, and clears when switched on', async () => {
    const link = linkOnPhone();
    link.phone.setRadio(false);
    await startScan(link);
    expect(link.state()).toMatchObject({ status: 'off', problem: 'radioOff' });
    link.connection.dismiss('radioOff');
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'off', problem: null });

    link.phone.setRadio(true);
    await pass();
    expect(link.state().status).toBe('idle');
  });

  test('a radio that is still starting is waited for', async () => {
    const link = linkOnPhone();
    await connected(link);
    await link.connection.disconnect();
    link.phone.setRadio(true, { settleMs: 2000 });
    const result = link.tap();
    await pass(2000);
    expect([await result, link.problems()]).toEqual([true, []]);
  });

  test.each(['scanning', 'connecting', 'connected'])('going off while %s', async (status) => {
    const link = linkOnPhone();
    if (status === 'connecting') link.robot.hang('discover');
    void (status === 'scanning' ? startScan(link) : link.tap());
    await pass(100);
    expect(link.state().status).toBe(status);
    link.phone.setRadio(false, { settleMs: 1000 });
    await pass(60_000);
    expect([link.state().status, link.problems()]).toEqual(['off', ['radioOff']]);
  });

  test('a failure to read its state is reported and logged', async () => {
    const link = linkOnPhone();
    await connected(link);
    await link.connection.disconnect();
    NativeModules.BlePlx.state = () => Promise.reject(new Error('no answer'));
    await startScan(link);
    expect([link.state().problem, link.errors.length]).toEqual(['scanFailed', 1]);
  });

  test('a device without Bluetooth LE says so', async () => {
    const link = linkOnPhone();
    link.phone.supported = false;
    await startScan(link);
    expect(link.state()).toMatchObject({ status: 'idle', problem: 'noBluetooth' });
  });

  test('the practice robot needs neither permission nor radio, and is not remembered', async () => {
    const link = linkOnPhone();
    await startScan(link);
    expect(await link.connection.connectPractice()).toBe(true);
    link.phone.setRadio(false);
    link.phone.setPermission(false);
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'connected', practice: true, problem: null });
    expect([link.remembered, link.phone.runningScans()]).toEqual([[], 0]);
  });

  on('android')('Location off on Android 11 is said until it is switched on', async () => {
    const link = linkOnPhone({ androidApi: 30 });
    link.phone.locationOn = false;
    await startScan(link);
    link.connection.recheck();
    await comeBack(link);
    expect(link.state()).toMatchObject({ status: 'idle', problem: 'locationOff' });

    link.phone.locationOn = true;
    await comeBack(link);
    expect([link.state().problem, link.phone.runningScans()]).toEqual([null, 0]);
  });
});

describe("the library's quirks", () => {
  test('high priority is asked for, and a refusal does not matter', async () => {
    const link = await connected(linkOnPhone());
    expect(link.phone.priority).toBe(ConnectionPriority.High);
    await link.connection.disconnect();
    link.phone.refusesPriority = true;
    await connected(link);
  });

  test('a cancel at any moment of connecting leaves the robot free', async () => {
    const link = linkOnPhone();
    for (let turns = 0; turns < 60; turns++) {
      void link.tap();
      for (let turn = 0; turn < turns; turn++) await null;
      await link.connection.disconnect();
      await pass();
      expect([turns, link.robot.isConnected()]).toEqual([turns, false]);
    }
  });

  for (const direction of ['write', 'reply']) {
    on('android')(`STOP gets through although a ${direction} is garbled`, async () => {
      const link = await connected(linkOnPhone());
      link.turnWheel();
      await pass();
      link.phone.garbleNext = direction;
      const delivered = link.connection.channel().stop();
      await pass(1000);
      expect([await delivered, link.robot.turning.size]).toEqual([true, 0]);
    });
  }
});
