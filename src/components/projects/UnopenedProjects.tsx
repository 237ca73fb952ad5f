import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/text/Message';
import { useProjectsStore } from '@/store/projects';

export function UnopenedProjects() {
  const { t } = useTranslation();
  const unopened = useProjectsStore((state) => state.unopened);
  const unlisted = useProjectsStore((state) => state.unlisted);
  if (unlisted)
    return <Message tone="warning" title={t('unlisted.title')} text={t('unlisted.text')} />;

  const reasons = unopened.map(({ reason }) => reason);
  return [...new Set(reasons)].map((reason) => (
    <Message
      key={reason}
      tone="warning"
      title={t('unopened.title', { count: reasons.filter((each) => each === reason).length })}
      text={t(`unopened.${reason}`)}
    />
  ));
}
