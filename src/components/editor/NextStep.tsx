import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { movesAnything } from '@/lib/motion/frameSummary';
import type { Timeline } from '@/lib/motion/timeline';
import { MAX_FRAMES } from '@/lib/project/model';
import { connection, practiceRobot, useConnected, useConnectionStore } from '@/store/connection';
import { useMotion, usePlaybackStore } from '@/store/playback';
import { space, TARGET, useWindowShape } from '@/theme/metrics';

/** Leads from an empty project to Play, and says why a control of the timeline is disabled. */
export function NextStep({ timeline }: { timeline: Timeline }) {
  const { t } = useTranslation();
  const { tablet, panelScale } = useWindowShape();
  const connected = useConnected();
  const practice = useConnectionStore((state) => state.practice);
  const playing = useMotion('timeline');
  const leadingIn = usePlaybackStore((state) => state.leadingIn);
  const missingTurns = usePlaybackStore((state) => state.missingTurns);

  function advice(): string | null {
    if (leadingIn) return t('nextStep.leadingIn');
    if (missingTurns) return t('nextStep.missingTurns');
    if (playing) return t(practice ? 'nextStep.playingPractice' : 'nextStep.playing');
    if (timeline.motors.length === 0) return t('nextStep.addMotor');
    if (timeline.frames.length === 0) return t('nextStep.addFrame');
    if (timeline.frames.length >= MAX_FRAMES) return t('frame.full', { max: MAX_FRAMES });
    if (!movesAnything(timeline)) return t('nextStep.changeValue');
    return connected ? t('nextStep.play') : null;
  }

  const step = advice();
  const whyNoPlay = !connected ? 'needsRobot' : timeline.frames.length === 0 && 'needsFrame';
  const size = tablet ? 'body' : 'small';
  return (
    <Row wrap style={styles.row}>
      <View aria-live="polite" style={[styles.words, { flexBasis: 140 * panelScale }]}>
        {step && (
          <Text size={size} bold={!playing}>
            {step}
          </Text>
        )}
        {whyNoPlay && (
          <Text size={size} color="secondary">
            {t(`nextStep.${whyNoPlay}`)}
          </Text>
        )}
      </View>
      {!connected && (
        <Button
          testID="practice-robot"
          icon={tablet ? 'robot' : undefined}
          label={t(tablet ? 'practice.use' : 'practice.name')}
          onPress={startPractising}
        />
      )}
    </Row>
  );
}

/** From here it must simply work, whatever fault was last tried on the Connect screen. */
function startPractising() {
  practiceRobot.setSilent(false);
  void connection.connectPractice();
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, alignContent: 'center', rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
});
