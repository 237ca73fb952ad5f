import { isEqual, memoize, sumBy } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { valueText } from '@/components/motors/valueText';
import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { boxFromHere } from '@/components/ui/drawing/shape';
import { Box } from '@/components/ui/layout/Box';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import type { CardFacts } from './cardFacts';
import { cardCurves } from './laneShapes';
import { LIFTED_OPACITY, type StripSize } from './stripSize';

/** Wide enough for "180°" and "-100%". */
const PILL = { servo: 40, dc: 50, height: 20 };

interface Props {
  /** Neighbours, from left to right. */
  cards: CardFacts[];
  size: StripSize;
  /** Also draws the dots of each card's menu button. */
  menus?: boolean;
  lifted?: boolean;
}

/**
 * The curves over some cards, with a number where one changes: one picture, and a text for each card.
 * It lies outside the cards' buttons, whose words voice control takes for their names.
 */
export const CardLanes = memo(function CardLanes({ cards, size, menus, lifted }: Props) {
  const colors = useColors();
  const left = cards[0]?.left ?? 0;
  const width = sumBy(cards, (card) => card.width);
  const placed = cards.map((card) => ({ ...card, left: card.left - left }));
  const pills = pillsOf(placed, size);
  const dots = placed.map((card) => `M${card.left + card.width - 11} 9v0.1m0 5v0.1m0 5v0.1`);

  return (
    <Box aria-hidden style={[styles.lanes, { left, width }, lifted && styles.lifted]}>
      <Drawing
        clipped
        width={width}
        height={size.cardHeight}
        shapes={[
          ...cardCurves(size, placed),
          { d: pills.join(''), fill: colors.card, stroke: colors.border },
          { d: menus ? dots.join('') : '', stroke: colors.secondary, strokeWidth: 3 },
        ]}
      />
      {placed.map((card) => (
        <Caption
          key={card.frame.id}
          testID="frame-lanes"
          at={numberColumn(card, size)}
          scale={size.panelScale}
          pitch={size.laneHeight}
          align="center"
          bold
        >
          {card.lanes
            .map(({ motor, from, to }) => (from === to ? ' ' : valueText(motor, to)))
            .join('\n')}
        </Caption>
      ))}
    </Box>
  );
}, isEqual);

function numberColumn(card: CardFacts, { headerHeight, panelScale }: StripSize) {
  const width = PILL.dc * panelScale;
  return { left: card.left + card.width - width - space.xs, top: headerHeight, width };
}

function pillsOf(cards: CardFacts[], size: StripSize): string[] {
  const { laneHeight, panelScale } = size;
  const height = Math.min(PILL.height * panelScale, laneHeight - 2);
  const outline = memoize((width: number) => boxFromHere(width, height, radius.sm));
  return cards.flatMap((card) => {
    const column = numberColumn(card, size);
    return card.lanes.map(({ motor, from, to }, lane) => {
      const width = PILL[motor.type] * panelScale;
      const top = column.top + (lane + 0.5) * laneHeight - height / 2;
      const left = column.left + (column.width - width) / 2;
      return from === to ? '' : `M${left} ${top}${outline(width)}`;
    });
  });
}

const styles = StyleSheet.create({
  lanes: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  lifted: { opacity: LIFTED_OPACITY },
});
