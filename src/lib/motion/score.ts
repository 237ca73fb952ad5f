import type { MotorCommand } from '@/lib/link/protocol';
import { servosOf, valueIn, type Motor } from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { blend, toRobotValue } from './formula';
import { placeAt, startOf, valueAfter, valueAt, type Timeline } from './timeline';

export interface ScoreOptions {
  stepMs: number;
  fromFrame?: number;
  /** Ends the score there, whatever Loop says. */
  lastFrame?: number;
  /** Servos that stand still throughout, and get one line before the start in place of samples. */
  placedOnce?: readonly Motor[];
}

/**
 * What a timeline asks of the robot, worked out on demand. Its times run on through the passes of
 * a loop, and a step is a time at which lines are due.
 */
export interface Score {
  readonly servos: readonly Motor[];
  readonly placedOnce: readonly Motor[];
  readonly dcMotors: readonly Motor[];
  readonly stepMs: number;
  /** The first step. It starts the DC motors and has no samples. */
  readonly startMs: number;
  /** The last step, or Infinity while looping. */
  endMs(): number;
  /** Turning the loop off ends the score with the pass that plays at `timeMs`. */
  setLoop(loop: boolean, timeMs: number): void;
  stepAfter(timeMs: number): number;
  /** The lines of one step, as a link that keeps up gets them. */
  linesAt(timeMs: number): MotorCommand[];
  /** The nearest time at which servos have a sample. */
  stepNear(timeMs: number): number;
  /** As the robot is told it. At `startMs` this is the pose that the score starts from. */
  angleAt(servo: Motor, timeMs: number): number;
  /** The robot's angle, unrounded, at `count` evenly spaced times. */
  anglesFrom(servo: Motor, firstMs: number, everyMs: number, count: number): number[];
  /** The frame that plays from `timeMs` on, so at an edge the one that starts there. */
  frameFrom(timeMs: number): PlayedFrame;
  /** 1 if the robot's angle rises in that frame, -1 if it falls, and 0 at rest or after the end. */
  directionIn(servo: Motor, frame: PlayedFrame): number;
  /** The speed that each DC motor should have. */
  speedsAt(timeMs: number): MotorCommand[];
  positionAt(timeMs: number): Position;
}

export interface PlayedFrame {
  place: number;
  looped: boolean;
  fromMs: number;
  untilMs: number;
}

export interface Position {
  /** Into the current pass. */
  elapsedMs: number;
  looped: boolean;
}

export function commandFor(motor: Motor, value: number): MotorCommand {
  return { port: motor.port, value: toRobotValue(motor, value) };
}

export function createScore(timeline: Timeline, options: ScoreOptions): Score {
  const { stepMs, fromFrame = 0, lastFrame, placedOnce = [] } = options;
  const { totalMs } = timeline;
  const servos = servosOf(timeline.motors);
  const sampled = servos.filter((servo) => !placedOnce.includes(servo));
  const dcMotors = timeline.motors.filter((motor) => motor.type === 'dc');
  const startMs = startOf(timeline, fromFrame);
  let endMs = lastFrame === undefined ? totalMs : startOf(timeline, lastFrame + 1);

  function positionAt(timeMs: number): Position {
    const boundedMs = Math.min(timeMs, endMs);
    const passesDone = Math.max(0, Math.ceil(boundedMs / totalMs) - 1);
    return { elapsedMs: boundedMs - passesDone * totalMs, looped: passesDone > 0 };
  }

  function frameFrom(timeMs: number): PlayedFrame {
    const passStartMs = Math.floor(timeMs / totalMs) * totalMs;
    const place = placeAt(timeline, Math.floor(timeMs - passStartMs) + 1);
    return {
      place,
      looped: passStartMs > 0,
      fromMs: passStartMs + startOf(timeline, place),
      untilMs: passStartMs + startOf(timeline, place + 1),
    };
  }

  function stepsAround(timeMs: number) {
    const { fromMs, untilMs } = frameFrom(timeMs);
    const before = fromMs + Math.floor((timeMs - fromMs) / stepMs) * stepMs;
    return { before, after: Math.min(before + stepMs, untilMs) };
  }

  const firstSampleMs = stepsAround(startMs).after;

  function angleAt(servo: Motor, timeMs: number): number {
    const { elapsedMs, looped } = positionAt(timeMs);
    return toRobotValue(servo, valueAt(timeline, servo, elapsedMs, looped));
  }

  /** The robot's angle at the frame's start and at its end. After the score's end, a servo rests. */
  function moveIn(servo: Motor, { place, looped, fromMs }: PlayedFrame) {
    const from = toRobotValue(servo, valueAfter(timeline, servo, place - 1, looped));
    const to = toRobotValue(servo, valueAfter(timeline, servo, place, looped));
    return [from, fromMs < endMs ? to : from] as const;
  }

  function speedsOf(motors: readonly Motor[], timeMs: number): MotorCommand[] {
    if (timeMs >= endMs) return motors.map((motor) => commandFor(motor, 0));
    const { place, looped } = frameFrom(timeMs);
    return motors.map((motor) => commandFor(motor, valueAfter(timeline, motor, place, looped)));
  }

  function dcMotorsSetAt(timeMs: number): Motor[] {
    const joinsMidway = timeMs === startMs && fromFrame > 0;
    if (joinsMidway || timeMs === endMs) return dcMotors;
    const { place, fromMs } = frameFrom(timeMs);
    const frame = timeline.frames[place];
    if (!frame || timeMs !== fromMs) return [];
    return dcMotors.filter((motor) => !valueIn(frame, motor).hold);
  }

  return {
    servos,
    placedOnce,
    dcMotors,
    stepMs,
    startMs,
    endMs: () => endMs,
    setLoop(loop, timeMs) {
      if (timeMs >= endMs || lastFrame !== undefined) return;
      endMs = loop ? Infinity : (Math.floor(timeMs / totalMs) + 1) * totalMs;
    },
    stepAfter: (timeMs) => (timeMs < endMs ? stepsAround(timeMs).after : Infinity),
    linesAt: (timeMs) => [
      ...(timeMs === startMs ? [] : sampled).map((servo) => ({
        port: servo.port,
        value: angleAt(servo, timeMs),
      })),
      ...speedsOf(dcMotorsSetAt(timeMs), timeMs),
    ],
    angleAt,
    anglesFrom(servo, firstMs, everyMs, count) {
      const angles: number[] = [];
      for (let timeMs = firstMs; angles.length < count;) {
        const frame = frameFrom(Math.min(timeMs, endMs));
        const [from, to] = moveIn(servo, frame);
        const untilMs = frame.fromMs < endMs ? frame.untilMs : Infinity;
        for (; angles.length < count && timeMs < untilMs; timeMs += everyMs) {
          angles.push(blend(from, to, timeMs - frame.fromMs, frame.untilMs - frame.fromMs));
        }
      }
      return angles;
    },
    frameFrom,
    directionIn(servo, frame) {
      const [from, to] = moveIn(servo, frame);
      return Math.sign(to - from);
    },
    stepNear(timeMs) {
      const boundedMs = clamp(timeMs, firstSampleMs, endMs);
      const { before, after } = stepsAround(boundedMs);
      return boundedMs - before < after - boundedMs ? before : after;
    },
    speedsAt: (timeMs) => speedsOf(dcMotors, timeMs),
    positionAt,
  };
}
