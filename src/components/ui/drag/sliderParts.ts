import type { Ref } from 'react';

export const THUMB = { size: 28, ring: 4 };
export const TRACK = 6;
export const MARK = { width: 2, height: 22 };

/** Puts the thumb this far along the track, whatever the value, until it is given null. */
export type HoldThumb = (offset: number | null) => void;

export interface SliderTrackProps {
  ref: Ref<HoldThumb>;
  /** These two run from 0 to 1. */
  thumbAt: number;
  markAt: number;
  color: string;
}

/** Centres something at a share of the track with no measuring, so a slider is drawn in one pass. */
export function along(share: number, width: number) {
  const marginLeft = (THUMB.size - width) / 2 - share * THUMB.size;
  return { position: 'absolute', left: `${share * 100}%`, marginLeft } as const;
}
