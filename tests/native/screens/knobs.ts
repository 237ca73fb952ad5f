import { happen } from './device';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { en } from '@/i18n/strings';
import { say } from './student';

export const knobOf = (label) => say(en.editor.knob, { label });

/** A finger that lands on a motor's knob, and goes to each `[right, down]` from there. */
export function turnKnob(label, ...moves) {
  const fingers = [[0, 0], ...moves].map(([x, y]) => ({ absoluteX: 500 + x, absoluteY: 500 + y }));
  return happen(() =>
    fireGestureHandler(getByGestureTestId(knobOf(label)), [
      { ...fingers[0], state: State.BEGAN },
      ...fingers.map((finger) => ({ ...finger, state: State.ACTIVE })),
      { ...fingers.at(-1), state: State.END },
    ]),
  );
}

/** The same for one move, with a finger that stays down. `fireGestureHandler` always lifts it. */
export function holdKnob(label, [right, down]) {
  const { onBegin, onUpdate } = getByGestureTestId(knobOf(label)).handlers;
  return happen(() => {
    onBegin({ absoluteX: 0, absoluteY: 0 });
    onUpdate({ absoluteX: right, absoluteY: down });
  });
}
