import * as backwards from '@/lib/motion/backwards';
import * as steady from '@/lib/motion/turnSteadily';
import * as groups from '@/lib/project/groupEdits';
import type { FrameRange, Group, Motor, Project } from '@/lib/project/model';
import * as ranges from '@/lib/project/rangeEdits';
import { stretchRange, type Stretch, type StretchRefusal, type Tempo } from '@/lib/project/stretch';
import type { Command, Outcome } from './command';

export type RangeRefusal = ranges.InsertRefusal | steady.SteadyRefusal | StretchRefusal;

/** A command on the selected range. Unless it says otherwise, it shows the range's last frame. */
function onRange<Reason = never>(
  edit: (project: Project, range: FrameRange, newId: () => string) => Outcome<Reason>,
): Command<Reason> {
  return ({ project, selection: { range } }, newId) => {
    if (!range) return { project };
    const outcome = edit(project, range, newId);
    const shown = { frameId: idAt(project, range.last) };
    return 'refusal' in outcome ? outcome : { selection: shown, undoShows: shown, ...outcome };
  };
}

/** The new frames become the selection, which shows where they went. */
function inserting(insert: typeof ranges.duplicateRange) {
  return onRange((before, { first, last }, newId) => {
    const outcome = insert(before, { first, last }, newId);
    if ('refusal' in outcome) return outcome;
    const { project } = outcome;
    const range = { first: last + 1, last: last + project.frames.length - before.frames.length };
    return { project, selection: { range, frameId: idAt(project, range.last) } };
  });
}

function idAt(project: Project, index: number): string | null {
  return project.frames[index]?.id ?? null;
}

export const DONE_SELECTING = { selecting: false, range: null };

export const duplicateRange = inserting(ranges.duplicateRange);
export const addBackwards = inserting(backwards.addBackwards);

export const deleteRange = onRange((before, range) => {
  const project = ranges.deleteRange(before, range);
  const frameId = idAt(project, Math.max(0, range.first - 1));
  return { project, selection: { ...DONE_SELECTING, frameId } };
});

export function changeTempo(tempo: Tempo, stretch: Stretch) {
  return onRange((project, range) => stretchRange(project, range, tempo, stretch));
}

export function turnSteadily(servo: Motor) {
  return onRange((project, range) => steady.turnSteadily(project, range, servo));
}

export function saveGroup(draft: Group): Command<'nestsGroup' | 'nameTooLong'> {
  return ({ project }) => {
    const frameId = draft.frameIds.at(-1) ?? null;
    return { selection: { ...DONE_SELECTING, frameId }, ...groups.saveGroup(project, draft) };
  };
}

export function ungroup({ id, frameIds }: Group): Command {
  return ({ project }) => ({
    project: groups.ungroup(project, id),
    selection: { frameId: frameIds.at(-1) ?? null },
  });
}
