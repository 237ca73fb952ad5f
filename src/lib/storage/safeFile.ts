import { surveyCopies, type Copies, type Copy, type Survey } from './copies';
import type { FileContent, FileStore } from './fileStore';
import { fileText, type Codec } from './format';

/** One stored value. Wherever the app is killed, the old value or the new one is left. */
export interface SafeFile<Value> {
  paths: Record<Copy, string>;
  /** Judges files that have already been read. Changes nothing on disk. */
  openFrom(contents: ReadonlyMap<string, FileContent | undefined>): Survey<Value>;
  open(): Promise<Survey<Value>>;
  /** After opening, puts right what a kill left, so that the next save need not. */
  recover(): Promise<void>;
  /** Leaves files of a newer format alone. One save or removal at a time. */
  save(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** Nothing is half done: there is no `.tmp`, and the main file, if any, is the newest copy. */
interface Tidy {
  revision: number;
  hasMain: boolean;
}

export function createSafeFile<Value>(
  files: FileStore,
  main: string,
  codec: Codec<Value>,
): SafeFile<Value> {
  const tmp = `${main}.tmp`;
  const bak = `${main}.bak`;
  const damaged = `${main}.damaged`;
  const paths = { main, tmp, bak };

  /** While this is known, a save begins with the write that makes it durable, and reads nothing. */
  let tidy: Tidy | undefined;

  async function readCopies(): Promise<Copies> {
    const contents = await Promise.all([main, tmp, bak].map(files.read));
    return { main: contents[0], tmp: contents[1], bak: contents[2] };
  }

  function surveyOf(copies: Copies): Survey<Value> {
    const survey = surveyCopies(copies, codec);
    const { newest, fault } = survey;
    const hasMain = copies.main !== undefined;
    const isTidy = !fault && copies.tmp === undefined && hasMain === (newest?.copy === 'main');
    tidy = isTidy ? { revision: newest?.revision ?? 0, hasMain } : undefined;
    return survey;
  }

  /** Finishes or clears what a kill or a failure left. Undefined for files of a newer format. */
  async function tidyUp(): Promise<Tidy | undefined> {
    const copies = await readCopies();
    const { newest, fault } = surveyCopies(copies, codec);
    if (fault?.problem === 'newerFormat') return undefined;

    if (copies.main !== undefined && newest?.copy !== 'main') {
      const mainAlone = surveyCopies({ ...copies, tmp: undefined }, codec);
      await files.move(main, mainAlone.newest?.copy === 'main' ? bak : damaged);
    }
    if (newest && newest.copy !== 'main') await files.move(paths[newest.copy], main);
    await files.remove([tmp]);
    return { revision: newest?.revision ?? 0, hasMain: newest !== undefined };
  }

  return {
    paths,

    openFrom: (contents) =>
      surveyOf({ main: contents.get(main), tmp: contents.get(tmp), bak: contents.get(bak) }),

    open: async () => surveyOf(await readCopies()),

    async recover() {
      tidy ??= await tidyUp();
    },

    async save(value) {
      const before = tidy ?? (await tidyUp());
      if (!before) return;
      const revision = before.revision + 1;
      tidy = undefined;
      await files.write(tmp, fileText(codec, value, revision));
      // A move deletes its target first, so the old value steps aside before it is replaced.
      if (before.hasMain) await files.move(main, bak);
      await files.move(tmp, main);
      tidy = { revision, hasMain: true };
    },

    async remove() {
      const found = tidy ? {} : surveyCopies(await readCopies(), codec);
      tidy = undefined;
      // The newest copy is the last to go, or a kill would bring an older one back.
      const last = found.newest && !found.fault ? paths[found.newest.copy] : main;
      await files.remove([...[damaged, tmp, bak, main].filter((path) => path !== last), last]);
    },
  };
}
