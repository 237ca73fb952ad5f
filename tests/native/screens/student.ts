// What a student does and sees. Only what is in front can be found: a sheet hides its screen.
import { happen, launch, wait } from './device';
import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { StyleSheet } from 'react-native';
import { en } from '@/i18n/strings';

const SLIDER_THUMB = 28;

/** A string of the app with its placeholders filled in. */
export const say = (text, values = {}) => text.replace(/{{(\w+)}}/g, (_, name) => values[name]);

/** A control by its testID or its spoken label. Of several, the first. */
export function control(name) {
  const [byId] = typeof name === 'string' ? screen.queryAllByTestId(name) : [];
  return byId ?? screen.getAllByLabelText(name).find(({ props }) => props.role !== 'dialog');
}

export const labelOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];
export const labelsOf = (testID) => screen.queryAllByTestId(testID).map(labelOf);
const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const textOf = (testID) => textIn(screen.getByTestId(testID));

export const sees = (text) => expect(screen.getAllByText(text)).not.toHaveLength(0);
export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

/** Every text and spoken label in front. */
export const wordsOnScreen = () => [
  ...screen.getAllByText(/./).map(textIn),
  ...screen.getAllByLabelText(/./).map(labelOf),
];

/** The title of the open sheet, if there is one. */
export function openSheet() {
  const [sheet] = screen.root.findAll(
    (node) => node.type === 'View' && node.props.role === 'dialog',
  );
  return sheet && labelOf(sheet);
}

/** Presses each in turn. No time passes. */
export async function press(...targets) {
  for (const target of targets) {
    const element = target.props ? target : control(target);
    expect(element).toBeEnabled();
    fireEvent.press(element);
    await wait();
  }
}

/** Leaves the field focused, as a phone does until "done" is pressed. */
export function type(label, text) {
  fireEvent.changeText(control(label), text);
}

export function enter(label, text) {
  type(label, text);
  fireEvent(control(label), 'submitEditing');
}

export const fieldText = (label) => control(label).props.value;
export const angleOf = (label) => say(en.frame.angle, { label });
export const speedOf = (label) => say(en.frame.speed, { label });
export const sliderFor = (label) => say(en.frame.slider, { label });

export function durationClampedTo(ms, label = en.frame.duration) {
  const warning = say(en.field.clamped, { min: '100 ms', max: '10000 ms', value: `${ms} ms` });
  return say(en.field.named, { label, warning });
}

/** Launches the app with this one project, and opens it. */
export async function openProject(project, options = {}) {
  const phone = await launch({ projects: [project], ...options });
  await press('project-card');
  return phone;
}

/** Picks the first robot in the list, and forgets the lines of the handshake. */
export async function connect({ robot }) {
  await press('connection-badge', 'device-row');
  expect(new Set(robot.lines.splice(0))).toEqual(new Set(['HELLO', 'STOP']));
  return robot;
}

/** The angles or speeds that one port was sent. */
export const sentTo = (port, { lines }) =>
  lines
    .map((line) => line.split(','))
    .flatMap(([, to, value]) => (to === port ? Number(value) : []));

export const openWithRobot = async (project, options) =>
  connect(await openProject(project, options));

export const status = () => labelOf(control('connection-badge'));
export const statusFor = (name) => say(en.status.badge, { status: en.status[name] });

const cards = () => screen.getAllByTestId('frame-card');
export const openFrame = (number) => press(cards()[number - 1]);
export const openFrameMenu = (number) => press(say(en.frame.menu, { number }));

/** The length of each drawn frame in seconds, as its card says. */
export const frameSeconds = () =>
  labelsOf('frame-card').map((label) => parseFloat(label.split(', ')[1]));

/** The middle of a frame's card, along the strip. */
export function middleOfCard(number) {
  let place = cards()[number - 1];
  while (StyleSheet.flatten(place.props.style)?.left === undefined) place = place.parent;
  const { left, width } = StyleSheet.flatten(place.props.style);
  return left + width / 2;
}

/** A finger that goes down at the first of these places along a control, and lifts at the last. */
export async function dragAlong(gesture: string, places: number[]) {
  const fingers = places.map((x) => ({ x, absoluteX: x }));
  await happen(() =>
    fireGestureHandler(getByGestureTestId(gesture), [
      { ...fingers[0], state: State.BEGAN },
      ...fingers.map((finger) => ({ ...finger, state: State.ACTIVE })),
      { ...fingers.at(-1), state: State.END },
    ]),
  );
}

/** Gives the slider a track of two points a step, and returns where a value lies along it. */
export async function measureSlider(label) {
  const { 'aria-valuemin': min, 'aria-valuemax': max } = control(label).props;
  const layout = { width: 2 * (max - min) + SLIDER_THUMB };
  await happen(() => fireEvent(control(label), 'layout', { nativeEvent: { layout } }));
  return (value) => 2 * (value - min) + SLIDER_THUMB / 2;
}

/** Works a slider or the ruler as a screen reader does. */
export const nudge = (label, actionName: 'increment' | 'decrement') =>
  happen(() => fireEvent(control(label), 'accessibilityAction', { nativeEvent: { actionName } }));
