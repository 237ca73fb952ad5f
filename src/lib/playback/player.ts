import { isEqual } from 'es-toolkit';
import type { Clock } from '@/lib/clock';
import type { Channel, StopOptions } from '@/lib/link/channel';
import { toRobotValue } from '@/lib/motion/formula';
import { createScore, type Position, type Score } from '@/lib/motion/score';
import { goToStartScore, testFrameScore, tryMotorScore } from '@/lib/motion/shortMoves';
import type { Timeline } from '@/lib/motion/timeline';
import { servosOf, type Frame, type Motor } from '@/lib/project/model';
import { createGlide, followMotion, type Pose } from './glide';
import { runMotion, type Motion } from './motion';
import { scoreMotion, type ScoreMotion } from './scoreMotion';

type Running =
  | { kind: 'timeline'; motion: ScoreMotion; frames: readonly Frame[] }
  | { kind: ShortMove; motion: ScoreMotion }
  | { kind: 'follow'; motion: Motion };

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
  testFrame(timeline: Timeline, place: number): void;
  goToStart(motors: readonly Motor[]): void;
  /** A small, brief move that shows which motor this is and which way it turns. */
  tryMotor(motor: Motor): void;
  /** Switches following on, towards these angles. Call it again whenever they change. */
  follow(motors: readonly Motor[], angleOf: (servo: Motor) => number): void;
  stopFollowing(): void;
  /** Sends STOP whenever there is a robot, moving or not, and switches following off. */
  stop(): void;
  mayBeMoving(): boolean;
  /** Like `stop`, but only if something may be moving. Resolves with the robot's answer, or without. */
  interrupt(options?: StopOptions): Promise<void>;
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
  let followed: Pose | null = null;
  let state = AT_REST;

  const position = () => (running?.kind === 'timeline' ? running.motion.position() : endedAt);

  function publish() {
    const scored = running?.kind === 'follow' ? null : running;
    const next = {
      motion: scored?.kind ?? null,
      leadingIn: scored?.motion.isLeadingIn() ?? false,
      following: followed !== null,
      missingTurns: scored?.kind === 'timeline' && scored.motion.isMissingTurns(),
    };
    if (!isEqual(next, state)) onChange((state = next));
  }

  function start(prepare: (link: Channel) => Running) {
    const link = channel();
    if (!link) return;
    const next = prepare(link);
    running = next;
    if (next.kind !== 'follow') endedAt = null;
    runMotion(next.motion, link, clock, {
      onTick: publish,
      onEnd() {
        if (running !== next) return;
        endedAt = position();
        running = null;
        if (next.kind === 'follow' || !channel()) followed = null;
        publish();
        resumeFollowing();
      },
    });
    publish();
  }

  function resumeFollowing() {
    if (running || !followed) return;
    start((link) => ({
      kind: 'follow',
      motion: followMotion(() => followed ?? [], createGlide(link, clock, stepMs())),
    }));
  }

  function startShortMove(kind: ShortMove, scoreFor: (link: Channel) => Score) {
    start((link) => ({ kind, motion: scoreMotion(scoreFor(link), link, clock) }));
  }

  const mayBeMoving = () => running !== null || channel()?.isAtRest() === false;

  async function stop(options?: StopOptions) {
    followed = null;
    await channel()?.stop(options);
  }

  return {
    play(timeline, { loop, fromFrame, lastFrame }) {
      const { frames } = timeline;
      const playing = running?.kind === 'timeline' && running.frames === frames;
      if ((playing && fromFrame === undefined) || !frames[fromFrame ?? 0]) return;
      start((link) => {
        const score = createScore(timeline, { stepMs: stepMs(), fromFrame, lastFrame });
        const motion = scoreMotion(score, link, clock);
        motion.setLoop(loop);
        return { kind: 'timeline', motion, frames };
      });
    },
    setLoop(loop) {
      if (running?.kind === 'timeline') running.motion.setLoop(loop);
    },
    testFrame(timeline, place) {
      if (!timeline.frames[place]) return;
      startShortMove('testFrame', () => testFrameScore(timeline, place, stepMs()));
    },
    goToStart(motors) {
      startShortMove('goToStart', (link) => goToStartScore(motors, link.lastSent, stepMs()));
    },
    tryMotor(motor) {
      startShortMove('tryMotor', () => tryMotorScore(motor, stepMs()));
    },
    follow(motors, angleOf) {
      if (!channel()) return;
      followed = servosOf(motors).map((servo) => ({
        servo,
        value: toRobotValue(servo, angleOf(servo)),
      }));
      publish();
      if (running?.kind === 'follow') channel()?.flush();
      resumeFollowing();
    },
    stopFollowing() {
      followed = null;
      if (running?.kind === 'follow') void stop();
      else publish();
    },
    stop: () => void stop(),
    mayBeMoving,
    async interrupt(options) {
      if (mayBeMoving()) await stop(options);
    },
    endMotion() {
      if (state.motion) void channel()?.stop();
    },
    position,
  };
}
