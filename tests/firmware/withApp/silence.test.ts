// The reference sketch takes silence for a lost app, so an app that is there must not be silent.
import { describe, expect, it } from 'vitest';
import { motor, project } from '../../support/projects';
import { connectToUno, WRITE_MODES } from './connectToUno';

const HOLD = [10_000, { M1: 'hold', M2: 'hold' }];
const LONG_DRIVE = project(
  [motor('M1'), motor('M2')],
  [[10_000, { M1: 60, M2: -100 }], HOLD, HOLD],
);

describe.each(WRITE_MODES)('writing %s', (_, link) => {
  async function startDriving() {
    const robot = await connectToUno('reference', link);
    robot.play(LONG_DRIVE);
    await robot.wait(500);
    expect(robot.uno.motors()).toMatchObject({ M1: 60, M2: -100 });
    return robot;
  }

  it('stops the wheels within 3 s of the link being cut', async () => {
    const { uno, wait, cutLink } = await startDriving();
    cutLink();
    await wait(1000);
    expect(uno.motors()).toMatchObject({ M1: 60, M2: -100 });
    await wait(2000);
    expect(uno.motors()).toMatchObject({ M1: 0, M2: 0 });
  });

  it('never cuts a speed that is held for 30 s', async () => {
    const { uno, wait, warnings } = await startDriving();
    const driving = uno.changes.length;
    await wait(29_500);
    expect(uno.changes.slice(driving)).toEqual([]);
    await wait(500);
    expect(uno.motors()).toMatchObject({ M1: 0, M2: 0 });
    expect(warnings()).toEqual([]);
  });
});
