// The projects on which the touches of range editing are counted, in a browser and natively.
import { motor, oneServo, project } from './projects';

/** Frames of half a second, at 20°, 30°, 40° and so on. */
export const staircase = (count) =>
  oneServo(...Array.from({ length: count }, (_, index) => [500, 20 + 10 * index]));

/** A gripper that closes to 60° in frame 2, holds on through frame 5, and lets go. */
export const carrying = () =>
  project(
    [motor('S1', { label: 'Gripper' }), motor('S2', { label: 'Arm' })],
    [150, 60, 60, 60, 60, 150].map((S1, index) => [500, { S1, S2: 20 * index }]),
  );

/** The first motor's angle in each frame of a stored project. */
export function storedAngles({ project: { frameOrder }, motors, values }) {
  const own = values.filter(({ motorId }) => motorId === motors[0].id);
  return frameOrder.map((id) => own.find(({ frameId }) => frameId === id).angle);
}
