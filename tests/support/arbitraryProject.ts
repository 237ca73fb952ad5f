import fc from 'fast-check';
import { PORTS } from '@/lib/kit';
import { rangeOf } from '@/lib/project/model';
import { motor, project, withGroups } from './projects';

export const arbitraryMotor = (port) =>
  fc
    .tuple(fc.boolean(), fc.uniqueArray(fc.nat(180), { minLength: 2, maxLength: 2 }), fc.nat(180))
    .map(([reversed, limits, home]) => {
      if (PORTS.dc.includes(port)) return motor(port, { reversed });
      const [minAngle, maxAngle] = limits.sort((a, b) => a - b);
      const homeAngle = minAngle + (home % (maxAngle - minAngle + 1));
      return motor(port, { reversed, minAngle, maxAngle, homeAngle });
    });

function arbitraryTarget(each) {
  const target = fc.integer(rangeOf(each));
  return each.type === 'dc' ? fc.oneof(target, fc.constant('hold')) : target;
}

/** Any legal project with 1 to 12 motors and a few short frames. */
export const arbitraryProject = fc
  .shuffledSubarray([...PORTS.servo, ...PORTS.dc], { minLength: 1 })
  .chain((ports) => fc.tuple(...ports.map(arbitraryMotor)))
  .chain((motors) => {
    const durationMs = fc.integer({ min: 2, max: 24 }).map((steps) => steps * 50);
    const targets = fc.record(Object.fromEntries(motors.map((m) => [m.id, arbitraryTarget(m)])));
    return fc
      .array(fc.tuple(durationMs, targets), { minLength: 1, maxLength: 6 })
      .map((frames) => project(motors, frames));
  });

const arbitraryRun = fc.record({
  gap: fc.nat(1),
  length: fc.integer({ min: 1, max: 4 }),
  times: fc.integer({ min: 1, max: 4 }),
});

/** The same, with up to three groups, side by side or apart. */
export const arbitraryGroupedProject = fc
  .tuple(arbitraryProject, fc.array(arbitraryRun, { minLength: 1, maxLength: 3 }))
  .map(([plain, runs]) => {
    let last = 0;
    const groups = runs.map(({ gap, length, times }) => {
      const first = last + gap + 1;
      last = first + length - 1;
      return [first, last, times];
    });
    return withGroups(plain, ...groups.filter(([first]) => first <= plain.frames.length));
  });
