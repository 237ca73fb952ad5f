import { mapValues } from 'es-toolkit';
import { createStore, useStore } from 'zustand';
import type { Position } from '@/lib/motion/score';
import { createThrottle } from '@/lib/throttle';
import { player, usePlaybackStore } from './playback';

const DIALS_EVERY_MS = 60;
/** A finger looks for a number, so it is answered sooner than someone who only watches. */
const READOUT_EVERY_MS = { play: 300, scrub: 150 };
const RESTS_AFTER_MS = 300;

export interface Playhead {
  elapsedMs: number;
  /** Loop has come round, so frame 1 follows the last frame. */
  looped: boolean;
  /** Null where an edit or a button put it, or play ended. */
  movedBy: Mover | null;
}

type Mover = 'play' | 'scrub';

const createPace = () =>
  createStore<Playhead>(() => ({ elapsedMs: 0, looped: false, movedBy: null }));

/**
 * One playhead at four paces. Drawing shares the robot's thread, so each part takes the slowest
 * that will do, and each pace is a store of its own that wakes no other's listeners.
 */
export const playhead = {
  /** On every display frame: feed it to a moving view, never render from it. */
  live: createPace(),
  /** About as often as a servo gets a new angle. */
  dials: createPace(),
  /** As often as a number can be read. */
  readout: createPace(),
  /** Where it last stood still, for spoken labels. */
  resting: createPace(),
};

export type Pace = keyof typeof playhead;

export function usePlayhead<Part>(pace: Exclude<Pace, 'live'>, partOf: (at: Playhead) => Part) {
  return useStore(playhead[pace], partOf);
}

const dials = createThrottle(DIALS_EVERY_MS);
const readouts = mapValues(READOUT_EVERY_MS, createThrottle);
let restTimer: ReturnType<typeof setTimeout> | undefined;

const catchUp = (pace: Pace) => () => playhead[pace].setState(playhead.live.getState(), true);

/** Brings every pace to where the playhead is, without waiting for its turn. */
export function settlePlayhead() {
  Object.values(playhead).forEach((pace) => pace.setState(playhead.live.getState(), true));
}

function standAt(position: Position) {
  playhead.live.setState({ ...position, movedBy: null }, true);
  settlePlayhead();
}

export function restPlayhead(elapsedMs: number) {
  standAt({ elapsedMs, looped: false });
}

export function movePlayhead(to: Position, movedBy: Mover) {
  playhead.live.setState({ ...to, movedBy }, true);
  dials.run(catchUp('dials'));
  readouts[movedBy].run(catchUp('readout'));
  clearTimeout(restTimer);
  restTimer = setTimeout(catchUp('resting'), RESTS_AFTER_MS);
}

/** Keeps the playhead with the player while a timeline plays. Returns how to stop doing so. */
export function followPlayer(): () => void {
  let displayFrame = 0;

  function keepUp() {
    const position = player.position();
    if (position) movePlayhead(position, 'play');
    displayFrame = requestAnimationFrame(keepUp);
  }

  return usePlaybackStore.subscribe(({ motion }, before) => {
    if (motion === before.motion) return;
    if (motion === 'timeline') displayFrame = requestAnimationFrame(keepUp);
    if (before.motion === 'timeline') {
      cancelAnimationFrame(displayFrame);
      standAt(player.position() ?? playhead.live.getState());
    }
  });
}
