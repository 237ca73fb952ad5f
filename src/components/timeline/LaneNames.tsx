import { StyleSheet, View } from 'react-native';
import { MotorRows } from '@/components/motors/MotorRows';
import type { RowScroller } from '@/components/motors/rowScroller';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { circle } from '@/components/ui/drawing/shape';
import { useEditorStore } from '@/store/editor';
import { PORT_COLORS, useColors } from '@/theme/colors';
import { textSizes } from '@/theme/metrics';
import type { StripSize } from './stripSize';

const DOT = 4;

interface Props {
  size: StripSize;
  scroller: RowScroller;
  top: number;
}

export function LaneNames({ size, scroller, top }: Props) {
  const backgroundColor = useColors().card;
  const motors = useEditorStore((state) => state.project.motors);
  const { namesWidth, headerHeight, laneHeight, cardHeight, panelScale } = size;
  const middleOf = (lane: number) => headerHeight + (lane + 0.5) * laneHeight;
  const halfLine = (textSizes.small.lineHeight * panelScale) / 2;

  /** Half a name would show above the note that more lies below. */
  function coverOverLast(below: number) {
    const from = headerHeight + (motors.length - below) * laneHeight;
    return <View style={[StyleSheet.absoluteFill, { top: from, backgroundColor }]} />;
  }

  return (
    <MotorRows
      scroller={scroller}
      rows={{ top: headerHeight, height: laneHeight, gap: 0, columns: 1 }}
      style={{ width: namesWidth, marginTop: top }}
      contentStyle={{ height: cardHeight }}
      cover={coverOverLast}
    >
      <Drawing
        width={2 * DOT}
        height={cardHeight}
        shapes={motors.map(({ port }, lane) => ({
          d: circle(DOT, middleOf(lane), DOT),
          fill: PORT_COLORS[port],
        }))}
      />
      {motors.map(({ id, label }, lane) => (
        <Caption
          key={id}
          testID="lane-name"
          inset={{ left: 3 * DOT, right: 0 }}
          at={{ top: middleOf(lane) - halfLine }}
          scale={panelScale}
          bold
          typed
        >
          {label}
        </Caption>
      ))}
    </MotorRows>
  );
}
