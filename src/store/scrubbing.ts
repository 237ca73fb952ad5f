import { create } from 'zustand';
import { player } from './playback';
import { movePlayhead, settlePlayhead } from './playhead';

export const useScrubbingStore = create(() => ({ held: false }));

export const holdPlayhead = () => useScrubbingStore.setState({ held: true });

export function scrubTo(elapsedMs: number) {
  player.endMotion();
  movePlayhead({ elapsedMs, looped: false }, 'scrub');
}

export function releasePlayhead() {
  useScrubbingStore.setState({ held: false });
  settlePlayhead();
}
