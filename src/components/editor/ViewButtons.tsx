import { useQuickT } from '@/i18n/quickT';
import { useEditorStore } from '@/store/editor';
import { toggleFit, useFit } from '@/store/fit';
import { endSelecting, startSelecting } from '@/store/ranges';
import { SwitchButton } from './SwitchButton';

const useNoFrames = () => useEditorStore(({ project }) => project.frames.length === 0);

export function SelectButton({ iconOnly }: { iconOnly?: boolean }) {
  const t = useQuickT();
  const selecting = useEditorStore(({ selection }) => selection.selecting);
  return (
    <SwitchButton
      testID="select"
      on={selecting}
      icon="select"
      iconOnly={iconOnly}
      label={t('editor.select')}
      disabled={useNoFrames()}
      onPress={selecting ? endSelecting : startSelecting}
    />
  );
}

export function FitButton({ iconOnly }: { iconOnly?: boolean }) {
  const t = useQuickT();
  const fit = useFit();
  return (
    <SwitchButton
      testID="fit"
      on={fit}
      icon="fit"
      iconOnly={iconOnly}
      label={t('editor.fit')}
      disabled={useNoFrames()}
      onPress={toggleFit}
    />
  );
}
