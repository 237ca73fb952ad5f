import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { valueText } from '@/components/motors/valueText';
import { openFrameMenu, openFrameSheet } from '@/components/routing/editorSheets';
import { Touch } from '@/components/ui/buttons/Touch';
import { formatSeconds } from '@/i18n/format';
import { useQuickT } from '@/i18n/quickT';
import { themedStyles } from '@/theme/colors';
import { radius, TARGET } from '@/theme/metrics';
import type { CardFacts } from './cardFacts';
import { CardHeading, cardOutline } from './CardHeading';
import { LIFTED_OPACITY, type StripSize } from './stripSize';
import { tapFrame } from './tapFrame';
import { HOLD_MS } from './useCardDrag';

interface Props {
  card: CardFacts;
  size: StripSize;
  selecting: boolean;
  selected: boolean;
  /** A finger carries its copy, and this one shows where that would land. */
  lifted: boolean;
}

/** A card's two buttons. `CardLanes` draws over them, and a hold belongs to the strip's drag. */
export const FrameCard = memo(function FrameCard(props: Props) {
  const { card, size, selecting, selected, lifted } = props;
  const t = useQuickT();
  const styles = useStyles();

  const { index, left, width, frame, lanes, tooFast } = card;
  const number = index + 1;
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
        longestTapMs={selecting ? undefined : HOLD_MS}
        style={[styles.card, { left: left + 1, width: width - 2 }, lifted && styles.lifted]}
      >
        <CardHeading card={card} size={size} />
      </Touch>
      {!selecting && (
        <Touch
          label={t('frame.menu', { number })}
          onPress={() => tapFrame(index, () => openFrameMenu(frame.id))}
          longestTapMs={HOLD_MS}
          style={[styles.menu, { left: left + width - TARGET }]}
          pressedStyle={styles.menuPressed}
        />
      )}
    </>
  );
}, isEqual);

const useStyles = themedStyles((colors) => ({
  card: cardOutline(colors),
  lifted: { opacity: LIFTED_OPACITY },
  menu: { position: 'absolute', width: TARGET, height: TARGET },
  menuPressed: { borderRadius: radius.sm, backgroundColor: colors.selected },
}));
