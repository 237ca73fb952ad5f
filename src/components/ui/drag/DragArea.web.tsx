import { useEffect, useEffectEvent, useRef } from 'react';
import { fingerDown, fingerUp } from '../buttons/finger';
import { isStrayTap } from '../buttons/strayTap';
import { cssClass, likeView } from '../layout/cssClass.web';
import { sliderAttributes } from './adjustable';
import { SLOP, type DragAreaProps, type DragHandling } from './drag';
import { useTouchScrollLock } from './useTouchScrollLock';

/** On plain pointer events, since gesture-handler's web side measures the page on every move. */
export function DragArea({ testID, adjustable, style, children, ...handling }: DragAreaProps) {
  const area = useRef<HTMLDivElement>(null);
  const press = useRef<Press | null>(null);
  useTouchScrollLock(area, () => press.current?.grabbed ?? false);

  const latest = useEffectEvent(() => handling);
  useEffect(() => {
    const element = area.current;
    if (!element) return;
    element.onpointerdown = (down) => {
      if (press.current?.held || down.button !== 0) return;
      const { left, width } = element.getBoundingClientRect();
      latest().onWidth?.(width);
      press.current = followPress(down, left, () => latest());
    };
    return () => press.current?.end();
  }, []);

  const touchAction = handling.scrollsPast ? 'pan-y' : 'none';
  const touches = cssClass({ touchAction, userSelect: 'none', pointerEvents: 'auto' });
  return (
    <div
      ref={area}
      data-testid={testID}
      {...(adjustable && sliderAttributes(adjustable))}
      {...likeView(style, touches)}
    >
      {children}
    </div>
  );
}

interface Press {
  held: boolean;
  /** Stays true after the lift, since the touch's own last event comes later still. */
  grabbed: boolean;
  end(): void;
}

function followPress(down: PointerEvent, areaLeft: number, handling: () => DragHandling): Press {
  const listening = new AbortController();
  const stray = isStrayTap(handling().name, { nativeEvent: down, timeStamp: down.timeStamp });
  const press = { held: true, grabbed: false, end };
  const fingerOf = ({ clientX, clientY }: PointerEvent) => ({
    x: clientX - areaLeft,
    absoluteX: clientX,
    absoluteY: clientY,
  });

  function grab(event: PointerEvent) {
    press.grabbed = true;
    handling().onGrab(fingerOf(event));
  }

  function end(completed = false) {
    if (press.held && press.grabbed) handling().onRelease(completed);
    if (press.held) fingerUp(handling().name);
    press.held = false;
    listening.abort();
  }

  function on(type: `pointer${'move' | 'up' | 'cancel'}`, act: (event: PointerEvent) => void) {
    const listener = (event: PointerEvent) => event.pointerId === down.pointerId && act(event);
    addEventListener(type, listener, { capture: true, signal: listening.signal });
  }

  on('pointermove', (move) => {
    // React would search the whole tree for a handler, twice.
    move.stopPropagation();
    const across = Math.abs(move.clientX - down.clientX);
    // A context menu swallows the mouse button's release.
    if (move.buttons === 0) end();
    else if (press.grabbed) handling().onMove(fingerOf(move));
    else if (across > Math.max(SLOP, Math.abs(move.clientY - down.clientY) / 2)) grab(move);
  });
  on('pointerup', (up) => {
    const tapped = Math.hypot(up.clientX - down.clientX, up.clientY - down.clientY) <= SLOP;
    if (tapped && !press.grabbed && !stray) {
      // A tap does not count as grabbed, so the browser still moves the focus for it.
      handling().onGrab(fingerOf(up));
      handling().onRelease(true);
    }
    end(!stray);
  });
  on('pointercancel', () => end());

  fingerDown();
  if (!handling().scrollsPast) grab(down);
  return press;
}
