import { isShiftClick } from '@/components/ui/keys/shiftKey';
import { useEditorStore } from '@/store/editor';
import { extendRange, pickFrame } from '@/store/ranges';

/** A tap on frame `index` picks it for a range, or else does what it usually does. */
export function tapFrame(index: number, usually?: () => void) {
  if (isShiftClick()) extendRange(index);
  else if (useEditorStore.getState().selection.selecting) pickFrame(index);
  else usually?.();
}
