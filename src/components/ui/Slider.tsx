import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { fitToRange, type Range } from '@/lib/range';
import { useColors } from '@/theme/colors';
import { TARGET } from '@/theme/metrics';
import { adjustableProps } from './adjustable';
import { Row } from './Row';
import { Text } from './Text';
import { useTouchScrollLock } from './useTouchScrollLock';

const THUMB = 28;
const TRACK = 6;
/** A finger that goes this far sideways slides; one that goes this far up or down scrolls. */
const SLOP = 6;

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
  // Not state: the browser asks before a render could answer.
  const sliding = useSharedValue(false);
  const view = useRef<View>(null);
  useTouchScrollLock(view, () => sliding.get());

  const span = range.max - range.min;
  const offsetOf = (at: number) => ((at - range.min) / span) * travel;

  function slideTo({ x }: { x: number }) {
    onChange(fitToRange(range.min + ((x - THUMB / 2) / travel) * span, range));
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .onStart(() => sliding.set(true))
      .onUpdate(slideTo)
      .onFinalize(() => sliding.set(false)),
    Gesture.Tap().runOnJS(true).maxDistance(SLOP).onStart(slideTo),
  );

  // The fill grows from zero, which for a speed is the middle.
  const fillFrom = offsetOf(Math.max(range.min, 0));
  const thumbAt = offsetOf(value);
  return (
    <View ref={view}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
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
            <View
              style={[
                styles.fill,
                {
                  backgroundColor: color,
                  left: Math.min(fillFrom, thumbAt),
                  width: Math.abs(thumbAt - fillFrom),
                },
              ]}
            />
            <View style={[styles.mark, { backgroundColor: colors.text, left: offsetOf(mark) }]} />
          </View>
          <View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.onFill,
                borderColor: color,
                transform: [{ translateX: thumbAt }],
              },
            ]}
          />
        </View>
      </GestureDetector>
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
