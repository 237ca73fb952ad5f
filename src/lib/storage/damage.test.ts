import { describe, expect, it, vi } from 'vitest';
import { disk, File } from '../../../tests/support/fakeFileSystem';
import {
  BAK,
  DAMAGED,
  daysAgo,
  DELETED,
  launchStorage,
  MAIN,
  textOf,
  TMP,
  version,
} from '../../../tests/support/launchStorage';
import { DEFAULT_SETTINGS } from '@/lib/settings';

const good = textOf(version('good'), 1);
const newer = '{"format":3,"scenes":[]}';
const huge = good + ' '.repeat(6_000_000);
const other = { 'projects/project-2.json': textOf(version('other', { id: 'project-2' }), 1) };

describe('a project that cannot be opened', () => {
  const CASES = [
    ['unreadable', 'an empty file', { [MAIN]: '' }],
    ['unreadable', 'JSON of another kind', { [MAIN]: 'null', [BAK]: '[]', [TMP]: '{' }],
    ['unreadable', 'only a torn spare', { [BAK]: good.slice(0, -1) }],
    ['unreadable', 'another project', { [MAIN]: Object.values(other)[0] }],
    ['oversized', 'a huge file', { [MAIN]: huge, [BAK]: good }],
    ['newerFormat', 'a newer main file', { [MAIN]: newer, [BAK]: good }],
    ['newerFormat', 'a newer temporary file', { [MAIN]: good, [TMP]: newer }],
    ['newerFormat', 'a newer spare', { [MAIN]: good, [BAK]: newer }],
  ];

  it.each(CASES)(
    'is reported as %s and kept until it leaves the bin: %s',
    async (reason, _, stored) => {
      disk.reset({ ...stored, ...other });
      const { storage, names, unopened } = await launchStorage();
      expect(names).toEqual(['other']);
      expect(unopened).toMatchObject([{ id: 'project-1', reason }]);
      expect(Object.fromEntries(disk.files)).toEqual({ ...stored, ...other });

      storage.deleteProject('project-1');
      await storage.flush();
      expect(await launchStorage()).toMatchObject({
        unopened: [],
        binned: [{ project: unopened[0] }],
      });
      expect(Object.fromEntries(disk.files)).toMatchObject(stored);

      disk.files.set(DELETED, daysAgo(31));
      await launchStorage();
      expect(Object.fromEntries(disk.files)).toEqual(other);
    },
  );

  it.each([
    [{ [MAIN]: good.slice(0, 200) }, 'good', MAIN],
    [{ [MAIN]: '', [BAK]: good.slice(0, 200) }, 'good', MAIN],
    [{ [MAIN]: good, [TMP]: newer }, 'good', TMP],
    [{ [BAK]: '{' }, '', BAK],
  ])(
    'has the name that is left in any copy, and the file at fault: %#',
    async (stored, name, path) => {
      disk.reset(stored);
      expect((await launchStorage()).unopened).toMatchObject([{ name, path }]);
    },
  );

  it('is never read into memory if it is oversized', async () => {
    disk.reset({ [MAIN]: huge });
    using read = vi.spyOn(File.prototype, 'textSync');
    await launchStorage();
    expect(read).not.toHaveBeenCalled();
  });

  it('does not stop the others when reading it throws', async () => {
    disk.reset({ [MAIN]: good, ...other });
    using read = vi.spyOn(File.prototype, 'textSync');
    read.mockImplementationOnce(() => {
      throw new Error('Not text');
    });
    expect(await launchStorage()).toMatchObject({
      names: ['other'],
      unopened: [{ reason: 'unreadable' }],
    });
  });
});

it('opens a damaged project from its spare, says so once, and sets the file aside', async () => {
  const illegal = textOf(version('later'), 2).replace('"angle":120', '"angle":999');
  disk.reset({ [MAIN]: illegal, [BAK]: good });
  expect(await launchStorage()).toMatchObject({ names: ['good'], fromSpare: ['project-1'] });
  const { storage, ...again } = await launchStorage();
  expect(again).toMatchObject({ names: ['good'], unopened: [], fromSpare: [] });

  storage.saveProject(version('new'));
  await storage.flush();
  expect(Object.fromEntries(disk.files)).toEqual({
    [MAIN]: textOf(version('new'), 2),
    [BAK]: good,
    [DAMAGED]: illegal,
  });
});

it('discards a torn first save, and ignores files that are not projects', async () => {
  const strays = { 'projects/.DS_Store': 'x', 'projects/gone.json.damaged': 'x' };
  disk.reset({ [TMP]: good.slice(0, 50), ...strays });
  expect(await launchStorage()).toMatchObject({ projects: [], unopened: [] });
  expect(Object.fromEntries(disk.files)).toEqual(strays);
});

describe('settings', () => {
  const chosen = { ...DEFAULT_SETTINGS, smoothingMs: 20, crashReports: false };
  const settingsText = (settings) => JSON.stringify({ format: 1, revision: 1, settings });

  it.each([
    ['torn', '{"format":1,'],
    ['illegal', settingsText({ ...chosen, smoothingMs: 30 })],
    ['oversized', huge],
  ])('that are %s fall back to the defaults, and can be saved again', async (_, text) => {
    disk.reset({ 'settings.json': text });
    const { storage, settings } = await launchStorage();
    expect(settings).toEqual(DEFAULT_SETTINGS);
    storage.saveSettings(chosen);
    await storage.flush();
    expect((await launchStorage()).settings).toEqual(chosen);
    expect(disk.files.has('settings.json.damaged')).toBe(true);
  });

  it('are recovered from their spare', async () => {
    disk.reset({ 'settings.json': '', 'settings.json.bak': settingsText(chosen) });
    expect((await launchStorage()).settings).toEqual(chosen);
  });

  it('of a newer format are left untouched, and the app runs on the defaults', async () => {
    const stored = { 'settings.json': newer, 'settings.json.bak': settingsText(chosen) };
    disk.reset(stored);
    const { storage, settings, failing } = await launchStorage();
    storage.saveSettings(chosen);
    await storage.flush();
    expect({ settings, failing }).toEqual({ settings: DEFAULT_SETTINGS, failing: [] });
    expect(Object.fromEntries(disk.files)).toEqual(stored);
  });
});
