import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/text/Message';
import type { RobotAlert } from '@/lib/link/connectionState';
import { connection } from '@/store/connection';
import { useEditorStore } from '@/store/editor';

const TONES = { switchOff: 'danger', checkBattery: 'warning' } as const;

export function AlertMessage({ alert }: { alert: RobotAlert }) {
  const { t } = useTranslation();
  const label = useEditorStore(
    ({ project }) => project.motors.find(({ port }) => port === alert)?.label,
  );
  const dismiss = () => connection.dismiss(alert);

  if (alert === 'switchOff' || alert === 'checkBattery') {
    return (
      <Message
        tone={TONES[alert]}
        title={t(`alert.${alert}.title`)}
        text={t(`alert.${alert}.text`)}
        onDismiss={dismiss}
      />
    );
  }
  const title = label
    ? t('alert.refused.motor', { label, port: alert })
    : t('alert.refused.port', { port: alert });
  return <Message tone="info" title={title} text={t('alert.refused.text')} onDismiss={dismiss} />;
}
