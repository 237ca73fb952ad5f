import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Touch } from '@/components/ui/buttons/Touch';
import { Row } from '@/components/ui/layout/Row';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { formatSeconds } from '@/i18n/format';
import { summariseFrame } from '@/lib/motion/frameSummary';
import { findRush } from '@/lib/motion/servoSpeed';
import { frameIndexAt, type Timeline } from '@/lib/motion/timeline';
import { usePlayhead } from '@/store/playhead';
import { useColors } from '@/theme/colors';
import { radius, space, TARGET, useWindowShape } from '@/theme/metrics';
import { FrameCurves } from './FrameCurves';
import { FrameSummary, summaryCells } from './FrameSummary';
import { HOLD_MS } from './useCardDrag';

export interface FrameCardProps {
  projectId: string;
  timeline: Timeline;
  index: number;
  loop: boolean;
}

export function openFrameMenu(projectId: string, frameId: string) {
  router.navigate({
    pathname: '/project/[projectId]/frame-options/[frameId]',
    params: { projectId, frameId },
  });
}

export const FrameCard = memo(function FrameCard({
  projectId,
  timeline,
  index,
  loop,
}: FrameCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { sidewaysPhone } = useWindowShape();
  const frame = timeline.frames[index];
  if (!frame) return null;

  const number = index + 1;
  const duration = t('amount.seconds', { amount: formatSeconds(frame.durationMs) });
  const cells = summaryCells(t, summariseFrame(timeline, index), sidewaysPhone ? 2 : 4);
  const tooFast = findRush(timeline, index, loop) !== null;
  const spoken = [
    t('frame.title', { number }),
    duration,
    frame.note,
    ...cells.map(({ text }) => text),
    tooFast && t('frame.tooFast'),
  ];

  return (
    <>
      <Touch
        testID="frame-card"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          router.navigate({
            pathname: '/project/[projectId]/frame/[frameId]',
            params: { projectId, frameId: frame.id },
          })
        }
        // A hold belongs to the strip's drag gesture, and must not end as a tap.
        delayLongPress={HOLD_MS}
        onLongPress={() => {}}
        style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <Row style={styles.header}>
          <View style={[styles.number, { backgroundColor: colors.text }]}>
            <Text size="small" bold tabular color="card">
              {number}
            </Text>
          </View>
          <Text size="small" tabular>
            {duration}
          </Text>
          {tooFast && <Icon name="warning" color="warningText" size={18} />}
        </Row>
        {/* Drawn even when empty, so that the curves of neighbouring cards meet. */}
        <Text size="small" color="secondary" numberOfLines={1} style={styles.note}>
          {frame.note || '\u00a0'}
        </Text>
        <FrameSummary cells={cells} />
        <FrameCurves timeline={timeline} index={index} />
        <Highlight timeline={timeline} index={index} />
      </Touch>
      <Button
        look="bare"
        icon="menu"
        iconOnly
        label={t('frame.menu', { number })}
        onPress={() => openFrameMenu(projectId, frame.id)}
        style={styles.menu}
      />
    </>
  );
});

/** Listens to the playhead itself, so that playing renders no card. */
function Highlight({ timeline, index }: Pick<FrameCardProps, 'timeline' | 'index'>) {
  const colors = useColors();
  const active = usePlayhead(
    'dials',
    ({ elapsedMs }) => frameIndexAt(timeline, elapsedMs) === index,
  );
  if (!active) return null;
  return (
    <View
      testID="active-frame"
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        { backgroundColor: colors.selected, borderColor: colors.selectedBorder },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: radius.md },
  header: { height: 38, gap: 6, marginLeft: space.sm, marginRight: TARGET - space.sm },
  number: { minWidth: 24, alignItems: 'center', paddingHorizontal: 4, borderRadius: radius.sm },
  note: { marginTop: -space.xs, marginHorizontal: space.sm },
  menu: { position: 'absolute', top: -space.xs, right: 0 },
  highlight: { borderWidth: 2, borderRadius: radius.md - 1, pointerEvents: 'none' },
});
