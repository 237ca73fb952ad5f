import { disk, forceQuitAndReopen, happen, launch, wait } from './device';
import { killApp } from './appProcess';
import { readFileSync } from 'node:fs';
import { en } from '@/i18n/strings';
import { installFakeSystemSheets } from '../../support/fakeSystemSheets';
import { storedFiles } from '../../support/storedFiles';
import { walker, WALKER_LINES, WALKER_SETTINGS } from '../../support/walker';
import { names, namesAfterRestart } from './projectList';
import { connect, press, say, sees, seesNo } from './student';

const WALKER_PATH = `projects/${walker.id}.json`;
const walkerText = storedFiles([walker])[WALKER_PATH];

let system;
beforeEach(() => {
  system = installFakeSystemSheets();
});

async function share() {
  await press('project-menu', 'share-project');
  const file = system.send();
  await wait();
  return file;
}

async function open(files) {
  await press('open-file');
  await happen(() => system.pick(files));
}

test('a project with repeats goes to a fresh tablet, and sends the same lines', async () => {
  async function linesPlayedOn(phone) {
    await press('project-card');
    const robot = await connect(phone);
    await press('play');
    await wait(2000);
    await press(en.common.back);
    return robot.lines.filter((line) => /^[SD],/.test(line));
  }

  const first = await launch({ projects: [walker], settings: WALKER_SETTINGS });
  expect(await linesPlayedOn(first)).toEqual(WALKER_LINES);
  const text = (await share()).read();
  await killApp();

  const second = await launch({ settings: WALKER_SETTINGS });
  sees(en.projects.emptyTitle);
  await open({ 'renamed (1).txt': text });
  await forceQuitAndReopen();
  expect(names()).toEqual([walker.name]);
  expect(await linesPlayedOn(second)).toEqual(WALKER_LINES);
});

test('an opened file never replaces a project, and shares no id with it', async () => {
  await launch({ projects: [walker] });
  await open({ 'a.json': walkerText, 'b.json': walkerText });
  sees(say(en.sharing.added_other, { count: 2 }));
  expect(await namesAfterRestart()).toEqual([`${walker.name} 2`, `${walker.name} 3`, walker.name]);
  const withOldIds = [...disk.files].filter(
    ([path, text]) => path.startsWith('projects/') && /(project|frame|group)-1|Id":"S1/.test(text),
  );
  expect(withOldIds).toEqual([[WALKER_PATH, walkerText]]);
});

test('each file that cannot open is named with its cause, and the others open', async () => {
  const bad = {
    notAProject: readFileSync('assets/icon.png'),
    empty: '',
    unreadable: walkerText.slice(0, 500),
    oversized: ' '.repeat(5_000_001),
    newerFormat: '{"format":3}',
    unavailable: undefined,
  };
  await launch();
  await open({ ...bad, windows: Buffer.from(`\ufeff${walkerText}\r\n`, 'utf16le') });
  expect(names()).toEqual([walker.name]);
  sees(
    Object.keys(bad)
      .map((fileName) => say(en.refusedFile[fileName], { fileName }))
      .join('\n'),
  );
  await press(en.common.dismiss);
  seesNo(/is empty/);
});

test("a project's name never becomes a path", async () => {
  await launch({ projects: [{ ...walker, name: '../documents/settings' }] });
  expect((await share()).uri).toBe('file:///cache/documents settings.robot.json');
});

test('a project that cannot be opened is shared as it is, as often as wanted', async () => {
  const torn = walkerText.slice(0, 500);
  await launch({ files: { [WALKER_PATH]: torn } });
  expect((await share()).read()).toBe(torn);
  expect((await share()).read()).toBe(torn);
});

test('a second tap or a cancelled picker says nothing, and a failed picker says so', async () => {
  await launch({ projects: [walker] });
  await press('project-menu', 'share-project', 'project-menu', 'share-project');
  await press('open-file', 'open-file');
  await happen(system.cancelPicker);
  for (const key of ['shareFailed', 'pickFailed', 'noneAdded']) seesNo(en.sharing[key]);

  await press('open-file');
  await happen(system.failPicker);
  sees(en.sharing.pickFailed);
});

test('on a full disk sharing says so, and an opened file is saved once there is room', async () => {
  await launch();
  disk.full = true;
  await open({ 'a.json': walkerText });
  sees(en.saving.title);
  await press('project-menu', 'share-project');
  sees(en.sharing.shareFailed);

  disk.full = false;
  await wait(5000);
  await share();
  seesNo(en.sharing.shareFailed);
  expect(await namesAfterRestart()).toEqual([walker.name]);
});
