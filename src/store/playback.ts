import { create } from 'zustand';
import { systemClock } from '@/lib/clock';
import { AT_REST, createPlayer, type MotionKind, type PlayerState } from '@/lib/playback/player';
import { connection } from './connection';
import { useSettingsStore } from './settings';

export const usePlaybackStore = create<PlayerState>(() => AT_REST);

export const player = createPlayer({
  clock: systemClock,
  channel: () => connection.channel(),
  stepMs: () => useSettingsStore.getState().smoothingMs,
  onChange: (state) => usePlaybackStore.setState(state),
});

function isRunning(kind: MotionKind): boolean {
  return usePlaybackStore.getState().motion === kind;
}

export function useMotion(kind: MotionKind): boolean {
  return usePlaybackStore((state) => state.motion === kind);
}

/** Stops the robot if its motion is of this kind, and leaves any other running. */
export function endIfRunning(kind: MotionKind) {
  if (isRunning(kind)) player.endMotion();
}
