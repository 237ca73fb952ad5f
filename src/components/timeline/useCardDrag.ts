import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { fingerDown, fingerUp } from '@/components/ui/buttons/finger';
import type { Finger } from '@/components/ui/drag/drag';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { boundsOf, dropIndex, spanAt, type StripLayout } from './stripLayout';
import type { StripScroller } from './stripScroller';

export const HOLD_MS = 350;
/** A held finger trembles; one that stays within this has not moved. */
const TREMBLE = 10;

export interface CardDrag {
  from: number;
  to: number;
}

interface Outcomes {
  onDrop: (drag: CardDrag) => void;
  onHold: (index: number) => void;
}

/** Hold and move drags a card, hold and release opens its menu, and a swipe only scrolls. */
export function useCardDrag(
  layout: StripLayout,
  scroller: StripScroller,
  enabled: boolean,
  outcomes: Outcomes,
) {
  const [drag, setDrag] = useState<CardDrag | null>(null);
  const [hand] = useState(() => createHand(scroller, setDrag));

  const gesture = Gesture.Pan()
    .withTestId('card-drag')
    .enabled(enabled)
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(() => hand.touch())
    .onStart((finger) => hand.pickUp(finger, layout))
    .onUpdate((finger) => hand.move(finger))
    .onEnd((_finger, completed) => hand.putDown(layout, completed ? outcomes : null));

  return { gesture, drag, carry: hand.carry, ownsTouch: hand.ownsTouch };
}

/** How far card `index` is from where it would be if the dragged one were dropped now. */
export function shiftOf(drag: CardDrag | null, layout: StripLayout, index: number): number {
  if (!drag) return 0;
  const { left, width } = boundsOf(layout, drag.from);
  if (index === drag.from) {
    const place = boundsOf(layout, drag.to);
    return place.left - left + (drag.to > drag.from ? place.width - width : 0);
  }
  if (drag.from < index && index <= drag.to) return -width;
  return drag.to <= index && index < drag.from ? width : 0;
}

function createHand(scroller: StripScroller, show: (drag: CardDrag | null) => void) {
  let held: CardDrag | null = null;
  let card: MovingHandle | null = null;
  let pickedFrom: StripLayout | null = null;
  let startX = 0;
  let moved = false;
  let ownsTouch = false;

  return {
    /** From the moment that a card lifts until the next touch, so its release is covered too. */
    ownsTouch: () => ownsTouch,
    carry(view: MovingHandle | null) {
      card = view;
    },
    touch() {
      ownsTouch = false;
    },
    pickUp(finger: Finger, layout: StripLayout) {
      const from = spanAt(layout, finger.x);
      pickedFrom = layout;
      startX = finger.absoluteX;
      fingerDown();
      moved = false;
      ownsTouch = true;
      show((held = { from, to: from }));
      scroller.grab(finger, (x) => {
        card?.moveTo(x - finger.x);
        const to = dropIndex(layout, from, x - finger.x);
        if (to !== held?.to) show((held = { from, to }));
      });
    },
    move(finger: Finger) {
      moved ||= Math.abs(finger.absoluteX - startX) > TREMBLE;
      if (moved) scroller.move(finger);
    },
    putDown(layout: StripLayout, outcomes: Outcomes | null) {
      fingerUp('card');
      scroller.release();
      show(null);
      // After an edit by the other hand, the held card's index may be another frame's.
      if (layout !== pickedFrom) held = null;
      if (held && moved) outcomes?.onDrop(held);
      else if (held) outcomes?.onHold(held.from);
      held = null;
    },
  };
}
