import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { merge } from 'es-toolkit';
import type { Project } from '@/lib/project/model';
import { MAX_FILE_BYTES } from './fileStore';
import { fileText, parseFile, type FileProblem } from './format';
import { projectCodec, projectFromRecords } from './projectCodec';

export const MEDIA_TYPE = 'application/json';

/** What decoding leaves in place of bytes that are not text. */
const LOST_LETTER = '\uFFFD';
/** Enough to tell a project that was cut off or spoilt from a file that never was one. */
const TRACE_OF_PROJECT = /^\s*\{\s*"format"|"frameOrder"/;

export interface PickedFile {
  name: string;
  /** Some of Android's cloud drives do not say. */
  size?: number;
  read(): Promise<ArrayBuffer | Uint8Array>;
}

export type Refusal = FileProblem | 'unavailable' | 'empty' | 'notAProject' | 'wrongEncoding';

/** Keeps only what is safe in a path, in a URI and on any disk that the file may be copied to. */
export function sharedFileName(projectName: string): string {
  const words = projectName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*/gu) ?? ['project'];
  return `${words.join(' ')}.robot.json`;
}

export function sharedText(project: Project): string {
  // Escaped, so that one which a student pasted is not taken for a wrong encoding.
  return fileText(projectCodec(project.id), project, 1).replaceAll(LOST_LETTER, '\\ufffd');
}

/** Tools that tidy JSON also respell dates, and a project that is opened is new here anyway. */
function datedToday(records: unknown): unknown {
  const now = new Date().toISOString();
  return merge(records as object, { project: { createdAt: now, updatedAt: now } });
}

/** Goes by the file's content, whatever its name or type. Never rejects. */
export async function readSharedFile(
  file: PickedFile,
): Promise<{ project: Project } | { refusal: Refusal }> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) return { refusal: 'oversized' };
  const bytes = await file.read().catch(() => undefined);
  if (!bytes) return { refusal: 'unavailable' };
  if (bytes.byteLength > MAX_FILE_BYTES) return { refusal: 'oversized' };

  const text = legacyHookDecode(bytes);
  if (text.trim() === '') return { refusal: 'empty' };
  const parsed = parseFile(text);
  if ('problem' in parsed && parsed.problem === 'newerFormat') return { refusal: 'newerFormat' };
  const project = 'records' in parsed && projectFromRecords(datedToday(parsed.records));
  if (!project && !TRACE_OF_PROJECT.test(text)) return { refusal: 'notAProject' };
  // A file that was cut in the middle of a letter has lost only its last.
  if (text.slice(0, -1).includes(LOST_LETTER)) return { refusal: 'wrongEncoding' };
  return project ? { project } : { refusal: 'unreadable' };
}
