import { useTranslation } from 'react-i18next';
import { formatSeconds } from '@/i18n/format';
import { playedMs } from '@/lib/motion/playedRange';
import type { FrameRange } from '@/lib/project/model';
import { useEditorStore } from '@/store/editor';

/** How long the range plays, in words. */
export function useRangeLength(range: FrameRange): string {
  const { t } = useTranslation();
  const lengthMs = useEditorStore((state) => playedMs(state.timeline, range));
  return t('amount.seconds', { amount: formatSeconds(lengthMs) });
}
