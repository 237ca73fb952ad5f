import { valueText } from '@/components/motors/valueText';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { roundedBox } from '@/components/ui/drawing/shape';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { laneShape } from './laneShapes';
import type { StripSize } from './stripSize';
import type { CardFacts } from './useCardFacts';

/** Wide enough for "180°" and "-100%". */
const PILL = { servo: 40, dc: 50, height: 20 };

interface Props {
  lanes: CardFacts['lanes'];
  width: number;
  size: StripSize;
}

/** One frame's part of every curve, with a number where it changes: one picture and one text. */
export function CardLanes({ lanes, width, size }: Props) {
  const colors = useColors();
  const { headerHeight, laneHeight, cardHeight, panelScale: scale } = size;
  const column = {
    left: width - PILL.dc * scale - space.xs,
    top: headerHeight,
    width: PILL.dc * scale,
  };
  const pillHeight = Math.min(PILL.height * scale, laneHeight - 2);

  const curves = lanes.map(({ motor, from, to }, lane) =>
    laneShape(size, motor, lane, [
      { x: 0, value: motor.type === 'servo' ? from : to },
      { x: width, value: to },
    ]),
  );
  const pills = lanes.map(({ motor, from, to }, lane) => {
    const pillWidth = PILL[motor.type] * scale;
    const top = headerHeight + (lane + 0.5) * laneHeight - pillHeight / 2;
    const left = column.left + (column.width - pillWidth) / 2;
    return from === to ? '' : roundedBox(left, top, pillWidth, pillHeight, radius.sm);
  });

  return (
    <>
      <Drawing
        clipped
        width={width}
        height={cardHeight}
        shapes={[...curves, { d: pills.join(''), fill: colors.card, stroke: colors.border }]}
      />
      <Caption at={column} color={colors.text} scale={scale} pitch={laneHeight} align="center" bold>
        {lanes.map(({ motor, from, to }) => (from === to ? ' ' : valueText(motor, to))).join('\n')}
      </Caption>
    </>
  );
}
