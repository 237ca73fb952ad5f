import { systemClock, type Clock } from '@/lib/clock';
import type { FileStore } from '@/lib/storage/fileStore';

export interface CrashReporter {
  report(error: unknown): void;
  setEnabled(enabled: boolean): void;
}

export const noOpCrashReporter: CrashReporter = { report() {}, setEnabled() {} };

const LOG_PATH = 'crash-log.jsonl';
const MAX_ENTRIES = 50;
const MAX_ENTRY_LENGTH = 2000;

/** A robot can refuse dozens of lines a second, and writing each report would stall playback. */
const PAUSE_BETWEEN_WRITES_MS = 2000;

function describe(error: unknown): string {
  try {
    if (!(error instanceof Error)) return JSON.stringify(error) ?? String(error);
    // Only some engines begin the stack with the message.
    const { stack = '' } = error;
    return stack.startsWith(String(error)) ? stack : `${String(error)}\n${stack}`;
  } catch {
    return 'A value that cannot be printed';
  }
}

/**
 * Keeps the latest reports in a file on the device, and sends nothing. Reports made before the
 * first `setEnabled` wait in memory for its answer.
 */
export function createLocalCrashReporter(
  files: FileStore,
  clock: Clock = systemClock,
): CrashReporter {
  let enabled: boolean | undefined;
  let unwritten: string[] = [];
  let busy = false;

  async function appendToLog() {
    const log = await files.read(LOG_PATH);
    if (!enabled) return;
    // The piece after the last line break is empty, or was cut short by a kill.
    const earlier = typeof log === 'string' ? log.split('\n').slice(0, -1) : [];
    const entries = [...earlier, ...unwritten].slice(-MAX_ENTRIES);
    unwritten = [];
    await files.write(LOG_PATH, entries.map((entry) => `${entry}\n`).join(''));
  }

  async function writeIfDue() {
    if (busy || !enabled || unwritten.length === 0) return;
    busy = true;
    // A log that cannot be written has nowhere to say so.
    await appendToLog().catch(() => (unwritten = []));
    clock.after(PAUSE_BETWEEN_WRITES_MS, () => {
      busy = false;
      void writeIfDue();
    });
  }

  return {
    report(error) {
      if (enabled === false) return;
      const at = new Date().toISOString();
      unwritten.push(JSON.stringify({ at, error: describe(error).slice(0, MAX_ENTRY_LENGTH) }));
      if (unwritten.length > MAX_ENTRIES) unwritten.shift();
      void writeIfDue();
    },

    setEnabled(isEnabled) {
      enabled = isEnabled;
      if (!enabled) unwritten = [];
      void writeIfDue();
    },
  };
}
