import { beforeEach, describe, expect, it, vi } from 'vitest';
import { disk } from '../../../tests/support/fakeFileSystem';
import {
  BAK,
  launchStorage,
  MAIN,
  textOf,
  TMP,
  version,
} from '../../../tests/support/launchStorage';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { files } from './files';

const CHINESE = { ...DEFAULT_SETTINGS, language: 'zh-Hant' };
const namesAfterRestart = async () => (await launchStorage()).names;

/** Writes that wait until they are let through, as a browser's do. */
function slowWrites() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { release, write: vi.fn((path, text) => released.then(() => files.write(path, text))) };
}

beforeEach(() => disk.reset());

describe('saving', () => {
  it('starts empty, on the default settings, and writes nothing', async () => {
    expect(await launchStorage()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      projects: [],
      unopened: [],
      errors: [],
    });
    expect(disk.files.size).toBe(0);
  });

  it('writes once, 300 ms after the last edit of each project', async () => {
    const { storage, clock } = await launchStorage();
    storage.saveProject(version('first'));
    storage.saveProject(version('other', { id: 'project-2' }));
    await clock.advance(200);
    storage.saveProject(version('second'));
    await clock.advance(299);
    expect(await namesAfterRestart()).toEqual(['other']);
    await clock.advance(1);
    expect(disk.files.get(MAIN)).toBe(textOf(version('second'), 1));
  });

  it('keeps the save before as a spare, and counts revisions across restarts', async () => {
    for (const name of ['one', 'two', 'three']) {
      const { storage } = await launchStorage();
      storage.saveProject(version(name));
      await storage.flush();
    }
    expect(Object.fromEntries(disk.files)).toEqual({
      [MAIN]: textOf(version('three'), 3),
      [BAK]: textOf(version('two'), 2),
    });
  });

  it('has begun every write by the time flush returns, with no timer', async () => {
    // As a page that closed in the middle of a save leaves it.
    disk.reset({ [MAIN]: textOf(version('older'), 1), [TMP]: textOf(version('old'), 2) });
    const { storage, clock } = await launchStorage();
    storage.saveProject(version('edited'));
    storage.saveProject(version('new', { id: 'project-2' }));
    storage.saveSettings(CHINESE);
    void storage.flush();
    disk.changesBeforeKill = 0;
    expect(clock.pendingTimers()).toBe(0);
    expect(await launchStorage()).toMatchObject({ names: ['edited', 'new'], settings: CHINESE });
  });

  it('runs one save at a time for a file, and ends on the latest', async () => {
    const { write, release } = slowWrites();
    const { storage, clock } = await launchStorage({ write });
    for (const name of ['one', 'two', 'three']) {
      storage.saveProject(version(name));
      await clock.advance(300);
    }
    expect(write).toHaveBeenCalledTimes(1);
    release();
    await storage.flush();
    expect(disk.files.get(MAIN)).toBe(textOf(version('three'), 2));
  });

  it('refuses to replace a good file with a project that would not open', async () => {
    disk.reset({ [MAIN]: textOf(version('good'), 1) });
    const { storage, failing } = await launchStorage();
    storage.saveProject(version(''));
    await storage.flush();
    expect(failing).toEqual([true]);
    expect([...disk.files.keys()]).toEqual([MAIN]);
  });

  it('still starts, and outranks what is stored, when the folder cannot be read', async () => {
    disk.reset({ [MAIN]: textOf(version('old'), 9), [BAK]: textOf(version('older'), 8) });
    const readFolder = () => Promise.reject(new Error('No access'));
    const { storage, projects, errors } = await launchStorage({ readFolder });
    expect(projects).toEqual([]);
    expect(errors).toHaveLength(1);
    storage.saveProject(version('new'));
    await storage.flush();
    expect(await namesAfterRestart()).toEqual(['new']);
  });
});

describe('a full disk', () => {
  beforeEach(() => disk.reset({ [MAIN]: textOf(version('old'), 1) }));

  it('is reported once, harms nothing, and is retried until every edit is written', async () => {
    const { storage, clock, failing, errors } = await launchStorage();
    disk.full = true;
    storage.saveProject(version('new'));
    storage.saveSettings(CHINESE);
    await storage.flush();
    await clock.advance(60_000);
    expect(failing).toEqual([true]);
    expect(errors).toHaveLength(2);
    expect(await namesAfterRestart()).toEqual(['old']);

    disk.full = false;
    await clock.advance(5000);
    expect(failing).toEqual([true, false]);
    expect(clock.pendingTimers()).toBe(0);
    expect(await launchStorage()).toMatchObject({ names: ['new'], settings: CHINESE });
  });

  it('never lets a retry overwrite a later edit', async () => {
    const { storage, clock } = await launchStorage();
    disk.full = true;
    storage.saveProject(version('failed'));
    const flushed = storage.flush();
    storage.saveProject(version('later'));
    await flushed;
    disk.full = false;
    await clock.advance(60_000);
    expect(await namesAfterRestart()).toEqual(['later']);
  });

  it('stays reported while any file is unwritten', async () => {
    const write = (path, text) =>
      path === TMP ? Promise.reject(new Error('Full')) : files.write(path, text);
    const { storage, clock, failing } = await launchStorage({ write });
    disk.full = true;
    storage.saveProject(version('new'));
    storage.saveSettings(CHINESE);
    await storage.flush();
    disk.full = false;
    await clock.advance(60_000);
    expect(failing).toEqual([true]);
  });
});
