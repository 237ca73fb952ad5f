import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { disk } from '../../../tests/support/fakeFileSystem';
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

const old = textOf(version('old'), 5);
const older = textOf(version('older'), 4);
const oldest = textOf(version('oldest'), 3);
const torn = older.slice(0, 99);

const STARTS = {
  'one save': { [MAIN]: old },
  'a spare': { [MAIN]: old, [BAK]: older },
  'a torn temporary file': { [MAIN]: old, [BAK]: older, [TMP]: torn },
  'an interrupted save': { [TMP]: old, [MAIN]: older, [BAK]: oldest },
  'an interrupted save over a damaged file': { [TMP]: old, [MAIN]: torn, [BAK]: oldest },
  'a damaged file': { [MAIN]: torn, [BAK]: old, [DAMAGED]: torn },
  'a spare newer than its main file': { [MAIN]: older, [BAK]: old },
};

const save = (name) => (storage) => storage.saveProject(version(name));
const remove = (storage) => storage.deleteProject('project-1');
const restore = (storage) => storage.restoreProject('project-1');
const onlyStart = () => {};
const inBin = (start, days) => ({ ...start, [DELETED]: daysAgo(days) });

/** The disk after `act` is killed at each of its changes in turn, and last after it completes. */
async function everyKill(start, act) {
  const disks = [];
  for (let changes = 0, killed = true; killed; changes++) {
    disk.reset(start);
    disk.changesBeforeKill = changes;
    const { storage, errors } = await launchStorage();
    act(storage);
    await storage.flush();
    killed = errors.length > 0;
    disks.push(Object.fromEntries(disk.files));
  }
  return disks;
}

/** What the project list and the bin show on starting from this disk. */
async function shown(start) {
  disk.reset(start);
  const { projects, unopened, binned } = await launchStorage();
  const word = ({ name, reason }) => reason ?? name;
  const listed = [...projects, ...unopened].map(word);
  return [...listed, ...binned.map(({ project }) => `${word(project)} in bin`)].join() || 'nothing';
}

/** What the list shows as the kill comes later and later, without repeats. */
async function outcomes(disks) {
  const seen = [];
  for (const each of disks) seen.push(await shown(each));
  return seen.filter((outcome, index) => outcome !== seen[index - 1]);
}

describe.each(Object.entries({ 'no file': {}, ...STARTS }))('starting from %s', (_, start) => {
  it('a kill at every step of a save leaves the old project or the new', async () => {
    const disks = await everyKill(start, save('new'));
    expect(disks.length).toBeGreaterThan(4);
    expect(await outcomes(disks)).toEqual([MAIN in start ? 'old' : 'nothing', 'new']);
  });

  it('so does a second kill, at every step of the recovery and the next save', async () => {
    for (const killed of await everyKill(start, save('new'))) {
      const before = await shown(killed);
      const disks = await everyKill(killed, save('newer'));
      expect(await outcomes(disks)).toEqual([before, 'newer']);
      expect(disks.at(-1)).not.toHaveProperty([TMP]);
    }
  });

  it('a kill at every step of a delete leaves the project listed or in the bin', async () => {
    const disks = await everyKill(start, (storage) => {
      save('new')(storage);
      remove(storage);
    });
    expect(await outcomes(disks)).toEqual([await shown(start), 'new', 'new in bin']);
  });

  it('so does a kill at every step of a restore, after a kill at every step of the delete', async () => {
    for (const killed of await everyKill(start, remove)) {
      const expected = uniq([await shown(killed), await shown(start), 'new']);
      const disks = await everyKill(killed, (storage) => {
        restore(storage);
        save('new')(storage);
      });
      expect(await outcomes(disks)).toEqual(expected);
    }
  });

  it('a kill at every step of emptying the bin never brings anything back', async () => {
    for (const killed of await everyKill(start, save('new'))) {
      const before = await shown(inBin(killed, 1));
      const disks = await everyKill(inBin(killed, 31), onlyStart);
      expect(await outcomes(disks)).toEqual(['nothing']);
      expect(disks.at(-1)).toEqual({});

      const withClockSetBack = disks.map((each) => (DELETED in each ? inBin(each, 1) : each));
      expect(await outcomes(withClockSetBack)).toEqual(uniq([before, 'nothing']));
    }
  });
});

it('a kill while erasing an oversized project does not open its spare', async () => {
  const start = inBin({ [MAIN]: ' '.repeat(6_000_000), [BAK]: older }, 31);
  const disks = (await everyKill(start, onlyStart)).map((each) => inBin(each, 1));
  expect(await outcomes(disks)).toEqual(['oversized in bin', 'nothing']);
});

it('an interrupted save is never reported as damage', async () => {
  for (const killed of await everyKill(STARTS['a spare'], save('new'))) {
    disk.reset(killed);
    expect((await launchStorage()).fromSpare).toEqual([]);
  }
});
