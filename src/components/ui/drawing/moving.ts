import type { Ref } from 'react';
import type { ViewProps } from 'react-native';

export interface MovingHandle {
  /** In points for a view that slides, and in degrees for one that turns. */
  moveTo(position: number): void;
}

export interface MovingViewProps extends ViewProps {
  ref: Ref<MovingHandle>;
  motion: 'slide' | 'turn';
}
