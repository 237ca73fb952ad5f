import { Button } from '@/components/ui/buttons/Button';
import { useKeyPress } from '@/components/ui/keys/keyboard';
import { useSheetOpen } from '@/hooks/useSheetOpen';
import { useQuickT } from '@/i18n/quickT';
import type { Direction } from '@/lib/editor/history';
import { stepHistory, useEditorStore } from '@/store/editor';

export function UndoButtons() {
  return (
    <>
      <HistoryButton direction="undo" />
      <HistoryButton direction="redo" />
    </>
  );
}

function HistoryButton({ direction }: { direction: Direction }) {
  const t = useQuickT();
  const sheetOpen = useSheetOpen();
  const available = useEditorStore((state) => state.history[direction].length > 0) && !sheetOpen;

  useKeyPress(
    (event) => available && directionOf(event) === direction,
    () => stepHistory(direction),
  );

  return (
    <Button
      testID={direction}
      icon={direction}
      iconOnly
      label={t(`editor.${direction}`)}
      disabled={!available}
      onPress={() => stepHistory(direction)}
    />
  );
}

function directionOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): Direction | null {
  if (!ctrlKey && !metaKey) return null;
  if (key.toLowerCase() === 'z') return shiftKey ? 'redo' : 'undo';
  return ctrlKey && key.toLowerCase() === 'y' ? 'redo' : null;
}
