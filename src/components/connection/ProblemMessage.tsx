import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Message, type MessageAction } from '@/components/ui/text/Message';
import { useSheetOpen } from '@/hooks/useSheetOpen';
import type { LinkProblem } from '@/lib/link/connectionState';
import { connection, startPractising, useConnected, useConnectionStore } from '@/store/connection';
import { crashReporter } from '@/store/storage';

interface Props {
  problem: LinkProblem;
  /** Given on the Connect screen. Anywhere else, the way on is to open that screen. */
  onRetry?: () => void;
}

export function ProblemMessage({ problem, onRetry }: Props) {
  const { t } = useTranslation();
  const connected = useConnected();
  const lostPractice = useConnectionStore((state) => state.practice && state.status === 'lost');
  const sheetOpen = useSheetOpen();

  function nextAction(): MessageAction | undefined {
    if (connected || sheetOpen) return undefined;
    if (lostPractice) return { label: t('connect.tryAgain'), onPress: startPractising };
    if (!onRetry) return { label: t('connect.again'), onPress: () => router.navigate('/connect') };
    if (problem === 'noBluetooth' || problem === 'needsHttps') return undefined;
    // A page cannot open a browser's settings.
    if (Platform.OS !== 'web' && (problem === 'permissionDenied' || problem === 'locationOff')) {
      return { label: t('connect.openSettings'), onPress: () => openSettings(problem) };
    }
    return { label: t('connect.tryAgain'), onPress: onRetry };
  }

  return (
    <Message
      tone="warning"
      title={t(`problem.${problem}.title`)}
      text={connected ? t('problem.reconnected') : t(`problem.${problem}.text`)}
      action={nextAction()}
      onDismiss={() => connection.dismiss(problem)}
    />
  );
}

function openSettings(problem: 'permissionDenied' | 'locationOff') {
  const opening =
    problem === 'locationOff'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  opening.catch((error) => crashReporter.report(error));
}
