import { isEqual } from 'es-toolkit';
import type { Clock } from '@/lib/clock';
import type { Channel } from '@/lib/link/channel';
import type { MotorCommand } from '@/lib/link/protocol';
import { commandFor, createScore, type Position, type Score } from '@/lib/motion/score';
import { goToStartScore, testFrameScore, tryMotorScore } from '@/lib/motion/shortMoves';
import type { Timeline } from '@/lib/motion/timeline';
import { servosOf, type Frame, type Motor } from '@/lib/project/model';
import { startFollowing } from './followMotion';
import { runMotion, type Motion } from './motion';
import { startScore, type ScoreMotion } from './scoreMotion';

type Running =
  | { kind: 'timeline'; motion: ScoreMotion; frames: readonly Frame[] }
  | { kind: ShortMove | 'follow'; motion: Motion };

type ShortMove = 'testFrame' | 'goToStart' | 'tryMotor';

export type MotionKind = 'timeline' | ShortMove;

export interface PlayerState {
  motion: MotionKind | null;
  /** The servos are gliding to the pose that `motion` starts from. */
  leadingIn: boolean;
  /** "Robot follows" is switched on. It waits while a motion runs. */
  following: boolean;
  /** The link is too slow even for the turning points. Steady enough to show as it is. */
  missingTurns: boolean;
}

export const AT_REST: PlayerState = {
  motion: null,
  leadingIn: false,
  following: false,
  missingTurns: false,
};

export interface PlayOptions {
  loop: boolean;
  /** These two are places in `timeline.frames`. With a last frame, the frames play once. */
  fromFrame?: number;
  lastFrame?: number;
}

/** One motion runs at a time, and a new one replaces it. With no robot, none starts. */
export interface Player {
  /** Play while the same frames are playing changes nothing, unless `fromFrame` is given. */
  play(timeline: Timeline, options: PlayOptions): void;
  setLoop(loop: boolean): void;
  testFrame(timeline: Timeline, index: number): void;
  goToStart(motors: readonly Motor[]): void;
  /** A small, brief move that shows which motor this is and which way it turns. */
  tryMotor(motor: Motor): void;
  /** Switches following on, towards these angles. Call it again whenever they change. */
  follow(motors: readonly Motor[], angleOf: (servo: Motor) => number): void;
  stopFollowing(): void;
  /** Sends STOP whenever there is a robot, moving or not, and switches following off. */
  stop(): void;
  /** Like `stop`, but only if something is or may be moving. */
  interrupt(): void;
  /** Stops the motion, if one runs. Following stays on, and takes over. */
  endMotion(): void;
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
  let followed: MotorCommand[] | null = null;
  let state = AT_REST;

  const position = () => (running?.kind === 'timeline' ? running.motion.position() : endedAt);

  function publish(missingTurns: boolean) {
    const motion = running && running.kind !== 'follow' ? running.kind : null;
    const next = { motion, leadingIn: false, following: followed !== null, missingTurns };
    if (!isEqual(next, state)) onChange((state = next));
  }

  function start(prepare: (link: Channel) => Running) {
    const link = channel();
    if (!link) return;
    const next = prepare(link);
    running = next;
    if (next.kind !== 'follow') endedAt = null;
    runMotion(next.motion, link, clock, {
      onLinkBehind: (behind) => publish(behind && running?.kind === 'timeline'),
      onEnd() {
        if (running !== next) return;
        endedAt = position();
        running = null;
        if (next.kind === 'follow' || !next.motion.isDone()) followed = null;
        publish(false);
        resumeFollowing();
      },
    });
    publish(false);
  }

  function resumeFollowing() {
    if (running || !followed) return;
    start((link) => ({
      kind: 'follow',
      motion: startFollowing(() => followed ?? [], link, clock, stepMs()),
    }));
  }

  function startShortMove(kind: ShortMove, scoreFor: (link: Channel) => Score) {
    start((link) => ({ kind, motion: startScore(scoreFor(link), clock, link.speed) }));
  }

  const stop = () => void channel()?.stop();

  return {
    play(timeline, { loop, fromFrame, lastFrame }) {
      const { frames } = timeline;
      const playing = running?.kind === 'timeline' && running.frames === frames;
      if ((playing && fromFrame === undefined) || !frames[fromFrame ?? 0]) return;
      start((link) => {
        const score = createScore(timeline, { stepMs: stepMs(), fromFrame, lastFrame });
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
    follow(motors, angleOf) {
      const link = channel();
      if (!link) return;
      followed = servosOf(motors).map((servo) => commandFor(servo, angleOf(servo)));
      publish(state.missingTurns);
      resumeFollowing();
      link.flush();
    },
    stopFollowing() {
      followed = null;
      if (running?.kind === 'follow') stop();
      else publish(state.missingTurns);
    },
    stop,
    interrupt() {
      if (running || channel()?.mayBeMoving()) stop();
    },
    endMotion() {
      if (!state.motion) return;
      const pose = followed;
      stop();
      followed = pose;
      resumeFollowing();
    },
    position,
  };
}
