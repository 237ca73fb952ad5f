import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Touch } from '@/components/ui/buttons/Touch';
import { Row } from '@/components/ui/layout/Row';
import { Text } from '@/components/ui/text/Text';
import type { FoundDevice } from '@/lib/link/connectionState';
import { useConnectionStore } from '@/store/connection';
import { useSettingsStore } from '@/store/settings';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { shortId } from './robotName';
import { barsFor, MOST_BARS, SignalMeter } from './SignalMeter';

export function DeviceRow({ device, onPress }: { device: FoundDevice; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const connectingTo = useConnectionStore((state) =>
    state.status === 'connecting' ? state.deviceId : null,
  );
  const usedLast = useSettingsStore((state) => state.lastDeviceId === device.id);

  const busy = connectingTo === device.id;
  const name = device.name ?? t('connect.unnamed');
  const bars = barsFor(device.rssi);
  const signal = t('connect.signal', { bars, most: MOST_BARS });
  const mark = usedLast ? t('connect.usedLast') : null;
  return (
    <Touch
      testID="device-row"
      label={[name, shortId(device.id), mark, signal].filter(Boolean).join(', ')}
      aria-busy={busy}
      disabled={connectingTo !== null && !busy}
      onPress={onPress}
    >
      <Row style={[styles.row, { borderColor: usedLast ? colors.selectedBorder : colors.border }]}>
        <Text bold numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text tabular>{shortId(device.id)}</Text>
        <Text size="small" color="primaryText" numberOfLines={1} style={styles.mark}>
          {mark}
        </Text>
        {busy ? <ActivityIndicator color={colors.primaryText} /> : <SignalMeter bars={bars} />}
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.md, borderWidth: 1, borderRadius: radius.md },
  name: { flexShrink: 1 },
  mark: { flexGrow: 1, flexShrink: 1 },
});
