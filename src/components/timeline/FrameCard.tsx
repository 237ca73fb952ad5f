import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { valueText } from '@/components/motors/valueText';
import { openFrameMenu, openFrameSheet } from '@/components/routing/editorSheets';
import { Touch } from '@/components/ui/buttons/Touch';
import { Drawing } from '@/components/ui/drawing/Drawing';
import { formatSeconds } from '@/i18n/format';
import { useColors } from '@/theme/colors';
import { TARGET } from '@/theme/metrics';
import { CardHeading, cardOutline } from './CardHeading';
import { CardLanes } from './CardLanes';
import type { Bounds } from './stripLayout';
import type { StripSize } from './stripSize';
import { tapFrame } from './tapFrame';
import { HOLD_MS } from './useCardDrag';
import { useCardFacts } from './useCardFacts';

const MENU_DOTS = `M${TARGET - 11} 9v0.1m0 5v0.1m0 5v0.1`;

interface Props extends Bounds {
  index: number;
  size: StripSize;
  selecting: boolean;
  selected: boolean;
  /** A finger carries its copy, and this one shows where that would land. */
  lifted: boolean;
  /** Handed down, since `useTranslation` is slow to set up. */
  t: TFunction;
}

export const FrameCard = memo(function FrameCard(props: Props) {
  const { index, left, width, size, selecting, selected, lifted, t } = props;
  const colors = useColors();
  const facts = useCardFacts(index);
  if (!facts) return null;

  const { number, frame, lanes, tooFast } = facts;
  const spoken = [
    t('frame.title', { number }),
    t('amount.seconds', { amount: formatSeconds(frame.durationMs) }),
    frame.note,
    ...lanes.map(({ motor, from, to }) => from !== to && `${motor.label} ${valueText(motor, to)}`),
    tooFast && t('frame.tooFast'),
    selected && t('editor.selected'),
  ];

  return (
    <>
      <Touch
        testID="frame-card"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => tapFrame(index, () => openFrameSheet(frame.id))}
        // A hold belongs to the strip's drag gesture, and must not end as a tap.
        delayLongPress={HOLD_MS}
        onLongPress={selecting ? undefined : () => {}}
        style={[
          styles.card,
          cardOutline(colors),
          { left: left + 1, width: width - 2 },
          lifted && styles.lifted,
        ]}
      >
        <CardHeading facts={facts} width={width} size={size} t={t} />
      </Touch>
      {/* Outside the button, whose words voice control takes for its name. */}
      <View
        testID="frame-lanes"
        aria-hidden
        style={[styles.card, styles.lanes, { left, width }, lifted && styles.lifted]}
      >
        <CardLanes lanes={lanes} width={width} size={size} />
      </View>
      {!selecting && (
        <Touch
          label={t('frame.menu', { number })}
          onPress={() => tapFrame(index, () => openFrameMenu(frame.id))}
          delayLongPress={HOLD_MS}
          onLongPress={() => {}}
          style={[styles.menu, { left: left + width - TARGET }]}
        >
          <Drawing
            width={TARGET}
            height={TARGET}
            shapes={[{ d: MENU_DOTS, stroke: colors.secondary, strokeWidth: 3 }]}
          />
        </Touch>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, bottom: 0 },
  lanes: { pointerEvents: 'none' },
  lifted: { opacity: 0.25 },
  menu: { position: 'absolute', width: TARGET, height: TARGET },
});
