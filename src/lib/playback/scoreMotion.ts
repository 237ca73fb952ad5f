import type { Clock } from '@/lib/clock';
import type { Channel } from '@/lib/link/channel';
import type { Position, Score } from '@/lib/motion/score';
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
  const { servos, startMs, stepMs } = score;
  const leadIn = createGlide(channel, clock, stepMs);
  const startPose = servos.map((servo) => ({ servo, value: score.angleAt(servo, startMs) }));
  let playing: { pacer: Pacer; originMs: number } | null = null;

  // Rounded to microseconds, or a timer that is exactly on time could look a hair early.
  const nowMs = () =>
    playing ? Math.round((clock.now() - playing.originMs) * 1000) / 1000 : startMs;
  const isLeadingIn = () => !playing && startPose.some(leadIn.isUnderWay);

  return {
    take(link, room) {
      if (isLeadingIn()) return leadIn.take(startPose.filter(leadIn.isAway), link, room);
      playing ??= {
        pacer: createPacer(score, servos.filter(leadIn.hasSent)),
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
