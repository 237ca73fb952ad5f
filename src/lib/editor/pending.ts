import { timelineOf, type Timeline } from '@/lib/motion/timeline';
import { replaceFrame } from '@/lib/project/frameEdits';
import {
  valueIn,
  type Frame,
  type FrameValue,
  type Motor,
  type Project,
} from '@/lib/project/model';

/** An edit in the making: a draft that is shown, but is not yet part of the project. */
export type Pending =
  | { by: 'knob' | 'sheet'; frame: Frame; motor?: never }
  | { by: 'sheet'; motor: Motor; frame?: never };

export function withValue(frame: Frame, motor: Motor, fields: Partial<FrameValue>): Frame {
  const value = { ...valueIn(frame, motor), ...fields };
  return { ...frame, values: { ...frame.values, [motor.id]: value } };
}

/** The timeline as it would be with this draft saved. */
export function timelineWith(project: Project, draft: Frame): Timeline {
  return timelineOf(replaceFrame(project, draft.id, () => [draft]));
}
