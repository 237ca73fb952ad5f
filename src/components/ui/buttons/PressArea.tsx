import { noop } from 'es-toolkit';
import { Pressable } from 'react-native';
import type { PressAreaProps } from './pressProps';

export function PressArea({ longestTapMs, style, pressedStyle, ...props }: PressAreaProps) {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      delayLongPress={longestTapMs}
      onLongPress={longestTapMs ? noop : undefined}
    />
  );
}
