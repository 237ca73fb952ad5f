import { omit } from 'es-toolkit';
import type { ViewProps } from 'react-native';

export interface Adjustable {
  label: string;
  min: number;
  max: number;
  now: number;
  text: string;
  onStep: (direction: 1 | -1) => void;
}

const KEY_DIRECTIONS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** What a browser needs for a screen reader, or the arrow keys, to work a control that others drag. */
export function sliderAttributes({ label, min, max, now, text, onStep }: Adjustable) {
  return {
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    'aria-valuetext': text,
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      onStep(direction);
    },
  } as const;
}

/** The same for a View, on any platform. */
export function adjustableProps(adjustable: Adjustable): ViewProps {
  return {
    ...omit(sliderAttributes(adjustable), ['role']),
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      adjustable.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
