import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Finger } from '@/components/ui/drag/drag';
import { boundsOf, cardAt, type CardLayout } from './cardLayout';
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
export function useCardDrag(layout: CardLayout, scroller: StripScroller, outcomes: Outcomes) {
  const [drag, setDrag] = useState<CardDrag | null>(null);
  const shift = useSharedValue(0);
  const [hand] = useState(() => createHand(scroller, shift, setDrag));

  const gesture = Gesture.Pan()
    .withTestId('card-drag')
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onBegin(() => hand.touch())
    .onStart((finger) => hand.pickUp(finger, layout))
    .onUpdate((finger) => hand.move(finger))
    .onEnd((_finger, completed) => hand.putDown(completed ? outcomes : null));

  return { gesture, drag, shift, ownsTouch: hand.ownsTouch };
}

/** How far card `index` stands aside to make room for the one being dragged. */
export function roomFor(drag: CardDrag | null, layout: CardLayout, index: number): number {
  if (!drag) return 0;
  const { width } = boundsOf(layout, drag.from);
  if (drag.from < index && index <= drag.to) return -width;
  return drag.to <= index && index < drag.from ? width : 0;
}

function createHand(
  scroller: StripScroller,
  shift: SharedValue<number>,
  show: (drag: CardDrag | null) => void,
) {
  let held: CardDrag | null = null;
  let startX = 0;
  let moved = false;
  let ownsTouch = false;

  return {
    /** From the moment that a card lifts until the next touch, so its release is covered too. */
    ownsTouch: () => ownsTouch,
    touch() {
      ownsTouch = false;
    },
    pickUp(finger: Finger, layout: CardLayout) {
      const from = cardAt(layout, finger.x);
      startX = finger.absoluteX;
      moved = false;
      ownsTouch = true;
      shift.set(0);
      show((held = { from, to: from }));
      scroller.grab(finger, (x) => {
        shift.set(x - finger.x);
        const to = cardAt(layout, x);
        if (to !== held?.to) show((held = { from, to }));
      });
    },
    move(finger: Finger) {
      moved ||= Math.abs(finger.absoluteX - startX) > TREMBLE;
      if (moved) scroller.move(finger);
    },
    putDown(outcomes: Outcomes | null) {
      scroller.release();
      show(null);
      if (held && moved) outcomes?.onDrop(held);
      else if (held) outcomes?.onHold(held.from);
      held = null;
    },
  };
}
