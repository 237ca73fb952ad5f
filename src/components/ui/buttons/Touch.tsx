import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '@/theme/metrics';
import { fingerDown, fingerUp } from './finger';
import { PressArea } from './PressArea';
import type { PressAreaProps } from './pressProps';
import { isSecondTap, isStrayTap, type Tap } from './strayTap';

export interface TouchProps extends Partial<PressAreaProps> {
  /** What a screen reader says. */
  label: string;
  /** A double tap counts as one, since the first may have changed what the control does. */
  singleTap?: boolean;
  onPress: () => void;
}

/** The base of everything that can be tapped: it has a spoken label and shows that it is pressed. */
export function Touch(props: TouchProps) {
  const { label, role = 'button', singleTap, style, ...area } = props;
  const { disabled, onPress, onPressIn, onPressOut } = props;
  const id = useId();
  const usualPressed = useReducedMotion() ? styles.faded : styles.shrunk;

  function press(tap?: Tap) {
    fingerUp(id);
    if (!(singleTap && isSecondTap(tap)) && !isStrayTap(id, tap)) onPress();
  }

  return (
    <PressArea
      role={role}
      aria-label={label}
      pressedStyle={usualPressed}
      {...area}
      onPress={press}
      onPressIn={() => {
        fingerDown();
        onPressIn?.();
      }}
      onPressOut={() => {
        fingerUp(id);
        onPressOut?.();
      }}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: 'scale(0.97)' },
  faded: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
