import { z } from 'zod';
import { PORTS } from '@/lib/kit';
import { groupsFit } from '@/lib/project/membership';
import {
  ANGLE,
  DURATION_MS,
  GROUP_NAME_LENGTH,
  LABEL_LENGTH,
  MAX_FRAMES,
  MAX_MOTORS,
  NAME_LENGTH,
  NOTE_LENGTH,
  SPEED,
  TIMES,
  valueIn,
  type Frame,
  type FrameValue,
  type Motor,
  type Project,
  type TextLength,
} from '@/lib/project/model';
import { lengthProblem } from '@/lib/project/typedText';
import type { Range } from '@/lib/range';
import type { Codec } from './format';

const id = z.string().min(1);
const within = ({ min, max }: Range) => z.int().min(min).max(max);
const text = (length: TextLength) => z.string().refine((typed) => !lengthProblem(typed, length));

const motorRecord = z
  .object({
    id,
    projectId: id,
    type: z.enum(['servo', 'dc']),
    port: z.enum([...PORTS.servo, ...PORTS.dc]),
    label: text(LABEL_LENGTH),
    reversed: z.boolean(),
    minAngle: within(ANGLE),
    maxAngle: within(ANGLE),
    homeAngle: within(ANGLE),
  })
  .refine(({ type, port }) => PORTS[type].some((each) => each === port))
  .refine((motor) => motor.minAngle < motor.maxAngle && canReach(motor, motor.homeAngle));

const projectRecords = z.object({
  project: z.object({
    id,
    name: text(NAME_LENGTH),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    loop: z.boolean(),
    frameOrder: z.array(id),
  }),
  motors: z.array(motorRecord).max(MAX_MOTORS),
  frames: z
    .array(
      z.object({
        id,
        projectId: id,
        durationMs: within(DURATION_MS).multipleOf(DURATION_MS.step),
        note: text(NOTE_LENGTH),
      }),
    )
    .max(MAX_FRAMES),
  values: z.array(
    z.object({
      frameId: id,
      motorId: id,
      angle: within(ANGLE).nullable(),
      speed: within(SPEED).nullable(),
      hold: z.boolean(),
    }),
  ),
  groups: z
    .array(
      z.object({
        id,
        projectId: id,
        name: text(GROUP_NAME_LENGTH),
        times: within(TIMES),
        frameIds: z.array(id).min(1).max(MAX_FRAMES),
      }),
    )
    .max(MAX_FRAMES),
});

/** Format 1 had no groups, and is otherwise the same. */
const fromFormat1 = z
  .looseObject({ format: z.literal(1) })
  .transform((records) => ({ ...records, groups: [] }));

type Records = z.infer<typeof projectRecords>;

function canReach({ minAngle, maxAngle }: Pick<Motor, 'minAngle' | 'maxAngle'>, angle: number) {
  return angle >= minAngle && angle <= maxAngle;
}

function flatten({ motors, frames, groups, ...project }: Project): Records {
  const projectId = project.id;
  return {
    project: { ...project, frameOrder: frames.map((frame) => frame.id) },
    motors: motors.map(({ id, ...motor }) => ({ id, projectId, ...motor })),
    frames: frames.map(({ id, durationMs, note }) => ({ id, projectId, durationMs, note })),
    values: frames.flatMap((frame) =>
      motors.map((motor) => {
        const { target, hold } = valueIn(frame, motor);
        const ids = { frameId: frame.id, motorId: motor.id };
        return motor.type === 'servo'
          ? { ...ids, angle: target, speed: null, hold: false }
          : { ...ids, angle: null, speed: target, hold };
      }),
    ),
    groups: groups.map(({ id, name, times, frameIds }) => ({
      id,
      projectId,
      name,
      times,
      frameIds: [...frameIds],
    })),
  };
}

function valueFor(motor: Motor, { angle, speed, hold }: Records['values'][number]) {
  if (motor.type === 'dc') return speed === null ? undefined : { target: speed, hold };
  return angle !== null && canReach(motor, angle) ? { target: angle, hold: false } : undefined;
}

/**
 * Undefined unless the records fit together: each frame once, with one value for each motor, and
 * in one group at most.
 */
function nest(records: Records): Project | undefined {
  const { frameOrder, ...project } = records.project;
  const motors = new Map(records.motors.map(({ projectId, ...motor }) => [motor.id, motor]));
  const frames = new Map(
    records.frames.map(({ projectId, ...frame }) => {
      const values: Record<string, FrameValue> = {};
      return [frame.id, { ...frame, values }];
    }),
  );

  for (const record of records.values) {
    const motor = motors.get(record.motorId);
    const values = frames.get(record.frameId)?.values;
    const value = motor && valueFor(motor, record);
    if (!value || !values || record.motorId in values) return undefined;
    values[record.motorId] = value;
  }

  const ordered: Frame[] = [...new Set(frameOrder)].flatMap((each) => frames.get(each) ?? []);
  const ports = new Set([...motors.values()].map((motor) => motor.port));
  const groups = records.groups.map(({ projectId, ...group }) => group);
  const parts = [...records.motors, ...records.frames, ...records.groups];
  const fits =
    ports.size === records.motors.length &&
    ordered.length === frameOrder.length &&
    ordered.length === records.frames.length &&
    records.values.length === frames.size * motors.size &&
    groupsFit({ frames: ordered, groups }) &&
    parts.every(({ projectId }) => projectId === project.id);
  return fits ? { ...project, motors: [...motors.values()], frames: ordered, groups } : undefined;
}

/** The project in a file's records, of whichever format. Undefined unless it is a legal one. */
export function projectFromRecords(unchecked: unknown): Project | undefined {
  const records = projectRecords.safeParse(fromFormat1.safeParse(unchecked).data ?? unchecked).data;
  return records && nest(records);
}

/** For the file of the project `projectId`. Any other project in it would have two files. */
export function projectCodec(projectId: string): Codec<Project> {
  return {
    format: 2,
    toRecords: flatten,
    fromRecords(records) {
      const project = projectFromRecords(records);
      return project?.id === projectId ? project : undefined;
    },
  };
}
