import type { ViewProps } from 'react-native';
import type { Adjustable } from './adjustable';

/** How far a finger goes sideways before it drags an area that can be scrolled past. */
export const SLOP = 6;

export interface Finger {
  /** Where it is along the area. */
  x: number;
  /** Where it is on the screen. */
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandling {
  /** Names the gesture for tests. */
  name: string;
  /** Waits for a tap or a sideways move, and leaves a finger that goes up or down to scroll. */
  scrollsPast?: boolean;
  /** Tells the area's width, before any grab. */
  onWidth?: (width: number) => void;
  onGrab: (finger: Finger) => void;
  onMove: (finger: Finger) => void;
  /** Follows every grab. One that the system cut short, or a stray tap, is not `completed`. */
  onRelease: (completed: boolean) => void;
}

export interface DragAreaProps
  extends DragHandling, Pick<ViewProps, 'testID' | 'style' | 'children'> {
  /** How it is worked without dragging. */
  adjustable?: Adjustable;
}
