import { wait } from './device';
import { StyleSheet } from 'react-native';
import { STRIP_MARGIN } from '@/components/timeline/stripSize';
import { en } from '@/i18n/strings';
import { motor, project, withGroups } from '../../support/projects';
import {
  control,
  dragAlong,
  labelsOf,
  middleOfCard,
  nudge,
  openFrame,
  openProject,
  openSheet,
  press,
  sees,
  seesNo,
  textOf,
} from './student';

/** 1 s, two frames of 1 s four times over, and 1 s. */
const walker = () =>
  withGroups(
    project(
      [motor('S1', { label: 'Leg' })],
      [180, 60, 120, 120].map((S1) => [1000, { S1 }]),
    ),
    [2, 3, 4, 'Walk'],
  );
const scrubTo = (x) => dragAlong('scrub', [STRIP_MARGIN + x]);
const styleOf = (testID) => StyleSheet.flatten(control(testID).props.style);
const selected = () => labelsOf('frame-card').map((label) => label.includes(en.editor.selected));

test('scrubbing works the formula out, for as long as a servo is moving there', async () => {
  await openProject(walker());
  await scrubTo(middleOfCard(1) + 1);
  expect(textOf('hint')).toBe('Leg: 90 + (180 − 90) × 0.5 ÷ 1 = 135°');
  expect(textOf('elapsed')).toBe('0.50');
  await nudge('ruler', 'increment');
  expect(textOf('hint')).toContain('× 0.6 ÷ 1 = 144°');

  await scrubTo(middleOfCard(4));
  expect(textOf('elapsed')).toBe('9.50');
  expect(textOf('hint')).not.toContain('÷');
});

test('a group has its cards once, and its bracket and the ruler count the passes in play', async () => {
  await openProject(walker());
  expect(labelsOf('frame-card')).toHaveLength(4);
  expect(textOf('group-bracket')).toBe('Walk × 4');
  expect(textOf('total')).toContain('10.00');
  sees('9 s');

  await press('practice-robot', 'play');
  await wait(3500);
  expect(textOf('group-bracket')).toBe('Walk 2 of 4');
  sees('3 s');
  seesNo('2 s');
  await press('stop', en.editor.goToStart);
  expect(textOf('group-bracket')).toBe('Walk × 4');
});

test('while selecting, taps pick the ends of a range and open nothing', async () => {
  await openProject(walker());
  await press('select');
  sees(en.nextStep.pickFirst);
  await openFrame(3);
  sees(en.nextStep.pickLast);
  await openFrame(1);
  expect(selected()).toEqual([true, true, true, false]);
  expect(styleOf('selected-range')).toMatchObject({ left: 0, width: 300 });
  expect(openSheet()).toBeUndefined();
});

test('in Fit a tap goes to that pass of that frame, or picks it', async () => {
  await openProject(walker());
  await press('fit');
  const second = styleOf('active-frame').width;
  const tapAt = (seconds) => dragAlong('whole-timeline-tap', [seconds * second]);
  await tapAt(5.5);
  expect(textOf('elapsed')).toBe('6.00');
  await nudge('whole-timeline', 'increment');
  expect(textOf('elapsed')).toBe('7.00');

  await press('select');
  await tapAt(6.5);
  await tapAt(9.5);
  await press('fit');
  expect(selected()).toEqual([false, false, true, true]);
});
