import type { EditorState } from '@/lib/editor/editor';
import * as held from '@/lib/editor/heldAngle';
import { withValue } from '@/lib/editor/pending';
import { placeAt } from '@/lib/motion/timeline';
import { addFrame } from '@/lib/project/frameEdits';
import { rangeOf, type Frame, type Motor } from '@/lib/project/model';
import { fitToRange } from '@/lib/range';
import { editor, goToPlace, useEditorStore } from './editor';
import { newId } from './newId';
import { player } from './playback';
import { playhead } from './playhead';

/** The frame as a knob that is being turned has it. */
export function posedFrame({ pending }: EditorState): Frame | undefined {
  return pending?.by === 'knob' ? pending.frame : undefined;
}

/** Turns a knob. Its first move takes up the frame under the playhead. */
export function previewPose(motor: Motor, value: number) {
  if (useEditorStore.getState().pending?.by === 'sheet') return;
  const frame = posedFrame(useEditorStore.getState()) ?? takeUpFrame();
  const fields = { target: fitToRange(value, rangeOf(motor)), hold: false };
  if (frame) editor.preview({ by: 'knob', frame: withValue(frame, motor, fields) });
}

export const commitPose = editor.commitKnob;

export function cancelPose() {
  if (posedFrame(useEditorStore.getState())) editor.cancel();
}

export function changeHeldFrames() {
  const { lastPose } = useEditorStore.getState();
  if (lastPose?.heldCount) editor.run(held.changeHeldFrames(lastPose));
}

function takeUpFrame() {
  const { project, timeline } = useEditorStore.getState();
  player.endMotion();
  const place = placeAt(timeline, playhead.live.getState().elapsedMs);
  goToPlace(place);
  return timeline.frames[place] ?? addFrame(project, newId()).frames[0];
}
