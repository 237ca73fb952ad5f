import { motor, project } from './projects';

const NOTES = ['Reach', 'Grab', 'Carry', 'Drop', ''];

/** A project as a student might make it, with one frame that is too fast. */
export function sortingArm() {
  const motors = [
    motor('S1', { label: 'Base' }),
    motor('S2', { label: 'Shoulder', minAngle: 20, maxAngle: 160 }),
    motor('S3', { label: 'Gripper', reversed: true }),
    motor('M1', { label: 'Belt' }),
  ];
  const arm = project(motors, [
    [1000, { S1: 40, S2: 90, S3: 150 }],
    [600, { S1: 40, S2: 150, S3: 60 }],
    [2000, { S1: 140, S2: 110, S3: 60, M1: 60 }],
    [100, { S1: 140, S2: 30, S3: 150, M1: 'hold' }],
    [1000, { M1: -40 }],
  ]);
  const frames = arm.frames.map((frame, index) => ({ ...frame, note: NOTES[index] }));
  return { ...arm, name: 'Sorting arm', frames };
}
