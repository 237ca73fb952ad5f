import { beforeEach, expect, it, vi } from 'vitest';
import { disk } from '../../../tests/support/fakeFileSystem';
import { createVirtualClock } from '../../../tests/support/virtualClock';
import { files } from '@/lib/storage/files';
import { createLocalCrashReporter } from './crashReporter';

vi.mock('expo-file-system', () => import('../../../tests/support/fakeFileSystem'));

const LOG = 'crash-log.jsonl';
const logged = () =>
  disk.files
    .get(LOG)
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line).error);

function launch(enabled) {
  const clock = createVirtualClock();
  const write = vi.fn(files.write);
  const reporter = createLocalCrashReporter({ ...files, write }, clock);
  if (enabled !== undefined) reporter.setEnabled(enabled);
  return { reporter, clock, write };
}

beforeEach(() => disk.reset());

it('adds a report with its stack to the earlier ones, with no timer', async () => {
  disk.reset({ [LOG]: '{"error":"earlier"}\n{"error":"cut sh' });
  const { reporter, clock } = launch(true);
  reporter.report(new TypeError('Broken'));
  await clock.advance(0);
  expect(logged()).toEqual(['earlier', expect.stringMatching(/^TypeError: Broken\n\s+at /)]);
});

it('writes nothing when off, not even once switched on again', async () => {
  const { reporter, clock } = launch(true);
  reporter.report('just before');
  reporter.setEnabled(false);
  reporter.report('while off');
  await clock.advance(10_000);
  reporter.setEnabled(true);
  await clock.advance(10_000);
  expect(disk.files.size).toBe(0);
});

it.each([true, false])('holds early reports until the setting is known: %s', async (enabled) => {
  const { reporter, clock } = launch();
  reporter.report('early');
  await clock.advance(10_000);
  expect(disk.files.size).toBe(0);
  reporter.setEnabled(enabled);
  await clock.advance(0);
  expect(disk.files.has(LOG)).toBe(enabled);
});

it('keeps the latest 50 of a flood, in a few writes', async () => {
  const { reporter, clock, write } = launch(true);
  for (let count = 1; count <= 1000; count++) {
    reporter.report(count);
    await clock.advance(10);
  }
  await clock.advance(10_000);
  expect(logged()).toEqual(Array.from({ length: 50 }, (_, index) => String(951 + index)));
  expect(write.mock.calls.length).toBeLessThanOrEqual(7);
  expect(clock.pendingTimers()).toBe(0);
});

it('takes any value, of any size, and outlasts a full disk', async () => {
  const { reporter, clock } = launch(true);
  disk.full = true;
  reporter.report('lost');
  await clock.advance(10_000);
  disk.full = false;

  const circular = {};
  circular.self = circular;
  [circular, undefined, 'x'.repeat(1_000_000)].forEach(reporter.report);
  await clock.advance(10_000);
  expect(logged()).toEqual([expect.any(String), 'undefined', expect.stringMatching(/^.{2000}$/)]);
});
