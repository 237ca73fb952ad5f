import { groupBy, range as count } from 'es-toolkit';
import { useMemo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { useEditorStore } from '@/store/editor';
import { posedFrame } from '@/store/posing';
import { themedStyles } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { createCardReader, type CardFacts } from './cardFacts';
import { CardHeading, cardOutline } from './CardHeading';
import { CardLanes } from './CardLanes';
import { FrameCard } from './FrameCard';
import type { StripProps } from './strip';
import { boundsOf } from './stripLayout';
import type { StripSize } from './stripSize';
import { shiftOf, type CardDrag } from './useCardDrag';
import { useNearCards } from './useNearCards';

/** Cards that start in one stretch of this width share a picture, which a phone holds as a bitmap. */
const PICTURE_WIDTH = 600;

interface Props extends StripProps {
  drag: CardDrag | null;
  carry: Ref<MovingHandle>;
}

export function NearCards({ drag, carry, ...strip }: Props) {
  const { layout, size } = strip;
  const near = useNearCards(strip);
  const selecting = useEditorStore((state) => state.selection.selecting);
  const range = useEditorStore((state) => state.selection.range);
  const loop = useEditorStore((state) => state.project.loop);
  const posed = useEditorStore(posedFrame);
  const readCard = useMemo(() => createCardReader(layout, loop), [layout, loop]);
  if (!near) return null;

  // The held card stays however far the strip scrolls: a browser drops a touch whose target goes.
  const shown = count(near.first, near.last + 1);
  if (drag && drag.from < near.first) shown.unshift(drag.from);
  if (drag && drag.from > near.last) shown.push(drag.from);

  const cards = shown.flatMap((index) => {
    const card = readCard(index, posed);
    const shift = shiftOf(drag, layout, index);
    return card && shift ? { ...card, left: card.left + shift } : (card ?? []);
  });
  const held = cards.find(({ index }) => index === drag?.from);
  // A drag parts a run where its cards move differently, and gives the held card one of its own.
  const runs = groupBy(cards, (card) => {
    const { left } = boundsOf(layout, card.index);
    const side = Math.sign(card.index - (drag?.from ?? -1));
    return `${Math.floor(left / PICTURE_WIDTH)} ${side} ${card.left - left}`;
  });

  return (
    <>
      {cards.map((card) => (
        <FrameCard
          key={card.frame.id}
          card={card}
          size={size}
          selecting={selecting}
          selected={range !== null && range.first <= card.index && card.index <= range.last}
          lifted={card === held}
        />
      ))}
      {Object.entries(runs).map(([key, run]) => (
        <CardLanes key={key} cards={run} size={size} menus={!selecting} lifted={run[0] === held} />
      ))}
      {held && (
        <HeldCard ref={carry} card={{ ...held, ...boundsOf(layout, held.index) }} size={size} />
      )}
    </>
  );
}

interface HeldCardProps {
  ref: Ref<MovingHandle>;
  card: CardFacts;
  size: StripSize;
}

/** The one card that moves is a copy, so that the others need no animated style. */
function HeldCard({ ref, card, size }: HeldCardProps) {
  const styles = useStyles();
  return (
    <MovingView
      ref={ref}
      testID="held-card"
      motion="slide"
      gliding
      style={[styles.held, { left: card.left, width: card.width }]}
    >
      <CardHeading card={card} size={size} />
      <CardLanes cards={[{ ...card, left: 0 }]} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.edge]} />
    </MovingView>
  );
}

const useStyles = themedStyles((colors) => ({
  held: { ...cardOutline(colors), opacity: 0.92, pointerEvents: 'none' },
  edge: { borderWidth: 3, borderRadius: radius.sm, borderColor: colors.primaryText },
}));
