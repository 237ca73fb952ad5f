import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/ui/buttons/Button';
import { player } from '@/store/playback';

/** A press this soon after a touch is that touch's own release. */
const SAME_TOUCH_MS = 1000;

/**
 * Stops the robot as the finger lands. An ordinary press waits for the release, and is lost if the
 * finger slides or another one rests on the screen.
 */
export function StopButton(props: Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const [{ gesture, onPress }] = useState(createHandlers);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Button {...props} onPress={onPress} />
      </View>
    </GestureDetector>
  );
}

function createHandlers() {
  const touch = {
    atMs: -Infinity,
    land() {
      touch.atMs = performance.now();
      player.stop();
    },
  };
  return {
    gesture: Gesture.Tap()
      .runOnJS(true)
      .onBegin(() => touch.land()),
    onPress() {
      if (performance.now() - touch.atMs > SAME_TOUCH_MS) player.stop();
    },
  };
}
