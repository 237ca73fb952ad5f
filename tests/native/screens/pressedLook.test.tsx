import { happen, wait } from './device';
import { fireEvent } from 'expo-router/testing-library';
import { oneServo } from '../../support/projects';
import { control, openProject } from './student';

const SHRUNK = { transform: 'scale(0.97)' };

const respond = (phase) =>
  happen(() =>
    fireEvent(control('loop'), phase, {
      persist() {},
      currentTarget: { measure() {} },
      nativeEvent: {},
    }),
  );

test.each(['responderRelease', 'responderTerminate'])(
  'a button looks pressed until %s',
  async (ending) => {
    await openProject(oneServo([1000, 180]));
    await respond('responderGrant');
    expect(control('loop')).toHaveStyle(SHRUNK);
    await respond(ending);
    await wait(200);
    expect(control('loop')).not.toHaveStyle(SHRUNK);
  },
);
