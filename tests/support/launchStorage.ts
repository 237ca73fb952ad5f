import { vi } from 'vitest';
import { files } from '@/lib/storage/files';
import { fileText } from '@/lib/storage/format';
import { projectCodec } from '@/lib/storage/projectCodec';
import { createStorage } from '@/lib/storage/storage';
import { motor, project } from './projects';
import { createVirtualClock } from './virtualClock';

vi.mock('expo-file-system', () => import('./fakeFileSystem'));

export const MAIN = 'projects/project-1.json';
export const TMP = `${MAIN}.tmp`;
export const BAK = `${MAIN}.bak`;
export const DAMAGED = `${MAIN}.damaged`;
export const DELETED = `${MAIN}.deleted`;

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Versions of one project, told apart by name. */
export const version = (name, overrides = {}) =>
  project(
    [motor('S1', { minAngle: 20 }), motor('M1')],
    [
      [500, { S1: 120, M1: 60 }],
      [1000, { M1: 'hold' }],
    ],
    { name, ...overrides },
  );

export const textOf = (saved, revision) => fileText(projectCodec(saved.id), saved, revision);

/** Starts storage as the app does: the real native adapter, over whatever is on the fake disk. */
export async function launchStorage(overrides = {}) {
  const clock = createVirtualClock();
  const failing = [];
  const errors = [];
  const storage = createStorage({
    files: { ...files, ...overrides },
    clock,
    onSavingFailed: (isFailing) => failing.push(isFailing),
    onError: (error) => errors.push(error),
  });
  const loaded = await storage.load();
  const names = loaded.projects.map(({ name }) => name);
  return { storage, clock, failing, errors, names, ...loaded };
}
