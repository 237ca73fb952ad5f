import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { openFrameMenu } from '@/components/routing/editorSheets';
import { useTouchScrollLock } from '@/components/ui/drag/useTouchScrollLock';
import { useEditorStore } from '@/store/editor';
import { moveFrame } from '@/store/edits';
import { Highlight } from './Highlight';
import { NearCards } from './NearCards';
import type { StripProps } from './strip';
import { useCardDrag } from './useCardDrag';

/** The row in which cards are dragged. */
export function FrameCards(strip: StripProps) {
  const { layout, size, scroller } = strip;
  const row = useRef<View>(null);
  const selecting = useEditorStore((state) => state.selection.selecting);
  const idOf = (index: number) => layout.timeline.storedFrames[index]?.id ?? '';
  const { gesture, drag, carry, ownsTouch } = useCardDrag(layout, scroller, !selecting, {
    onDrop: ({ from, to }) => moveFrame(idOf(from), to),
    onHold: (index) => openFrameMenu(idOf(index)),
  });
  useTouchScrollLock(row, ownsTouch);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={row} collapsable={false} style={{ height: size.cardHeight }}>
        <NearCards {...strip} drag={drag} carry={carry} />
        {!drag && <Highlight layout={layout} />}
      </View>
    </GestureDetector>
  );
}
