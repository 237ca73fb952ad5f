import type { Clock } from '@/lib/clock';
import type { Channel } from '@/lib/link/channel';
import { commandFor, createScore, type Position, type Score } from '@/lib/motion/score';
import { goToStartScore, testFrameScore, tryMotorScore } from '@/lib/motion/shortMoves';
import type { Timeline } from '@/lib/motion/timeline';
import { servosOf, valueIn, type Frame, type Motor } from '@/lib/project/model';
import { startFollowing, type FollowMotion } from './followMotion';
import { runMotion, type Motion } from './motion';
import { startScore, type ScoreMotion } from './scoreMotion';

type Running =
  | { kind: 'timeline'; motion: ScoreMotion; frames: readonly Frame[] }
  | { kind: 'follow'; motion: FollowMotion }
  | { kind: ShortMove; motion: Motion };

type ShortMove = 'testFrame' | 'goToStart' | 'tryMotor';

export type MotionKind = Running['kind'];

export interface PlayerState {
  motion: MotionKind | null;
  /** The link cannot carry every sample. Steady enough to show as it is. */
  linkBehind: boolean;
}

/** One motion runs at a time, and a new one replaces it. With no robot, none starts. */
export interface Player {
  /** Play while the same frames are playing changes nothing, unless `fromFrame` is given. */
  play(timeline: Timeline, options: { loop: boolean; fromFrame?: number }): void;
  setLoop(loop: boolean): void;
  testFrame(timeline: Timeline, index: number): void;
  goToStart(motors: readonly Motor[]): void;
  /** A small, brief move that shows which motor this is and which way it turns. */
  tryMotor(motor: Motor): void;
  /** Moves the servos to this frame's angles. Call it on every slider move. */
  follow(motors: readonly Motor[], frame: Frame): void;
  /** Sends STOP whenever there is a robot, moving or not. */
  stop(): void;
  /** Like `stop`, but only if something is or may be moving. */
  interrupt(): void;
  /** Where the timeline is playing, or where it ended until another motion starts. */
  position(): Position | null;
}

interface PlayerOptions {
  clock: Clock;
  channel(): Channel | null;
  stepMs(): number;
  onChange(state: PlayerState): void;
}

export function createPlayer({ clock, channel, stepMs, onChange }: PlayerOptions): Player {
  let running: Running | null = null;
  let endedAt: Position | null = null;
  let state: PlayerState = { motion: null, linkBehind: false };

  const position = () => (running?.kind === 'timeline' ? running.motion.position() : endedAt);

  function publish(linkBehind: boolean) {
    const motion = running?.kind ?? null;
    if (motion === state.motion && linkBehind === state.linkBehind) return;
    state = { motion, linkBehind };
    onChange(state);
  }

  function start(prepare: (link: Channel) => Running) {
    const link = channel();
    if (!link) return;
    const next = prepare(link);
    running = next;
    endedAt = null;
    runMotion(next.motion, link, clock, {
      onLinkBehind: (behind) => publish(behind && running?.kind === 'timeline'),
      onEnd() {
        if (running !== next) return;
        endedAt = position();
        running = null;
        publish(false);
      },
    });
    publish(false);
  }

  function startShortMove(kind: ShortMove, scoreFor: (link: Channel) => Score) {
    start((link) => ({ kind, motion: startScore(scoreFor(link), clock, link.speed) }));
  }

  const stop = () => void channel()?.stop();

  return {
    play(timeline, { loop, fromFrame }) {
      const { frames } = timeline;
      const playing = running?.kind === 'timeline' && running.frames === frames;
      if ((playing && fromFrame === undefined) || !frames[fromFrame ?? 0]) return;
      start((link) => {
        const score = createScore(timeline, { stepMs: stepMs(), fromFrame });
        const motion = startScore(score, clock, link.speed);
        motion.setLoop(loop);
        return { kind: 'timeline', motion, frames };
      });
    },
    setLoop(loop) {
      if (running?.kind === 'timeline') running.motion.setLoop(loop);
    },
    testFrame(timeline, index) {
      if (!timeline.frames[index]) return;
      startShortMove('testFrame', () => testFrameScore(timeline, index, stepMs()));
    },
    goToStart(motors) {
      startShortMove('goToStart', (link) => goToStartScore(motors, link.lastSent, stepMs()));
    },
    tryMotor(motor) {
      startShortMove('tryMotor', () => tryMotorScore(motor, stepMs()));
    },
    follow(motors, frame) {
      const pose = servosOf(motors).map((servo) => commandFor(servo, valueIn(frame, servo).target));
      if (running?.kind === 'follow') return running.motion.aimAt(pose);
      start((link) => ({ kind: 'follow', motion: startFollowing(pose, link, clock, stepMs()) }));
    },
    stop,
    interrupt() {
      if (running || channel()?.mayBeMoving()) stop();
    },
    position,
  };
}
