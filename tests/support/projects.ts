import { PORTS } from '@/lib/kit';
import { DEFAULT_ANGLES } from '@/lib/project/model';
import { createProject } from '@/lib/project/projectEdits';

/** A motor whose id and label are its port, and whose type follows from the port. */
export function motor(port, overrides = {}) {
  const type = port.startsWith('S') ? 'servo' : 'dc';
  return { id: port, type, port, label: port, reversed: false, ...DEFAULT_ANGLES, ...overrides };
}

/** Frames are written `[durationMs, { S1: 180, M1: 'hold' }]`; a motor left out is at rest. */
export function project(motors, frames = [], overrides = {}) {
  const valueOf = (each, given = each.type === 'servo' ? each.homeAngle : 0) =>
    given === 'hold' ? { target: 0, hold: true } : { target: given, hold: false };
  return {
    ...createProject('project-1', 'Arm', '2027-01-01T09:00:00.000Z'),
    motors,
    frames: frames.map(([durationMs, targets = {}], index) => ({
      id: `frame-${index + 1}`,
      durationMs,
      note: '',
      values: Object.fromEntries(motors.map((each) => [each.id, valueOf(each, targets[each.id])])),
    })),
    ...overrides,
  };
}

/** A servo on S1, with frames written `[durationMs, angle]`. */
export function oneServo(...frames) {
  return project(
    [motor('S1')],
    frames.map(([durationMs, S1]) => [durationMs, { S1 }]),
  );
}

/** Groups are written `[first, last, times, name]`, with frames numbered from 1 as on screen. */
export function withGroups(plain, ...groups) {
  return {
    ...plain,
    groups: groups.map(([first, last, times, name = ''], index) => ({
      id: `group-${index + 1}`,
      name,
      times,
      frameIds: plain.frames.slice(first - 1, last).map(({ id }) => id),
    })),
  };
}

/** A project's groups as `[first, last, times]`, from left to right. */
export function groupsOf({ frames, groups }) {
  const numberOf = (frameId) => frames.findIndex(({ id }) => id === frameId) + 1;
  return groups
    .map(({ frameIds, times }) => [numberOf(frameIds[0]), numberOf(frameIds.at(-1)), times])
    .sort(([a], [b]) => a - b);
}

/** All twelve motors, each changing in every frame. Frames carry their number as a note. */
export function largeProject(frameCount, overrides = {}) {
  const motors = [...PORTS.servo, ...PORTS.dc].map((port) => motor(port));
  const targetOf = (each, seed) => (each.type === 'servo' ? 10 + (seed % 161) : (seed % 201) - 100);
  const frames = Array.from({ length: frameCount }, (_, index) => [
    500 + 50 * ((index * 7) % 21),
    Object.fromEntries(motors.map((m, at) => [m.id, targetOf(m, (index + 3) * (at + 5) * 37)])),
  ]);
  const large = project(motors, frames, overrides);
  return { ...large, frames: large.frames.map((frame, at) => ({ ...frame, note: `n${at + 1}` })) };
}
