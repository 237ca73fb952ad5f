import type { Port } from '@/lib/kit';
import { valuesFor } from '@/lib/project/frameEdits';
import { ANGLE, rangeOf, servosOf, type Frame, type Motor } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { toRobotValue } from './formula';
import { createScore, type Score } from './score';
import { startOf, timelineOf, valueAfter, type Timeline } from './timeline';

/** The moves other than Play. Each is a small timeline, so the formula and pacing serve them all. */

const GO_TO_START_MS = 1000;
const TRY_LEG_MS = 400;
const TRY_DEGREES = 20;
const TRY_SPEED = 50;

type LastSent = (port: Port) => number | undefined;

function frameOf(
  motors: readonly Motor[],
  durationMs: number,
  targetOf: (motor: Motor) => number,
): Frame {
  const values = valuesFor(motors, (motor) => ({ target: targetOf(motor), hold: false }));
  return { id: '', note: '', durationMs, values };
}

/** The frame's angles at once, and its speeds for as long as it lasts. */
export function testFrameScore(timeline: Timeline, place: number, stepMs: number): Score {
  const targetOf = (motor: Motor) => valueAfter(timeline, motor, place);
  const motors = timeline.motors.map((motor) => ({ ...motor, homeAngle: targetOf(motor) }));
  const durationMs = startOf(timeline, place + 1) - startOf(timeline, place);
  const frames = [frameOf(motors, durationMs, targetOf)];
  return createScore(timelineOf({ motors, frames }), { stepMs, placedOnce: servosOf(motors) });
}

/** Glides each servo home from where it was last sent. */
export function goToStartScore(all: readonly Motor[], lastSent: LastSent, stepMs: number): Score {
  const servos = servosOf(all);
  const frames = [frameOf(servos, GO_TO_START_MS, (servo) => servo.homeAngle)];
  const motors = servos.map((servo) => {
    const sent = lastSent(servo.port);
    if (sent === undefined) return servo;
    return { ...servo, homeAngle: fitToRange(toStudentAngle(servo, sent), rangeOf(servo)) };
  });
  const placedOnce = motors.filter((servo) => lastSent(servo.port) === undefined);
  return createScore(timelineOf({ motors, frames }), { stepMs, placedOnce });
}

/** Reversing undoes itself, as long as no limit gets in the way. */
function toStudentAngle(servo: Motor, robotAngle: number): number {
  return toRobotValue({ ...servo, minAngle: ANGLE.min, maxAngle: ANGLE.max }, robotAngle);
}

/** A DC motor runs forward for a moment. A servo leaves home and comes back. */
export function tryMotorScore(motor: Motor, stepMs: number): Score {
  const targets = motor.type === 'dc' ? [TRY_SPEED] : [trialAngle(motor), motor.homeAngle];
  const frames = targets.map((target) => frameOf([motor], TRY_LEG_MS, () => target));
  return createScore(timelineOf({ motors: [motor], frames }), { stepMs });
}

/** Upwards, which shows the direction, unless only the way down has room for a visible move. */
function trialAngle({ homeAngle, minAngle, maxAngle }: Motor): number {
  const up = Math.min(TRY_DEGREES, maxAngle - homeAngle);
  const down = Math.min(TRY_DEGREES, homeAngle - minAngle);
  return up >= down / 2 ? homeAngle + up : homeAngle - down;
}
