import type { TFunction } from 'i18next';
import { formatSeconds } from '@/i18n/format';
import type { TooFast } from '@/lib/motion/servoSpeed';
import { SHORTEST_SMOOTHABLE_MS, type SmoothRefusal } from '@/lib/motion/smooth';

/** Which servo is asked too much in a frame of `durationMs`, and by which way in. */
export function tooFastText(t: TFunction, { motor, wayIn }: TooFast, durationMs: number): string {
  return t(`tooFast.${wayIn.by}`, {
    label: motor.label,
    seconds: formatSeconds(durationMs),
    from: wayIn.fromIndex + 1,
  });
}

export function smoothRefusalText(t: TFunction, refusal: SmoothRefusal): string {
  if (refusal.reason !== 'jumps') {
    return t(`smoothRefusal.${refusal.reason}`, { seconds: SHORTEST_SMOOTHABLE_MS / 1000 });
  }
  const { by, fromIndex } = refusal.wayIn;
  return t(by === 'loop' ? 'smoothRefusal.loopJumps' : 'smoothRefusal.repeatJumps', {
    from: fromIndex + 1,
  });
}
