import { disk, forceQuitAndReopen, launch, on, pressAndroidBack, wait } from './device';
import { killApp, startApp } from './appProcess';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import { storedFiles } from '../../support/storedFiles';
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

const editedOn = (day, name) =>
  project([motor('S1')], [[1000]], { id: name, name, updatedAt: `2027-01-${day}T09:00:00.000Z` });
const threeProjects = () => [editedOn(10, 'Arm'), editedOn(12, 'Buggy'), editedOn(11, 'Crane')];

const names = () => labelsOf('project-card').map((label) => label.split(', ')[0]);
const menuOf = (name) => say(en.projects.menu, { name });

async function namesAfterRestart() {
  await wait(300);
  await forceQuitAndReopen();
  return names();
}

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
  expect(await namesAfterRestart()).toEqual([`Arm${en.projects.copySuffix}`, 'Arm']);
  await press(/^Arm, /);
  expect(frameSeconds()).toEqual([1]);
});

test('deleting asks first, and then is for good', async () => {
  await launch({ projects: threeProjects() });
  await press(menuOf('Crane'), en.common.delete);
  sees(say(en.projects.deleteText, { name: 'Crane' }));
  await press(en.common.cancel);
  expect(names()).toContain('Crane');

  await press(menuOf('Crane'), en.common.delete, en.projects.deleteConfirm);
  expect(openSheet()).toBeUndefined();
  await forceQuitAndReopen();
  expect(names()).toEqual(['Buggy', 'Arm']);
});

test('projects that cannot be opened are reported and kept, and the others open', async () => {
  const files = {
    ...storedFiles([editedOn(10, 'Arm')]),
    'projects/torn.json': '{"format":1,"revi',
    'projects/newer.json': '{"format":2,"revision":1}',
  };
  await launch({ files });
  sees(en.unopened.unreadable);
  sees(en.unopened.newerFormat);
  await press('project-card');
  expect(frameSeconds()).toEqual([1]);
  expect(Object.fromEntries(disk.files)).toEqual(files);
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
