import type { Clock } from '@/lib/clock';
import type { LinkSpeed } from '@/lib/link/channel';
import type { Position, Score } from '@/lib/motion/score';
import type { Motion } from './motion';
import { createPacer } from './pacer';

export interface ScoreMotion extends Motion {
  setLoop(loop: boolean): void;
  position(): Position;
}

/** Plays a score from now on. Every time is read from the clock, so late timers add no drift. */
export function startScore(score: Score, clock: Clock, speed: () => LinkSpeed): ScoreMotion {
  const pacer = createPacer(score);
  const originMs = clock.now() - score.startMs;
  // Rounded to microseconds, or a timer that is exactly on time could look a hair early.
  const nowMs = () => Math.round((clock.now() - originMs) * 1000) / 1000;

  return {
    take: () => pacer.take(nowMs(), speed()),
    waitMs() {
      const timeMs = nowMs();
      return Math.min(score.stepAfter(timeMs) - timeMs, score.stepMs);
    },
    isDone: pacer.isDone,
    isBehind: pacer.isBehind,
    setLoop: (loop) => score.setLoop(loop, nowMs()),
    position: () => score.positionAt(nowMs()),
  };
}
