import fc from 'fast-check';
import { expect, it } from 'vitest';
import { arbitraryGroupedProject } from '../../../tests/support/arbitraryProject';
import { version } from '../../../tests/support/launchStorage';
import { largeProject, motor, project, withGroups } from '../../../tests/support/projects';
import { PORTS } from '@/lib/kit';
import { MAX_FILE_BYTES } from './fileStore';
import { projectCodec } from './projectCodec';

const codec = projectCodec('project-1');
const throughJson = (value) => JSON.parse(JSON.stringify(value));
const roundTrip = (saved) => codec.fromRecords(throughJson(codec.toRecords(saved)));

it('gives back any legal project', () => {
  const name = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }).filter((t) => t.trim());
  fc.assert(
    fc.property(arbitraryGroupedProject, name, fc.boolean(), (generated, name, loop) => {
      const saved = { ...generated, name, loop };
      expect(roundTrip(saved)).toEqual(saved);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('gives back the smallest project and the largest', () => {
  const motors = [...PORTS.servo, ...PORTS.dc].map((port) => motor(port));
  const largest = project(motors, Array(200).fill([10_000]), { name: '🤖'.repeat(40) });
  expect(roundTrip(project([]))).toEqual(project([]));
  expect(roundTrip(largest)).toEqual(largest);
  expect(JSON.stringify(codec.toRecords(largest)).length).toBeLessThan(MAX_FILE_BYTES / 10);
});

it('orders frames by frameOrder alone', () => {
  const records = codec.toRecords(version('Arm'));
  records.project.frameOrder.reverse();
  expect(codec.fromRecords(records).frames.map(({ id }) => id)).toEqual(['frame-2', 'frame-1']);
});

it.each(
  Object.entries({
    'a name of 41 characters': (r) => (r.project.name = 'x'.repeat(41)),
    'a date that is none': (r) => (r.project.updatedAt = 'yesterday'),
    'a frame left out of the order': (r) => r.project.frameOrder.pop(),
    'a frame twice in the order': (r) => r.project.frameOrder.fill('frame-1'),
    'an unknown frame in the order': (r) => r.project.frameOrder.push('frame-9'),
    'two frames with one id': (r) => r.frames.push(r.frames[0]),
    'a frame of another project': (r) => (r.frames[0].projectId = 'project-2'),
    'a duration off the step': (r) => (r.frames[0].durationMs = 125),
    'a duration too short': (r) => (r.frames[0].durationMs = 50),
    'two motors with one id': (r) => r.motors.push({ ...r.motors[0], port: 'S2' }),
    'two motors on one port': (r) => {
      Object.assign(r.motors[1], { type: 'servo', port: 'S1' });
      r.values.forEach((value) => (value.angle = 90));
    },
    'a servo on a DC port': (r) => (r.motors[0].port = 'M2'),
    'home outside the limits': (r) => (r.motors[0].homeAngle = 10),
    'an angle outside the limits': (r) => (r.values[0].angle = 10),
    'a fractional angle': (r) => (r.values[0].angle = 90.5),
    'a servo with no angle': (r) => (r.values[0].angle = null),
    'a DC motor with no speed': (r) => (r.values[1].speed = null),
    'a speed over 100': (r) => (r.values[1].speed = 101),
    'a missing value': (r) => r.values.pop(),
    'one value twice in place of another': (r) => (r.values[1] = r.values[0]),
    'a value for an unknown motor': (r) => (r.values[0].motorId = 'S8'),
  }),
)('rejects %s', (_, spoil) => {
  const records = codec.toRecords(version('Arm'));
  spoil(records);
  expect(codec.fromRecords(records)).toBeUndefined();
});

it.each(
  Object.entries({
    'overlaps another': ([, group]) => group.frameIds.unshift('frame-3'),
    'lies inside another': ([, group]) => (group.frameIds = ['frame-2']),
    'has a gap': ([group]) => group.frameIds.splice(1, 1),
    'is out of order': ([group]) => group.frameIds.reverse(),
    'begins with a missing frame': ([group]) => group.frameIds.unshift('frame-9'),
    'ends with a missing frame': ([, group]) => group.frameIds.push('frame-9'),
    'names a frame twice': ([, group]) => group.frameIds.push('frame-5'),
    'is empty': ([group]) => (group.frameIds = []),
    'has the id of another': ([, group]) => (group.id = 'group-1'),
    'belongs to another project': ([group]) => (group.projectId = 'project-2'),
    'never plays': ([group]) => (group.times = 0),
    'plays 21 times': ([group]) => (group.times = 21),
    'plays 2.5 times': ([group]) => (group.times = 2.5),
    'has a name of 21 characters': ([group]) => (group.name = '🤖'.repeat(21)),
  }),
)('rejects a group that %s', (_, spoil) => {
  const records = codec.toRecords(
    withGroups(largeProject(5), [1, 3, 20, '🤖'.repeat(20)], [4, 5, 1]),
  );
  expect(codec.fromRecords(records)).toBeDefined();
  spoil(records.groups);
  expect(codec.fromRecords(records)).toBeUndefined();
});

it('needs the list of groups in every format but the first', () => {
  const { groups, ...records } = codec.toRecords(version('Arm'));
  expect(codec.fromRecords({ ...records, format: 1 })).toEqual(version('Arm'));
  expect(codec.fromRecords({ ...records, format: 2 })).toBeUndefined();
});
