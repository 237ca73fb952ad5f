import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Advice } from '@/components/drafts/Advice';
import { textFault } from '@/components/ui/fields/TextField';
import { toRobotValue } from '@/lib/motion/formula';
import { LABEL_LENGTH, type Motor, type Project } from '@/lib/project/model';
import { countClampedFrames, hasValidLimits, tidyMotor } from '@/lib/project/motorEdits';

/** What else saving a servo with these limits changes. */
export function limitWarnings(t: TFunction, project: Project, motor: Motor): string[] {
  if (motor.type !== 'servo' || !hasValidLimits(motor)) return [];
  const { homeAngle } = tidyMotor(motor);
  const count = countClampedFrames(project, motor);
  return compact([
    homeAngle !== motor.homeAngle && t('motor.homeMoved', { angle: homeAngle }),
    count > 0 && t('motor.clampedFrames', { count }),
  ]);
}

interface Props {
  project: Project;
  motor: Motor;
  refused: boolean;
}

export function MotorAdvice({ project, motor, refused }: Props) {
  const { t } = useTranslation();
  const saved = project.motors.find(({ id }) => id === motor.id);
  const fault = hasValidLimits(motor)
    ? textFault(t, t('motor.label'), motor.label, LABEL_LENGTH)
    : t('motor.badLimits');
  const servoHint = motor.reversed
    ? t('motor.reversedRange', {
        min: toRobotValue(motor, motor.maxAngle),
        max: toRobotValue(motor, motor.minAngle),
      })
    : t('motor.homeHint');
  return (
    <Advice
      hints={[t(`motor.${motor.type}Hint`), motor.type === 'servo' && servoHint]}
      fault={fault}
      refused={refused}
      warnings={[
        saved && saved.type !== motor.type && t('motor.typeChange'),
        ...limitWarnings(t, project, motor),
      ]}
    />
  );
}
