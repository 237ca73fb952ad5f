import {
  happen,
  isKeptAwake,
  launch,
  on,
  pullDownShade,
  setAppState,
  storedFile,
  wait,
} from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  connect,
  control,
  dragAlong,
  openFrame,
  openFrameMenu,
  openSheet,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
} from './student';

const rover = () => project([motor('S1'), motor('M1')], [[5000, { S1: 180, M1: 60 }]]);

async function driving() {
  const robot = await openWithRobot(rover());
  await press('play');
  await wait(100);
  expect([...robot.turning]).toEqual(['M1']);
  robot.lines.length = 0;
  return robot;
}

async function expectStopped(robot) {
  await wait(500);
  expect(robot.lines).toEqual(['STOP', 'D,M1,0', 'STOP']);
}

describe('Emergency stop', () => {
  async function expectOneTapStops(robot) {
    await press('emergency-stop');
    expect(robot.lines.splice(0)).toEqual(['STOP']);
  }

  test('works on every screen', async () => {
    const robot = await connect(await launch({ projects: [rover()] }));
    await expectOneTapStops(robot);
    const { back } = en.common;
    const tour = [
      [en.settings.title],
      [en.help.ports.title],
      [back, back, 'project-card'],
      ['connect'],
    ];
    for (const way of tour) {
      await press(...way);
      await expectOneTapStops(robot);
    }
  });

  test('is the only control of the bar that works above a sheet', async () => {
    const robot = await connect(await launch({ projects: [rover()] }));
    async function visit(sheets, otherControls) {
      for (const way of sheets) {
        await press(...way);
        for (const name of otherControls) expect(control(name)).toBeDisabled();
        await expectOneTapStops(robot);
        expect(openSheet()).toBeDefined();
        await press(en.common.close);
      }
      for (const name of otherControls) expect(control(name)).toBeEnabled();
    }

    const menu = say(en.projects.menu, { name: 'Arm' });
    await visit(
      [[en.projects.new], [menu], [menu, en.projects.rename], [menu, en.common.delete]],
      [en.settings.title, 'connection-badge'],
    );
    await press('project-card', 'add-frame', 'add-frame', 'undo');
    await visit(
      [['add-motor'], ['frame-card'], [say(en.frame.menu, { number: 1 })]],
      [en.common.back, 'undo', 'redo', 'connection-badge'],
    );
  });
});

test.each([
  ['Stop', () => press('stop')],
  ['Emergency stop', () => press('emergency-stop')],
  ['leaving the project', () => press(en.common.back)],
  ['an edit', () => press('add-frame')],
  ['taking hold of the playhead', () => dragAlong('scrub', [50, 80])],
  ['Disconnect', () => press('connect', en.connect.disconnect)],
])('%s ends playback', async (_name, act) => {
  const robot = await driving();
  await act();
  await expectStopped(robot);
});

test('Loop leaves playback running, and takes effect at once', async () => {
  const robot = await openWithRobot(project([motor('M1')], [[200, { M1: 60 }]]));
  await press('play', 'loop');
  await wait(500);
  expect(robot.lines).toEqual(['D,M1,60', 'D,M1,60', 'D,M1,60']);

  await press('loop');
  await wait(500);
  expect(robot.lines.slice(3)).toEqual(['D,M1,0', 'STOP']);
});

test('a sheet that only looks at a frame leaves playback running', async () => {
  const robot = await driving();
  await openFrame(1);
  await press(en.common.cancel);
  await openFrameMenu(1);
  await press(en.common.close);
  expect(robot.lines).not.toContain('STOP');
  sees(en.nextStep.playing);
});

test.each(['inactive', 'background'])('going %s stops and saves with no timer', async (state) => {
  const robot = await driving();
  const storedLoop = () => storedFile('projects/project-1.json').project.loop;
  await press('loop');
  expect(storedLoop()).toBe(false);

  await setAppState(state);
  expect(robot.lines[0]).toBe('STOP');
  expect(storedLoop()).toBe(true);

  await setAppState('active');
  await expectStopped(robot);
});

test('a STOP that is rejected as the app leaves the foreground needs no timer', async () => {
  const robot = await driving();
  robot.fail('write', 3);
  await setAppState('background');
  expect([...robot.turning]).toEqual([]);
});

on('android')('the notification shade stops the robot', async () => {
  const robot = await driving();
  await pullDownShade();
  await expectStopped(robot);
});

test.each([
  ['once the robot has stopped', (release) => happen(release), []],
  ['even if STOP never gets out', () => wait(1500), ['M1']],
])('a fatal error ends the app %s', async (_name, letPass, turningAtDeath) => {
  const deaths = [];
  ErrorUtils.setGlobalHandler(() => deaths.push([...robot.turning]));
  const robot = await driving();
  const release = robot.hang('write');
  await wait(50);

  await happen(() => ErrorUtils.getGlobalHandler()(new Error('Fatal'), true));
  expect(deaths).toEqual([]);
  await letPass(release);
  expect(deaths).toEqual([turningAtDeath]);
});

test('a link lost with a wheel turning says to switch the robot off', async () => {
  const robot = await driving();
  robot.inRange = false;
  await happen(() => robot.drop());
  await wait(15_000);
  sees(en.alert.switchOff.title);
  sees('Robot disconnected');

  await press(en.common.dismiss);
  seesNo(en.alert.switchOff.title);
});

test('the screen stays awake only while a timeline plays', async () => {
  await openWithRobot(project([motor('S1')], [[300, { S1: 120 }]]));
  expect(isKeptAwake()).toBe(false);
  await press('play');
  expect(isKeptAwake()).toBe(true);
  await wait(500);
  expect(isKeptAwake()).toBe(false);
});
