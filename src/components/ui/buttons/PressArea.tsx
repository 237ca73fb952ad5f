import { noop } from 'es-toolkit';
import { Pressable } from 'react-native';
import type { PressAreaProps } from './pressProps';

export function PressArea({ longestTapMs, ...props }: PressAreaProps) {
  return (
    <Pressable
      {...props}
      delayLongPress={longestTapMs}
      onLongPress={longestTapMs ? noop : undefined}
    />
  );
}
