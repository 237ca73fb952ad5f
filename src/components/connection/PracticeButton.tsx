import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { connection } from '@/store/connection';

interface Props {
  /** With fewer words, for a phone. */
  brief?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PracticeButton({ brief, style }: Props) {
  const { t } = useTranslation();
  return (
    <Button
      testID="practice-robot"
      icon={brief ? undefined : 'robot'}
      label={t(brief ? 'practice.name' : 'practice.use')}
      onPress={() => connection.connectPractice()}
      style={style}
    />
  );
}
