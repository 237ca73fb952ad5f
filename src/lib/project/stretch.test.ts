import { expect, test } from 'vitest';
import { project } from '../../../tests/support/projects';
import { nextStretch, stretchRange } from './stretch';

const lasting = (durations) =>
  project(
    [],
    durations.map((ms) => [ms]),
  );

/** All frames selected. `press` gives their durations after the last press, or its refusal. */
function select(...durations) {
  const range = { first: 0, last: durations.length - 1 };
  let current = lasting(durations);
  let stretch;
  function pressOnce(tempo) {
    stretch = nextStretch(current.frames, tempo, stretch);
    const outcome = stretchRange(current, range, tempo, stretch);
    current = outcome.project ?? current;
    return outcome.refusal ?? current.frames.map(({ durationMs }) => durationMs);
  }
  return {
    press: (tempo, times = 1) => Array.from({ length: times }, () => pressOnce(tempo)).at(-1),
    changeTo: (...others) => (current = lasting(others)),
  };
}

test('each press is a tenth of the length as selected, so rounding never adds up', () => {
  const { press } = select(1000, 250, 150);
  expect(press('slower', 3)).toEqual([1300, 350, 200]);
  expect(press('faster', 3)).toEqual([1000, 250, 150]);
});

test('a frame that met its limit comes back as it was', () => {
  const { press } = select(1000, 150, 9500);
  expect(press('faster', 7)).toEqual([300, 100, 2850]);
  expect(press('slower', 9)).toEqual([1200, 200, 10_000]);
  expect(press('faster', 2)).toEqual([1000, 150, 9500]);
});

test('presses past the limit are refused, and not counted', () => {
  const { press } = select(1000);
  expect(press('faster', 30)).toBe('fastest');
  expect(press('slower')).toEqual([200]);
  expect(select(10_000).press('slower')).toBe('slowest');
});

test('a press too small for the grid says so, and counts', () => {
  const { press } = select(200, 200);
  expect(press('slower')).toBe('tooSmall');
  expect(press('slower')).toEqual([250, 250]);
});

test('Undo takes a press back, and any other change of duration starts afresh', () => {
  const { press, changeTo } = select(5000);
  press('slower', 3);
  changeTo(5500);
  expect(press('slower')).toEqual([6000]);
  changeTo(2000);
  expect(press('slower')).toEqual([2200]);
});
