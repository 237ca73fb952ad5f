import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { textFault } from '@/components/ui/fields/TextField';
import { DraftSheet } from '@/components/ui/sheets/DraftSheet';
import { useDraft, useDraftPart } from '@/components/ui/sheets/useDraft';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Hint } from '@/components/ui/text/Hint';
import { findRush } from '@/lib/motion/servoSpeed';
import { timelineOf, valueAfter } from '@/lib/motion/timeline';
import { replaceFrame, saveFrame } from '@/lib/project/frameEdits';
import { NOTE_LENGTH, type Frame } from '@/lib/project/model';
import { edit } from '@/store/editor';
import { showNotice } from '@/store/notice';
import { player } from '@/store/playback';
import { useWindowShape } from '@/theme/metrics';
import { DurationAndNote } from './DurationAndNote';
import { MotorControl } from './MotorControl';
import { FollowToggle, TestFrameButton } from './RobotTools';
import type { FrameSheetProps } from './RouteFrame';
import { RushMessage } from './RushMessage';

export function FrameSheet({ project, frame: saved, index }: FrameSheetProps) {
  const { t } = useTranslation();
  const { uprightPhone, tablet } = useWindowShape();
  const close = useGoBack();
  const draft = useDraft(saved);

  const timeline = timelineOf(project);
  const timelineWith = (frame: Frame) => timelineOf(replaceFrame(project, saved.id, () => [frame]));
  const rushIn = (frame: Frame) => findRush(timelineWith(frame), index, project.loop);
  const rushed = useDraftPart(draft, (frame) => rushIn(frame) !== null);
  const note = useDraftPart(draft, (frame) => frame.note);
  const noteFault = textFault(t, t('frame.note'), note, NOTE_LENGTH);

  function save() {
    const { value, changed, warning } = draft.settle();
    if (noteFault || !draft.release()) return;
    close();
    if (changed) edit((current) => saveFrame(current, value), saved.id);
    showNotice(warning);
  }

  const rushMessage = rushed && <RushMessage draft={draft} rushIn={rushIn} />;
  // It comes and goes while a slider moves, so it must never push the sliders about: it has a slot
  // of its own above them or, where there is no room for that, it goes below them.
  const advice = (!uprightPhone && rushMessage) || (
    <Hint text={t(project.motors.length ? 'frame.markHint' : 'frame.noMotors')} />
  );
  const follow = <FollowToggle motors={project.motors} draft={draft} />;

  return (
    <DraftSheet
      title={t('frame.title', { number: index + 1 })}
      size="large"
      draft={draft}
      fault={noteFault}
      onSave={save}
      pinned={uprightPhone && rushMessage}
      tools={
        <>
          <TestFrameButton
            onTest={() => player.testFrame(timelineWith(draft.settle().value), index)}
          />
          {!uprightPhone && follow}
        </>
      }
    >
      <DurationAndNote draft={draft} />
      {tablet && <View style={styles.advice}>{advice}</View>}
      <View>
        {project.motors.map((motor) => (
          <MotorControl
            key={motor.id}
            motor={motor}
            previous={valueAfter(timeline, motor, index - 1)}
            draft={draft}
          />
        ))}
      </View>
      {uprightPhone && follow}
      {!tablet && advice}
    </DraftSheet>
  );
}

const styles = StyleSheet.create({
  advice: { minHeight: 58, justifyContent: 'center' },
});
