import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touch } from '@/components/ui/buttons/Touch';
import { Dot } from '@/components/ui/text/Dot';
import { Text } from '@/components/ui/text/Text';
import type { ConnectionStatus } from '@/lib/link/connectionState';
import { useConnectionStore } from '@/store/connection';
import { useColors, type ColorName } from '@/theme/colors';
import { radius, space, TARGET, useWindowShape } from '@/theme/metrics';
import { robotName, shortId } from './robotName';

const DOT_COLORS: Record<ConnectionStatus, ColorName> = {
  off: 'warning',
  unauthorized: 'warning',
  idle: 'outline',
  scanning: 'selectedBorder',
  connecting: 'selectedBorder',
  connected: 'connected',
  lost: 'danger',
};

export function ConnectionBadge({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tablet } = useWindowShape();
  const state = useConnectionStore();

  const status = t(`status.${state.status}`);
  const name = state.status === 'connected' ? robotName(t, state) : null;
  const shortName = state.practice ? t('practice.short') : shortId(state.deviceId ?? '');
  return (
    <Touch
      testID="connection-badge"
      label={t('status.badge', { status: name ? `${name}, ${status}` : status })}
      disabled={disabled}
      onPress={() => router.navigate('/connect')}
      style={[
        styles.badge,
        !tablet && styles.narrow,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <Dot color={colors[DOT_COLORS[state.status]]} />
      {name && (
        <Text bold size={tablet ? 'body' : 'small'} numberOfLines={1} style={styles.words}>
          {tablet ? name : shortName}
        </Text>
      )}
      {!name && (
        <Text size="small" color="secondary" numberOfLines={2} style={styles.words}>
          {status}
        </Text>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: TARGET,
    maxWidth: '36%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  narrow: { gap: space.xs, paddingHorizontal: space.sm },
  words: { flexShrink: 1 },
});
