import type { TFunction } from 'i18next';
import { unitOf, type Field } from '@/lib/editor/draftNumbers';
import type { TypingWarning } from '@/store/typing';

export function fieldLabel(t: TFunction, field: Field): string {
  if (field === 'durationMs') return t('frame.duration');
  if (typeof field === 'string') return t(`motor.${field}`);
  return t(field.type === 'servo' ? 'frame.angle' : 'frame.speed', { label: field.label });
}

export function warningText(t: TFunction, warning: TypingWarning): string {
  const { field, problem, value, range, frameIndex } = warning;
  const withUnit = (amount: number) => t(`amount.${unitOf(field)}`, { amount });
  const label = fieldLabel(t, field);
  return t('field.named', {
    label: frameIndex === undefined ? label : t('frame.fieldIn', { label, number: frameIndex + 1 }),
    warning: t(`field.${problem}`, {
      min: withUnit(range.min),
      max: withUnit(range.max),
      step: withUnit(range.step),
      value: withUnit(value),
    }),
  });
}
