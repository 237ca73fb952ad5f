import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AlertMessage } from '@/components/connection/AlertMessage';
import { ProblemMessage } from '@/components/connection/ProblemMessage';
import { useStillUnderFinger } from '@/components/ui/buttons/finger';
import { Message } from '@/components/ui/text/Message';
import { PanelText } from '@/components/ui/text/Text';
import { useConnectionStore } from '@/store/connection';
import { dismissNotice, useNoticeStore } from '@/store/notice';
import { useSavingStore } from '@/store/storage';
import { useColors } from '@/theme/colors';
import { space, useWindowShape } from '@/theme/metrics';

/** The most of the window's height that banners take. Any more of them scroll. */
const MOST_SHARE = { usual: 0.33, sidewaysPhone: 0.24 };

export function Banners() {
  const { t } = useTranslation();
  const onConnectScreen = usePathname() === '/connect';
  const alerts = useConnectionStore((state) => state.alerts);
  const problem = useConnectionStore((state) => state.problem);
  const savingFails = useSavingStore((state) => state.failing);
  const notice = useNoticeStore((state) => state.wording);

  // The other problems arise only on the Connect screen, which shows them all itself.
  const linkEnded = !onConnectScreen && (problem === 'disconnected' || problem === 'radioOff');

  return (
    <BannerRoom empty={!alerts.length && !linkEnded && !savingFails && !notice}>
      {alerts.map((alert) => (
        <AlertMessage key={alert} alert={alert} />
      ))}
      {linkEnded && <ProblemMessage problem={problem} />}
      {savingFails && <Message tone="danger" title={t('saving.title')} text={t('saving.text')} />}
      {notice && <Message tone="warning" text={notice(t)} onDismiss={dismissNotice} />}
    </BannerRoom>
  );
}

/** Banners come and go at once, but the page below makes room only when no finger is at work on it. */
function BannerRoom({ empty, children }: { empty: boolean; children: ReactNode }) {
  const colors = useColors();
  const { gutter, height, sidewaysPhone } = useWindowShape();
  const [needed, setNeeded] = useState(0);
  const given = useStillUnderFinger(empty ? 0 : needed);
  const maxHeight = height * MOST_SHARE[sidewaysPhone ? 'sidewaysPhone' : 'usual'];

  return (
    <View testID="banner-room" style={[styles.room, { height: given }]}>
      {!empty && (
        <ScrollView
          testID="banners"
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.height)}
          style={[styles.banners, { maxHeight, backgroundColor: colors.page }]}
          contentContainerStyle={[styles.stack, { paddingHorizontal: gutter }]}
        >
          <PanelText>{children}</PanelText>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { zIndex: 1 },
  banners: { position: 'absolute', top: 0, left: 0, right: 0 },
  stack: { gap: space.xs, paddingBottom: space.sm },
});
