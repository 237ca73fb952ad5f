import { isEqual } from 'es-toolkit';
import { timelineWith, withValue, type Pending } from '@/lib/editor/pending';
import { placeOf } from '@/lib/motion/timeline';
import { indexOfFrame, valuesFor } from '@/lib/project/frameEdits';
import { restValue, type Frame, type Motor } from '@/lib/project/model';
import { hasValidLimits, nextMotor, tidyMotor } from '@/lib/project/motorEdits';
import { editor, goToFrame, useEditorStore } from './editor';
import { addFrame } from './edits';
import { newId } from './newId';
import { endIfRunning, player, usePlaybackStore } from './playback';
import { finishTyping, useTypingStore } from './typing';

// What a sheet does with the pending edit.

let original: Pending | null = null;

function begin(pending: Pending) {
  original = pending;
  editor.preview(pending);
}

/** The editor, with a held knob's pose saved and any typed text read into its draft. */
function settled() {
  editor.commitKnob();
  finishTyping();
  return useEditorStore.getState();
}

export function draftFrame(frameId: string) {
  const frame = settled().project.frames.find(({ id }) => id === frameId);
  if (frame) begin({ by: 'sheet', frame });
}

export function draftMotor(motorId: string) {
  const motor = settled().project.motors.find(({ id }) => id === motorId);
  if (motor) begin({ by: 'sheet', motor });
}

export function draftNewMotor(labelFor: (motor: Motor) => string) {
  const motor = nextMotor(settled().project, newId());
  if (motor) begin({ by: 'sheet', motor: { ...motor, label: labelFor(motor) } });
}

function changeFrame(change: (frame: Frame, motors: readonly Motor[]) => Frame) {
  const { pending, project } = settled();
  if (pending?.frame) editor.preview({ by: 'sheet', frame: change(pending.frame, project.motors) });
}

export const setNote = (note: string) => changeFrame((frame) => ({ ...frame, note }));

export const setHold = (motor: Motor, hold: boolean) =>
  changeFrame((frame) => withValue(frame, motor, { hold }));

export const setHomePose = () =>
  changeFrame((frame, motors) => ({ ...frame, values: valuesFor(motors, restValue) }));

export function changeMotor(fields: Partial<Motor>) {
  const motor = settled().pending?.motor;
  if (motor) editor.preview({ by: 'sheet', motor: { ...motor, ...fields } });
}

export function testFrame() {
  const { pending, project } = settled();
  if (!pending?.frame) return;
  const timeline = timelineWith(project, pending.frame);
  player.testFrame(timeline, placeOf(timeline, indexOfFrame(project, pending.frame.id)));
}

export const stopTest = () => player.stop();

export function tryMotor() {
  const motor = settled().pending?.motor;
  if (motor && hasValidLimits(motor)) player.tryMotor(tidyMotor(motor));
}

/** Reads no typed text, since it is asked on the way to throwing that away. */
export function hasDraftChanges(): boolean {
  const { pending } = useEditorStore.getState();
  if (!pending) return false;
  return useTypingStore.getState().typed !== null || !isEqual(pending, original);
}

/** Returns what was saved and any warning that still holds for it, or null if it was refused. */
export function saveDraft() {
  const { pending } = settled();
  const { warning } = useTypingStore.getState();
  if (!pending || !editor.commit()) return null;
  return { ...pending, warning: warning?.frameIndex === undefined ? warning : null };
}

/** Saves the frame and drafts its neighbour, which after the last frame is a new one. */
export function stepFrame(direction: 1 | -1): boolean {
  const saved = saveDraft();
  if (!saved?.frame) return false;
  endIfRunning('testFrame');

  const frames = () => useEditorStore.getState().project.frames;
  const frameIndex = indexOfFrame(useEditorStore.getState().project, saved.frame.id);
  if (frameIndex + direction === frames().length) addFrame();
  draftFrame(frames()[frameIndex + direction]?.id ?? saved.frame.id);
  useTypingStore.setState({ warning: saved.warning && { ...saved.warning, frameIndex } });
  return true;
}

/** A motion that a sheet began ends with it, and the editor stays on the frame last shown. */
export function endDraft() {
  endIfRunning('testFrame');
  endIfRunning('tryMotor');
  useTypingStore.setState(useTypingStore.getInitialState());
  editor.cancel();
  if (original?.frame && !usePlaybackStore.getState().motion) goToFrame(original.frame.id);
  original = null;
}
