import { promisifyRequest } from 'idb-keyval';

const LOCK = 'robot-motor-programming/storage';

/** After a reload, the page that is going away can hold the lock a moment longer. */
const HANDOVER_MS = 500;

/** Holds on to what it resolves with, as a database that nothing refers to is closed. */
let claim: Promise<unknown> | undefined;

/** Resolves with whether the lock was granted. If so, it is held until the page closes. */
function hold(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });
}

async function takeWebLock(onBlocked: () => void): Promise<void> {
  if (await hold({ ifAvailable: true })) return;
  onBlocked();
  await hold({});
}

/** Plain HTTP has no locks, but deleting a database waits for the tab that has it open. */
function takeDatabaseLock(onBlocked: () => void): Promise<IDBDatabase> {
  indexedDB.deleteDatabase(LOCK);
  // Only the first tab in the queue would hear that it is blocked.
  onBlocked();
  return promisifyRequest(indexedDB.open(LOCK));
}

async function waitForLock(onBusy: () => void): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const takeLock = navigator.locks ? takeWebLock : takeDatabaseLock;
  return takeLock(() => (timer = setTimeout(onBusy, HANDOVER_MS))).finally(() =>
    clearTimeout(timer),
  );
}

/**
 * Resolves once this tab is the only one that uses the stored files, since two would overwrite
 * each other's edits. Calls `onBusy` if it has to wait for another tab to close.
 */
export async function claimStorage(onBusy: () => void): Promise<void> {
  // Blocked site data refuses every lock. The app must still start.
  await (claim ??= waitForLock(onBusy).catch(() => {}));
}
