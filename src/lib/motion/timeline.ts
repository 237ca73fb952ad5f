import { rangeOfGroup } from '@/lib/project/membership';
import {
  restOf,
  valueIn,
  type Frame,
  type FrameRange,
  type Group,
  type Motor,
} from '@/lib/project/model';
import { clamp } from '@/lib/range';
import { indexOfSpan, spanEdges } from '@/lib/spans';
import { blend } from './formula';

/** A group, and where its frames lie in the project. */
export type TimelineGroup = Group & FrameRange;

/**
 * A project as it plays. A frame has one *index* in `storedFrames`, and a *place* in `frames` for
 * each *pass* of its group. Passes count from 1, as they do on screen.
 */
export interface Timeline {
  readonly motors: readonly Motor[];
  /** The frames as played, with every pass of every group written out. */
  readonly frames: readonly Frame[];
  /** When each place starts, and last when the timeline ends. */
  readonly edgesMs: readonly number[];
  readonly totalMs: number;
  /** The project's frames, each once. */
  readonly storedFrames: readonly Frame[];
  /** From left to right. */
  readonly groups: readonly TimelineGroup[];
  /** By index, the place of a frame's first pass, and last the number of places. */
  readonly firstPlaces: readonly number[];
  /** By DC motor and index, the latest frame up to there that gives a speed, or -1. */
  readonly speedSources: ReadonlyMap<string, readonly number[]>;
}

interface Parts {
  motors: readonly Motor[];
  frames: readonly Frame[];
  groups?: readonly Group[];
}

function unroll({ motors, frames: storedFrames, groups: unplaced }: Required<Parts>): Timeline {
  const groups = unplaced
    .map((group) => ({ ...group, ...rangeOfGroup(storedFrames, group) }))
    .sort((a, b) => a.first - b.first);
  const endingAt = new Map(groups.map((group) => [group.last, group]));

  const frames: Frame[] = [];
  const firstPlaces = [0];
  storedFrames.forEach((frame, index) => {
    frames.push(frame);
    const { first, times } = endingAt.get(index) ?? { first: index, times: 1 };
    for (let pass = 2; pass <= times; pass++) frames.push(...storedFrames.slice(first, index + 1));
    firstPlaces.push(frames.length);
  });

  const edgesMs = spanEdges(frames.map((frame) => frame.durationMs));
  const totalMs = edgesMs.at(-1) ?? 0;
  const dcMotors = motors.filter((motor) => motor.type === 'dc');
  const speedSources = new Map(dcMotors.map((dc) => [dc.id, findSpeedSources(storedFrames, dc)]));
  return { motors, frames, edgesMs, totalMs, storedFrames, groups, firstPlaces, speedSources };
}

function findSpeedSources(frames: readonly Frame[], motor: Motor): number[] {
  let source = -1;
  return frames.map((frame, index) => (valueIn(frame, motor).hold ? source : (source = index)));
}

function onceEach<Key extends object, Value>(make: (key: Key) => Value) {
  const made = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const unrollOnce = onceEach((frames: readonly Frame[]) =>
  onceEach((motors: readonly Motor[]) =>
    onceEach((groups: readonly Group[]) => unroll({ motors, frames, groups })),
  ),
);

const NO_GROUPS: readonly Group[] = [];

/** The one place where groups are unrolled. The same parts always give the same object. */
export function timelineOf({ motors, frames, groups }: Parts): Timeline {
  return unrollOnce(frames)(motors)(groups?.length ? groups : NO_GROUPS);
}

/** The group that frame `index` belongs to. */
export function groupAt(timeline: Timeline, index: number): TimelineGroup | undefined {
  return timeline.groups.find(({ first, last }) => first <= index && index <= last);
}

/** Where frame `index` plays in that pass, or in the nearest pass that it has. */
export function placeOf(timeline: Timeline, index: number, pass = 1): number {
  const group = groupAt(timeline, index);
  const later = group ? (clamp(pass, 1, group.times) - 1) * group.frameIds.length : 0;
  return (timeline.firstPlaces[index] ?? -1) + later;
}

/** Which of the project's frames plays at `place`, and in which pass. */
export function storedAt(timeline: Timeline, place: number): { index: number; pass: number } {
  // A group's later passes all lie between its last frame's first place and the next frame's.
  const index = indexOfSpan(timeline.firstPlaces, place + 1);
  const group = place !== timeline.firstPlaces[index] && groupAt(timeline, index);
  if (!group) return { index, pass: 1 };
  const into = place - (timeline.firstPlaces[group.first] ?? 0);
  const { length } = group.frameIds;
  return { index: group.first + (into % length), pass: Math.floor(into / length) + 1 };
}

/** When the frame at `place` starts, which is when the one before it ends. */
export function startOf(timeline: Timeline, place: number): number {
  return timeline.edgesMs[place] ?? timeline.totalMs;
}

/** The place that plays at `timeMs`. A frame owns its end and not its start. */
export function placeAt(timeline: Timeline, timeMs: number): number {
  return indexOfSpan(timeline.edgesMs, timeMs);
}

/**
 * A motor's angle or speed at the end of `place`, with hold resolved; place -1 gives its value
 * before the first frame. `looped` means that Loop has come round from the last frame.
 */
export function valueAfter(
  timeline: Timeline,
  motor: Motor,
  place: number,
  looped = false,
): number {
  const frame = timeline.frames[place];
  const own = frame && valueIn(frame, motor);
  if (own && !own.hold) return own.target;
  const source = own && speedSource(timeline, motor, place);
  if (source) return valueIn(source, motor).target;
  return looped ? valueAfter(timeline, motor, timeline.frames.length - 1) : restOf(motor);
}

/** The frame whose speed a DC motor holds at `place`. */
function speedSource(timeline: Timeline, motor: Motor, place: number): Frame | undefined {
  const sourceFor = (index: number) => timeline.speedSources.get(motor.id)?.[index] ?? -1;
  const { index, pass } = storedAt(timeline, place);
  const group = pass > 1 && groupAt(timeline, index);
  const fromPassBefore = group && sourceFor(index) < group.first;
  return timeline.storedFrames[sourceFor(fromPassBefore ? group.last : index)];
}

/** A motor's angle, unrounded, or its speed at `timeMs` into the timeline. */
export function valueAt(timeline: Timeline, motor: Motor, timeMs: number, looped = false): number {
  const place = placeAt(timeline, timeMs);
  const frame = timeline.frames[place];
  if (!frame || timeMs <= 0) return valueAfter(timeline, motor, -1, looped);

  const target = valueAfter(timeline, motor, place, looped);
  if (motor.type === 'dc') return target;
  const from = valueAfter(timeline, motor, place - 1, looped);
  const elapsedMs = clamp(timeMs - startOf(timeline, place), 0, frame.durationMs);
  return blend(from, target, elapsedMs, frame.durationMs);
}
