import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStripScroller } from './stripScroller';

const VIEW = 200;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (run) => setTimeout(run, 16));
});
afterEach(() => vi.useRealTimers().unstubAllGlobals());

/** How far a phone's strip scrolls in a second, under a finger that rests there in its view. */
function scrolledUnder(viewX) {
  const scroller = createStripScroller();
  let offset;
  scroller.resize(VIEW, 20_000);
  scroller.watch((now) => (offset = now));
  scroller.grab({ x: 40, absoluteX: 50 }, () => {});
  scroller.move({ absoluteX: viewX });
  vi.advanceTimersByTime(1000);
  return offset;
}

test('a finger may rest anywhere in view, and scrolls gently from outside it', () => {
  expect(scrolledUnder(VIEW - 1)).toBe(0);
  expect(scrolledUnder(VIEW + 10)).toBeLessThan(50);
  expect(scrolledUnder(VIEW + 500)).toBeGreaterThan(VIEW / 2);
  expect(scrolledUnder(VIEW + 500)).toBeLessThan(VIEW);
});
