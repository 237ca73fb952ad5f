import { disk, happen, launch, setAppState, storedFile, wait } from './device';
import { create } from 'zustand';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  connect,
  control,
  frameSeconds,
  openProject,
  openWithRobot,
  press,
  sees,
  seesNo,
} from './student';

jest.unmock('@/lib/crash/crashReporter');

// Any control can be made to fail as it is drawn.
const mockUseFault = create(() => ({ isBroken: (_props) => false }));
jest.mock('@/components/ui/buttons/Touch', () => {
  const actual = jest.requireActual('@/components/ui/buttons/Touch');
  return {
    ...actual,
    Touch(props) {
      'use no memo';
      if (mockUseFault(({ isBroken }) => isBroken(props))) throw new Error('A broken control');
      return <actual.Touch {...props} />;
    },
  };
});

const named = (name) => (props) => [props.testID, props.label].includes(name);

async function breakControls(isBroken) {
  // React logs what an error boundary catches.
  console.error.mockImplementation(() => {});
  await happen(() => mockUseFault.setState({ isBroken }));
  expect(console.error).toHaveBeenCalled();
  console.error.mockClear();
}

const mendControls = () => happen(() => mockUseFault.setState(mockUseFault.getInitialState()));
afterEach(mendControls);

const rover = () => project([motor('M1')], [[5000, { M1: 60 }]]);
const crashLog = () => disk.files.get('crash-log.jsonl') ?? '';

async function drivingWithAnUnsavedEdit() {
  const robot = await openWithRobot(rover());
  await press('add-frame', 'play');
  expect([...robot.turning]).toEqual(['M1']);
  expect(storedFile('projects/project-1.json').frames).toHaveLength(1);
  return robot;
}

function expectStoppedAndSaved(robot) {
  expect(robot.lines).toContain('STOP');
  expect(storedFile('projects/project-1.json').frames).toHaveLength(2);
}

async function throwUncaught(message) {
  await happen(() => ErrorUtils.getGlobalHandler()(new Error(message), true));
}

const systemHandler = jest.fn();
beforeEach(() => ErrorUtils.setGlobalHandler(systemHandler.mockClear()));

async function expectWorkingStop(robot) {
  await wait(2000);
  robot.lines.length = 0;
  await press('emergency-stop');
  expect(robot.lines).toContain('STOP');
}

test.each([
  ['the editor', named('add-frame')],
  ['the top bar', named('connection-badge')],
  ['Emergency stop itself', named('emergency-stop')],
  ['every control', () => true],
])('if %s fails during play, the robot stops and the work is kept', async (_, isBroken) => {
  const robot = await drivingWithAnUnsavedEdit();
  await breakControls(isBroken);
  sees(en.crash.title);
  expectStoppedAndSaved(robot);
  expect(crashLog()).toContain('A broken control');
  await expectWorkingStop(robot);

  await mendControls();
  await press(en.projects.backToList, 'project-card', 'play');
  expect(frameSeconds()).toEqual([5, 5]);
  expect([...robot.turning]).toEqual(['M1']);
  await setAppState('background');
  expect([...robot.turning]).toEqual([]);
});

test('if the list fails, it can be drawn again', async () => {
  const robot = await connect(await launch({ projects: [rover()] }));
  await breakControls(named('project-card'));
  sees(en.crash.title);
  await expectWorkingStop(robot);

  await mendControls();
  await press(en.projects.backToList);
  expect(control('project-card')).toBeEnabled();
});

test.each([
  ['the editor', ['project-card'], 'add-frame'],
  ['a sheet of the editor', ['project-card', 'add-motor'], en.common.save],
  ['a sheet of the list', [en.projects.new], en.common.cancel],
  ['Settings', [en.settings.title], en.privacy.title],
  ['Connect', ['connection-badge'], en.connect.disconnect],
])('if %s stays broken, there is still a way back to the list', async (_, way, name) => {
  const robot = await connect(await launch({ projects: [rover()] }));
  await press(...way);
  await breakControls(named(name));
  sees(en.crash.title);
  await expectWorkingStop(robot);

  await press(en.projects.backToList);
  seesNo(en.crash.title);
  expect(control('project-card')).toBeEnabled();
  expect(control(en.settings.title)).toBeEnabled();
});

test('an edit that a full disk refused outlasts the error screen', async () => {
  await openProject(rover());
  disk.full = true;
  await press('add-frame');
  await breakControls(named('connection-badge'));
  await mendControls();
  await press(en.projects.backToList, 'project-card');
  expect(frameSeconds()).toEqual([5, 5]);
});

test('an uncaught error stops the robot and saves, and still reaches the system', async () => {
  const robot = await drivingWithAnUnsavedEdit();
  await throwUncaught('Nobody caught this');
  expectStoppedAndSaved(robot);
  expect(systemHandler).toHaveBeenCalledTimes(1);
});

test('the crash report switch decides whether an error is written down', async () => {
  await launch();
  await press(en.settings.title, en.settings.crashReports);
  await throwUncaught('While off');
  await wait(5000);
  expect(crashLog()).toBe('');

  await press(en.settings.crashReports);
  await throwUncaught('While on');
  expect(crashLog()).toContain('While on');
  expect(crashLog()).not.toContain('While off');
});
