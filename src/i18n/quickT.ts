import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { sharedReading } from '@/theme/sharedReading';
import { i18n } from '.';

type Values = Record<string, unknown>;
type Translate = (key: string, values: Values) => string;

/** A `t` that asks i18next for each string once, and afterwards only fills in the values. */
export function quickT(language: string): TFunction {
  const t = i18n.getFixedT(language) as Translate;
  const patternOf = memoize((key: string) => t(key, { skipInterpolation: true }));
  return ((key: string, values?: Values) => {
    if (!values) return patternOf(key);
    if ('count' in values) return t(key, values);
    return patternOf(key).replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
  }) as TFunction;
}

/** For the editor, which opens with over a hundred strings: `useTranslation` and its `t` are slow. */
export const [useQuickT, QuickTProvider] = sharedReading(
  () => quickT(i18n.language),
  (onChange) => i18n.on('languageChanged', onChange),
);
