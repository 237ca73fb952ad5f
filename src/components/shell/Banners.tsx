import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ProblemMessage } from '@/components/connection/ProblemMessage';
import { Message } from '@/components/ui/text/Message';
import { PanelText } from '@/components/ui/text/Text';
import { connection, useConnectionStore } from '@/store/connection';
import { showNotice, useNoticeStore } from '@/store/notice';
import { useSavingStore } from '@/store/storage';
import { space, useWindowShape } from '@/theme/metrics';

const ALERT_TONES = { switchOff: 'danger', checkBattery: 'warning', lineRefused: 'info' } as const;

export function Banners() {
  const { t } = useTranslation();
  const { gutter, height } = useWindowShape();
  const onConnectScreen = usePathname() === '/connect';
  const alerts = useConnectionStore((state) => state.alerts);
  const problem = useConnectionStore((state) => state.problem);
  const savingFails = useSavingStore((state) => state.failing);
  const notice = useNoticeStore((state) => state.text);

  // The other problems arise only on the Connect screen, which shows them all itself.
  const linkEnded = !onConnectScreen && (problem === 'disconnected' || problem === 'radioOff');
  if (!alerts.length && !linkEnded && !savingFails && !notice) return null;

  return (
    <PanelText>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.banners, { maxHeight: height * 0.4 }]}
        contentContainerStyle={[styles.stack, { paddingHorizontal: gutter }]}
      >
        {alerts.map((alert) => (
          <Message
            key={alert}
            tone={ALERT_TONES[alert]}
            title={t(`alert.${alert}.title`)}
            text={t(`alert.${alert}.text`)}
            onDismiss={() => connection.dismiss(alert)}
          />
        ))}
        {linkEnded && <ProblemMessage problem={problem} />}
        {savingFails && <Message tone="danger" title={t('saving.title')} text={t('saving.text')} />}
        {notice && <Message tone="warning" text={notice} onDismiss={() => showNotice(null)} />}
      </ScrollView>
    </PanelText>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0 },
  stack: { gap: space.xs, paddingBottom: space.sm },
});
