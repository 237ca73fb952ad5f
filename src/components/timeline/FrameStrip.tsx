import { randomUUID } from 'expo-crypto';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AddSlot } from '@/components/ui/buttons/AddSlot';
import type { Timeline } from '@/lib/motion/timeline';
import { addFrame } from '@/lib/project/frameEdits';
import { MAX_FRAMES } from '@/lib/project/model';
import { edit } from '@/store/editor';
import { space, TARGET, useWindowShape } from '@/theme/metrics';
import { cardAt, layOutCards } from './cardLayout';
import { FrameCards } from './FrameCards';
import { KeepPlayheadInView, KNOB, PlayheadMarker } from './PlayheadMarker';
import { Ruler, RULER_HEIGHT } from './Ruler';
import { createStripScroller, PAGE } from './stripScroller';

/** Cards are drawn at least this far beyond each end of the view. */
const OVERSCAN = 200;

interface Props {
  projectId: string;
  timeline: Timeline;
  loop: boolean;
}

/** The ruler, the cards near the screen and the playhead, scrolling as one. */
export function FrameStrip({ projectId, timeline, loop }: Props) {
  const { t } = useTranslation();
  const { width, panelScale, sidewaysPhone } = useWindowShape();
  const [page, setPage] = useState(0);
  const [scroller] = useState(() =>
    // New cards are drawn in slices, between which the robot and the display get their turn.
    createStripScroller(width, (reached) => startTransition(() => setPage(reached))),
  );
  useEffect(() => scroller.release, [scroller]);

  const room = (sidewaysPhone ? width * 0.6 : width) - 2.5 * TARGET;
  // By hand: the compiler would lay the cards out again whenever the strip scrolls.
  const layout = useMemo(
    () => layOutCards(timeline, panelScale, room),
    [timeline, panelScale, room],
  );
  const first = cardAt(layout, page * PAGE - OVERSCAN);
  const last = cardAt(layout, (page + 1) * PAGE + width + OVERSCAN);
  const strip = { timeline, layout, scroller };
  const empty = timeline.frames.length === 0;

  function appendFrame() {
    const id = randomUUID();
    edit((project) => addFrame(project, id), id);
  }

  return (
    <View style={styles.strip}>
      {!empty && (
        <ScrollView
          testID="frame-strip"
          ref={(view) => scroller.attach(view)}
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => scroller.scrolled(nativeEvent.contentOffset.x)}
          onLayout={({ nativeEvent }) => scroller.resizeView(nativeEvent.layout.width)}
          onContentSizeChange={scroller.resizeContent}
          style={styles.scroll}
        >
          <View style={[styles.content, { width: layout.width }]}>
            <Ruler {...strip} first={first} last={last} />
            <FrameCards {...strip} first={first} last={last} projectId={projectId} loop={loop} />
            <PlayheadMarker {...strip} />
            <KeepPlayheadInView {...strip} />
          </View>
        </ScrollView>
      )}
      <AddSlot
        testID="add-frame"
        label={t('frame.add')}
        iconOnly={!empty}
        disabled={timeline.frames.length >= MAX_FRAMES}
        onPress={appendFrame}
        style={empty ? styles.addFirst : styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row' },
  // As wide as its cards until they fill the row, so that "+" follows them and then stays in reach.
  scroll: { flexGrow: 0, flexShrink: 1, marginLeft: -KNOB / 2 },
  content: { marginHorizontal: KNOB / 2 },
  add: { marginTop: RULER_HEIGHT, marginLeft: space.xs },
  addFirst: { flex: 1, marginTop: space.md },
});
