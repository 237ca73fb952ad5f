import { useKeepAwake } from 'expo-keep-awake';
import { useMotion } from '@/store/playback';

/** A screen that went to sleep would stop the robot in the middle of a timeline. */
export function StayAwake() {
  return useMotion('timeline') ? <WakeLock /> : null;
}

function WakeLock() {
  // A browser may have refused the lock, and then rejects its release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
