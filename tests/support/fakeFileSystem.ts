/**
 * The part of expo-file-system that the app uses, in memory. It keeps the habits of the library's
 * native code that can lose data: a write empties the file first, a move with `overwrite` deletes
 * its target first, and a move changes the source object's `uri`.
 */

const ROOT = 'file:///documents/';
const CACHE = 'file:///cache/';

/** Global, so that it outlives `jest.resetModules()` as a disk outlives the app. */
export const disk = (globalThis.fakeDisk ??= {
  /** Text by path within the document folder, such as `projects/<id>.json`, or else by URI. */
  files: new Map(),
  folders: new Set(),
  /** While true, a write stops half-way and throws. */
  full: false,
  unlistable: false,
  /** The app is killed after this many more changes: every later one throws and has no effect. */
  changesBeforeKill: Infinity,

  /** A fresh install, holding only the given texts by path. */
  reset(files = {}) {
    this.files = new Map(Object.entries(files));
    this.folders = new Set();
    this.full = false;
    this.unlistable = false;
    this.changesBeforeKill = Infinity;
  },
});

function change(apply) {
  if (disk.changesBeforeKill <= 0) throw new Error('The app was killed');
  disk.changesBeforeKill -= 1;
  apply();
}

const folderOf = (path) => path.slice(0, path.lastIndexOf('/') + 1);

const hasFolder = (path) =>
  ['', CACHE].includes(path) ||
  disk.folders.has(path) ||
  [...disk.files.keys()].some((p) => p.startsWith(path));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
    this.uri = this.uri.replace(/\/$/, '');
  }

  get path() {
    return this.uri.replace(ROOT, '');
  }

  get name() {
    return this.uri.replace(/\/$/, '').split('/').at(-1);
  }

  mustExist() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  constructor(...parts) {
    super(...parts);
    this.uri += '/';
  }

  get exists() {
    return hasFolder(this.path);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) change(() => disk.folders.add(this.path));
  }

  list() {
    if (disk.unlistable) throw new Error('No access');
    this.mustExist();
    const paths = [...disk.files.keys()].filter((path) => folderOf(path) === this.path);
    return paths.map((path) => new File(ROOT, path));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return Buffer.byteLength(disk.files.get(this.path) ?? '');
  }

  get parentDirectory() {
    return new Directory(folderOf(this.uri));
  }

  textSync() {
    this.mustExist();
    return disk.files.get(this.path);
  }

  async bytes() {
    return new Uint8Array(Buffer.from(this.textSync()));
  }

  write(text) {
    this.parentDirectory.mustExist();
    change(() => disk.files.set(this.path, ''));
    change(() => disk.files.set(this.path, text.slice(0, text.length / 2)));
    if (disk.full) throw new Error('No space left on device');
    change(() => disk.files.set(this.path, text));
  }

  delete() {
    this.mustExist();
    change(() => {
      disk.folders.add(folderOf(this.path));
      disk.files.delete(this.path);
    });
  }

  makeWay({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    if (this.exists) this.delete();
  }

  copySync(target, options) {
    target.makeWay(options);
    target.write(this.textSync());
  }

  moveSync(target, options) {
    target.makeWay(options);
    const text = this.textSync();
    change(() => {
      disk.files.delete(this.path);
      disk.files.set(target.path, text);
    });
    this.uri = target.uri;
  }
}

export const Paths = { document: new Directory(ROOT), cache: new Directory(CACHE) };
