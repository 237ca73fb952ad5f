import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { valueText } from '@/components/motors/valueText';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { roundedBox, type Shape } from '@/components/ui/drawing/shape';
import { Text } from '@/components/ui/text/Text';
import { formatSeconds } from '@/i18n/format';
import { useColors, type Colors } from '@/theme/colors';
import { radius, space, textSizes } from '@/theme/metrics';
import { laneShape } from './laneShapes';
import type { StripSize } from './stripSize';
import type { CardFacts } from './useCardFacts';

/** Wide enough for "180°" and "-100%". */
const PILL = { servo: 40, dc: 50, height: 20 };
const WARNING_WIDTH = 20;
const WIDE_SPACE = '\u00a0\u00a0';

interface Props {
  facts: CardFacts;
  width: number;
  size: StripSize;
}

/** One picture and three texts, however many lanes: a dozen of these must draw in a moment. */
export function CardFace({ facts: { number, frame, lanes, tooFast }, width, size }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { headerHeight, laneHeight, cardHeight, panelScale } = size;
  const column = PILL.dc * panelScale;
  const columnLeft = width - column - space.xs;
  const pillHeight = Math.min(PILL.height * panelScale, laneHeight - 2);

  const curves = lanes.map(({ motor, from, to }, lane) =>
    laneShape(size, motor, lane, [
      { x: 0, value: motor.type === 'servo' ? from : to },
      { x: width, value: to },
    ]),
  );
  const pills = lanes.map(({ motor, from, to }, lane) => {
    const pillWidth = PILL[motor.type] * panelScale;
    const top = headerHeight + (lane + 0.5) * laneHeight - pillHeight / 2;
    const left = columnLeft + (column - pillWidth) / 2;
    return from === to ? '' : roundedBox(left, top, pillWidth, pillHeight, radius.sm);
  });
  const outline = roundedBox(1.5, 0.5, width - 3, cardHeight - 1, radius.sm);
  const plain = { fill: colors.card, stroke: colors.border };

  return (
    <>
      <Drawing
        width={width}
        height={cardHeight}
        shapes={[
          { d: outline, ...plain },
          ...curves,
          { d: pills.join(''), ...plain },
          ...(tooFast ? warningSign(space.sm + 7, headerHeight - 11 * panelScale, colors) : []),
        ]}
      />
      <Text
        size="small"
        color="secondary"
        numberOfLines={size.narrow ? 2 : 1}
        style={styles.heading}
      >
        <Text size="small" bold>
          {number}
        </Text>
        {(size.narrow ? '\n' : WIDE_SPACE) +
          t('amount.seconds', { amount: formatSeconds(frame.durationMs) })}
      </Text>
      {frame.note !== '' && (
        <Text size="small" numberOfLines={1} style={[styles.note, tooFast && styles.afterWarning]}>
          {frame.note}
        </Text>
      )}
      {/* A line for each lane. It is scaled here, since the system would scale the lines' height too. */}
      <Text
        bold
        allowFontScaling={false}
        style={[
          styles.numbers,
          {
            top: headerHeight,
            left: columnLeft,
            width: column,
            fontSize: textSizes.small.fontSize * panelScale,
            lineHeight: laneHeight,
          },
        ]}
      >
        {lanes
          .map(({ motor, from, to }) => (from === to ? '\u00a0' : valueText(motor, to)))
          .join('\n')}
      </Text>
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

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, marginHorizontal: space.sm },
  note: { marginLeft: space.sm, marginRight: space.xs },
  afterWarning: { marginLeft: space.sm + WARNING_WIDTH },
  numbers: { position: 'absolute', textAlign: 'center' },
});
