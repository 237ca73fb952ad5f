import { useEffect } from 'react';
import { usePlayheadStore, type Pace, type Playhead } from '@/store/playhead';

/** Calls `onMove` now and whenever the playhead moves, without rendering anything. */
export function useLivePlayhead(pace: Pace, onMove: (now: Playhead, before: Playhead) => void) {
  useEffect(() => {
    const now = usePlayheadStore.getState()[pace];
    onMove(now, now);
    return usePlayheadStore.subscribe((state, before) => {
      if (state[pace] !== before[pace]) onMove(state[pace], before[pace]);
    });
  }, [pace, onMove]);
}
