import { happen, wait } from './device';
import { fireEvent } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { largeProject, motor, project } from '../../support/projects';
import { turnKnob } from './knobs';
import {
  angleOf,
  control,
  dragAlong,
  labelsOf,
  measureSlider,
  middleOfCard,
  openFrame,
  openProject,
  press,
  sliderFor,
} from './student';

const mockCardRendered = jest.fn();
const mockFieldRendered = jest.fn();

// Counts inside the card's memo, so a render that one of its own hooks causes counts too.
jest.mock('@/components/timeline/FrameCard', () => {
  const actual = jest.requireActual('@/components/timeline/FrameCard');
  const render = actual.FrameCard.type;
  actual.FrameCard.type = (props) => {
    mockCardRendered(props.card.index + 1);
    return render(props);
  };
  return actual;
});

jest.mock('@/components/ui/fields/NumberField', () => {
  const actual = jest.requireActual('@/components/ui/fields/NumberField');
  return {
    NumberField(props) {
      mockFieldRendered(props.label);
      return actual.NumberField(props);
    },
  };
});

const drawnFrames = () => labelsOf('frame-card').map((label) => Number(label.match(/\d+/)[0]));
const transformOf = (element) => getAnimatedStyle(element).transform[0];

function movingParts() {
  return {
    playhead: transformOf(control('playhead')).translateX,
    horn: transformOf(control('dial')).rotate,
    wheel: transformOf(control('wheel')).rotate,
    activeFrame: StyleSheet.flatten(control('active-frame').props.style).left,
  };
}

async function expectMovesWithoutRendering(move) {
  await wait(150);
  const before = movingParts();
  expect(mockCardRendered).toHaveBeenCalled();
  mockCardRendered.mockClear();

  await move();
  await wait(150);
  const unmoved = Object.entries(movingParts()).filter(([part, now]) => now === before[part]);
  expect(unmoved).toEqual([]);
  expect(mockCardRendered).not.toHaveBeenCalled();
}

test('of 200 frames only those near the screen are drawn, wherever the strip is', async () => {
  await openProject(largeProject(200));
  expect(drawnFrames()[0]).toBe(1);
  expect(drawnFrames().length).toBeLessThan(25);

  await happen(() =>
    fireEvent.scroll(control('frame-strip'), { nativeEvent: { contentOffset: { x: 10_000 } } }),
  );
  expect(drawnFrames()[0]).toBeGreaterThan(50);
  expect(drawnFrames().length).toBeLessThan(25);
  expect(middleOfCard(1)).toBeLessThan(10_000);
  expect(middleOfCard(drawnFrames().length)).toBeGreaterThan(11_180);
});

test('leaving Fit goes to where the playhead was dragged, and renders only the cards there', async () => {
  await openProject(largeProject(200));
  await press('fit');
  await dragAlong('scrub', [700]);
  mockCardRendered.mockClear();
  await press('fit');
  expect(drawnFrames()[0]).toBeGreaterThan(50);
  expect(mockCardRendered.mock.calls.flat()).toEqual(drawnFrames());
});

test('playing moves the playhead, the dials and the highlight, and renders no card', async () => {
  await openProject(largeProject(200));
  await press('practice-robot');
  await expectMovesWithoutRendering(async () => {
    await press('play');
    for (let step = 0; step < 6; step++) await wait(250);
  });
});

test('scrubbing does the same', async () => {
  await openProject(largeProject(200));
  await expectMovesWithoutRendering(async () => {
    for (const number of [1, 2, 3]) await dragAlong('scrub', [0, middleOfCard(number)]);
  });
});

test('a knob renders the card of its frame and the next, and no other', async () => {
  await openProject(largeProject(200));
  await dragAlong('scrub', [middleOfCard(3)]);
  mockCardRendered.mockClear();
  await turnKnob('S1', [-200, 0]);
  expect(new Set(mockCardRendered.mock.calls.flat())).toEqual(new Set([3, 4]));
});

test('a slider renders its own row alone', async () => {
  await openProject(project([motor('S1'), motor('S2'), motor('M1')], [[1000]]));
  await openFrame(1);
  const placeOf = await measureSlider(sliderFor(angleOf('S2')));
  mockFieldRendered.mockClear();
  await dragAlong(sliderFor(angleOf('S2')), [90, 100, 110].map(placeOf));
  expect(new Set(mockFieldRendered.mock.calls.flat())).toEqual(new Set([angleOf('S2')]));
});
