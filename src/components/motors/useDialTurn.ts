import { useRef } from 'react';
import { useAnimatedStyle, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useLivePlayhead } from '@/hooks/useLivePlayhead';
import { valueAt, type Timeline } from '@/lib/motion/timeline';
import { SPEED, type Motor } from '@/lib/project/model';

/** How fast the drawn wheel turns at full speed. It says nothing about the real one. */
const WHEEL_DEGREES_PER_MS = 0.5;

/** The style that keeps a motor's horn or wheel with the playhead. */
export function useDialTurn(timeline: Timeline, motor: Motor) {
  const degrees = useSharedValue(0);
  // Kept here as well, since reading a shared value waits for the UI thread.
  const wheelDegrees = useRef(0);
  const reducedMotion = useReducedMotion();

  useLivePlayhead('dials', ({ elapsedMs, looped }, before) => {
    const value = valueAt(timeline, motor, elapsedMs, looped);
    if (motor.type === 'servo') {
      degrees.set(value);
    } else if (!reducedMotion && value !== 0) {
      const turned = (value / SPEED.max) * WHEEL_DEGREES_PER_MS * (elapsedMs - before.elapsedMs);
      wheelDegrees.current = (wheelDegrees.current + turned) % 360;
      degrees.set(wheelDegrees.current);
    }
  });

  return useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get().toFixed(1)}deg` }] }));
}
