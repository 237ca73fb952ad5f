// Runs before every native test, and stands in for what only a phone has.
import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these. Node has them, which would hide the gap.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'Locale']) delete Intl[name];

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// expo-router's testing library swaps Reanimated for its mock, whose shared values drive nothing.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('expo-file-system', () => require('./fakeFileSystem'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.json').expo;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('@/lib/crash/crashReporter', () => {
  const actual = jest.requireActual('@/lib/crash/crashReporter');
  return { ...actual, createLocalCrashReporter: () => actual.noOpCrashReporter };
});
