import { createStore, useStore } from 'zustand';
import { createThrottle } from '@/lib/throttle';
import { player, usePlaybackStore } from './playback';

const DIALS_EVERY_MS = 60;
const READOUT_EVERY_MS = 300;

export interface Playhead {
  elapsedMs: number;
  /** On a pass after the first, where frame 1 follows the last frame. */
  looped: boolean;
}

const createPace = () => createStore<Playhead>(() => ({ elapsedMs: 0, looped: false }));

/**
 * One playhead at four paces. Drawing shares the robot's thread, so each part takes the slowest
 * that will do, and each pace is a store of its own that wakes no other's listeners.
 */
export const playhead = {
  /** On every display frame: feed it to an animated style, never render from it. */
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
const readout = createThrottle(READOUT_EVERY_MS);
let restTimer: ReturnType<typeof setTimeout> | undefined;

const catchUp = (pace: Pace) => () => playhead[pace].setState(playhead.live.getState(), true);

function standAt(at: Playhead) {
  Object.values(playhead).forEach((pace) => pace.setState(at, true));
}

export function restPlayhead(elapsedMs: number) {
  standAt({ elapsedMs, looped: false });
}

export function movePlayhead(to: Playhead) {
  playhead.live.setState(to, true);
  dials.run(catchUp('dials'));
  readout.run(catchUp('readout'));
  clearTimeout(restTimer);
  restTimer = setTimeout(catchUp('resting'), READOUT_EVERY_MS);
}

/** Keeps the playhead with the player while a timeline plays. Returns how to stop doing so. */
export function followPlayer(): () => void {
  let displayFrame = 0;

  function keepUp() {
    const position = player.position();
    if (position) movePlayhead(position);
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
