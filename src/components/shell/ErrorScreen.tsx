import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/buttons/Button';
import { Page } from '@/components/ui/layout/Page';
import { EmptyState } from '@/components/ui/text/EmptyState';
import { useRecovery } from './useRecovery';

/** Takes the place of a screen that failed to draw. The bar above it keeps Emergency stop. */
export function ErrorScreen({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const backToList = useRecovery(error);
  return (
    <Page>
      <EmptyState icon="warning" title={t('crash.title')} text={t('crash.text')}>
        <Button look="primary" label={t('projects.backToList')} onPress={backToList} />
      </EmptyState>
    </Page>
  );
}
