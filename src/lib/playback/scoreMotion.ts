import type { Clock } from '@/lib/clock';
import type { Channel } from '@/lib/link/channel';
import type { Position, Score } from '@/lib/motion/score';
import type { Motor } from '@/lib/project/model';
import { createGlide } from './glide';
import type { Motion } from './motion';
import { createPacer, type Pacer } from './pacer';

/** How long a missed turning point is remembered, so that a note on screen does not flicker. */
const MISS_MEMORY_MS = 4000;

export interface ScoreMotion extends Motion {
  setLoop(loop: boolean): void;
  position(): Position;
  isLeadingIn(): boolean;
  isMissingTurns(): boolean;
}

/**
 * Glides to the pose that a score starts from, and then plays it. Every time is read from the
 * clock, so late timers add no drift.
 */
export function scoreMotion(score: Score, channel: Channel, clock: Clock): ScoreMotion {
  const { servos, placedOnce, startMs, stepMs } = score;
  const leadIn = createGlide(channel, clock, stepMs);
  const startPose = servos.map((servo) => ({ servo, value: score.angleAt(servo, startMs) }));
  let unplaced = startPose.filter(({ servo }) => placedOnce.includes(servo));
  let playing: { pacer: Pacer; originMs: number } | null = null;

  // Rounded to microseconds, or a timer that is exactly on time could look a hair early.
  const nowMs = () =>
    playing ? Math.round((clock.now() - playing.originMs) * 1000) / 1000 : startMs;
  const isLeadingIn = () => !playing && startPose.some(leadIn.isUnderWay);
  const isPlaced = (servo: Motor) => leadIn.hasSent(servo) || placedOnce.includes(servo);

  return {
    take(link, room) {
      if (isLeadingIn()) return leadIn.take(startPose.filter(leadIn.isAway), link, room);
      // Before the clock starts, or these lines would use up the time of the wheels.
      unplaced = unplaced.filter(({ servo }) => !leadIn.hasSent(servo));
      if (unplaced.length > 0) {
        return unplaced.splice(0, room).map(({ servo, value }) => ({ port: servo.port, value }));
      }
      playing ??= {
        pacer: createPacer(score, servos.filter(isPlaced)),
        originMs: clock.now() - startMs,
      };
      const lines = playing.pacer.take(nowMs(), link, room);
      return lines.length === 0 && playing.pacer.isDone(nowMs()) ? null : lines;
    },
    speedOf: (port, inMs) =>
      (playing && score.speedsAt(nowMs() + inMs).find((dc) => dc.port === port)?.value) ?? 0,
    waitMs() {
      const timeMs = nowMs();
      return Math.min(score.stepAfter(timeMs) - timeMs, stepMs);
    },
    setLoop: (loop) => score.setLoop(loop, nowMs()),
    position: () => score.positionAt(nowMs()),
    isLeadingIn,
    isMissingTurns: () => nowMs() - (playing?.pacer.lastMissMs() ?? -Infinity) < MISS_MEMORY_MS,
  };
}
