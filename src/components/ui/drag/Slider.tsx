import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { fitToRange, type Range } from '@/lib/range';
import { createThrottle } from '@/lib/throttle';
import { TARGET } from '@/theme/metrics';
import type { Finger } from './drag';
import { DragArea } from './DragArea';
import { THUMB, type HoldThumb } from './sliderParts';
import { SliderTrack } from './SliderTrack';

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
  const trackLength = useRef(0);
  const holdThumb = useRef<HoldThumb>(null);
  const [report] = useState(() => createThrottle(REPORT_EVERY_MS));

  const span = range.max - range.min;
  const shareOf = (at: number) => (at - range.min) / span;

  function slideTo({ x }: Finger) {
    if (trackLength.current <= 0) return;
    const next = fitToRange(range.min + ((x - THUMB.size / 2) / trackLength.current) * span, range);
    holdThumb.current?.(shareOf(next) * trackLength.current);
    report.run(() => onChange(next));
  }

  function letGo() {
    report.flush();
    holdThumb.current?.(null);
  }

  return (
    <DragArea
      name={label}
      adjustable={{
        label,
        ...range,
        now: value,
        text: valueText,
        onStep: (direction) => onChange(fitToRange(value + direction * range.step, range)),
      }}
      scrollsPast
      onWidth={(width) => (trackLength.current = width - THUMB.size)}
      onGrab={slideTo}
      onMove={slideTo}
      onRelease={letGo}
      style={styles.slider}
    >
      <SliderTrack ref={holdThumb} thumbAt={shareOf(value)} markAt={shareOf(mark)} color={color} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET, justifyContent: 'center' },
});
