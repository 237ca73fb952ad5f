import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dot } from '@/components/ui/Dot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { connection, practiceRobot, useConnectionStore } from '@/store/connection';
import { player } from '@/store/playback';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/metrics';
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
        <Button
          look="danger"
          icon="emergency"
          label={t('common.emergencyStop')}
          onPress={() => player.stop()}
        />
      </Row>
      {state.practice && <PracticeSwitches />}
    </Card>
  );
}

/** Lets a class see what the app does when a robot fails. */
function PracticeSwitches() {
  const { t } = useTranslation();
  const [silent, setSilent] = useState(() => practiceRobot.isSilent());

  function changeSilent(value: boolean) {
    practiceRobot.setSilent(value);
    setSilent(value);
  }

  return (
    <Row wrap style={styles.switches}>
      <Toggle text={t('practice.silent')} value={silent} onChange={changeSilent} />
      <Button label={t('practice.drop')} onPress={() => practiceRobot.drop()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  switches: { columnGap: space.lg },
});
