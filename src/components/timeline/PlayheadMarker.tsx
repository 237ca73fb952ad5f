import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { GLIDING } from '@/components/ui/gliding';
import { useLivePlayhead } from '@/hooks/useLivePlayhead';
import { frameIndexAt } from '@/lib/motion/timeline';
import { usePlayheadStore } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { boundsOf, xAtTime } from './cardLayout';
import { RULER_HEIGHT } from './Ruler';
import type { StripProps } from './strip';

export const KNOB = 20;

/** Draws the playhead, and keeps its frame in view. */
export function PlayheadMarker({ timeline, layout, scroller }: StripProps) {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const x = useSharedValue(0);
  const index = usePlayheadStore((state) => frameIndexAt(timeline, state.live.elapsedMs));

  useLivePlayhead('live', ({ elapsedMs }) => x.set(xAtTime(layout, timeline, elapsedMs)));

  const { left, width } = boundsOf(layout, index);
  useEffect(() => {
    scroller.reveal({ left, width: width + KNOB }, !reducedMotion);
  }, [scroller, left, width, reducedMotion]);

  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  return (
    <Animated.View testID="playhead" {...GLIDING} style={[styles.marker, position]}>
      <View style={[styles.knob, { backgroundColor: colors.primaryText }]} />
      <View style={[styles.line, { backgroundColor: colors.primaryText }]} />
    </Animated.View>
  );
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
