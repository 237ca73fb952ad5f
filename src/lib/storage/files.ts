import { Directory, File, Paths } from 'expo-file-system';
import { MAX_FILE_BYTES, type FileContent, type FileStore } from './fileStore';

// A move changes its source object's `uri`, so no File is ever kept.
const fileAt = (path: string) => new File(Paths.document, path);

function contentOf(file: File): FileContent {
  try {
    return file.size > MAX_FILE_BYTES ? { problem: 'oversized' } : file.textSync();
  } catch {
    // iOS throws on bytes that are not text.
    return { problem: 'unreadable' };
  }
}

/** Only synchronous calls, so that a save begun as the app is paused ends before it is frozen. */
export const files: FileStore = {
  async read(path) {
    const file = fileAt(path);
    return file.exists ? contentOf(file) : undefined;
  },

  async readFolder(folder) {
    const directory = new Directory(Paths.document, folder);
    const entries = directory.exists ? directory.list() : [];
    return new Map(
      entries
        .filter((entry) => entry instanceof File)
        .map((file) => [`${folder}/${file.name}`, contentOf(file)]),
    );
  },

  async write(path, text) {
    const file = fileAt(path);
    const folder = file.parentDirectory;
    if (!folder.exists) folder.create();
    file.write(text);
  },

  async move(from, to) {
    fileAt(from).moveSync(fileAt(to), { overwrite: true });
  },

  async remove(paths) {
    for (const file of paths.map(fileAt)) if (file.exists) file.delete();
  },
};
