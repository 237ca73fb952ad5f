import type { FrameRange, Project } from '@/lib/project/model';

export interface Selection {
  /** The frame last edited or gone to. The playhead came to rest at its end. */
  frameId: string | null;
  /** The motor that the last edit was about, to bring it into view. */
  motorId: string | null;
  /** Taps on frames pick a range. */
  selecting: boolean;
  range: FrameRange | null;
}

export const NOTHING_SELECTED: Selection = {
  frameId: null,
  motorId: null,
  selecting: false,
  range: null,
};

export interface Version {
  project: Project;
  selection: Selection;
}

export interface Change {
  project: Project;
  /** What to select now. Of what is left out only the range stays, while the frames keep their order. */
  selection?: Partial<Selection>;
  /** What Undo shows, where that is not the same frame and motor. */
  undoShows?: Partial<Selection>;
}

export type Outcome<Reason> = Change | { refusal: Reason };

/** One undo step. Returning the project as it was makes no step. */
export type Command<Reason = never> = (version: Version, newId: () => string) => Outcome<Reason>;

/** Why the command would be refused, to say so before it is tried. */
export function refusalOf<Reason>(command: Command<Reason>, version: Version) {
  let ids = 0;
  const outcome = command(version, () => `trial-${ids++}`);
  return 'refusal' in outcome ? outcome.refusal : null;
}
