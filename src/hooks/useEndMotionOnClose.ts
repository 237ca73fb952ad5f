import { useEffect } from 'react';
import type { MotionKind } from '@/lib/playback/player';
import { endMotion } from '@/store/playback';

/** A motion that a sheet began ends with that sheet. */
export function useEndMotionOnClose(kind: MotionKind) {
  useEffect(() => () => endMotion(kind), [kind]);
}
