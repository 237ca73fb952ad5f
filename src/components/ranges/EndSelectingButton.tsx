import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { useKeyPress } from '@/components/ui/keys/keyboard';
import { useSheetOpen } from '@/hooks/useSheetOpen';
import { endSelecting } from '@/store/ranges';

/** Escape and Android's Back do the same, unless they have a sheet or a screen to close first. */
export function EndSelectingButton() {
  const { t } = useTranslation();
  const covered = useSheetOpen();
  const inFront = useIsFocused() && !covered;

  useKeyPress(({ key }) => key === 'Escape' && inFront, endSelecting);
  useEffect(() => {
    if (Platform.OS !== 'android' || !inFront) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelecting();
      return true;
    });
    return () => listener.remove();
  }, [inFront]);

  return (
    <Button
      testID="end-select"
      icon="close"
      iconOnly
      label={t('range.end')}
      onPress={endSelecting}
    />
  );
}
