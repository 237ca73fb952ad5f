import type { Clock } from '@/lib/clock';
import { SERVO_DEGREES_PER_SECOND, type Port } from '@/lib/kit';
import type { Channel, LinkSpeed } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import { toRobotValue } from '@/lib/motion/formula';
import type { Motor } from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { timeToWrite } from './linkTime';
import type { Motion } from './motion';

/** A little under what a servo can do, so that it has arrived when the glide ends. */
const DEGREES_PER_MS = (SERVO_DEGREES_PER_SECOND * 5) / 6 / 1000;
/** A stride longer than this would be a jerk, so a crowded link slows the glide, down to a third. */
const STRIDE_MS = 100;
const SLOWEST_SHARE = 1 / 3;

interface Aim {
  servo: Motor;
  /** As the robot is told it. */
  value: number;
}

export type Pose = readonly Aim[];

export type Glide = ReturnType<typeof createGlide>;

/** Moves servos from where they were last sent towards a pose, each at most once a step. */
export function createGlide({ lastSent }: Pick<Channel, 'lastSent'>, clock: Clock, stepMs: number) {
  const sentAt = new Map<Port, number>();

  // Rounded, or a timer that is exactly on time could look a hair early.
  const waitedMs = ({ servo }: Aim) =>
    Math.round(clock.now() - (sentAt.get(servo.port) ?? -Infinity));
  const isAway = ({ servo, value }: Aim) => (lastSent(servo.port) ?? value) !== value;

  function stride(aim: Aim, strideMs: number): MotorCommand {
    const { servo, value } = aim;
    const from = lastSent(servo.port) ?? value;
    const most = Math.floor(DEGREES_PER_MS * Math.min(strideMs, waitedMs(aim)));
    // The limits may have been narrowed since it was last sent.
    const limits = [servo.minAngle, servo.maxAngle].map((angle) => toRobotValue(servo, angle));
    const next = clamp(value, from - most, from + most);
    sentAt.set(servo.port, clock.now());
    return { port: servo.port, value: clamp(next, Math.min(...limits), Math.max(...limits)) };
  }

  return {
    stepMs,
    /** False for a servo that was never commanded, which has nowhere to glide from. */
    isAway,
    isUnderWay: (aim: Aim) => isAway(aim) || waitedMs(aim) < stepMs,
    hasSent: (servo: Motor) => sentAt.has(servo.port),
    take(aims: Pose, link: LinkSpeed, room: number): MotorCommand[] {
      const roundMs = timeToWrite(aims.length, link);
      const strideMs = Math.max(clamp(roundMs, stepMs, STRIDE_MS), SLOWEST_SHARE * roundMs);
      return aims
        .filter((aim) => waitedMs(aim) >= stepMs)
        .sort((a, b) => waitedMs(b) - waitedMs(a) || 0)
        .slice(0, room)
        .map((aim) => stride(aim, strideMs));
    },
  };
}

/** Keeps the servos on a changing pose until it is stopped. Each is told its angle at least once. */
export function followMotion(pose: () => Pose, glide: Glide): Motion {
  const needsLine = (aim: Aim) => glide.isAway(aim) || !glide.hasSent(aim.servo);
  return {
    take: (link, room) => glide.take(pose().filter(needsLine), link, room),
    waitMs: () => glide.stepMs,
  };
}
