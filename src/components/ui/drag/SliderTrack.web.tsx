import { useImperativeHandle, useRef } from 'react';
import { useColors } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { cssClass } from '../layout/cssClass.web';
import { along, MARK, THUMB, TRACK, type SliderTrackProps } from './sliderParts';

/** Plain elements, which cost far less than Views, and a thumb that moves without rendering. */
export function SliderTrack({ ref, thumbAt, markAt, color }: SliderTrackProps) {
  const colors = useColors();
  const thumb = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => (offset) => thumb.current && hold(thumb.current, offset), []);
  const left = `var(--held-left, calc(${thumbAt} * (100% - ${THUMB.size}px)))`;
  return (
    <>
      <div className={classes.track} style={{ backgroundColor: colors.border }} />
      <div style={{ ...MARK, ...along(markAt, MARK.width), backgroundColor: colors.text }} />
      <div
        ref={thumb}
        className={classes.thumb}
        style={{ left, backgroundColor: colors.onFill, borderColor: color }}
      />
    </>
  );
}

function hold(thumb: HTMLElement, offset: number | null) {
  const held = offset !== null;
  thumb.style.transform = held ? `translateX(${offset}px)` : '';
  if (held === thumb.hasAttribute('data-gliding')) return;
  thumb.toggleAttribute('data-gliding', held);
  thumb.style.setProperty('--held-left', held ? '0px' : null);
}

const classes = {
  track: cssClass({ height: TRACK, borderRadius: radius.round, marginInline: THUMB.size / 2 }),
  thumb: cssClass({
    position: 'absolute',
    boxSizing: 'border-box',
    width: THUMB.size,
    height: THUMB.size,
    borderRadius: radius.round,
    borderStyle: 'solid',
    borderWidth: THUMB.ring,
  }),
};
