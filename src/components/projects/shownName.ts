import type { TFunction } from 'i18next';
import { isBlank } from '@/lib/project/typedText';

/** A damaged project may have lost its name, and a stored one may be all invisible characters. */
export function shownName(t: TFunction, { name }: { name: string }): string {
  return isBlank(name) ? t('projects.unnamed') : name;
}
