import { range as count } from 'es-toolkit';
import { useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { openFrameMenu } from '@/components/routing/editorSheets';
import { GLIDING } from '@/components/ui/drag/gliding';
import { useTouchScrollLock } from '@/components/ui/drag/useTouchScrollLock';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { useEditorStore } from '@/store/editor';
import { moveFrame } from '@/store/edits';
import { useColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { CardHeading, cardOutline } from './CardHeading';
import { CardLanes } from './CardLanes';
import { FrameCard } from './FrameCard';
import { Highlight } from './Highlight';
import type { StripProps } from './strip';
import { boundsOf } from './stripLayout';
import { roomFor, useCardDrag } from './useCardDrag';
import { useCardFacts } from './useCardFacts';
import { useNearCards } from './useNearCards';

export function FrameCards(strip: StripProps) {
  const { layout, size, scroller } = strip;
  const { t } = useTranslation();
  const row = useRef<View>(null);
  const near = useNearCards(strip);
  const selecting = useEditorStore((state) => state.selection.selecting);
  const range = useEditorStore((state) => state.selection.range);
  const idOf = (index: number) => layout.timeline.storedFrames[index]?.id ?? '';
  const { gesture, drag, carry, ownsTouch } = useCardDrag(layout, scroller, !selecting, {
    onDrop: ({ from, to }) => moveFrame(idOf(from), to),
    onHold: (index) => openFrameMenu(idOf(index)),
  });
  useTouchScrollLock(row, ownsTouch);

  // The held card stays however far the strip scrolls: a browser drops a touch whose target goes.
  const shown = near ? count(near.first, near.last + 1) : [];
  if (drag && near && drag.from < near.first) shown.unshift(drag.from);
  if (drag && near && drag.from > near.last) shown.push(drag.from);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={row} collapsable={false} style={{ height: size.cardHeight }}>
        {shown.map((index) => {
          const { left, width } = boundsOf(layout, index);
          return (
            <FrameCard
              key={idOf(index)}
              index={index}
              left={left + roomFor(drag, layout, index)}
              width={width}
              size={size}
              t={t}
              selecting={selecting}
              selected={range !== null && range.first <= index && index <= range.last}
              lifted={drag?.from === index}
            />
          );
        })}
        {drag ? (
          <HeldCard {...strip} index={drag.from} ref={carry} />
        ) : (
          <Highlight layout={layout} />
        )}
      </View>
    </GestureDetector>
  );
}

/** The one card that moves is a copy, so that the others need no animated style. */
function HeldCard({
  layout,
  size,
  index,
  ref,
}: StripProps & { index: number; ref: Ref<MovingHandle> }) {
  const { t } = useTranslation();
  const colors = useColors();
  const facts = useCardFacts(index);
  const bounds = boundsOf(layout, index);
  return (
    <MovingView
      ref={ref}
      testID="held-card"
      motion="slide"
      {...GLIDING}
      style={[styles.held, cardOutline(colors), bounds]}
    >
      {facts && <CardHeading facts={facts} width={bounds.width} size={size} t={t} />}
      {facts && <CardLanes lanes={facts.lanes} width={bounds.width} size={size} />}
      <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: colors.primaryText }]} />
    </MovingView>
  );
}

const styles = StyleSheet.create({
  held: { position: 'absolute', top: 0, bottom: 0, opacity: 0.92, pointerEvents: 'none' },
  edge: { borderWidth: 3, borderRadius: radius.sm },
});
