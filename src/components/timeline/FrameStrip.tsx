import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RowScroller } from '@/components/motors/rowScroller';
import { Box } from '@/components/ui/layout/Box';
import { useEditorStore } from '@/store/editor';
import { useFit } from '@/store/fit';
import { FrameCards } from './FrameCards';
import { FitBrackets, NearBrackets } from './GroupBrackets';
import { PlayheadMarker } from './PlayheadMarker';
import { Ruler } from './Ruler';
import { layOutCards, layOutToFit } from './stripLayout';
import { createStripScroller } from './stripScroller';
import { ADD_WIDTH, BRACKET_ROW, STRIP_MARGIN, type StripSize } from './stripSize';
import { useKeepPlayheadInView } from './useKeepPlayheadInView';
import { WholeTimeline } from './WholeTimeline';

interface Props {
  size: StripSize;
  lanes: RowScroller;
}

/** The ruler, the brackets, the frames and the playhead, scrolling sideways as one. */
export function FrameStrip({ size, lanes }: Props) {
  const fit = useFit();
  const timeline = useEditorStore((state) => state.timeline);
  const [scroller] = useState(createStripScroller);
  const { leastCardWidth } = size;
  const viewWidth = size.viewWidth + (fit ? ADD_WIDTH : 0);
  const layout = useMemo(
    () =>
      fit
        ? layOutToFit(timeline, viewWidth - 2 * STRIP_MARGIN)
        : layOutCards(timeline, leastCardWidth),
    [timeline, fit, viewWidth, leastCardWidth],
  );
  const strip = { layout, size, scroller };
  const hasGroups = timeline.groups.length > 0;

  useLayoutEffect(() => scroller.resize(viewWidth, layout.width), [scroller, viewWidth, layout]);
  useKeepPlayheadInView(strip);
  useEffect(() => scroller.release, [scroller]);

  return (
    <ScrollView
      testID="frame-strip"
      ref={(view) => scroller.attach(view)}
      horizontal
      alwaysBounceHorizontal={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scroller.scrolled(nativeEvent.contentOffset.x)}
      onContentSizeChange={scroller.contentResized}
    >
      <Box style={{ width: layout.width + 2 * STRIP_MARGIN }}>
        <Ruler {...strip} />
        <ScrollView
          ref={(view) => lanes.attach('lanes', view)}
          nestedScrollEnabled
          bounces={false}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => lanes.scrolled('lanes', nativeEvent.contentOffset.y)}
          onLayout={() => lanes.catchUp('lanes')}
          style={[styles.lanes, hasGroups && styles.underBrackets]}
        >
          {fit ? <WholeTimeline {...strip} /> : <FrameCards {...strip} />}
        </ScrollView>
        {hasGroups && (fit ? <FitBrackets {...strip} /> : <NearBrackets {...strip} />)}
        <PlayheadMarker layout={layout} />
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lanes: { flex: 1, marginHorizontal: STRIP_MARGIN },
  underBrackets: { marginTop: BRACKET_ROW },
});
