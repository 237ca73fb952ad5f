import { expect, test } from 'vitest';
import { timelineOf } from '@/lib/motion/timeline';
import { motor, project, withGroups } from '../../../tests/support/projects';
import { columnsOf, dividers, fitCurve, frameNumbers } from './fitColumns';
import { layOutToFit } from './stripLayout';

const servo = motor('S1');

function fitted(angles, group, width) {
  const plain = project(
    [servo],
    angles.map((S1) => [1000, { S1 }]),
  );
  const layout = layOutToFit(timelineOf(withGroups(plain, group)), width);
  const columns = columnsOf(layout);
  return {
    values: fitCurve(layout, columns, servo).map(({ value }) => value),
    numbers: frameNumbers(layout, columns, 9).map(({ number }) => number),
    dividers: new Set(dividers(layout, columns)),
  };
}

test('every pass is drawn and numbered', () => {
  const { values, numbers } = fitted([10, 60, 120, 170], [2, 3, 3], 800);
  expect(values).toEqual([90, 10, 60, 120, 60, 120, 60, 120, 170]);
  expect(numbers).toEqual([1, 2, 3, 2, 3, 2, 3, 4]);
});

test('4,000 frames take fewer points than there are pixels, and keep every peak', () => {
  const drawn = fitted(Array(200).fill(90).with(77, 180), [1, 200, 20], 1000);
  expect(drawn.values.length).toBeLessThan(1000);
  expect(drawn.values.filter((angle) => angle === 180).length).toBeGreaterThanOrEqual(20);
  expect(drawn.dividers.size).toBe(19);
});
