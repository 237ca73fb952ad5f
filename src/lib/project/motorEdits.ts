import { PORTS, type MotorType, type Port } from '@/lib/kit';
import { fitToRange } from '@/lib/range';
import {
  DEFAULT_ANGLES,
  LABEL_LENGTH,
  rangeOf,
  restValue,
  valueIn,
  type Frame,
  type FrameValue,
  type Motor,
  type Project,
} from './model';
import { textProblem } from './typedText';

export const MOTOR_TYPES: readonly MotorType[] = ['servo', 'dc'];

/** The ports that the motor `motorId` may take, its own included. */
export function freePorts(project: Project, type: MotorType, motorId: string): Port[] {
  const others = project.motors.filter((motor) => motor.id !== motorId);
  return PORTS[type].filter((port) => others.every((motor) => motor.port !== port));
}

/** An unnamed motor on the first free port, if there is one. */
export function nextMotor(project: Project, id: string): Motor | undefined {
  return MOTOR_TYPES.flatMap((type) =>
    freePorts(project, type, id).map((port) => ({
      id,
      type,
      port,
      label: '',
      reversed: false,
      ...DEFAULT_ANGLES,
    })),
  )[0];
}

export function hasValidLimits(motor: Motor): boolean {
  return motor.type === 'dc' || motor.minAngle < motor.maxAngle;
}

export function canSaveMotor(project: Project, motor: Motor): boolean {
  return (
    freePorts(project, motor.type, motor.id).includes(motor.port) &&
    hasValidLimits(motor) &&
    !textProblem(motor.label, LABEL_LENGTH)
  );
}

/** The motor as it would be stored: label trimmed, home within the limits. */
export function tidyMotor(motor: Motor): Motor {
  const angles =
    motor.type === 'dc'
      ? DEFAULT_ANGLES
      : { homeAngle: fitToRange(motor.homeAngle, rangeOf(motor)) };
  return { ...motor, ...angles, label: motor.label.trim() };
}

/** Adds the motor, or replaces the one with its id. An invalid motor changes nothing. */
export function saveMotor(project: Project, draft: Motor): Project {
  if (!canSaveMotor(project, draft)) return project;

  const motor = tidyMotor(draft);
  const old = project.motors.find(({ id }) => id === motor.id);
  return {
    ...project,
    motors: old
      ? project.motors.map((each) => (each === old ? motor : each))
      : [...project.motors, motor],
    frames: project.frames.map((frame) => ({
      ...frame,
      values: {
        ...frame.values,
        [motor.id]: old?.type === motor.type ? fittedValue(frame, motor) : restValue(motor),
      },
    })),
  };
}

export function removeMotor(project: Project, motorId: string): Project {
  return {
    ...project,
    motors: project.motors.filter(({ id }) => id !== motorId),
    frames: project.frames.map((frame) => {
      const { [motorId]: _removed, ...values } = frame.values;
      return { ...frame, values };
    }),
  };
}

/** In how many frames saving this motor would clamp its angle. */
export function countClampedFrames(project: Project, motor: Motor): number {
  const old = project.motors.find(({ id }) => id === motor.id);
  if (old?.type !== motor.type) return 0;
  return project.frames.filter(
    (frame) => fittedValue(frame, motor).target !== valueIn(frame, motor).target,
  ).length;
}

export function fittedValue(frame: Frame, motor: Motor): FrameValue {
  const { target, hold } = valueIn(frame, motor);
  return { target: fitToRange(target, rangeOf(motor)), hold: hold && motor.type === 'dc' };
}
