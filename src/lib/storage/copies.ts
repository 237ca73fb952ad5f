import type { FileContent } from './fileStore';
import { parseFile, type Codec, type FileProblem, type ParsedFile } from './format';

/** What a stored value may have on disk: its main file, a save under way, and the save before. */
const COPIES = ['main', 'tmp', 'bak'] as const;

export type Copy = (typeof COPIES)[number];
export type Copies = Record<Copy, FileContent | undefined>;

export interface Survey<Value> {
  /** The valid copy with the highest revision. */
  newest?: { copy: Copy; revision: number; value: Value };
  /** Why the value must not be opened. A value that was never fully saved has no problem. */
  problem?: FileProblem;
}

export function surveyCopies<Value>(copies: Copies, codec: Codec<Value>): Survey<Value> {
  const parsed = COPIES.flatMap((copy): (ParsedFile & { copy: Copy })[] => {
    const content = copies[copy];
    return content === undefined ? [] : [{ copy, ...parseFile(content) }];
  });
  const faulty = parsed.filter((file) => 'problem' in file);
  if (faulty.some(({ problem }) => problem === 'newerFormat')) return { problem: 'newerFormat' };

  const oversized = faulty.filter(({ problem }) => problem === 'oversized');
  // It was never read, so it may well be newer than its spare.
  const problem = oversized.some(({ copy }) => copy === 'main') ? 'oversized' : undefined;

  const candidates = parsed.filter((file) => 'revision' in file);
  for (const { copy, revision, records } of candidates.sort((a, b) => b.revision - a.revision)) {
    const value = codec.fromRecords(records);
    if (value !== undefined) return { newest: { copy, revision, value }, problem };
  }

  if (oversized.length > 0) return { problem: 'oversized' };
  return parsed.some(({ copy }) => copy !== 'tmp') ? { problem: 'unreadable' } : {};
}
