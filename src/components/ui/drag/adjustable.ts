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

/** Props that let a screen reader, or a browser's arrow keys, work a control that others drag. */
export function adjustableProps({ label, min, max, now, text, onStep }: Adjustable) {
  const props: ViewProps = {
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
  return {
    ...props,
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      onStep(direction);
    },
  };
}
