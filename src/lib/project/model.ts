import type { MotorType, Port } from '@/lib/kit';
import type { Range } from '@/lib/range';

export interface Motor {
  readonly id: string;
  readonly type: MotorType;
  readonly port: Port;
  readonly label: string;
  readonly reversed: boolean;
  readonly minAngle: number;
  readonly maxAngle: number;
  readonly homeAngle: number;
}

export interface FrameValue {
  /** A servo's angle at the end of the frame, or a DC motor's speed during it. */
  readonly target: number;
  /** DC motors only: keep the previous speed and ignore `target`. */
  readonly hold: boolean;
}

export interface Frame {
  readonly id: string;
  readonly durationMs: number;
  readonly note: string;
  /** One value for each motor of the project, by motor id. */
  readonly values: Readonly<Record<string, FrameValue>>;
}

/** Neighbouring frames that play several times over. Groups never overlap and are never empty. */
export interface Group {
  readonly id: string;
  readonly name: string;
  readonly times: number;
  /** In the order of the project's frames. */
  readonly frameIds: readonly string[];
}

/** Neighbouring frames, by their indexes in the project. Both ends are included. */
export interface FrameRange {
  readonly first: number;
  readonly last: number;
}

/**
 * Immutable and nested, so an edit shares all that it leaves alone: undo steps are cheap and
 * unchanged frames keep their identity. Storage flattens it into records.
 */
export interface Project {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly loop: boolean;
  readonly motors: readonly Motor[];
  readonly frames: readonly Frame[];
  readonly groups: readonly Group[];
}

export const MAX_MOTORS = 12;
export const MAX_FRAMES = 200;

export const DURATION_MS: Range = { min: 100, max: 10_000, step: 50 };
export const ANGLE: Range = { min: 0, max: 180, step: 1 };
export const SPEED: Range = { min: -100, max: 100, step: 1 };
export const TIMES: Range = { min: 1, max: 20, step: 1 };

export interface TextLength {
  min: number;
  max: number;
}

export const NAME_LENGTH: TextLength = { min: 1, max: 40 };
export const LABEL_LENGTH: TextLength = { min: 1, max: 20 };
export const NOTE_LENGTH: TextLength = { min: 0, max: 60 };
export const GROUP_NAME_LENGTH: TextLength = { min: 0, max: 20 };

export const DEFAULT_DURATION_MS = 1000;
export const DEFAULT_ANGLES = { minAngle: ANGLE.min, maxAngle: ANGLE.max, homeAngle: 90 };

/** The values that a frame may give this motor. */
export function rangeOf(motor: Motor): Range {
  return motor.type === 'servo' ? { ...ANGLE, min: motor.minAngle, max: motor.maxAngle } : SPEED;
}

/** Where a motor is before the first frame: a servo at home, a DC motor still. */
export function restOf(motor: Motor): number {
  return motor.type === 'servo' ? motor.homeAngle : 0;
}

export function restValue(motor: Motor): FrameValue {
  return { target: restOf(motor), hold: false };
}

export function valueIn(frame: Frame, motor: Motor): FrameValue {
  return frame.values[motor.id] ?? restValue(motor);
}

export function servosOf(motors: readonly Motor[]): Motor[] {
  return motors.filter((motor) => motor.type === 'servo');
}
