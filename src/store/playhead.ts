import { create } from 'zustand';
import { createThrottle } from '@/lib/throttle';
import { player, usePlaybackStore } from './playback';

const DIALS_EVERY_MS = 60;
const READOUT_EVERY_MS = 300;

export interface Playhead {
  elapsedMs: number;
  /** On a pass after the first, where frame 1 follows the last frame. */
  looped: boolean;
}

/** One playhead at four paces. Drawing shares the robot's thread, so each part takes the slowest that will do. */
interface PlayheadState {
  /** On every display frame: feed it to an animated style, never render from it. */
  live: Playhead;
  /** About as often as a servo gets a new angle. */
  dials: Playhead;
  /** As often as a number can be read. */
  readout: Playhead;
  /** Where it last stood still, for spoken labels. */
  resting: Playhead;
}

export type Pace = keyof PlayheadState;

function stillAt(playhead: Playhead): PlayheadState {
  return { live: playhead, dials: playhead, readout: playhead, resting: playhead };
}

export const usePlayheadStore = create(() => stillAt({ elapsedMs: 0, looped: false }));

const dials = createThrottle(DIALS_EVERY_MS);
const readout = createThrottle(READOUT_EVERY_MS);
let restTimer: ReturnType<typeof setTimeout> | undefined;

const catchUp = (pace: Pace) => () => usePlayheadStore.setState(({ live }) => ({ [pace]: live }));

export function restPlayhead(elapsedMs: number) {
  usePlayheadStore.setState(stillAt({ elapsedMs, looped: false }));
}

export function movePlayhead(live: Playhead) {
  usePlayheadStore.setState({ live });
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
      const end = player.position() ?? usePlayheadStore.getState().live;
      usePlayheadStore.setState(stillAt(end));
    }
  });
}
