import { useTranslation } from 'react-i18next';
import { useDraftPart, type Draft } from '@/components/ui/sheets/useDraft';
import { Message } from '@/components/ui/text/Message';
import { formatSeconds } from '@/i18n/format';
import type { Rush } from '@/lib/motion/servoSpeed';
import type { Frame } from '@/lib/project/model';

interface Props {
  draft: Draft<Frame>;
  rushIn: (frame: Frame) => Rush | null;
}

/** Names the servo that cannot keep up, and offers the duration in which it can. */
export function RushMessage({ draft, rushIn }: Props) {
  const { t } = useTranslation();
  const durationMs = useDraftPart(draft, (frame) => frame.durationMs);
  const rush = useDraftPart(draft, rushIn);
  if (!rush) return null;
  return (
    <Message
      tone="warning"
      text={t('frame.rush', { label: rush.motor.label, seconds: formatSeconds(durationMs) })}
      action={{
        label: t('frame.lengthen', { seconds: formatSeconds(rush.neededMs) }),
        onPress: () => draft.update((frame) => ({ ...frame, durationMs: rush.neededMs })),
      }}
    />
  );
}
