import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/lib/doubleTap';
import type { Command, Selection } from '@/lib/editor/command';
import { extendedRange, pickedRange, rangeBetween } from '@/lib/editor/picking';
import * as commands from '@/lib/editor/rangeCommands';
import { placesOf } from '@/lib/motion/playedRange';
import { framesIn } from '@/lib/project/membership';
import type { FrameRange, Group, Motor } from '@/lib/project/model';
import { nextStretch, type Stretch, type Tempo } from '@/lib/project/stretch';
import { editor, useEditorStore } from './editor';
import { player } from './playback';

let lastPick = { index: -1, atMs: 0 };

/** By range, which is one object for as long as it stays selected, through Undo too. */
const stretches = new WeakMap<FrameRange, Stretch>();

interface Refused {
  reason: commands.RangeRefusal | null;
  selection: Selection | null;
}

const useRefusedStore = create<Refused>(() => ({ reason: null, selection: null }));

/** Why the last tool did nothing, until the next edit or pick makes a new selection. */
export function useRangeRefusal() {
  const selection = useEditorStore((state) => state.selection);
  return useRefusedStore((refused) => (refused.selection === selection ? refused.reason : null));
}

function runTool(command: Command<commands.RangeRefusal>) {
  const reason = editor.run(command);
  useRefusedStore.setState({ reason, selection: useEditorStore.getState().selection });
}

const select = (range: FrameRange | null) => editor.select({ selecting: true, range });

export const startSelecting = () => select(null);
export const endSelecting = () => editor.select(commands.DONE_SELECTING);
export const selectFrom = (index: number) => select(rangeBetween(index, index));
export const extendRange = (index: number) =>
  select(extendedRange(useEditorStore.getState(), index));

export function selectAll() {
  const { length } = useEditorStore.getState().project.frames;
  if (length > 0) select(rangeBetween(0, length - 1));
}

export function pickFrame(index: number) {
  const { range } = useEditorStore.getState().selection;
  // The second half of a double tap would throw away the range that the first just finished.
  const doubled = range && index === lastPick.index && Date.now() - lastPick.atMs < DOUBLE_TAP_MS;
  lastPick = { index, atMs: Date.now() };
  if (!doubled) select(pickedRange(range, index));
}

export function playRange() {
  const { timeline, selection } = useEditorStore.getState();
  if (selection.range)
    player.play(timeline, { loop: false, ...placesOf(timeline, selection.range) });
}

export function changeTempo(tempo: Tempo) {
  const {
    project,
    selection: { range },
  } = useEditorStore.getState();
  if (!range) return;
  const stretch = nextStretch(framesIn(project.frames, range), tempo, stretches.get(range));
  stretches.set(range, stretch);
  runTool(commands.changeTempo(tempo, stretch));
}

export const duplicateRange = () => runTool(commands.duplicateRange);
export const deleteRange = () => runTool(commands.deleteRange);
export const addBackwards = () => runTool(commands.addBackwards);
export const turnSteadily = (servo: Motor) => runTool(commands.turnSteadily(servo));
export const saveGroup = (draft: Group) => editor.run(commands.saveGroup(draft));
export const ungroup = (group: Group) => editor.run(commands.ungroup(group));
