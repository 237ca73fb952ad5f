import fc from 'fast-check';
import { PORTS } from '@/lib/kit';
import { rangeOf } from '@/lib/project/model';
import { motor, project } from './projects';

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
