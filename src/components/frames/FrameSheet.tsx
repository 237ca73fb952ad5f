import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftSheet } from '@/components/ui/DraftSheet';
import { Hint } from '@/components/ui/Hint';
import { Message } from '@/components/ui/Message';
import { NumberField } from '@/components/ui/NumberField';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useGoBack } from '@/components/ui/useGoBack';
import { formatSeconds } from '@/i18n/format';
import { findRush } from '@/lib/motion/servoSpeed';
import { timelineOf, valueAfter } from '@/lib/motion/timeline';
import { replaceFrame, saveFrame } from '@/lib/project/frameEdits';
import { DURATION_MS, NOTE_LENGTH, valueIn, type Frame } from '@/lib/project/model';
import { textProblem } from '@/lib/project/typedText';
import { edit } from '@/store/editor';
import { showNotice } from '@/store/notice';
import { player } from '@/store/playback';
import { space, useWindowShape } from '@/theme/metrics';
import { MotorControl } from './MotorControl';
import { FollowToggle, TestFrameButton } from './RobotTools';
import type { FrameSheetProps } from './RouteFrame';

export function FrameSheet({ project, frame: saved, index }: FrameSheetProps) {
  const { t } = useTranslation();
  const { slim, compact } = useWindowShape();
  const close = useGoBack();
  const [frame, draft] = useDraft(saved);

  const timelineWith = (draftFrame: Frame) =>
    timelineOf(replaceFrame(project, saved.id, () => [draftFrame]));
  const change = (fields: Partial<Frame>) => draft.update((old) => ({ ...old, ...fields }));
  const timeline = timelineWith(frame);
  const rush = findRush(timeline, index, project.loop);

  function save() {
    const { value, changed, warning } = draft.settle();
    if (textProblem(value.note, NOTE_LENGTH) || !draft.release()) return;
    close();
    if (changed) edit((current) => saveFrame(current, value), saved.id);
    showNotice(warning);
  }

  const rushMessage = rush && (
    <Message
      tone="warning"
      text={t('frame.rush', { label: rush.motor.label, seconds: formatSeconds(frame.durationMs) })}
      action={{
        label: t('frame.lengthen', { seconds: formatSeconds(rush.neededMs) }),
        onPress: () => change({ durationMs: rush.neededMs }),
      }}
    />
  );
  // It comes and goes while a slider moves, so it must never push the sliders about: it has a slot
  // of its own above them or, where there is no room for that, it goes below them.
  const advice = (!slim && rushMessage) || (
    <Hint text={t(project.motors.length ? 'frame.markHint' : 'frame.noMotors')} />
  );
  const follow = <FollowToggle motors={project.motors} frame={frame} />;

  return (
    <DraftSheet
      title={t('frame.title', { number: index + 1 })}
      size="large"
      draft={draft}
      onSave={save}
      pinned={slim && rushMessage}
      tools={
        <>
          <TestFrameButton
            onTest={() => player.testFrame(timelineWith(draft.settle().value), index)}
          />
          {!slim && follow}
        </>
      }
    >
      <Row wrap style={styles.head}>
        <View style={styles.duration}>
          <Text bold>{t('frame.duration')}</Text>
          <NumberField
            label={t('frame.duration')}
            value={frame.durationMs}
            unit="milliseconds"
            range={DURATION_MS}
            typing={draft.typing}
            onChange={(durationMs) => change({ durationMs })}
          />
        </View>
        <View style={styles.note}>
          <TextField
            label={t('frame.note')}
            value={frame.note}
            length={NOTE_LENGTH}
            onChangeText={(note) => change({ note })}
          />
        </View>
      </Row>
      {!compact && <View style={styles.advice}>{advice}</View>}
      <View>
        {project.motors.map((motor) => (
          <MotorControl
            key={motor.id}
            motor={motor}
            value={valueIn(frame, motor)}
            previous={valueAfter(timeline, motor, index - 1)}
            draft={draft}
          />
        ))}
      </View>
      {slim && follow}
      {compact && advice}
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'flex-start', gap: space.md },
  duration: { gap: space.sm },
  note: { flexGrow: 1, flexBasis: 100 },
  advice: { minHeight: 58, justifyContent: 'center' },
});
