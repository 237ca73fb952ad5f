import { useId, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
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
  /** For a control with nothing of its own to shrink. */
  pressedStyle?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything that can be tapped: it has a spoken label and shows that it is pressed. */
export function Touch(props: TouchProps) {
  const { label, role = 'button', singleTap, style, pressedStyle, ...area } = props;
  const { disabled, onPress, onPressIn, onPressOut } = props;
  const id = useId();
  const [pressed, setPressed] = useState(false);
  const usualPressed = useReducedMotion() ? styles.faded : styles.shrunk;

  function press(tap?: Tap) {
    fingerUp(id);
    if (!(singleTap && isSecondTap(tap)) && !isStrayTap(id, tap)) onPress();
  }

  return (
    <PressArea
      role={role}
      aria-label={label}
      {...area}
      onPress={press}
      onPressIn={() => {
        fingerDown();
        setPressed(true);
        onPressIn?.();
      }}
      onPressOut={() => {
        fingerUp(id);
        setPressed(false);
        onPressOut?.();
      }}
      style={[style, pressed && (pressedStyle ?? usualPressed), disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: 'scale(0.97)' },
  faded: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
