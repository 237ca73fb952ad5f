import { range } from 'es-toolkit';
import { memo } from 'react';
import { Caption } from '@/components/ui/drawing/Caption';
import { useAtPlayhead } from '@/hooks/useAtPlayhead';
import { useQuickT } from '@/i18n/quickT';
import { placeAt, placeOf, startOf, storedAt } from '@/lib/motion/timeline';
import { space } from '@/theme/metrics';
import type { StripProps } from './strip';
import { boundsOf, passShown } from './stripLayout';
import { STRIP_MARGIN } from './stripSize';
import { useNearCards } from './useNearCards';

const LEAST_GAP = 72;

/** When each card starts. Over a group they tell the times of the pass that the playhead is in. */
export function CardTicks(strip: StripProps) {
  const { layout, size } = strip;
  const { timeline } = layout;
  const near = useNearCards(strip);
  const inLaterPassMs = useAtPlayhead('dials', (_, { elapsedMs }) => {
    const place = placeAt(timeline, elapsedMs);
    return storedAt(timeline, place).pass > 1 ? startOf(timeline, place + 1) : 0;
  });
  if (!near) return null;
  return range(near.first, near.last + 1).map((index) => {
    const place = placeOf(timeline, index, passShown(timeline, index, inLaterPassMs));
    return (
      <Tick
        key={index}
        scale={size.panelScale}
        left={boundsOf(layout, index).left}
        ms={startOf(timeline, place)}
      />
    );
  });
}

/** Round times, for Fit. */
export function EvenTicks({ layout: { timeline, width }, size }: StripProps) {
  const leastMs = (LEAST_GAP * size.panelScale * timeline.totalMs) / width;
  const power = 10 ** Math.max(1, Math.floor(Math.log10(leastMs)));
  const stepMs = power * ([1, 2, 5].find((times) => times * power >= leastMs) ?? 10);
  return range(0, timeline.totalMs - leastMs / 2, stepMs).map((ms) => (
    <Tick key={ms} scale={size.panelScale} left={(ms * width) / timeline.totalMs} ms={ms} />
  ));
}

const Tick = memo(function Tick({ left, ms, scale }: { left: number; ms: number; scale: number }) {
  const t = useQuickT();
  // The words stand clear of a playhead that rests on the tick.
  return (
    <Caption
      inset={{ bottom: space.sm }}
      at={{ left }}
      color="secondary"
      scale={scale}
      ruledAt={STRIP_MARGIN + 2}
    >
      {t('amount.seconds', { amount: ms / 1000 })}
    </Caption>
  );
});
