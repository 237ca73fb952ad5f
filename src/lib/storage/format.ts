import { z } from 'zod';
import { LANGUAGE_CHOICES, SMOOTHING_STEPS_MS, type Settings } from '@/lib/settings';
import type { FileContent } from './fileStore';

/** The newest format that this release can read. It reads every earlier one too. */
const FORMAT = 2;

/** How one kind of value becomes the records of a file, and back. */
export interface Codec<Value> {
  /** The format in which these records last changed, which is the one that their files state. */
  format: number;
  toRecords(value: Value): object;
  /** Undefined unless the records describe a legal value. */
  fromRecords(records: unknown): Value | undefined;
}

export type FileProblem = 'unreadable' | 'oversized' | 'newerFormat';

export type ParsedFile = { revision: number; records: unknown } | { problem: FileProblem };

const knownHeader = z.object({
  format: z.int().min(1).max(FORMAT),
  revision: z.int().nonnegative(),
});
const newerHeader = z.object({ format: z.number().gt(FORMAT) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Judges only the header. Checking the records costs far more, and a spare seldom needs it. */
export function parseFile(content: FileContent): ParsedFile {
  if (typeof content !== 'string') return content;
  const records = parseJson(content);
  const header = knownHeader.safeParse(records);
  if (header.success) return { revision: header.data.revision, records };
  return { problem: newerHeader.safeParse(records).success ? 'newerFormat' : 'unreadable' };
}

/** Throws rather than let a good file be replaced by one that would not open again. */
export function fileText<Value>(codec: Codec<Value>, value: Value, revision: number): string {
  const records = codec.toRecords(value);
  if (codec.fromRecords(records) === undefined) throw new Error('Refused to store illegal data');
  return JSON.stringify({ format: codec.format, revision, ...records });
}

const settingsRecords = z.object({
  settings: z.object({
    language: z.enum(LANGUAGE_CHOICES),
    smoothingMs: z.literal(SMOOTHING_STEPS_MS),
    crashReports: z.boolean(),
    lastDeviceId: z.string().nullable(),
  }),
});

export const settingsCodec: Codec<Settings> = {
  format: 1,
  toRecords: ({ language, smoothingMs, crashReports, lastDeviceId }) => ({
    settings: { language, smoothingMs, crashReports, lastDeviceId },
  }),
  fromRecords: (records) => settingsRecords.safeParse(records).data?.settings,
};
