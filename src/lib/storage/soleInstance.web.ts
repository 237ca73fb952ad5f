const LOCK = 'robot-motor-programming/storage';

/** After a reload, the page that is going away can hold the lock a moment longer. */
const HANDOVER_MS = 500;

let claim: Promise<void> | undefined;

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

async function waitForLock(onBusy: () => void): Promise<void> {
  if (await hold({ ifAvailable: true })) return;
  const timer = setTimeout(onBusy, HANDOVER_MS);
  await hold({}).finally(() => clearTimeout(timer));
}

/**
 * Resolves once this tab is the only one that uses the stored files, since two would overwrite
 * each other's edits. Calls `onBusy` if it has to wait for another tab to close.
 */
export function claimStorage(onBusy: () => void): Promise<void> {
  // Plain HTTP has no locks, and blocked site data refuses them. The app must still start.
  return (claim ??= waitForLock(onBusy).catch(() => {}));
}
