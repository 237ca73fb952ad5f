import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SERVO_DEGREES_PER_SECOND } from '@/lib/kit';
import { createScore } from '@/lib/motion/score';
import { timelineOf } from '@/lib/motion/timeline';
import { servosOf } from '@/lib/project/model';
import { INSTANT_LINK, LINKS, ONE_LINE_LINK, writePeriodMs } from '../../../bench/link/linkModel';
import { arbitraryProject } from '../../../tests/support/arbitraryProject';
import { playbackRig } from '../../../tests/support/playbackRig';

const MOTIONS = {
  play: (player, played, at) => player.play(played, { loop: false, fromFrame: at }),
  testFrame: (player, played, at) => player.testFrame(played, at),
  goToStart: (player, { motors }) => player.goToStart(motors),
  tryMotor: (player, { motors }, at) => player.tryMotor(motors[at % motors.length]),
  follow: (player, { motors, frames }, at) =>
    player.follow(motors, ({ id }) => frames[at].values[id].target),
};

const arbitraryMotions = fc.array(
  fc.tuple(
    fc.constantFrom('play', ...Object.keys(MOTIONS)),
    fc.nat(11),
    fc.constantFrom(60, 330, 1500, 9000),
  ),
  { minLength: 2, maxLength: 6 },
);

const arbitraryLink = fc.record({
  link: fc.constantFrom(INSTANT_LINK, ONE_LINE_LINK, ...Object.values(LINKS)),
  stepMs: fc.constantFrom(20, 50, 100),
});

/** The angles at which a series turns round, and its two ends. */
function corners(angles) {
  const moving = angles.filter((angle, at) => angle !== angles[at - 1]);
  return moving.filter((angle, at) => !((angle - moving[at - 1]) * (moving[at + 1] - angle) > 0));
}

/** Where a motion should lead a servo, in order. Only Play and a try have more than one leg. */
function routeOf(name, played, at, servo) {
  const score = createScore(played, { stepMs: 50 });
  const anglesAt = (timesMs) => timesMs.map((timeMs) => score.angleAt(servo, timeMs));
  if (name === 'play') return anglesAt(played.edgesMs.slice(at));
  return anglesAt([name === 'goToStart' ? 0 : played.edgesMs[at + 1]]);
}

it('in any order of motions, a servo never jumps, and turns round only where it should', () =>
  fc.assert(
    fc.asyncProperty(
      arbitraryProject,
      arbitraryLink,
      arbitraryMotions,
      async (project, options, motions) => {
        // Long enough for any servo, and for any link to serve every motor.
        const frames = project.frames.map((frame) => ({
          ...frame,
          durationMs: frame.durationMs + 700,
        }));
        const played = timelineOf({ motors: project.motors, frames });
        const servos = servosOf(played.motors);
        const rig = await playbackRig(options);

        for (const [name, pick, forMs] of motions) {
          const before = servos.map(({ port }) => Math.max(0, rig.values(port).length - 1));
          MOTIONS[name](rig.player, played, pick % frames.length);
          await rig.clock.advance(forMs);
          rig.player.stop();
          await rig.clock.advance(200);
          if (name === 'tryMotor') continue;
          for (const [at, servo] of servos.entries()) {
            const sent = corners(rig.values(servo.port).slice(before[at]));
            const route = routeOf(name, played, pick % frames.length, servo);
            const turnedAt = sent.slice(1, -1);
            const from = before[at] > 0 || turnedAt[0] === route[0] ? sent[0] : route[0];
            expect(turnedAt).toEqual(corners([from, ...route]).slice(1, turnedAt.length + 1));
          }
        }

        const { link, stepMs } = options;
        const roundMs =
          (played.motors.length / (link.halfDuplex ? 1 : 2) + 2) * writePeriodMs(link);
        const mostDegrees = (SERVO_DEGREES_PER_SECOND * (stepMs + roundMs)) / 1000;
        for (const { port } of servos) {
          const strides = rig
            .values(port)
            .map((angle, at, all) => Math.abs(angle - (all[at - 1] ?? angle)));
          expect(Math.max(0, ...strides)).toBeLessThanOrEqual(mostDegrees);
        }
      },
    ),
    { seed: 11, numRuns: 200 },
  ));
