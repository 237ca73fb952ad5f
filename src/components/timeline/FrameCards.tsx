import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTouchScrollLock } from '@/components/ui/drag/useTouchScrollLock';
import { reorderFrame } from '@/store/editor';
import { boundsOf } from './cardLayout';
import { FrameCard, openFrameMenu, type FrameCardProps } from './FrameCard';
import { indicesIn, type CardWindow, type StripProps } from './strip';
import { roomFor, useCardDrag } from './useCardDrag';

const LIFT = 12;

interface Props extends StripProps, CardWindow {
  projectId: string;
  loop: boolean;
}

export function FrameCards({ projectId, timeline, layout, scroller, loop, first, last }: Props) {
  const row = useRef<View>(null);
  const idOf = (index: number) => timeline.frames[index]?.id ?? '';
  const { gesture, drag, shift, ownsTouch } = useCardDrag(layout, scroller, {
    onDrop: ({ from, to }) => reorderFrame(idOf(from), to),
    onHold: (index) => openFrameMenu(projectId, idOf(index)),
  });
  useTouchScrollLock(row, ownsTouch);

  // The held card stays however far the strip scrolls: a browser drops a touch whose target goes.
  const shown = indicesIn({ first, last });
  if (drag && drag.from < first) shown.unshift(drag.from);
  if (drag && drag.from > last) shown.push(drag.from);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View ref={row} collapsable={false} style={styles.row}>
        {shown.map((index) => {
          const { left, width } = boundsOf(layout, index);
          return (
            <PlacedCard
              key={idOf(index)}
              projectId={projectId}
              timeline={timeline}
              index={index}
              loop={loop}
              left={left + roomFor(drag, layout, index)}
              width={width}
              shift={drag?.from === index ? shift : null}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

interface PlaceProps extends FrameCardProps {
  left: number;
  width: number;
  /** Given while the card is held. */
  shift: SharedValue<number> | null;
}

/** Memoised, so that scrolling renders only the card that comes into reach. */
const PlacedCard = memo(function PlacedCard({ left, width, shift, ...card }: PlaceProps) {
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateX: shift?.get() ?? 0 }, { translateY: shift ? -LIFT : 0 }],
  }));
  return (
    <Animated.View
      testID={shift ? 'held-card' : undefined}
      style={[styles.place, { left, width }, shift && styles.held, lift]}
    >
      <FrameCard {...card} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1 },
  place: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: 2 },
  held: { zIndex: 1, opacity: 0.9 },
});
