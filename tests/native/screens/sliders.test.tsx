import { happen, wait } from './device';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  angleOf,
  dragAlong,
  fieldText,
  labelsOf,
  measureSlider,
  openFrame,
  openWithRobot,
  press,
  say,
  sees,
  seesNo,
  sentTo,
  sliderFor,
  type,
} from './student';

const SLIDER = sliderFor(angleOf('S1'));

async function openSlider(durationMs = 1000) {
  const servo = motor('S1', { minAngle: 20, maxAngle: 160 });
  const robot = await openWithRobot(project([servo], [[durationMs]]));
  await press(en.editor.follow);
  await openFrame(1);
  const placeOf = await measureSlider(SLIDER);
  return { robot, placeOf, slide: (...angles) => dragAlong(SLIDER, angles.map(placeOf)) };
}

test('Save keeps the angle at which the finger lifted', async () => {
  const { slide } = await openSlider();
  await slide(90, 120, 137);
  await press(en.common.save);
  expect(labelsOf('frame-card')[0]).toContain('137°');
});

test('a finger past the end stops at the limit', async () => {
  const { slide } = await openSlider();
  await slide(90, -50);
  expect(fieldText(angleOf('S1'))).toBe('20');
});

test('a tap on the track sets the angle', async () => {
  const { placeOf } = await openSlider();
  const taps = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: placeOf(45) }));
  await happen(() => fireGestureHandler(getByGestureTestId(`${SLIDER}-tap`), taps));
  expect(fieldText(angleOf('S1'))).toBe('45');
});

test('the offer of a longer frame follows the slider', async () => {
  const { slide } = await openSlider(100);
  const offer = (seconds) => say(en.frame.lengthen, { seconds });
  await slide(90, 160);
  sees(offer('0.20'));
  await slide(160, 130);
  sees(offer('0.15'));
  await slide(130, 95);
  seesNo(offer('0.15'));
});

test('a following robot ends where the finger lifted, and is not sent what was half typed', async () => {
  const { robot, slide } = await openSlider();
  type(angleOf('S1'), '25');
  await slide(100, 120, 137);
  await wait(500);
  expect(sentTo('S1', robot).at(-1)).toBe(137);
  expect(Math.min(...sentTo('S1', robot))).toBe(90);
});
