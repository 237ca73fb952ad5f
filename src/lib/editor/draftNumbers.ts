import { placeOf, valueAfter } from '@/lib/motion/timeline';
import { indexOfFrame } from '@/lib/project/frameEdits';
import { ANGLE, DURATION_MS, rangeOf, valueIn, type Motor } from '@/lib/project/model';
import { hasValidLimits, tidyMotor } from '@/lib/project/motorEdits';
import type { Unit } from '@/lib/project/typedNumber';
import type { Range } from '@/lib/range';
import type { EditorState } from './editor';
import { withValue, type Pending } from './pending';

/** One number of a draft. A motor stands for its angle or speed in the frame. */
export type Field = 'durationMs' | 'minAngle' | 'maxAngle' | 'homeAngle' | Motor;

export function unitOf(field: Field): Unit {
  if (field === 'durationMs') return 'milliseconds';
  return typeof field === 'object' && field.type === 'dc' ? 'percent' : 'degrees';
}

/** Where the draft's frame lies in the project, or -1. */
export function draftIndex({ pending, project }: EditorState): number {
  return indexOfFrame(project, pending?.frame?.id ?? '');
}

/** A motor's angle or speed as the draft's frame first begins. */
export function valueBeforeDraft(state: EditorState, motor: Motor): number {
  return valueAfter(state.timeline, motor, placeOf(state.timeline, draftIndex(state)) - 1);
}

/** What the field shows and what it may be, if the draft has such a field. */
export function numberIn(
  state: EditorState,
  field: Field,
): { value: number; range: Range } | undefined {
  const { frame, motor } = state.pending ?? {};
  if (field === 'durationMs') return frame && { value: frame.durationMs, range: DURATION_MS };
  if (typeof field === 'string') {
    if (motor?.type !== 'servo') return undefined;
    return field === 'homeAngle' && hasValidLimits(motor)
      ? { value: tidyMotor(motor).homeAngle, range: rangeOf(motor) }
      : { value: motor[field], range: ANGLE };
  }
  if (!frame) return undefined;
  const { target, hold } = valueIn(frame, field);
  return { value: hold ? valueBeforeDraft(state, field) : target, range: rangeOf(field) };
}

export function withNumber(pending: Pending, field: Field, value: number): Pending {
  if (typeof field === 'object') {
    // Setting a speed is the opposite of holding the last one.
    const frame = pending.frame && withValue(pending.frame, field, { target: value, hold: false });
    return frame ? { by: pending.by, frame } : pending;
  }
  return pending.frame
    ? { ...pending, frame: { ...pending.frame, [field]: value } }
    : { ...pending, motor: { ...pending.motor, [field]: value } };
}
