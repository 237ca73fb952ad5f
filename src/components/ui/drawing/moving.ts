import type { Ref } from 'react';
import type { ViewProps } from 'react-native';

export interface MovingHandle {
  /** In points for a view that slides, and in degrees for one that turns. */
  moveTo(position: number): void;
}

export interface MovingViewProps extends Pick<ViewProps, 'testID' | 'style' | 'children'> {
  ref: Ref<MovingHandle>;
  motion: 'slide' | 'turn';
  /** It moves on every display frame, which only matters to public/index.html. */
  gliding?: boolean;
}
