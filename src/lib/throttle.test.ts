import { expect, test, vi } from 'vitest';
import { createThrottle } from './throttle';

test('runs the first action at once, then the newest of each period, and never loses the last', () => {
  vi.useFakeTimers();
  const throttle = createThrottle(100);
  const seen = [];
  for (let value = 0; value < 8; value++) {
    throttle.run(() => seen.push(value));
    vi.advanceTimersByTime(30);
  }
  expect(seen).toEqual([0, 3, 6]);
  throttle.flush();
  expect(seen).toEqual([0, 3, 6, 7]);
  expect(vi.getTimerCount()).toBe(0);
});
