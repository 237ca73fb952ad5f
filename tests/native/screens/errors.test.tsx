import { disk, happen, launch, storedFile, wait } from './device';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import { control, frameSeconds, openWithRobot, press, sees } from './student';

jest.unmock('@/lib/crash/crashReporter');

// The frame editor is the screen that breaks here.
jest.mock('@/components/frames/FrameSheet', () => ({
  FrameSheet() {
    throw new Error('A broken sheet');
  },
}));

const crashLog = () => disk.files.get('crash-log.jsonl') ?? '';

async function drivingWithAnUnsavedEdit() {
  const robot = await openWithRobot(project([motor('M1')], [[5000, { M1: 60 }]]));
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

test('the error screen stops the robot, saves, and leads back to the list', async () => {
  const robot = await drivingWithAnUnsavedEdit();
  // React logs what an error boundary catches.
  console.error.mockImplementationOnce(() => {});
  await press('frame-card');
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();

  sees(en.crash.title);
  expectStoppedAndSaved(robot);
  expect(crashLog()).toContain('A broken sheet');
  expect(control('emergency-stop')).toBeEnabled();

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
