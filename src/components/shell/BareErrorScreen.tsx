import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, Text, type PressableProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { player } from '@/store/playback';
import { useColors, type ColorName } from '@/theme/colors';
import { fonts } from '@/theme/fonts';
import { radius, space, TARGET, textSizes } from '@/theme/metrics';
import { useRecovery } from './useRecovery';

/**
 * Takes the place of the whole app when the shell fails to draw, so it has its own Emergency stop.
 * It uses none of the shared controls, since one of them may be what failed.
 */
export function BareErrorScreen({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const backToList = useRecovery(error);
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <BareButton
        testID="emergency-stop"
        fill="danger"
        align="flex-end"
        label={t('common.emergencyStop')}
        // A finger stops the robot as it lands. A screen reader only presses.
        onPressIn={() => player.stop()}
        onPress={() => player.stop()}
      />
      <ScrollView contentContainerStyle={styles.message}>
        <Text role="heading" style={[styles.title, { color: colors.text }]}>
          {t('crash.title')}
        </Text>
        <Text style={[styles.text, { color: colors.secondary }]}>{t('crash.text')}</Text>
        <BareButton
          fill="primary"
          align="center"
          label={t('projects.backToList')}
          onPress={backToList}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

interface BareButtonProps extends Pick<PressableProps, 'testID' | 'onPress' | 'onPressIn'> {
  label: string;
  fill: ColorName;
  align: 'center' | 'flex-end';
}

function BareButton({ label, fill, align, ...props }: BareButtonProps) {
  const colors = useColors();
  const look = { alignSelf: align, backgroundColor: colors[fill] };
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.button, look, pressed && styles.pressed]}
    >
      <Text style={[styles.label, { color: colors.onFill }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.sm },
  message: { alignItems: 'center', gap: space.md, padding: space.lg },
  title: { ...textSizes.title, ...fonts.bold, textAlign: 'center' },
  text: { ...textSizes.body, ...fonts.regular, maxWidth: 440, textAlign: 'center' },
  button: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  pressed: { opacity: 0.7 },
  label: { ...textSizes.body, ...fonts.bold },
});
