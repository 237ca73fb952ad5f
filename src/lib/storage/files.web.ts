import { commit, storedValues } from './browserDatabase.web';
import { MAX_FILE_BYTES, type FileContent, type FileStore } from './fileStore';

function contentOf(stored: unknown): FileContent {
  if (typeof stored !== 'string') return { problem: 'unreadable' };
  return stored.length > MAX_FILE_BYTES ? { problem: 'oversized' } : stored;
}

export const files: FileStore = {
  async read(path) {
    const stored = (await storedValues()).get(path);
    return stored === undefined ? undefined : contentOf(stored);
  },

  async readFolder(folder) {
    const inFolder = [...(await storedValues())].filter(([path]) => path.startsWith(`${folder}/`));
    return new Map(inFolder.map(([path, stored]) => [path, contentOf(stored)]));
  },

  write: (path, text) => commit([[path, text]]),

  async move(from, to) {
    const stored = (await storedValues()).get(from);
    if (stored === undefined) throw new Error(`${from} does not exist`);
    await commit([
      [to, stored],
      [from, undefined],
    ]);
  },

  remove: (paths) => commit(paths.map((path) => [path, undefined])),
};
