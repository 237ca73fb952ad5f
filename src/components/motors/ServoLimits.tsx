import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftNumber } from '@/components/drafts/DraftNumber';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import { space } from '@/theme/metrics';

const FIELDS = ['minAngle', 'maxAngle', 'homeAngle'] as const;

export function ServoLimits() {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {FIELDS.map((field) => (
        <View key={field} style={styles.field}>
          <Text bold>{t(`motor.${field}`)}</Text>
          <DraftNumber field={field} label={t(`motor.${field}`)} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});
