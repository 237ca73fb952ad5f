import type { ViewProps, ViewStyle } from 'react-native';
import type { Tap } from './strayTap';

export interface PressAreaProps extends Pick<
  ViewProps,
  'testID' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'style' | 'children'
> {
  disabled?: boolean;
  pressedStyle: ViewStyle;
  /** A finger that stays down longer than this does not press. */
  longestTapMs?: number;
  onPressIn: () => void;
  onPressOut: () => void;
  onPress: (tap?: Tap) => void;
}
