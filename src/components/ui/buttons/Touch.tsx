import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '@/theme/metrics';
import { spaceKeyProps } from '../keys/keyboard';
import { fingerDown, fingerUp } from './finger';
import { isSecondTap, isStrayTap } from './strayTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** A double tap counts as one, since the first may have changed what the control does. */
  singleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything that can be tapped: it has a spoken label and shows that it is pressed. */
export function Touch(props: TouchProps) {
  const { label, role = 'button', singleTap, style, disabled, ...pressable } = props;
  const { onPress, onPressIn, onPressOut } = props;
  const id = useId();
  const pressedStyle = useReducedMotion() ? styles.faded : styles.shrunk;

  function press(event: GestureResponderEvent) {
    fingerUp(id);
    if (!(singleTap && isSecondTap(event)) && !isStrayTap(id, event)) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      {...pressable}
      onPress={press}
      onPressIn={(event) => {
        fingerDown();
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        fingerUp(id);
        onPressOut?.(event);
      }}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }] },
  faded: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
