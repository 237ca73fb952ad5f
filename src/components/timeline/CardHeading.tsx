import { Caption } from '@/components/ui/drawing/Caption';
import { Drawing } from '@/components/ui/drawing/Drawing';
import type { Shape } from '@/components/ui/drawing/shape';
import { formatSeconds } from '@/i18n/format';
import { useQuickT } from '@/i18n/quickT';
import { useColors, type Colors } from '@/theme/colors';
import { radius, space, textSizes } from '@/theme/metrics';
import type { CardFacts } from './cardFacts';
import { DIGIT_WIDTH, type StripSize } from './stripSize';

const WARNING_WIDTH = 20;

export function cardOutline({ card, border }: Colors) {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: border,
    backgroundColor: card,
  } as const;
}

export function CardHeading({ card, size }: { card: CardFacts; size: StripSize }) {
  const { index, frame, tooFast } = card;
  const number = index + 1;
  const t = useQuickT();
  const colors = useColors();
  const { headerHeight, narrow, panelScale: scale } = size;
  const lineHeight = textSizes.small.lineHeight * scale;
  const onLine = (line: number, indent: number) => ({
    left: space.sm + indent,
    top: 2 + line * lineHeight,
    right: 0,
  });
  const numberWidth = (String(number).length * DIGIT_WIDTH + 6) * scale;
  const noteAt = onLine(narrow ? 2 : 1, tooFast ? WARNING_WIDTH : 0);

  return (
    <>
      {tooFast && (
        <Drawing
          width={noteAt.left}
          height={headerHeight}
          shapes={warningSign(space.sm + 7, noteAt.top + lineHeight / 2, colors)}
        />
      )}
      <Caption inset={onLine(0, 0)} scale={scale} bold>
        {number}
      </Caption>
      <Caption
        inset={narrow ? onLine(1, 0) : onLine(0, numberWidth)}
        color="secondary"
        scale={scale}
      >
        {t('amount.seconds', { amount: formatSeconds(frame.durationMs) })}
      </Caption>
      {frame.note !== '' && (
        <Caption typed inset={noteAt} scale={scale}>
          {frame.note}
        </Caption>
      )}
    </>
  );
}

function warningSign(x: number, y: number, { warningText, card }: Colors): Shape[] {
  return [
    { d: `M${x} ${y - 6}l7 12h-14z`, fill: warningText, stroke: warningText, strokeWidth: 2 },
    { d: `M${x} ${y - 2}v3.5m0 3v0.1`, stroke: card, strokeWidth: 1.8 },
  ];
}
