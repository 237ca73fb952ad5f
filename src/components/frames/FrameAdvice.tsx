import { Advice } from '@/components/drafts/Advice';
import { tooFastText } from '@/components/ranges/wayInText';
import { textFault } from '@/components/ui/fields/TextField';
import { useOpenProject } from '@/hooks/useOpenProject';
import { formatSeconds } from '@/i18n/format';
import { useQuickT } from '@/i18n/quickT';
import { timelineWith } from '@/lib/editor/pending';
import { findTooFast } from '@/lib/motion/servoSpeed';
import { MAX_FRAMES, NOTE_LENGTH } from '@/lib/project/model';
import { useConnected } from '@/store/connection';
import { useEditorStore } from '@/store/editor';
import { setNumber } from '@/store/typing';
import { useWindowShape } from '@/theme/metrics';

export function FrameAdvice({ index, refused }: { index: number; refused: boolean }) {
  const t = useQuickT();
  const { tablet } = useWindowShape();
  const connected = useConnected();
  const project = useOpenProject();
  const frame = useEditorStore((state) => state.pending?.frame);
  if (!frame) return null;

  const fault = textFault(t, t('frame.note'), frame.note, NOTE_LENGTH);
  const tooFast = findTooFast(timelineWith(project, frame), index, project.loop);
  const hasMotors = project.motors.length > 0;
  const stepHint =
    index === MAX_FRAMES - 1 ? t('frame.full', { max: MAX_FRAMES }) : t('frame.stepHint');
  return (
    <Advice
      hints={[
        hasMotors ? stepHint : t('frame.noMotors'),
        connected ? hasMotors && tablet && t('frame.markHint') : t('frame.testNeedsRobot'),
      ]}
      fault={fault}
      refused={refused}
      warnings={[tooFast && tooFastText(t, tooFast, frame.durationMs)]}
      action={
        tooFast && {
          label: t('frame.lengthen', { seconds: formatSeconds(tooFast.neededMs) }),
          onPress: () => setNumber('durationMs', tooFast.neededMs),
        }
      }
    />
  );
}
