import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { MovingHandle } from '@/components/ui/drawing/moving';
import { MovingView } from '@/components/ui/drawing/MovingView';
import { Box } from '@/components/ui/layout/Box';
import { useLivePlayhead } from '@/hooks/useAtPlayhead';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { xAtTime, type StripLayout } from './stripLayout';
import { PLAYHEAD_WIDTH, RULER_HEIGHT } from './stripSize';

export function PlayheadMarker({ layout }: { layout: StripLayout }) {
  const colors = useColors();
  const marker = useRef<MovingHandle>(null);
  useLivePlayhead('live', (_, { elapsedMs }) => marker.current?.moveTo(xAtTime(layout, elapsedMs)));

  return (
    <MovingView ref={marker} testID="playhead" motion="slide" gliding style={styles.marker}>
      <Box style={[styles.handle, { backgroundColor: colors.primaryText }]} />
      <Box style={[styles.line, { backgroundColor: colors.primaryText }]} />
    </MovingView>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: RULER_HEIGHT - PLAYHEAD_WIDTH - space.sm,
    bottom: 0,
    width: PLAYHEAD_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  handle: { width: PLAYHEAD_WIDTH, height: PLAYHEAD_WIDTH, borderRadius: radius.round },
  line: { flex: 1, width: 2 },
});
