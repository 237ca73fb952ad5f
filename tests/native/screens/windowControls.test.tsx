import { happen, launch, on, TABLET } from './device';
import { screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

const hasGap = () => screen.queryByTestId('window-controls-gap') !== null;

function resizeWindow(size) {
  const whole = Dimensions.get('screen');
  return happen(() => Dimensions.set({ window: { ...whole, ...size }, screen: whole }));
}

function launchOn({ isPad, version }) {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return launch();
}

on('ios')(
  'on iPadOS 26 the bar clears the controls of a window, and only of a window',
  async () => {
    await launchOn({ isPad: true, version: '26.0.1' });
    expect(hasGap()).toBe(false);
    await resizeWindow({ width: 700 });
    expect(hasGap()).toBe(true);
    await resizeWindow(TABLET);
    expect(hasGap()).toBe(false);
  },
);

on('ios')('Split View on an older iPad has no controls to clear', async () => {
  await launchOn({ isPad: true, version: '18.6' });
  await resizeWindow({ width: 700 });
  expect(hasGap()).toBe(false);
});

on('android')('an Android window has no controls to clear', async () => {
  await launch();
  await resizeWindow({ width: 700 });
  expect(hasGap()).toBe(false);
});
