import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldWarning } from '@/components/ui/fields/FieldWarning';
import { NumberField } from '@/components/ui/fields/NumberField';
import { Row } from '@/components/ui/layout/Row';
import type { Typing } from '@/components/ui/sheets/useDraft';
import { Hint } from '@/components/ui/text/Hint';
import { Text } from '@/components/ui/text/Text';
import { ANGLE, rangeOf, type Motor, type Project } from '@/lib/project/model';
import { countClampedFrames, hasValidLimits, tidyMotor } from '@/lib/project/motorEdits';
import { space } from '@/theme/metrics';

const FIELDS = ['minAngle', 'maxAngle', 'homeAngle'] as const;

interface Props {
  project: Project;
  motor: Motor;
  typing: Typing;
  onChange: (fields: Partial<Motor>) => void;
}

/** What else saving a servo with these limits changes. */
export function limitWarnings(t: TFunction, project: Project, motor: Motor): string[] {
  if (motor.type !== 'servo') return [];
  const { homeAngle } = tidyMotor(motor);
  const count = countClampedFrames(project, motor);
  return [
    ...(homeAngle === motor.homeAngle ? [] : [t('motor.homeMoved', { angle: homeAngle })]),
    ...(count === 0 ? [] : [t('motor.clampedFrames', { count })]),
  ];
}

export function ServoLimits({ project, motor, typing, onChange }: Props) {
  const { t } = useTranslation();
  const valid = hasValidLimits(motor);
  const shown = valid ? tidyMotor(motor) : motor;
  const warnings = valid ? limitWarnings(t, project, motor) : [t('motor.badLimits')];
  return (
    <View style={styles.stack}>
      <Row wrap style={styles.fields}>
        {FIELDS.map((field) => (
          <View key={field} style={styles.stack}>
            <Text bold>{t(`motor.${field}`)}</Text>
            <NumberField
              label={t(`motor.${field}`)}
              value={shown[field]}
              unit="degrees"
              range={field === 'homeAngle' && valid ? rangeOf(motor) : ANGLE}
              typing={typing}
              onChange={(angle) => onChange({ [field]: angle })}
            />
          </View>
        ))}
      </Row>
      <Hint text={t('motor.homeHint')} />
      {warnings.map((warning) => (
        <FieldWarning key={warning} text={warning} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  fields: { alignItems: 'flex-start', gap: space.md },
});
