import type { TFunction } from 'i18next';
import type { RangeRefusal } from '@/lib/editor/rangeCommands';
import { MAX_FRAMES, type FrameRange, type Group } from '@/lib/project/model';
import { isBlank } from '@/lib/project/typedText';

export function rangeTitle(t: TFunction, { first, last }: FrameRange): string {
  return first === last
    ? t('frame.title', { number: first + 1 })
    : t('range.title', { first: first + 1, last: last + 1 });
}

export function rangeRefusalText(t: TFunction, refusal: RangeRefusal | null): string | null {
  return refusal && t(`rangeRefusal.${refusal}`, { max: MAX_FRAMES });
}

export function groupName(t: TFunction, { name }: Group): string {
  return isBlank(name) ? t('group.unnamed') : name;
}

/** "× 4" or, given the pass that is playing, "2 of 4". */
export function groupCount(t: TFunction, { times }: Group, pass?: number): string {
  return pass ? t('group.pass', { pass, times }) : t('group.times', { times });
}
