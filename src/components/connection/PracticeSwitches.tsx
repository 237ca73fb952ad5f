import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { Toggle } from '@/components/ui/fields/Toggle';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import {
  practiceRobot,
  silencePracticeRobot,
  useConnectionStore,
  usePracticeStore,
} from '@/store/connection';
import { space } from '@/theme/metrics';

/** Lets a class see what the app does when a robot fails. */
export function PracticeSwitches() {
  const { t } = useTranslation();
  const connected = useConnectionStore((state) => state.practice && state.status === 'connected');
  const silent = usePracticeStore((state) => state.silent);
  // A silent robot cannot be connected to, so its switch has to stay in reach.
  if (!connected && !silent) return null;

  return (
    <Card>
      <Text bold>{t('practice.faults')}</Text>
      <Row wrap style={styles.switches}>
        <Toggle text={t('practice.silent')} value={silent} onChange={silencePracticeRobot} />
        {connected && <Button label={t('practice.drop')} onPress={() => practiceRobot.drop()} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  switches: { columnGap: space.lg },
});
