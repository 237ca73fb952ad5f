// Nothing moves, appears or changes its meaning under a finger.
import { happen, wait } from './device';
import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { en } from '@/i18n/strings';
import { motor, project } from '../../support/projects';
import {
  control,
  fieldText,
  measureSlider,
  openWithRobot,
  press,
  say,
  sees,
  sentTo,
  sliderFor,
  speedOf,
} from './student';

const openWheel = (durationMs = 1000) =>
  openWithRobot(project([motor('M1')], [[durationMs, { M1: 60 }]]));

/** Every touch here lands on the same spot. */
const touch = (name, event) =>
  happen(() =>
    fireEvent(control(name), event, {
      nativeEvent: { pageX: 300, pageY: 400 },
      timeStamp: performance.now(),
    }),
  );

async function tap(name) {
  await touch(name, 'pressIn');
  await touch(name, 'press');
}

test('the second half of a double tap on a card leaves the slider beneath alone', async () => {
  await openWheel();
  await tap('frame-card');
  const slider = sliderFor(speedOf('M1'));
  const x = (await measureSlider(slider))(-81);
  async function tapSliderAfter(ms) {
    await wait(ms);
    await touch(slider, 'touchStart');
    const states = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x }));
    await happen(() => fireGestureHandler(getByGestureTestId(`${slider}-tap`), states));
    return fieldText(speedOf('M1'));
  }
  expect(await tapSliderAfter(150)).toBe('60');
  expect(await tapSliderAfter(1000)).toBe('-81');
});

test.each([
  [800, en.common.stop],
  [100, en.frame.test],
])('a double tap on Test frame gives one whole test of %i ms', async (durationMs, thenReads) => {
  const robot = await openWheel(durationMs);
  await press('frame-card');
  await tap(en.frame.test);
  await wait(250);
  await tap(thenReads);
  expect(control(thenReads)).toBeEnabled();
  await wait(1000);
  expect(sentTo('M1', robot)).toEqual([60, 0]);
});

test('a finger that lands on Stop starts no new test, though the old one ends under it', async () => {
  const robot = await openWheel(800);
  await press('frame-card', en.frame.test);
  await wait(700);
  await touch(en.common.stop, 'pressIn');
  await wait(300);
  await touch(en.frame.test, 'press');
  expect(sentTo('M1', robot)).toEqual([60, 0]);
});

test('a banner shows at once, and moves the sheet only when the tapping is over', async () => {
  const robot = await openWheel();
  await press('frame-card');
  const room = screen.getByTestId('banner-room');
  async function keepTapping() {
    for (let taps = 0; taps < 4; taps++) {
      await tap(say(en.field.less, { label: speedOf('M1') }));
      await wait(400);
    }
  }

  await keepTapping();
  await happen(() => robot.drop());
  sees('Robot disconnected');
  const layout = { height: 70 };
  await happen(() => fireEvent(control('banners'), 'layout', { nativeEvent: { layout } }));
  await keepTapping();
  expect(room).toHaveStyle({ height: 0 });
  await wait(1000);
  expect(room).toHaveStyle(layout);
});
