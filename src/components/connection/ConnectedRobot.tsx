import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopButton } from '@/components/connection/StopButton';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Dot } from '@/components/ui/text/Dot';
import { Text } from '@/components/ui/text/Text';
import { connection, useConnectionStore } from '@/store/connection';
import { useColors } from '@/theme/colors';
import { robotName } from './robotName';

export function ConnectedRobot() {
  const { t } = useTranslation();
  const colors = useColors();
  const state = useConnectionStore();
  return (
    <Card>
      <View>
        <Row>
          <Dot color={colors.connected} />
          <Text role="heading" size="title" style={styles.name}>
            {robotName(t, state)}
          </Text>
        </Row>
        <Text color="secondary">
          {state.practice
            ? t('practice.hint')
            : t('connect.firmware', { version: state.firmwareVersion ?? '' })}
        </Text>
      </View>
      <Row wrap>
        <Button
          icon="disconnect"
          label={t('connect.disconnect')}
          onPress={() => connection.disconnect()}
        />
        <StopButton look="danger" icon="emergency" label={t('common.emergencyStop')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
