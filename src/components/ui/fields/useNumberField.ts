import { useQuickT } from '@/i18n/quickT';
import type { Unit } from '@/lib/project/typedNumber';
import { useColors } from '@/theme/colors';
import { TARGET, useWindowShape } from '@/theme/metrics';

/** Room for the longest number and its unit. */
const WIDTHS: Record<Unit, number> = { milliseconds: 92, degrees: 62, percent: 62 };

export interface NumberFieldProps {
  label: string;
  text: string;
  unit: Unit;
  /** Marks the field that the sheet's warning is about. */
  warned: boolean;
  onType: (text: string) => void;
  onFinish: () => void;
  onStep: (direction: 1 | -1) => void;
}

/** The parts of a number field that are the same on a phone and in a browser. */
export function useNumberField({ label, unit, warned, onStep }: NumberFieldProps) {
  const t = useQuickT();
  const colors = useColors();
  const { panelScale } = useWindowShape();
  return {
    colors,
    panelScale,
    box: {
      width: 2 * TARGET + 2 + WIDTHS[unit] * panelScale,
      borderColor: warned ? colors.warning : colors.outline,
    },
    unitText: t(`unit.${unit}`),
    less: { sign: '−', label: t('field.less', { label }), onStep: () => onStep(-1) },
    more: { sign: '+', label: t('field.more', { label }), onStep: () => onStep(1) },
  } as const;
}
