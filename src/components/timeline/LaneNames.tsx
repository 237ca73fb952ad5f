import { StyleSheet } from 'react-native';
import { MotorRows } from '@/components/motors/MotorRows';
import type { RowScroller } from '@/components/motors/rowScroller';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { circle } from '@/components/ui/drawing/shape';
import { Text } from '@/components/ui/text/Text';
import { useEditorStore } from '@/store/editor';
import { PORT_COLORS } from '@/theme/colors';
import { textSizes } from '@/theme/metrics';
import type { StripSize } from './stripSize';

const DOT = 4;

interface Props {
  size: StripSize;
  scroller: RowScroller;
  top: number;
}

export function LaneNames({ size, scroller, top }: Props) {
  const motors = useEditorStore((state) => state.project.motors);
  const { namesWidth, headerHeight, laneHeight, cardHeight, panelScale } = size;
  const line = { fontSize: textSizes.small.fontSize * panelScale, lineHeight: laneHeight };

  return (
    <MotorRows
      scroller={scroller}
      rows={{ top: headerHeight, height: laneHeight, gap: 0, columns: 1 }}
      style={{ width: namesWidth, marginTop: top }}
      contentStyle={{ height: cardHeight, paddingTop: headerHeight }}
    >
      <Drawing
        width={2 * DOT}
        height={cardHeight}
        shapes={motors.map(({ port }, lane) => ({
          d: circle(DOT, headerHeight + (lane + 0.5) * laneHeight, DOT),
          fill: PORT_COLORS[port],
        }))}
      />
      {motors.map(({ id, label }) => (
        <Text
          key={id}
          testID="lane-name"
          bold
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.name, line]}
        >
          {label}
        </Text>
      ))}
    </MotorRows>
  );
}

const styles = StyleSheet.create({
  name: { marginLeft: 3 * DOT },
});
