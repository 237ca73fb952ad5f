import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '@/theme/metrics';
import { spaceKeyProps } from '../keys/keyboard';
import { isStrayTap } from './strayTap';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of everything that can be tapped: it has a spoken label and shows that it is pressed. */
export function Touch({ label, role = 'button', style, disabled, onPress, ...props }: TouchProps) {
  const id = useId();
  const pressedStyle = useReducedMotion() ? styles.faded : styles.shrunk;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => isStrayTap(id, event) || onPress()}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.97 }] },
  faded: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
