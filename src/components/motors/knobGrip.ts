import { SLOP, type Finger } from '@/components/ui/drag/drag';
import type { Motor } from '@/lib/project/model';
import { createThrottle } from '@/lib/throttle';
import { cancelPose, commitPose, previewPose } from '@/store/posing';
import { knobPoint, valueAtPoint, type KnobTrack } from './knobTrack';

/** The knob keeps up with the finger. Its number, its lane and the robot get a value this often. */
const PREVIEW_EVERY_MS = 100;
/** A finger that rests longer than this was about to drag, and did not mean to tap. */
const TAP_MS = 500;

/** One finger on one knob, from where it lands until it lifts. */
export function gripKnob(motor: Motor, track: KnobTrack, from: number, landed: Finger) {
  const start = knobPoint(track, motor, from);
  const landedAtMs = performance.now();
  const previews = createThrottle(PREVIEW_EVERY_MS);
  let value = from;
  let dragged = false;

  return {
    /** Returns the knob's value. It moves as far as the finger does, so it never jumps to it. */
    move(finger: Finger): number {
      const [dx, dy] = [finger.absoluteX - landed.absoluteX, finger.absoluteY - landed.absoluteY];
      dragged ||= Math.hypot(dx, dy) > SLOP;
      if (!dragged) return value;
      value = valueAtPoint(track, motor, { x: start.x + dx, y: start.y + dy }, value);
      previews.run(() => previewPose(motor, value));
      return value;
    },
    lift(): 'dragged' | 'tapped' | 'held' {
      if (!dragged) return performance.now() - landedAtMs < TAP_MS ? 'tapped' : 'held';
      previews.flush();
      commitPose();
      return 'dragged';
    },
    /** For a knob that goes from under its finger, which a phone never reports as lifted. */
    abandon() {
      previews.flush();
      cancelPose();
    },
  };
}

export type KnobGrip = ReturnType<typeof gripKnob>;
