import { once, retry } from 'es-toolkit';
import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';

/** A key's new value, or undefined to delete it. */
type Change = readonly [key: string, value: unknown];

// idb-keyval's default store, which it does not export.
const connect = () => createStore('keyval-store', 'keyval');
let connection = connect();

/** All that is stored. No other tab changes it, and it outlasts a clearing of the site's data. */
const remembered = new Map<string, unknown>();
let firstRead: Promise<void> | undefined;
let cleared = false;

const store: UseStore = (mode, action) =>
  connection(mode, (values) => {
    // A browser closes a database that it clears, and asks for one that a script deletes.
    values.transaction.db.addEventListener('close', writeBack);
    values.transaction.db.addEventListener('versionchange', writeBack);
    return action(values);
  });

function writeBack(this: IDBDatabase) {
  this.close();
  connection = connect();
  cleared = true;
  // Chromium refuses while it is still clearing. After the last try, each save makes another.
  retry(() => commit([]), { retries: 10, delay: (tries) => 50 * 2 ** tries }).catch(() => {});
}

/** Otherwise a browser that is short of space may clear the site. Plain HTTP cannot ask. */
const askToBeKept = once(() => navigator.storage?.persist().catch(() => false));

export async function storedValues(): Promise<ReadonlyMap<string, unknown>> {
  await (firstRead ??= entries<string, unknown>(store).then(
    (all) => all.forEach(([key, value]) => remembered.set(String(key), value)),
    (error: unknown) => {
      firstRead = undefined;
      throw error;
    },
  ));
  return remembered;
}

/** Makes all of the changes or none. */
export async function commit(changes: readonly Change[]): Promise<void> {
  const lost = cleared ? [...remembered] : [];
  cleared = false;
  try {
    await store('readwrite', (values) => {
      for (const [key, value] of [...lost, ...changes]) {
        if (value === undefined) values.delete(key);
        else values.put(value, key);
      }
      // A closing page aborts any transaction that is left to commit by itself.
      values.transaction.commit();
      return promisifyRequest(values.transaction);
    });
  } catch (error) {
    cleared ||= lost.length > 0;
    throw error;
  }
  for (const [key, value] of changes) {
    if (value === undefined) remembered.delete(key);
    else remembered.set(key, value);
  }
  void askToBeKept();
}
