import { motor, project } from './projects';

/** One side and one corner of the square that the help pages teach. */
export function squareRover() {
  const wheels = [motor('M1', { label: 'Left' }), motor('M2', { label: 'Right' })];
  const frames = [
    [2000, { M1: 60, M2: 60 }],
    [500, { M1: 60, M2: -60 }],
  ];
  return project(wheels, frames, { name: 'Rover' });
}
