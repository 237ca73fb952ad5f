import { useEffect } from 'react';
import { playhead, type Pace, type Playhead } from '@/store/playhead';

/** Calls `onMove` now and whenever the playhead moves, without rendering anything. */
export function useLivePlayhead(pace: Pace, onMove: (now: Playhead, before: Playhead) => void) {
  useEffect(() => {
    const now = playhead[pace].getState();
    onMove(now, now);
    return playhead[pace].subscribe(onMove);
  }, [pace, onMove]);
}
