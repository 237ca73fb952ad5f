import { create } from 'zustand';
import { numberIn, unitOf, withNumber, type Field } from '@/lib/editor/draftNumbers';
import { readNumber, type NumberProblem } from '@/lib/project/typedNumber';
import { fitToRange, type Range } from '@/lib/range';
import { editor, useEditorStore } from './editor';

/** A field does not hold what was typed in it. */
export interface TypingWarning {
  field: Field;
  problem: NumberProblem;
  value: number;
  range: Range;
  /** The frame that it is about, once the sheet has stepped on from there. */
  frameIndex?: number;
}

interface TypingState {
  /** Text that has not been read yet. Neither the draft nor the robot knows of it. */
  typed: { field: Field; text: string } | null;
  warning: TypingWarning | null;
}

export const useTypingStore = create<TypingState>(() => ({ typed: null, warning: null }));

export function typeNumber(field: Field, text: string) {
  if (useTypingStore.getState().typed?.field !== field) finishTyping();
  useTypingStore.setState({ typed: { field, text } });
}

/**
 * Reads typed text into the draft, and tells whether that earned a warning. Whatever uses the draft
 * calls it first, since on a phone a field keeps its focus while other controls are touched.
 */
export function finishTyping(): boolean {
  const { typed, warning: earlier } = useTypingStore.getState();
  const before = typed && numberIn(useEditorStore.getState(), typed.field);
  if (!before) return false;

  const { field, text } = typed;
  const { value, problem } = readNumber(text, unitOf(field), before.range);
  useTypingStore.setState({ typed: null, warning: earlier?.field === field ? null : earlier });
  if (value !== null) setNumber(field, value);
  if (!problem) return false;
  useTypingStore.setState({ warning: { ...before, field, problem, value: value ?? before.value } });
  return true;
}

export function setNumber(field: Field, value: number) {
  finishTyping();
  const { pending } = useEditorStore.getState();
  if (pending?.by === 'sheet') editor.preview(withNumber(pending, field, value));
}

export function stepNumber(field: Field, direction: 1 | -1) {
  // A step would make the warning untrue before anyone had read it.
  if (finishTyping()) return;
  const now = numberIn(useEditorStore.getState(), field);
  if (now) setNumber(field, fitToRange(now.value + direction * now.range.step, now.range));
}

useEditorStore.subscribe(function dropUntrueWarning(state) {
  const { warning } = useTypingStore.getState();
  if (!warning || warning.frameIndex !== undefined) return;
  const holds = numberIn(state, warning.field)?.value === warning.value;
  if (!holds) useTypingStore.setState({ warning: null });
});
