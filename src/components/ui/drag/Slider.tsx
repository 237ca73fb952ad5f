import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitToRange, type Range } from '@/lib/range';
import { createThrottle } from '@/lib/throttle';
import { useColors } from '@/theme/colors';
import { TARGET } from '@/theme/metrics';
import { adjustableProps } from './adjustable';
import type { Finger } from './drag';
import { DragArea } from './DragArea';
import { GLIDING } from './gliding';

const THUMB = 28;
const TRACK = 6;
const MARK = 2;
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
  const trackLength = useRef(0);
  const holdThumb = useRef<HoldThumb>(null);
  const [report] = useState(() => createThrottle(REPORT_EVERY_MS));

  const span = range.max - range.min;
  const shareOf = (at: number) => (at - range.min) / span;

  function slideTo({ x }: Finger) {
    if (trackLength.current <= 0) return;
    const next = fitToRange(range.min + ((x - THUMB / 2) / trackLength.current) * span, range);
    holdThumb.current?.(shareOf(next) * trackLength.current);
    report.run(() => onChange(next));
  }

  function letGo() {
    report.flush();
    holdThumb.current?.(null);
  }

  return (
    <DragArea name={label} flex={1} scrollsPast onGrab={slideTo} onMove={slideTo} onRelease={letGo}>
      <View
        {...adjustableProps({
          label,
          ...range,
          now: value,
          text: valueText,
          onStep: (direction) => onChange(fitToRange(value + direction * range.step, range)),
        })}
        onLayout={({ nativeEvent }) => (trackLength.current = nativeEvent.layout.width - THUMB)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]} />
        <View
          style={[styles.mark, { backgroundColor: colors.text, ...along(shareOf(mark), MARK) }]}
        />
        <Thumb ref={holdThumb} share={shareOf(value)} color={color} />
      </View>
    </DragArea>
  );
}

/** Centres something at a share of the track with no measuring, so a slider is drawn in one pass. */
function along(share: number, width: number) {
  return { left: `${share * 100}%`, marginLeft: (THUMB - width) / 2 - share * THUMB } as const;
}

type HoldThumb = (offset: number | null) => void;

/** While it is held, it alone is drawn again on every move. */
function Thumb({ ref, share, color }: { ref: Ref<HoldThumb>; share: number; color: string }) {
  const colors = useColors();
  const [heldAt, setHeldAt] = useState<number | null>(null);
  useImperativeHandle(ref, () => setHeldAt, []);
  const place =
    heldAt === null ? along(share, THUMB) : { left: 0, transform: [{ translateX: heldAt }] };
  return (
    <View
      {...(heldAt !== null && GLIDING)}
      style={[styles.thumb, { backgroundColor: colors.onFill, borderColor: color, ...place }]}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: TRACK / 2, marginHorizontal: THUMB / 2 },
  mark: { position: 'absolute', width: MARK, height: TRACK + 16 },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 4,
  },
});
