import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fitToRange, type Range } from '@/lib/range';
import { createThrottle } from '@/lib/throttle';
import { useColors } from '@/theme/colors';
import { TARGET } from '@/theme/metrics';
import { Row } from '../layout/Row';
import { Text } from '../text/Text';
import { adjustableProps } from './adjustable';
import type { Finger } from './drag';
import { DragArea } from './DragArea';
import { GLIDING } from './gliding';

const THUMB = 28;
const TRACK = 6;
/** Each report lays the page out again, which is too much for every display frame. */
const REPORT_EVERY_MS = 100;

interface Props {
  label: string;
  value: number;
  valueText: string;
  range: Range;
  color: string;
  /** A value to mark on the track. */
  mark: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, range, color, mark, onChange }: Props) {
  const colors = useColors();
  const [travel, setTravel] = useState(0);
  const [sliding, setSliding] = useState(false);

  const span = range.max - range.min;
  const offsetOf = (at: number) => ((at - range.min) / span) * travel;

  // The thumb follows the finger without rendering; the rest of the sheet catches up.
  const restsAt = offsetOf(value);
  const thumbAt = useSharedValue(restsAt);
  useEffect(() => {
    if (!sliding) thumbAt.set(restsAt);
  }, [sliding, thumbAt, restsAt]);

  const [report] = useState(() => createThrottle(REPORT_EVERY_MS));
  function slideTo({ x }: Finger) {
    const next = fitToRange(range.min + ((x - THUMB / 2) / travel) * span, range);
    thumbAt.set(offsetOf(next));
    report.run(() => startTransition(() => onChange(next)));
  }
  function grab(finger: Finger) {
    setSliding(true);
    slideTo(finger);
  }
  function letGo() {
    report.flush();
    // In step with the last report, or the thumb would jump back to the one before it.
    startTransition(() => setSliding(false));
  }

  // The fill grows from zero, which for a speed is the middle.
  const fillFrom = offsetOf(Math.max(range.min, 0));
  const fill = useAnimatedStyle(() => ({
    transform: [
      { translateX: (fillFrom + thumbAt.get() - travel) / 2 },
      { scaleX: Math.abs(thumbAt.get() - fillFrom) / (travel || 1) },
    ],
  }));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: thumbAt.get() }] }));
  return (
    <View>
      <DragArea name={label} scrollsPast onGrab={grab} onMove={slideTo} onRelease={letGo}>
        <View
          {...adjustableProps({
            label,
            ...range,
            now: value,
            text: valueText,
            onStep: (direction) => onChange(fitToRange(value + direction * range.step, range)),
          })}
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
          style={styles.slider}
        >
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <Animated.View
              {...(sliding && GLIDING)}
              style={[styles.fill, { backgroundColor: color }, fill]}
            />
            <View style={[styles.mark, { backgroundColor: colors.text, left: offsetOf(mark) }]} />
          </View>
          <Animated.View
            {...(sliding && GLIDING)}
            style={[styles.thumb, { backgroundColor: colors.onFill, borderColor: color }, thumb]}
          />
        </View>
      </DragArea>
      <Row aria-hidden style={styles.ends}>
        {[range.min, range.max].map((end) => (
          <Text key={end} size="small" color="secondary" tabular>
            {end}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: TRACK / 2, marginHorizontal: THUMB / 2 },
  fill: { height: TRACK, borderRadius: TRACK / 2 },
  mark: { position: 'absolute', top: -8, width: 2, height: TRACK + 16, marginLeft: -1 },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 3,
  },
  ends: {
    justifyContent: 'space-between',
    marginTop: -10,
    paddingHorizontal: 8,
    pointerEvents: 'none',
  },
});
