import type { TFunction } from 'i18next';
import { valueText } from '@/components/motors/valueText';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { roundedBox, type Shape } from '@/components/ui/drawing/shape';
import { formatSeconds } from '@/i18n/format';
import { useColors, type Colors } from '@/theme/colors';
import { radius, space, textSizes } from '@/theme/metrics';
import { laneShape } from './laneShapes';
import { DIGIT_WIDTH, type StripSize } from './stripSize';
import type { CardFacts } from './useCardFacts';

/** Wide enough for "180°" and "-100%". */
const PILL = { servo: 40, dc: 50, height: 20 };
const WARNING_WIDTH = 20;

interface Props {
  facts: CardFacts;
  width: number;
  size: StripSize;
  t: TFunction;
}

/** One picture and four texts, however many lanes: a dozen of these must draw in a moment. */
export function CardFace({ facts: { number, frame, lanes, tooFast }, width, size, t }: Props) {
  const colors = useColors();
  const { headerHeight, laneHeight, cardHeight, narrow, panelScale: scale } = size;
  const column = PILL.dc * scale;
  const columnLeft = width - column - space.xs;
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
    const left = columnLeft + (column - pillWidth) / 2;
    return from === to ? '' : roundedBox(left, top, pillWidth, pillHeight, radius.sm);
  });
  const outline = roundedBox(1.5, 0.5, width - 3, cardHeight - 1, radius.sm);
  const plain = { fill: colors.card, stroke: colors.border };

  const lineHeight = textSizes.small.lineHeight * scale;
  const onLine = (line: number, indent: number) => ({
    left: space.sm + indent,
    top: space.xs + line * lineHeight,
    width: width - space.sm - indent - space.xs,
  });
  const numberWidth = (String(number).length * DIGIT_WIDTH + 6) * scale;
  const noteAt = onLine(narrow ? 2 : 1, tooFast ? WARNING_WIDTH : 0);

  return (
    <>
      <Drawing
        clipped
        width={width}
        height={cardHeight}
        shapes={[
          { d: outline, ...plain },
          ...curves,
          { d: pills.join(''), ...plain },
          ...(tooFast ? warningSign(space.sm + 7, noteAt.top + lineHeight / 2, colors) : []),
        ]}
      />
      <Caption at={onLine(0, 0)} color={colors.text} scale={scale} bold>
        {number}
      </Caption>
      <Caption
        at={narrow ? onLine(1, 0) : onLine(0, numberWidth)}
        color={colors.secondary}
        scale={scale}
      >
        {t('amount.seconds', { amount: formatSeconds(frame.durationMs) })}
      </Caption>
      {frame.note !== '' && (
        <Caption typed at={noteAt} color={colors.text} scale={scale}>
          {frame.note}
        </Caption>
      )}
      <Caption
        at={{ left: columnLeft, top: headerHeight, width: column }}
        color={colors.text}
        scale={scale}
        pitch={laneHeight}
        align="center"
        bold
      >
        {lanes.map(({ motor, from, to }) => (from === to ? ' ' : valueText(motor, to))).join('\n')}
      </Caption>
    </>
  );
}

function warningSign(x: number, y: number, colors: Colors): Shape[] {
  const { warningText, card } = colors;
  return [
    { d: `M${x} ${y - 6}l7 12h-14z`, fill: warningText, stroke: warningText, strokeWidth: 2 },
    { d: `M${x} ${y - 2}v3.5m0 3v0.1`, stroke: card, strokeWidth: 1.8 },
  ];
}
