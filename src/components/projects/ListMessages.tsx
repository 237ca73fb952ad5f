import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/text/Message';
import { dismissSpareMessage, useProjectsStore } from '@/store/projects';
import { dismissReport, useSharingStore } from '@/store/sharing';
import { shownName } from './shownName';

export function SharingMessage() {
  const { t } = useTranslation();
  const report = useSharingStore((state) => state.report);
  if (!report) return null;
  if (report.kind === 'opening') return <Message tone="info" text={t('sharing.opening')} />;
  if (report.kind !== 'opened') {
    return <Message tone="warning" text={t(`sharing.${report.kind}`)} onDismiss={dismissReport} />;
  }

  const { count, refused } = report;
  const added = count > 0 ? t('sharing.added', { count }) : t('sharing.noneAdded');
  const causes = refused.map(({ fileName, refusal }) => t(`refusedFile.${refusal}`, { fileName }));
  return causes.length > 0 ? (
    <Message tone="warning" title={added} text={causes.join('\n')} onDismiss={dismissReport} />
  ) : (
    <Message tone="info" text={added} onDismiss={dismissReport} />
  );
}

export function StorageMessages() {
  const { t } = useTranslation();
  const { projects, unopened, fromSpare, unlisted } = useProjectsStore();
  return (
    <>
      {unlisted && <Message tone="warning" title={t('unlisted.title')} text={t('unlisted.text')} />}
      {projects
        .filter(({ id }) => fromSpare.includes(id))
        .map((project) => (
          <Message
            key={project.id}
            tone="warning"
            text={t('projects.fromSpare', { name: shownName(t, project) })}
            onDismiss={() => dismissSpareMessage(project.id)}
          />
        ))}
      {unopened.length > 0 && projects.length > 0 && (
        <Message tone="warning" text={t('unopened.below', { count: unopened.length })} />
      )}
    </>
  );
}
