import { describe, expect, it } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { servosOf, valueIn } from '@/lib/project/model';
import { projectFor, WORKLOADS } from '../../../bench/link/workloads';
import { motor, project } from '../../support/projects';
import { RESTART_MS, type Sketch } from '../uno/simulatedUno';
import { connectToUno, WRITE_MODES } from './connectToUno';

const STOPPED = { M1: 0, M2: 0, M3: 0, M4: 0 };

/** Sooner than the reference sketch's own stop, which would hide a wheel that the app left turning. */
const TO_STOP_MS = 1500;
/** Long enough for the slowest sketch to take the last pose, and for a late warning to show. */
const TO_SETTLE_MS = 2500;
/** After a restarted sketch can hear again. */
const TO_REJOIN_MS = 2000;

const ROBOTS = {
  gripper: projectFor(WORKLOADS.gripper, 1),
  arm: projectFor(WORKLOADS.arm, 1),
  walker: projectFor(WORKLOADS.walker, 1),
  full: projectFor(WORKLOADS.full, 1),
  rover: project(
    [motor('M1'), motor('M2', { reversed: true })],
    [
      [1000, { M1: 60, M2: 60 }],
      [500, { M1: 'hold', M2: -60 }],
      [1000, { M1: -100, M2: -100 }],
    ],
  ),
};

function lastPoseOf({ motors, frames }) {
  return Object.fromEntries(
    servosOf(motors).map((servo) => [servo.port, valueIn(frames.at(-1), servo).target]),
  );
}

/** What must hold on any firmware. Each sketch has a file of its own, so that they run in parallel. */
export function testAppOn(sketch: Sketch) {
  describe.each(WRITE_MODES)('writing %s', (_, link) => {
    it('runs two wheels that start together, and stops both', async () => {
      const { uno, play, wait, warnings } = await connectToUno(sketch, link);
      play(project([motor('M1'), motor('M2')], [[1000, { M1: 60, M2: 60 }]]));

      await wait(900);
      expect(uno.motors()).toMatchObject({ M1: 60, M2: 60 });
      await wait(TO_STOP_MS);
      expect(uno.motors()).toMatchObject(STOPPED);
      await wait(TO_SETTLE_MS);
      expect(warnings()).toEqual([]);
    });

    it.each(Object.entries(ROBOTS))('leaves %s at rest in its last pose', async (_, robot) => {
      const { uno, play, wait, warnings, isPlaying } = await connectToUno(sketch, link);
      const before = uno.changes.length;
      play(robot);

      await wait(timelineOf(robot).totalMs + TO_STOP_MS);
      expect(uno.motors()).toMatchObject(STOPPED);
      const moved = uno.changes.slice(before).map(({ port }) => port);
      expect(new Set(moved)).toEqual(new Set(robot.motors.map(({ port }) => port)));

      await wait(TO_SETTLE_MS);
      expect(uno.motors()).toMatchObject({ ...lastPoseOf(robot), ...STOPPED });
      expect(isPlaying()).toBe(false);
      expect(warnings()).toEqual([]);
    });

    it('stops twelve busy motors within half a second of Stop', async () => {
      const { uno, play, stop, wait, warnings } = await connectToUno(sketch, link);
      play(ROBOTS.full);
      await wait(1500);
      expect(uno.motors()).not.toMatchObject(STOPPED);

      stop();
      await wait(500);
      expect(uno.motors()).toMatchObject(STOPPED);
      const stopped = uno.changes.length;
      await wait(TO_SETTLE_MS);
      expect(uno.changes.slice(stopped)).toEqual([]);
      expect(warnings()).toEqual([]);
    });

    it('brings a board that restarts back into the timeline', async () => {
      const { uno, play, wait, warnings, isPlaying } = await connectToUno(sketch, link);
      play(
        project(
          [motor('S1'), motor('S2'), motor('M1')],
          [
            [500, { S1: 30, M1: 60 }],
            [5000, { S1: 30, S2: 170, M1: 'hold' }],
          ],
        ),
      );
      await wait(1500);
      expect(uno.motors()).toMatchObject({ S1: 30, M1: 60 });

      uno.restart();
      await wait(RESTART_MS + TO_REJOIN_MS);
      expect(uno.motors()).toMatchObject({ S1: 30, M1: 60 });
      // Nine tenths of the way from 90 to 170.
      expect(Math.abs(uno.motors().S2 - 162)).toBeLessThan(10);
      expect(isPlaying()).toBe(true);

      await wait(500 + TO_STOP_MS);
      expect(uno.motors()).toMatchObject({ S1: 30, S2: 170, ...STOPPED });
      expect(warnings()).toEqual([]);
    });
  });
}
