import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { connection, useConnectionStore } from '@/store/connection';
import { space } from '@/theme/metrics';
import { DeviceRow } from './DeviceRow';

interface Props {
  showAll: boolean;
  onShowAll: (showAll: boolean) => void;
  onFind: () => void;
}

/** Every button stands above the list, which only ever grows downwards. */
export function RobotFinder({ showAll, onShowAll, onFind }: Props) {
  const { t } = useTranslation();
  const status = useConnectionStore((state) => state.status);
  const devices = useConnectionStore((state) => state.devices);
  const seconds = useConnectionStore((state) => state.scanSecondsLeft);
  const busy = status === 'scanning' || status === 'connecting';

  return (
    <Card>
      <Text role="heading" size="title">
        {t('connect.heading')}
      </Text>
      <Text color="secondary">
        {t(connection.usesChooser ? 'connect.chooserHint' : 'connect.listHint')}
      </Text>
      <Row wrap>
        {busy ? (
          <Row style={styles.action}>
            <Text bold tabular numberOfLines={1} style={styles.progress}>
              {seconds > 0 ? t('connect.searching', { seconds }) : t(`status.${status}`)}
            </Text>
            <Button label={t('common.cancel')} onPress={() => connection.cancel()} />
          </Row>
        ) : (
          <Button
            testID="find-robot"
            look="primary"
            icon="search"
            label={t('connect.find')}
            onPress={onFind}
            style={styles.action}
          />
        )}
        <Button
          testID="practice-robot"
          icon="robot"
          label={t('practice.use')}
          onPress={() => connection.connectPractice()}
          style={styles.action}
        />
      </Row>
      <View style={styles.list}>
        <Toggle
          text={t('connect.showAll')}
          value={showAll}
          disabled={status === 'connecting'}
          onChange={onShowAll}
        />
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} onPress={() => connection.connect(device)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 260 },
  progress: { flex: 1 },
  list: { gap: space.sm },
});
