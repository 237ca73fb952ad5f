import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftSheet } from '@/components/ui/DraftSheet';
import { Hint } from '@/components/ui/Hint';
import { Message } from '@/components/ui/Message';
import { textFault } from '@/components/ui/TextField';
import { useDraft } from '@/components/ui/useDraft';
import { useGoBack } from '@/components/ui/useGoBack';
import { formatSeconds } from '@/i18n/format';
import { findRush } from '@/lib/motion/servoSpeed';
import { timelineOf, valueAfter } from '@/lib/motion/timeline';
import { replaceFrame, saveFrame } from '@/lib/project/frameEdits';
import { NOTE_LENGTH, valueIn, type Frame } from '@/lib/project/model';
import { edit } from '@/store/editor';
import { showNotice } from '@/store/notice';
import { player } from '@/store/playback';
import { useWindowShape } from '@/theme/metrics';
import { DurationAndNote } from './DurationAndNote';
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
  const timeline = timelineWith(frame);
  const rush = findRush(timeline, index, project.loop);
  const noteFault = textFault(t, t('frame.note'), frame.note, NOTE_LENGTH);

  function save() {
    const { value, changed, warning } = draft.settle();
    if (noteFault || !draft.release()) return;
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
        onPress: () => draft.update((old) => ({ ...old, durationMs: rush.neededMs })),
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
      fault={noteFault}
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
      <DurationAndNote durationMs={frame.durationMs} note={frame.note} draft={draft} />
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
  advice: { minHeight: 58, justifyContent: 'center' },
});
