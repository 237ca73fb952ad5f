/** Over ten times the largest legal project. A larger file could exhaust a tablet's memory. */
export const MAX_FILE_BYTES = 5_000_000;

/** A file's text, or why it has none to give. */
export type FileContent = string | { problem: 'oversized' | 'unreadable' };

/** Text files, by their path within the app's own folder. */
export interface FileStore {
  /** Undefined if there is no such file. */
  read(path: string): Promise<FileContent | undefined>;
  /** Every file in the folder, by path. */
  readFolder(folder: string): Promise<Map<string, FileContent>>;
  /** May leave a partial file. Must be under way when it returns, as the app may be closing. */
  write(path: string, text: string): Promise<void>;
  /** Replaces `to`, which may be deleted first. */
  move(from: string, to: string): Promise<void>;
  /** Removes those of the files that exist, in the order given. */
  remove(paths: readonly string[]): Promise<void>;
}
