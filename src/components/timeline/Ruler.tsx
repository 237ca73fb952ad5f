import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { adjustableProps } from '@/components/ui/drag/adjustable';
import type { Finger } from '@/components/ui/drag/drag';
import { DragArea } from '@/components/ui/drag/DragArea';
import { formatSeconds } from '@/i18n/format';
import { useQuickT } from '@/i18n/quickT';
import { DURATION_MS } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { playhead, usePlayhead } from '@/store/playhead';
import { holdPlayhead, releasePlayhead, scrubTo } from '@/store/scrubbing';
import type { StripProps } from './strip';
import { timeAtX, xAtTime } from './stripLayout';
import { RULER_HEIGHT, STRIP_MARGIN } from './stripSize';
import { CardTicks, EvenTicks } from './Ticks';

const KEY_STEP_MS = 2 * DURATION_MS.step;

/** Dragging along it moves the playhead. */
export function Ruler(strip: StripProps) {
  const { layout, scroller } = strip;
  useEffect(() => releasePlayhead, []);

  function scrubAt(x: number) {
    scrubTo(timeAtX(layout, x, playhead.live.getState().elapsedMs));
  }
  function grab(finger: Finger) {
    const x = finger.x - STRIP_MARGIN;
    holdPlayhead();
    scroller.grab({ ...finger, x }, scrubAt);
    scrubAt(x);
  }
  function release() {
    releasePlayhead();
    scroller.release();
  }

  return (
    <DragArea name="scrub" scrollsPast onGrab={grab} onMove={scroller.move} onRelease={release}>
      <SpokenPlayhead {...strip}>
        {layout.fit ? <EvenTicks {...strip} /> : <CardTicks {...strip} />}
      </SpokenPlayhead>
    </DragArea>
  );
}

/** The playhead for those who do not drag. It renders alone when the time changes. */
function SpokenPlayhead({ layout, scroller, children }: StripProps & { children: ReactNode }) {
  const t = useQuickT();
  const now = usePlayhead('resting', ({ elapsedMs }) => Math.round(elapsedMs));
  const range = { min: 0, max: layout.timeline.totalMs, step: DURATION_MS.step };

  function step(direction: 1 | -1) {
    const timeMs = fitToRange(playhead.live.getState().elapsedMs + direction * KEY_STEP_MS, range);
    scrubTo(timeMs);
    releasePlayhead();
    scroller.reveal({ left: xAtTime(layout, timeMs), width: 0 }, false);
  }

  return (
    <View
      testID="ruler"
      {...adjustableProps({
        label: t('editor.playhead'),
        ...range,
        now,
        text: t('editor.time', { now: formatSeconds(now), total: formatSeconds(range.max) }),
        onStep: step,
      })}
      style={styles.ruler}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, marginHorizontal: STRIP_MARGIN, cursor: 'pointer' },
});
