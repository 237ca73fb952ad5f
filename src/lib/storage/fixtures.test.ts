import { readFileSync } from 'node:fs';
import { beforeEach, expect, it } from 'vitest';
import { disk } from '../../../tests/support/fakeFileSystem';
import { launchStorage } from '../../../tests/support/launchStorage';
import { scoreLines } from '../../../tests/support/scoreLines';
import { timelineOf } from '@/lib/motion/timeline';
import { valueIn } from '@/lib/project/model';

// Files as each release wrote them. Every later release must open them: never edit them.
const ID = '6f1c2a9e-4b7d-4c58-9e31-0a8d5b27c4f3';
const FIXTURES = Object.fromEntries(
  [`projects/${ID}.json`, 'settings.json'].map((path) => [
    path,
    readFileSync(`tests/fixtures/format-1/${path}`, 'utf8'),
  ]),
);

beforeEach(() => disk.reset(FIXTURES));

it('opens a project of format 1', async () => {
  const [project] = (await launchStorage()).projects;
  expect(project).toMatchObject({
    id: ID,
    name: 'Arm 機械臂 🤖',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-05T10:30:15.250Z',
    loop: true,
    motors: [
      { type: 'servo', port: 'S1', label: 'Shoulder', reversed: false, homeAngle: 90 },
      { port: 'S3', label: '夾爪', reversed: true, minAngle: 20, maxAngle: 100, homeAngle: 20 },
      { type: 'dc', port: 'M1', label: 'Wheel', reversed: true },
    ],
  });
  const rows = project.frames.map((frame) => {
    const values = project.motors.map((motor) => valueIn(frame, motor));
    return [frame.durationMs, frame.note, values.map(({ target }) => target), values[2].hold];
  });
  expect(rows).toEqual([
    [1000, 'Say "hello"', [180, 100, 60], false],
    [150, '', [45, 20, 25], true],
    [10_000, '放下', [0, 60, -100], false],
  ]);
});

it('plays a project of format 1 as the first release did, and leaves its file alone', async () => {
  const { storage, projects } = await launchStorage();
  expect(projects[0].groups).toEqual([]);
  expect(scoreLines(projects[0])).toBe(readFileSync('tests/fixtures/format-1/lines.txt', 'utf8'));
  await storage.flush();
  expect(Object.fromEntries(disk.files)).toEqual(FIXTURES);
});

it('opens settings of format 1', async () => {
  expect((await launchStorage()).settings).toEqual({
    language: 'zh-Hant',
    smoothingMs: 20,
    crashReports: false,
    lastDeviceId: 'C4:BE:84:00:00:01',
  });
});

it('saves a project of format 1 as format 2, and settings as they were', async () => {
  const { storage, projects, settings } = await launchStorage();
  storage.saveProject(projects[0]);
  storage.saveSettings(settings);
  await storage.flush();
  for (const [path, text] of Object.entries(FIXTURES)) {
    const before = JSON.parse(text);
    const upgrade = path === 'settings.json' ? {} : { format: 2, groups: [] };
    expect(JSON.parse(disk.files.get(path))).toEqual({
      ...before,
      ...upgrade,
      revision: before.revision + 1,
    });
  }
});

it('opens a project of format 2, and still writes it record for record', async () => {
  const path = 'projects/b3d84f17-52ac-4e09-8c6b-7f2e91a5d040.json';
  const text = readFileSync(`tests/fixtures/format-2/${path}`, 'utf8');
  disk.reset({ [path]: text });
  const { storage, projects } = await launchStorage();
  expect(timelineOf(projects[0])).toMatchObject({
    totalMs: 27_000,
    groups: [
      { name: 'Side 一邊 🟦', times: 4, first: 0, last: 1 },
      { name: '', times: 20, first: 3, last: 4 },
    ],
  });

  storage.saveProject(projects[0]);
  await storage.flush();
  expect(JSON.parse(disk.files.get(path))).toEqual({ ...JSON.parse(text), revision: 13 });
});
