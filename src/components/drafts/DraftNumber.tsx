import { NumberField } from '@/components/ui/fields/NumberField';
import { numberIn, unitOf, type Field } from '@/lib/editor/draftNumbers';
import { useEditorStore } from '@/store/editor';
import { finishTyping, stepNumber, typeNumber, useTypingStore } from '@/store/typing';

export function useDraftNumber(field: Field): number {
  return useEditorStore((state) => numberIn(state, field)?.value ?? 0);
}

/** One number of the draft. Typed text is read when editing ends, never per keystroke. */
export function DraftNumber({ field, label }: { field: Field; label: string }) {
  const value = useDraftNumber(field);
  const typed = useTypingStore(({ typed }) => (typed?.field === field ? typed.text : null));
  const warned = useTypingStore(
    ({ warning }) => warning?.field === field && warning.frameIndex === undefined,
  );
  return (
    <NumberField
      label={label}
      text={typed ?? String(value)}
      unit={unitOf(field)}
      warned={warned}
      onType={(text) => typeNumber(field, text)}
      onFinish={finishTyping}
      onStep={(direction) => stepNumber(field, direction)}
    />
  );
}
