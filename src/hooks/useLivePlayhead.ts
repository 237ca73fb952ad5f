import { useEffect } from 'react';
import { usePlayheadStore, type Playhead } from '@/store/playhead';

/** Calls `onMove` now and whenever the playhead moves, without rendering anything. */
export function useLivePlayhead(onMove: (playhead: Playhead, before: Playhead) => void) {
  useEffect(() => {
    const { live } = usePlayheadStore.getState();
    onMove(live, live);
    return usePlayheadStore.subscribe((state, before) => onMove(state.live, before.live));
  }, [onMove]);
}
