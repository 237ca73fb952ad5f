import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { adjustableProps } from '@/components/ui/drag/adjustable';
import type { Finger } from '@/components/ui/drag/drag';
import { DragArea } from '@/components/ui/drag/DragArea';
import { Text } from '@/components/ui/text/Text';
import { formatSeconds } from '@/i18n/format';
import { startOf, type Timeline } from '@/lib/motion/timeline';
import { DURATION_MS } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { endMotion } from '@/store/playback';
import { movePlayhead, restPlayhead, usePlayhead } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { space, TARGET } from '@/theme/metrics';
import { boundsOf, timeAtX } from './cardLayout';
import { indicesIn, type CardWindow, type StripProps } from './strip';

export const RULER_HEIGHT = TARGET;

const KEY_STEP_MS = 2 * DURATION_MS.step;

/** Dragging along it moves the playhead and the dials, never the robot. */
export function Ruler({ timeline, layout, scroller, first, last }: StripProps & CardWindow) {
  const scrubTo = (x: number) =>
    movePlayhead({ elapsedMs: timeAtX(layout, timeline, x), looped: false });

  const begin = (finger: Finger) => {
    endMotion('timeline');
    scroller.grab(finger, scrubTo);
    scrubTo(finger.x);
  };

  return (
    <DragArea name="scrub" onGrab={begin} onMove={scroller.move} onRelease={scroller.release}>
      <SpokenPlayhead timeline={timeline}>
        {indicesIn({ first, last }).map((index) => (
          <Tick key={index} left={boundsOf(layout, index).left} ms={startOf(timeline, index)} />
        ))}
      </SpokenPlayhead>
    </DragArea>
  );
}

/** The playhead for those who do not drag. It renders alone when the time changes. */
function SpokenPlayhead({ timeline, children }: { timeline: Timeline; children: ReactNode }) {
  const { t } = useTranslation();
  const now = usePlayhead('resting', ({ elapsedMs }) => Math.round(elapsedMs));
  const range = { min: 0, max: timeline.totalMs, step: DURATION_MS.step };

  function step(direction: 1 | -1) {
    endMotion('timeline');
    restPlayhead(fitToRange(now + direction * KEY_STEP_MS, range));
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

const Tick = memo(function Tick({ left, ms }: { left: number; ms: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.tick, { left, borderColor: colors.outline }]}>
      <Text size="small" color="secondary" tabular>
        {t('amount.seconds', { amount: ms / 1000 })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: { height: RULER_HEIGHT, cursor: 'pointer' },
  tick: {
    position: 'absolute',
    top: space.sm,
    bottom: space.xs,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    pointerEvents: 'none',
  },
});
