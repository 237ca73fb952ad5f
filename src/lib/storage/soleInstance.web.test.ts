import { afterEach, beforeEach, expect, it, vi } from 'vitest';

/** Web Locks for one name. `release` is the holding tab closing. */
function fakeLocks() {
  const queue = [];
  return {
    request: async (_name, { ifAvailable }, grant) => {
      if (ifAvailable && queue.length > 0) return grant(null);
      if (queue.push(grant) === 1) grant({});
    },
    release() {
      queue.shift();
      queue[0]?.({});
    },
  };
}

async function openTab() {
  vi.resetModules();
  const { claimStorage } = await import('./soleInstance.web');
  const events = [];
  const claim = () => claimStorage(() => events.push('busy')).then(() => events.push('ready'));
  void claim();
  await vi.advanceTimersByTimeAsync(0);
  return { events, claim };
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('navigator', { locks: fakeLocks() });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it('tells a second tab that it is busy, and lets it in when the first closes', async () => {
  const [first, second] = [await openTab(), await openTab()];
  await vi.runAllTimersAsync();
  expect([first.events, second.events]).toEqual([['ready'], ['busy']]);
  navigator.locks.release();
  await vi.runAllTimersAsync();
  expect(second.events).toEqual(['busy', 'ready']);
});

it('says nothing when a reload hands the lock over', async () => {
  await openTab();
  const reloaded = await openTab();
  navigator.locks.release();
  await vi.runAllTimersAsync();
  expect(reloaded.events).toEqual(['ready']);
});

it('does not wait for its own lock', async () => {
  const { events, claim } = await openTab();
  await claim();
  expect(events).toEqual(['ready', 'ready']);
});

it.each([
  ['missing', undefined],
  ['refused', { request: () => Promise.reject(new Error('SecurityError')) }],
])('starts when locks are %s', async (_, locks) => {
  vi.stubGlobal('navigator', { locks });
  expect((await openTab()).events).toEqual(['ready']);
});
