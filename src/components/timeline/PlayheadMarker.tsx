import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { GLIDING } from '@/components/ui/drag/gliding';
import { useLivePlayhead } from '@/hooks/useLivePlayhead';
import { frameIndexAt } from '@/lib/motion/timeline';
import { usePlayhead } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { boundsOf, xAtTime } from './cardLayout';
import { RULER_HEIGHT } from './Ruler';
import type { StripProps } from './strip';

export const KNOB = 20;

export function PlayheadMarker({ timeline, layout }: StripProps) {
  const colors = useColors();
  const x = useSharedValue(0);
  useLivePlayhead('live', ({ elapsedMs }) => x.set(xAtTime(layout, timeline, elapsedMs)));

  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return (
    <Animated.View testID="playhead" {...GLIDING} style={[styles.marker, position]}>
      <View style={[styles.knob, { backgroundColor: colors.primaryText }]} />
      <View style={[styles.line, { backgroundColor: colors.primaryText }]} />
    </Animated.View>
  );
}

/** Draws nothing, so that reaching another frame renders nothing else. */
export function KeepPlayheadInView({ timeline, layout, scroller }: StripProps) {
  const reducedMotion = useReducedMotion();
  const index = usePlayhead('dials', ({ elapsedMs }) => frameIndexAt(timeline, elapsedMs));
  const { left, width } = boundsOf(layout, index);
  useEffect(() => {
    scroller.reveal({ left, width: width + KNOB }, !reducedMotion);
  }, [scroller, left, width, reducedMotion]);
  return null;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: RULER_HEIGHT - KNOB,
    bottom: 0,
    left: -KNOB / 2,
    width: KNOB,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB / 2 },
  line: { flex: 1, width: 2 },
});
