import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Message } from '@/components/ui/text/Message';
import { useOpenProject } from '@/hooks/useOpenProject';
import { groupFor } from '@/lib/project/groupEdits';
import { newId } from '@/store/newId';
import { GroupSheet } from './GroupSheet';
import type { RangeSheetProps } from './RouteRange';

export function RepeatSheet({ range }: RangeSheetProps) {
  const { t } = useTranslation();
  const close = useGoBack();
  const project = useOpenProject();
  const [group] = useState(() => groupFor(project, range, newId()));
  if (group) return <GroupSheet group={group} />;
  return (
    <Sheet title={t('range.repeat')} onClose={close}>
      <Message tone="warning" text={t('rangeRefusal.nestsGroup')} />
    </Sheet>
  );
}
