import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName } from '@/theme/colors';
import { radius, space, TARGET, useWindowShape } from '@/theme/metrics';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'info', fill: 'selected', border: 'selectedBorder', ink: 'text' },
  warning: { icon: 'warning', fill: 'warningTint', border: 'warning', ink: 'warningText' },
  danger: { icon: 'emergency', fill: 'dangerTint', border: 'danger', ink: 'dangerText' },
} satisfies Record<string, { icon: IconName } & Record<'fill' | 'border' | 'ink', ColorName>>;

export interface MessageAction {
  label: string;
  onPress: () => void;
}

interface Props {
  tone: keyof typeof TONES;
  title?: string;
  text: string;
  action?: MessageAction;
  onDismiss?: () => void;
}

/** What happened, and what to do next. */
export function Message({ tone, title, text, action, onDismiss }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill, border, ink } = TONES[tone];
  const size = useWindowShape().tablet ? 'body' : 'small';
  useAnnouncement(title ?? text);
  return (
    <Row
      role="alert"
      style={[styles.message, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon name={icon} color={ink} />
      <Row wrap style={styles.body}>
        <View style={styles.words}>
          {title && (
            <Text bold size={size} color={ink}>
              {title}
            </Text>
          )}
          <Text size={size} color={ink}>
            {text}
          </Text>
        </View>
        {action && <Button {...action} />}
      </Row>
      {onDismiss && (
        <Button look="bare" icon="close" iconOnly label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: TARGET,
    padding: space.xs,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  body: { flex: 1, rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: space.xs },
});
