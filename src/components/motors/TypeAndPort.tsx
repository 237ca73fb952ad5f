import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui/fields/Choice';
import type { MotorType, Port } from '@/lib/kit';
import type { Motor, Project } from '@/lib/project/model';
import { freePorts, MOTOR_TYPES } from '@/lib/project/motorEdits';

interface Props {
  project: Project;
  motor: Motor;
  onChange: (fields: Partial<Motor>) => void;
}

/** A name for a motor that the student has not named yet, such as "Servo 2". */
export function suggestedLabel(t: TFunction, { type, port }: Pick<Motor, 'type' | 'port'>) {
  return t(`motor.suggestedLabel.${type}`, { number: port.slice(1) });
}

export function TypeAndPort({ project, motor, onChange }: Props) {
  const { t } = useTranslation();
  const portsFor = (type: MotorType) => freePorts(project, type, motor.id);
  const saved = project.motors.find(({ id }) => id === motor.id);
  const otherTypeFull = MOTOR_TYPES.some((type) => portsFor(type).length === 0);

  function plugInto(type: MotorType, port: Port | undefined) {
    if (!port) return;
    const named = motor.label !== suggestedLabel(t, motor);
    onChange({ type, port, label: named ? motor.label : suggestedLabel(t, { type, port }) });
  }

  function changeType(type: MotorType) {
    if (type !== motor.type) plugInto(type, type === saved?.type ? saved.port : portsFor(type)[0]);
  }

  return (
    <>
      <Choice
        label={t('motor.type')}
        hint={otherTypeFull ? t('motor.noFreePort') : undefined}
        value={motor.type}
        options={MOTOR_TYPES.map((type) => ({
          value: type,
          label: t(`motor.${type}`),
          disabled: portsFor(type).length === 0,
        }))}
        onChange={changeType}
      />
      <Choice
        label={t('motor.port')}
        hint={t('motor.portHint')}
        value={motor.port}
        options={portsFor(motor.type).map((port) => ({ value: port, label: port }))}
        onChange={(port) => plugInto(motor.type, port)}
      />
    </>
  );
}
