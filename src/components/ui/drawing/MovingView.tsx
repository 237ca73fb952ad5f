import { useImperativeHandle } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { MovingViewProps } from './moving';

/** A view that slides sideways or turns when its handle is told to, without rendering. */
export function MovingView({ ref, motion, style, testID, children }: MovingViewProps) {
  const position = useSharedValue(0);
  useImperativeHandle(ref, () => ({ moveTo: (to) => position.set(to) }), [position]);
  const moved = useAnimatedStyle(() => ({
    transform:
      motion === 'slide' ? [{ translateX: position.get() }] : [{ rotate: `${position.get()}deg` }],
  }));
  return (
    <Animated.View testID={testID} style={[style, moved]}>
      {children}
    </Animated.View>
  );
}
