import { disk, forceQuitAndReopen, launch } from './device';
import { en } from '@/i18n/strings';
import { storedFiles } from '../../support/storedFiles';
import { editedOn, menuOf, names, namesAfterRestart, threeProjects } from './projectList';
import { labelsOf, openSheet, press, say, sees, seesNo } from './student';

const remove = (name) => press(menuOf(name), 'delete-project', 'confirm-delete');
const restore = (name) => press('recently-deleted', say(en.bin.restoreNamed, { name }));
const textOf = (name) => storedFiles([editedOn(10, name)])[`projects/${name}.json`];

async function reopenAfter(days) {
  jest.setSystemTime(Date.now() + days * 86_400_000);
  await forceQuitAndReopen();
}

test('deleting asks first', async () => {
  await launch({ projects: threeProjects() });
  await press(menuOf('Crane'), 'delete-project');
  sees(say(en.projects.deleteText, { name: 'Crane', days: 30 }));
  await press(en.common.cancel);
  expect(names()).toContain('Crane');

  await remove('Crane');
  expect(openSheet()).toBeUndefined();
  await forceQuitAndReopen();
  expect(names()).toEqual(['Buggy', 'Arm']);
});

test.each([
  ['at once', () => {}],
  ['29 days later', () => reopenAfter(29)],
])('a project that is restored %s comes first, and saves again', async (_, meanwhile) => {
  await launch({ projects: threeProjects() });
  await remove('Crane');
  await meanwhile();
  await restore('Crane');
  expect(openSheet()).toBeUndefined();
  seesNo(en.bin.title);

  await press('project-card', 'add-frame', en.common.back);
  expect(await namesAfterRestart()).toEqual(['Crane', 'Buggy', 'Arm']);
  expect(labelsOf('project-card')[0]).toContain('2 frames');
});

test('the bin counts down each project’s own 30 days, latest first', async () => {
  await launch({ projects: threeProjects() });
  for (const name of ['Arm', 'Buggy', 'Crane']) {
    await remove(name);
    await reopenAfter(11);
  }
  sees(en.projects.emptyTitle);
  await press('recently-deleted');
  expect(labelsOf('restore-project')).toEqual(['Restore Crane', 'Restore Buggy']);
  sees('1 frame · 19 days left');
  sees('1 frame · 8 days left');
});

test('projects that cannot be opened are listed one by one, and kept through the bin', async () => {
  const files = {
    'projects/Arm.json': textOf('Arm'),
    'projects/Crane.json': textOf('Crane').slice(0, 200),
    'projects/newer.json': '{"format":3,"revision":1}',
  };
  await launch({ files });
  sees(say(en.unopened.below_other, { count: 2 }));
  expect(labelsOf('project-menu')).toEqual(['Arm', 'Crane', en.projects.unnamed].map(menuOf));

  await remove('Crane');
  await forceQuitAndReopen();
  seesNo(en.unopened.unreadable);
  sees(en.unopened.newerFormat);
  await restore('Crane');
  sees(en.unopened.unreadable);
  expect(Object.fromEntries(disk.files)).toEqual(files);
});

test('falling back to a spare copy is said once', async () => {
  const message = say(en.projects.fromSpare, { name: 'Arm' });
  await launch({ files: { 'projects/Arm.json': '{', 'projects/Arm.json.bak': textOf('Arm') } });
  sees(message);
  await press(en.common.dismiss);
  seesNo(message);
  expect(await namesAfterRestart()).toEqual(['Arm']);
  seesNo(message);
});
