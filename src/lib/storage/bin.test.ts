import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { disk } from '../../../tests/support/fakeFileSystem';
import { BAK, launchStorage, MAIN, textOf, version } from '../../../tests/support/launchStorage';
import { daysLeft } from './bin';
import { files } from './files';

beforeEach(() => {
  vi.setSystemTime('2027-03-01T09:00Z');
  disk.reset({ [MAIN]: textOf(version('old'), 2), [BAK]: textOf(version('older'), 1) });
});

afterEach(() => vi.useRealTimers());

async function deleteOn(date) {
  vi.setSystemTime(date);
  (await launchStorage()).storage.deleteProject('project-1');
}

/** What the bin shows after a restart on this date. The project must never be back on the list. */
async function binOn(date = Date.now()) {
  vi.setSystemTime(date);
  const { names, binned } = await launchStorage();
  expect(names).toEqual([]);
  return binned.map(({ project, deletedAt }) => `${project.name}: ${daysLeft(deletedAt)}`).join();
}

it('keeps a deleted project for 30 days, and then leaves no file of it', async () => {
  await deleteOn('2027-03-01T09:00Z');
  expect(await binOn('2027-03-01T09:01Z')).toBe('old: 30');
  expect(await binOn('2027-03-31T09:00Z')).toBe('old: 1');
  expect(await binOn('2027-03-31T09:01Z')).toBe('');
  expect(disk.files.size).toBe(0);
});

describe.each(['1970-01-01', '2026-03-01', '2027-06-01', '2037-03-01'])(
  'a clock that wrongly says %s',
  (wrong) => {
    it('as the project is deleted neither shortens its stay nor makes it endless', async () => {
      await deleteOn(wrong);
      expect(await binOn('2027-03-02')).toBe('old: 30');
      expect(await binOn('2027-04-02')).toBe('');
    });

    it('as the app starts erases nothing, then or when it is put right', async () => {
      await deleteOn('2027-03-01');
      expect(await binOn(wrong)).toBe('old: 30');
      expect(await binOn('2027-03-02')).toBe('old: 30');
    });
  },
);

describe('the bin gets the latest edit', () => {
  it('at once, when its save was still waiting', async () => {
    const { storage } = await launchStorage();
    storage.saveProject(version('waiting'));
    storage.deleteProject('project-1');
    disk.changesBeforeKill = 0;
    expect(await binOn()).toBe('waiting: 30');
  });

  it('once a full disk has room, and holds the one before until then', async () => {
    const { storage, clock, failing } = await launchStorage();
    disk.full = true;
    storage.saveProject(version('failed'));
    storage.deleteProject('project-1');
    await clock.advance(5000);
    expect(await binOn()).toBe('old: 30');

    disk.full = false;
    await clock.advance(5000);
    expect(failing).toEqual([true, false]);
    expect(await binOn()).toBe('failed: 30');
  });
});

describe('a restored project stays restored', () => {
  it('when its deletion was still being written', async () => {
    const write = (path, text) => Promise.resolve().then(() => files.write(path, text));
    const { storage } = await launchStorage({ write });
    storage.deleteProject('project-1');
    storage.restoreProject('project-1');
    await storage.flush();
    expect(await launchStorage()).toMatchObject({ names: ['old'], binned: [] });
  });

  it('when its deletion was being retried on a full disk', async () => {
    const { storage, clock, failing } = await launchStorage();
    disk.full = true;
    storage.deleteProject('project-1');
    await clock.advance(0);
    storage.restoreProject('project-1');
    await clock.advance(0);
    expect(failing).toEqual([true, false]);
    disk.full = false;
    await clock.advance(60_000);
    expect(await launchStorage()).toMatchObject({ names: ['old'], binned: [] });
  });
});
