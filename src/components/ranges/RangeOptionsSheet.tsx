import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/buttons/Button';
import { MenuItem } from '@/components/ui/buttons/MenuItem';
import { Row } from '@/components/ui/layout/Row';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useGoBack } from '@/components/ui/sheets/useGoBack';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/components/ui/text/useAnnouncement';
import * as commands from '@/lib/editor/rangeCommands';
import { STRETCH_REFUSALS } from '@/lib/project/stretch';
import { useEditorStore } from '@/store/editor';
import * as ranges from '@/store/ranges';
import { space, textSizes, useWindowShape } from '@/theme/metrics';
import { rangeTitle } from './groupText';
import type { RangeSheetProps } from './RouteRange';
import { ToolItem } from './ToolItem';
import { useRangeLength } from './useRangeLength';

/** The tools that a narrow toolbar has no room for. */
export function RangeOptionsSheet({ range }: RangeSheetProps) {
  const { t } = useTranslation();
  const close = useGoBack();
  const projectId = useEditorStore((state) => state.projectId);
  return (
    <Sheet title={rangeTitle(t, range)} onClose={close}>
      <TempoButtons range={range} />
      <View>
        <ToolItem
          icon="copy"
          label={t('common.duplicate')}
          command={commands.duplicateRange}
          onPress={ranges.duplicateRange}
        />
        <ToolItem
          icon="backwards"
          label={t('range.backwards')}
          command={commands.addBackwards}
          onPress={ranges.addBackwards}
        />
        <MenuItem
          icon="steady"
          label={t('range.steadily')}
          onPress={() => router.replace(`/project/${projectId}/turn-steadily`)}
        />
        <ToolItem icon="select" label={t('range.all')} onPress={ranges.selectAll} />
        <ToolItem icon="delete" danger label={t('common.delete')} onPress={ranges.deleteRange} />
      </View>
    </Sheet>
  );
}

/** These two leave the sheet open, to be pressed again. Their message has its room kept for it. */
function TempoButtons({ range }: RangeSheetProps) {
  const { t } = useTranslation();
  const { panelScale } = useWindowShape();
  const length = useRangeLength(range);
  const lastRefusal = ranges.useRangeRefusal();
  const reason = STRETCH_REFUSALS.find((each) => each === lastRefusal);
  const refusal = reason && t(`rangeRefusal.${reason}`);
  const lines = Math.ceil(2 * panelScale);
  useAnnouncement(refusal ?? length);
  return (
    <View style={styles.tempo}>
      <Row>
        {(['slower', 'faster'] as const).map((tempo) => (
          <Button
            key={tempo}
            icon={tempo}
            label={t(`range.${tempo}`)}
            onPress={() => ranges.changeTempo(tempo)}
            style={styles.half}
          />
        ))}
      </Row>
      <Text
        role="status"
        size="small"
        maxFontSizeMultiplier={panelScale}
        color={refusal ? 'warningText' : 'secondary'}
        style={{ minHeight: lines * textSizes.small.lineHeight * panelScale }}
      >
        {refusal ?? t('range.tempoHint', { length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tempo: { gap: space.xs, marginBottom: -space.md },
  half: { flex: 1 },
});
