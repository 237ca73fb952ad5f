import { createStore, entries, get, promisifyRequest } from 'idb-keyval';
import { MAX_FILE_BYTES, type FileContent, type FileStore } from './fileStore';

// idb-keyval's default store, which it does not export.
const store = createStore('keyval-store', 'keyval');

function contentOf(stored: unknown): FileContent {
  if (typeof stored !== 'string') return { problem: 'unreadable' };
  return stored.length > MAX_FILE_BYTES ? { problem: 'oversized' } : stored;
}

/** Commits at once: a closing page aborts any transaction that is left to commit by itself. */
function commit(change: (texts: IDBObjectStore) => void): Promise<void> {
  return store('readwrite', (texts) => {
    change(texts);
    texts.transaction.commit();
    return promisifyRequest(texts.transaction);
  });
}

export const files: FileStore = {
  async read(path) {
    const stored = await get<unknown>(path, store);
    return stored === undefined ? undefined : contentOf(stored);
  },

  async readFolder(folder) {
    const all = await entries<IDBValidKey, unknown>(store);
    return new Map(
      all
        .map(([key, stored]) => [String(key), contentOf(stored)] as const)
        .filter(([path]) => path.startsWith(`${folder}/`)),
    );
  },

  write: (path, text) => commit((texts) => texts.put(text, path)),

  async move(from, to) {
    const stored = await get<unknown>(from, store);
    if (stored === undefined) throw new Error(`${from} does not exist`);
    await commit((texts) => {
      texts.put(stored, to);
      texts.delete(from);
    });
  },

  remove: (paths) => commit((texts) => paths.forEach((path) => texts.delete(path))),
};
