import type { FileContent } from './fileStore';
import { parseFile, type Codec, type FileProblem, type ParsedFile } from './format';

/** What a stored value may have on disk: its main file, a save under way, and the save before. */
const COPIES = ['main', 'tmp', 'bak'] as const;

export type Copy = (typeof COPIES)[number];
export type Copies = Record<Copy, FileContent | undefined>;

export interface Survey<Value> {
  /** The valid copy with the highest revision. */
  newest?: { copy: Copy; revision: number; value: Value };
  /** Why the value must not be opened. A value that was never fully saved has no fault. */
  fault?: { copy: Copy; problem: FileProblem };
}

export function surveyCopies<Value>(copies: Copies, codec: Codec<Value>): Survey<Value> {
  const parsed = COPIES.flatMap((copy): (ParsedFile & { copy: Copy })[] => {
    const content = copies[copy];
    return content === undefined ? [] : [{ copy, ...parseFile(content) }];
  });
  const faulty = parsed.filter((file) => 'problem' in file);
  const newer = faulty.find(({ problem }) => problem === 'newerFormat');
  if (newer) return { fault: newer };

  const oversized = faulty.filter(({ problem }) => problem === 'oversized');
  // It was never read, so it may well be newer than its spare.
  const fault = oversized.find(({ copy }) => copy === 'main');

  const candidates = parsed.filter((file) => 'revision' in file);
  for (const { copy, revision, records } of candidates.sort((a, b) => b.revision - a.revision)) {
    const value = codec.fromRecords(records);
    if (value !== undefined) return { newest: { copy, revision, value }, fault };
  }

  if (oversized.length > 0) return { fault: oversized[0] };
  const saved = parsed.find(({ copy }) => copy !== 'tmp');
  return { fault: saved && { copy: saved.copy, problem: 'unreadable' } };
}
