import { StyleSheet } from 'react-native';
import type { Finger } from '@/components/ui/drag/drag';
import { DragArea } from '@/components/ui/drag/DragArea';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { roundedBox } from '@/components/ui/drawing/shape';
import { Text } from '@/components/ui/text/Text';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useQuickT } from '@/i18n/quickT';
import { placeAt, storedAt } from '@/lib/motion/timeline';
import { clamp } from '@/lib/range';
import { goToPlace } from '@/store/editor';
import { playhead } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { columnsOf, dividers, fitCurve, frameNumbers } from './fitColumns';
import { Highlight } from './Highlight';
import { laneShape } from './laneShapes';
import type { StripProps } from './strip';
import { spanAt } from './stripLayout';
import { DIGIT_WIDTH } from './stripSize';
import { tapFrame } from './tapFrame';

/** Fit. A tap goes to a frame, and where frames are thin the finger can slide to the right one. */
export function WholeTimeline({ layout, size }: StripProps) {
  const t = useQuickT();
  const { timeline } = layout;
  const max = timeline.frames.length - 1;
  const now = useAtPlayhead('resting', (_, { elapsedMs }) => placeAt(timeline, elapsedMs));

  const goTo = ({ x }: Finger) => goToPlace(spanAt(layout, x));
  function pick(completed: boolean) {
    const place = placeAt(timeline, playhead.live.getState().elapsedMs);
    if (completed) tapFrame(storedAt(timeline, place).index);
  }

  return (
    <DragArea
      name="whole-timeline"
      scrollsPast
      onGrab={goTo}
      onMove={goTo}
      onRelease={pick}
      testID="whole-timeline"
      adjustable={{
        label: t('editor.wholeTimeline'),
        min: 0,
        max,
        now,
        text: t('frame.title', { number: storedAt(timeline, now).index + 1 }),
        onStep: (direction) => goToPlace(clamp(now + direction, 0, max)),
      }}
      style={[styles.whole, { height: size.cardHeight }]}
    >
      <EveryPass layout={layout} size={size} />
      <Highlight layout={layout} />
    </DragArea>
  );
}

function EveryPass({ layout, size }: Omit<StripProps, 'scroller'>) {
  const colors = useColors();
  const { timeline, width } = layout;
  const { cardHeight, panelScale } = size;
  const columns = columnsOf(layout);
  const numbers = frameNumbers(layout, columns, DIGIT_WIDTH * panelScale);
  const edges = dividers(layout, columns).map((x) => `M${Math.round(x) + 0.5} 0v${cardHeight}`);
  const outline = roundedBox(0.5, 0.5, width - 1, cardHeight - 1, radius.sm);
  const strokeWidth = width / columns.length < DIGIT_WIDTH ? 1 : 2;

  return (
    <>
      <Drawing
        clipped
        width={width}
        height={cardHeight}
        shapes={[
          { d: outline + edges.join(''), stroke: colors.border },
          ...timeline.motors.map((motor, lane) => ({
            ...laneShape(size, motor, lane, fitCurve(layout, columns, motor)),
            strokeWidth,
          })),
        ]}
      />
      {numbers.map(({ left, number }) => (
        <Text key={left} size="small" bold style={[styles.number, { left }]}>
          {number}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { cursor: 'pointer' },
  number: { position: 'absolute', top: space.xs, marginLeft: space.xs },
});
