import { disk, forceQuitAndReopen, launch, on, pressAndroidBack, wait } from './device';
import { killApp, startApp } from './appProcess';
import { en } from '@/i18n/strings';
import { FlatList } from 'react-native';
import { editedOn, menuOf, names, namesAfterRestart, threeProjects } from './projectList';
import {
  frameSeconds,
  labelsOf,
  openProject,
  openSheet,
  press,
  say,
  sees,
  seesNo,
  type,
} from './student';

test('the newest edit comes first, and opening a project is no edit', async () => {
  await launch({ projects: threeProjects() });
  expect(names()).toEqual(['Buggy', 'Crane', 'Arm']);
  await press(/^Arm, /, en.common.back);
  expect(names()).toEqual(['Buggy', 'Crane', 'Arm']);

  await press(/^Arm, /, 'add-frame', en.common.back);
  expect(labelsOf('project-card')[0]).toMatch(/^Arm, 1 motor, 2 frames, /);
  expect(await namesAfterRestart()).toEqual(['Arm', 'Buggy', 'Crane']);
});

test('a new name is trimmed, and needs 1 to 40 characters', async () => {
  await launch({ projects: [editedOn(10, 'Arm')] });
  await press(menuOf('Arm'), en.projects.rename);
  for (const [name, warning] of [
    ['   ', en.field.empty],
    ['\u3164\u200b', en.field.empty],
    ['a'.repeat(41), say(en.field.tooLong, { max: 40 })],
  ]) {
    type(en.projects.name, name);
    await press(en.common.save);
    sees(warning);
  }

  const longest = '🤖'.repeat(40);
  type(en.projects.name, ` ${longest} `);
  await press(en.common.save);
  expect(openSheet()).toBeUndefined();
  expect(await namesAfterRestart()).toEqual([longest]);
});

test('a duplicate is edited apart from its original', async () => {
  await launch({ projects: [editedOn(10, 'Arm')] });
  await press(menuOf('Arm'), en.common.duplicate);
  await press('project-card', 'add-frame', en.common.back);
  expect(await namesAfterRestart()).toEqual(['Arm 2', 'Arm']);
  await press(/^Arm, /);
  expect(frameSeconds()).toEqual([1]);
});

test('each copy gets a name of its own, and the list scrolls up to it', async () => {
  await launch({ projects: threeProjects() });
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await press(menuOf('Arm'), en.common.duplicate, menuOf('Arm'), en.common.duplicate);
  expect(names()).toEqual(['Arm 3', 'Arm 2', 'Buggy', 'Crane', 'Arm']);
  expect(scroll.mock.calls).toMatchObject([[{ offset: 0 }], [{ offset: 0 }]]);
  scroll.mockRestore();
});

test('a stored project with an invisible name still opens and saves', async () => {
  await launch({ projects: [{ ...editedOn(10, 'Arm'), name: '\u3164' }] });
  await press('project-card', 'add-frame', en.common.back);
  expect(await namesAfterRestart()).toEqual([en.projects.unnamed]);
  sees(/2 frames/);
});

test.each([
  ['en-GB', /^Edited \d+ Jan 2027/],
  ['en-US', /^Edited Jan \d+, 2027/],
])('dates follow a device set to %s', async (language, date) => {
  await launch({ projects: [editedOn(10, 'Arm')], systemLanguages: [language] });
  sees(date);
});

test('a folder that cannot be read is reported, and not shown as empty', async () => {
  await launch({ projects: [editedOn(10, 'Arm')] });
  await killApp();
  disk.unlistable = true;
  await startApp();
  sees(en.unlisted.title);
  seesNo(en.projects.emptyTitle);
});

test('a full disk shows a banner, and the edit is saved once there is room', async () => {
  await openProject(editedOn(10, 'Arm'));
  disk.full = true;
  await press('add-frame');
  await wait(5000);
  sees(en.saving.title);
  expect(frameSeconds()).toEqual([1, 1]);

  disk.full = false;
  await wait(5000);
  seesNo(en.saving.title);
  await forceQuitAndReopen();
  await press('project-card');
  expect(frameSeconds()).toEqual([1, 1]);
});

on('android')("Android's Back leads from a new project to the list, with no sheet", async () => {
  await launch();
  await press(en.projects.new);
  type(en.projects.name, 'Arm');
  await press(en.projects.create);
  await pressAndroidBack();
  expect(names()).toEqual(['Arm']);
  expect(openSheet()).toBeUndefined();
});
