import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { LINKS } from '../../../bench/link/linkModel';
import { seededRandom } from '../../../bench/link/random';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { losingReplies, playbackRig } from '../../../tests/support/playbackRig';

const RUNS = { seed: 4, numRuns: 150 };

const arbitraryLink = fc.record({
  link: fc.constantFrom(undefined, ...Object.values(LINKS)),
  stepMs: fc.constantFrom(20, 50, 100),
});

const mirrored = (motor, angle) => (motor.reversed ? 180 - angle : angle);

function expectSafe(rig, motors) {
  for (const motor of motors) {
    const values = rig.values(motor.port);
    const [low, high] =
      motor.type === 'dc'
        ? [-100, 100]
        : [motor.minAngle, motor.maxAngle]
            .map((angle) => mirrored(motor, angle))
            .sort((a, b) => a - b);
    expect(
      values.filter((value) => !Number.isInteger(value) || value < low || value > high),
    ).toEqual([]);
    if (motor.type === 'dc') expect(values.at(-1) ?? 0).toBe(0);
  }
  expect(rig.states.at(-1)?.motion ?? null).toBeNull();
  expect(rig.board.turning()).toEqual([]);
}

it('plays any project within its limits, by its own samples, to its exact end', () =>
  fc.assert(
    fc.asyncProperty(arbitraryProject, arbitraryLink, async (project, options) => {
      const [rig, ideal] = [
        await playbackRig(options),
        await playbackRig({ stepMs: options.stepMs }),
      ];
      await rig.playToEnd(timelineOf(project));
      await ideal.playToEnd(timelineOf(project));

      expectSafe(rig, project.motors);
      for (const servo of project.motors.filter(({ type }) => type === 'servo')) {
        const target = project.frames.at(-1).values[servo.id].target;
        expect(rig.values(servo.port).at(-1)).toBe(mirrored(servo, target));
        expect(ideal.values(servo.port)).toEqual(expect.arrayContaining(rig.values(servo.port)));
      }
      expect(rig.clock.pendingTimers()).toBe(0);
    }),
    RUNS,
  ));

const ACTIONS = {
  play: ({ player }, timeline) => player.play(timeline, { loop: true }),
  playFrom: ({ player }, timeline, at) => player.play(timeline, { loop: false, fromFrame: at }),
  testFrame: ({ player }, timeline, at) => player.testFrame(timeline, at),
  goToStart: ({ player }, { motors }) => player.goToStart(motors),
  tryMotor: ({ player }, { motors }, at) => player.tryMotor(motors[at % motors.length]),
  follow: ({ player }, { motors, frames }, at) =>
    player.follow(motors, ({ id }) => frames[at].values[id].target),
  loopOff: ({ player }) => player.setLoop(false),
  stop: ({ player }) => player.stop(),
  stall: ({ clock }) => clock.stall(400),
};

const arbitraryTaps = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.nat(11),
    fc.constantFrom(0, 7, 60, 330, 900),
  ),
  { minLength: 1, maxLength: 12 },
);

it('leaves nothing turning after any taps, on any link, with replies lost', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryProject,
      arbitraryLink,
      arbitraryTaps,
      fc.boolean(),
      async (project, options, taps, endsWithStop) => {
        const random = seededRandom(taps.length);
        const rig = await playbackRig({
          ...options,
          answer: losingReplies(() => random() < 0.1),
        });
        const timeline = timelineOf(project);
        for (const [action, pick, pauseMs] of taps) {
          ACTIONS[action](rig, timeline, pick % project.frames.length);
          await rig.clock.advance(pauseMs);
        }
        const written = rig.lines().length;
        // Following the sliders has no end of its own.
        const following = rig.states.at(-1)?.following;
        ACTIONS[endsWithStop || following ? 'stop' : 'loopOff'](rig);
        await rig.clock.advance(timeline.totalMs + 6000);

        expectSafe(rig, project.motors);
        if (endsWithStop)
          expect(rig.lines().slice(written).join(' ')).toMatch(/^STOP( STOP| D,M\d,0)*$/);
      },
    ),
    RUNS,
  ));
