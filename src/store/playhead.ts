import { create } from 'zustand';
import { player, usePlaybackStore } from './playback';

/** Numbers cannot be read faster than this, and drawing them costs the robot's thread time. */
const READOUT_EVERY_MS = 100;

export interface Playhead {
  elapsedMs: number;
  /** On a pass after the first, where frame 1 follows the last frame. */
  looped: boolean;
}

interface PlayheadState {
  /** Changes on every display frame: feed it to animated styles, never render from it. */
  live: Playhead;
  /** The same, a few times a second while it moves, for whatever has to render. */
  readout: Playhead;
}

const START: Playhead = { elapsedMs: 0, looped: false };

export const usePlayheadStore = create<PlayheadState>(() => ({ live: START, readout: START }));

let readoutTimer: ReturnType<typeof setTimeout> | null = null;

export function restPlayhead(elapsedMs: number) {
  const playhead = { elapsedMs, looped: false };
  usePlayheadStore.setState({ live: playhead, readout: playhead });
}

export function movePlayhead(live: Playhead) {
  usePlayheadStore.setState({ live });
  readoutTimer ??= setTimeout(() => {
    readoutTimer = null;
    usePlayheadStore.setState((state) => ({ readout: state.live }));
  }, READOUT_EVERY_MS);
}

/** Keeps the playhead with the player while a timeline plays. Returns how to stop doing so. */
export function followPlayer(): () => void {
  let displayFrame = 0;

  function catchUp() {
    const position = player.position();
    if (position) movePlayhead(position);
  }
  function keepUp() {
    catchUp();
    displayFrame = requestAnimationFrame(keepUp);
  }

  return usePlaybackStore.subscribe(({ motion }, before) => {
    if (motion === before.motion) return;
    if (motion === 'timeline') keepUp();
    if (before.motion === 'timeline') {
      cancelAnimationFrame(displayFrame);
      catchUp();
    }
  });
}
