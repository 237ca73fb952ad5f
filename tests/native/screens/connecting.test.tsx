import { happen, launch, on, setAppState, storedFile, wait } from './device';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { en } from '@/i18n/strings';
import { createFakeRobot } from '../../support/fakeRobot';
import { motor, project } from '../../support/projects';
import {
  connect,
  control,
  labelsOf,
  openProject,
  press,
  say,
  sees,
  seesNo,
  status,
  statusFor,
  textOf,
} from './student';

const sweep = () => project([motor('S1')], [[10_000, { S1: 180 }]]);
const robotWith = (end, fields) => createFakeRobot({ id: `C4:BE:84:00:${end}`, ...fields });
const rowIds = () => labelsOf('device-row').map((label) => label.split(', ')[1]);

async function storedDeviceId() {
  await wait(300);
  return storedFile('settings.json').settings.lastDeviceId;
}

test('connecting returns to the editor, names the robot and enables Play', async () => {
  const phone = await openProject(sweep());
  expect(control('play')).toBeDisabled();
  sees(en.nextStep.needsRobot);
  expect(phone.prompts).toBe(0);

  await connect(phone);
  expect(control('play')).toBeEnabled();
  expect(status()).toContain('E3-Robot · 1A2B');
  await press('connect');
  sees(say(en.connect.firmware, { version: '1.2' }));
});

test('a permission dialog, which reads as leaving the app, does not cancel the search', async () => {
  const phone = await launch();
  const answer = phone.holdPrompt();
  await press('connection-badge');
  expect(phone.prompts).toBe(1);

  await setAppState('inactive');
  await setAppState('background');
  await happen(answer);
  await setAppState('active');
  await press('device-row');
  expect(status()).toContain(en.status.connected);
});

test('a denied permission is checked again on return from the settings', async () => {
  const phone = await launch();
  phone.setPermission(false);
  await press('connection-badge');
  await setAppState('background');
  await setAppState('active');
  expect(status()).toBe(statusFor('unauthorized'));

  await setAppState('background');
  await happen(() => phone.setPermission(true));
  await setAppState('active');
  seesNo(en.problem.permissionDenied.title);
  await press('find-robot');
  expect(rowIds()).toEqual(['1A2B']);
});

test('a radio that is off is named, until it is switched on', async () => {
  const phone = await launch();
  phone.radioOn = false;
  await press('connection-badge');
  sees('Turn on Bluetooth');
  expect(status()).toBe(statusFor('off'));

  await happen(() => phone.setRadio(true));
  seesNo('Turn on Bluetooth');
  expect(status()).toBe(statusFor('idle'));
});

on('android')('before Android 12, Location that is off leads to its own settings', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  const phone = await launch({ androidApi: 30 });
  phone.locationOn = false;
  await press('connection-badge', en.connect.openSettings);
  sees(en.problem.locationOff.title);
  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');

  phone.locationOn = true;
  await setAppState('active');
  await wait(2000);
  seesNo(en.problem.locationOff.title);
});

test('a search counts down from 10 s, and Show all devices finds a kit of another name', async () => {
  await launch({ robots: [robotWith('00:01', { name: 'HMSoft' })] });
  await press('connection-badge');
  sees(say(en.connect.searching, { seconds: 10 }));
  await wait(9000);
  sees(say(en.connect.searching, { seconds: 1 }));
  await wait(1000);
  sees(en.problem.nothingFound.title);

  await press(en.connect.showAll);
  expect(rowIds()).toEqual(['0001']);
  seesNo(en.problem.nothingFound.title);
});

test('rows keep their order as signals change, and mark the robot used last', async () => {
  const robots = [
    robotWith('00:01', { rssi: -40, inRange: false }),
    robotWith('00:02', { rssi: -60 }),
    robotWith('00:03', { rssi: -90 }),
  ];
  await launch({ robots, settings: { lastDeviceId: robots[2].id } });
  await press('connection-badge');
  robots[0].inRange = true;
  robots[2].rssi = -45;
  await wait(3000);

  const signal = (bars) => say(en.connect.signal, { bars, most: 5 });
  expect(labelsOf('device-row')).toEqual([
    `E3-Robot, 0002, ${signal(4)}`,
    `E3-Robot, 0003, ${en.connect.usedLast}, ${signal(5)}`,
    `E3-Robot, 0001, ${signal(5)}`,
  ]);
});

test('leaving the Connect screen ends its search', async () => {
  const phone = await launch();
  await press('connection-badge');
  expect(phone.runningScans()).toBe(1);
  await press(en.common.back);
  expect(phone.runningScans()).toBe(0);
  expect(status()).toBe(statusFor('idle'));
});

test('Reset connection disconnects and forgets the robot', async () => {
  const robot = await connect(await launch());
  expect(await storedDeviceId()).toBe(robot.id);

  await press('connection-badge', en.connect.reset);
  expect(await storedDeviceId()).toBeNull();
  expect(robot.isConnected()).toBe(false);
  expect(status()).toBe(statusFor('idle'));
});

test('Messages shows the lines each way, newest first, and keeps up', async () => {
  await connect(await launch());
  await press('connection-badge');
  expect(screen.queryByTestId('messages')).toBeNull();

  const lines = () => textOf('messages').split('\n');
  await press(en.messages.title);
  expect(lines().slice(-4)).toEqual(['← OK', '→ STOP', '← OK,E301,1.2', '→ HELLO']);
  await press('emergency-stop');
  await wait(500);
  expect(lines()).toHaveLength(12);
});

test('a refusal names the motor, each time that it is tried', async () => {
  const gripper = project([motor('S5', { label: 'Gripper' })], [[500, { S5: 180 }]]);
  const robot = await connect(await openProject(gripper));
  const { answer } = robot;
  robot.answer = (line) => (line.includes('S5') ? 'ERR,PORT' : answer(line));
  for (let tries = 0; tries < 2; tries++) {
    await press('play');
    await wait(2000);
    sees('The robot will not move Gripper (S5)');
    await press(en.common.dismiss);
    seesNo('The robot will not move Gripper (S5)');
  }
});

describe('the practice robot', () => {
  test('is one tap away, needs no Bluetooth and is not remembered', async () => {
    const phone = await openProject(sweep(), { settings: { lastDeviceId: 'a-real-robot' } });
    await press('practice-robot', 'play');
    sees(en.nextStep.playingPractice);
    expect(status()).toContain(en.practice.name);
    expect(phone.managersMade).toBe(0);
    expect(await storedDeviceId()).toBe('a-real-robot');
  });

  test('ends playback with "check the battery" when it stops answering', async () => {
    await openProject(sweep());
    await press('practice-robot', 'connect', en.practice.silent, en.common.back, 'play');
    await wait(3500);
    sees(en.alert.checkBattery.text);
    seesNo(en.nextStep.playingPractice);
  });

  test('takes its warnings down once it answers again', async () => {
    await openProject(project([motor('M1')], [[10_000, { M1: 60 }]]));
    await press('practice-robot', 'connect', en.practice.silent, en.common.back, 'play');
    await wait(5000);
    sees(en.alert.switchOff.title);

    await press('connect', en.practice.silent, en.common.back, 'play');
    await wait(100);
    seesNo(en.alert.switchOff.title);
    seesNo(en.alert.checkBattery.text);
  });

  test('is what "Try again" goes back to after losing it', async () => {
    const phone = await openProject(sweep());
    await press('practice-robot', 'connect', en.practice.silent, en.practice.drop);
    await wait(5000);
    await press(en.connect.tryAgain);
    expect(status()).toContain(en.practice.name);
    expect(phone.managersMade).toBe(0);
  });

  test('drops its link on command', async () => {
    await openProject(sweep());
    await press('practice-robot', 'play', 'connect', en.practice.drop);
    sees('Robot disconnected');
  });
});
