import { forceQuitAndReopen, launch, setAppState, setSystemLanguages, wait } from './device';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { en, zhHans, zhHant } from '@/i18n/strings';
import { expo } from '../../../app.json';
import { motor, project } from '../../support/projects';
import { connect, control, labelsOf, press, say, sees, seesNo, status } from './student';

const arm = () => project([motor('S1', { label: 'Elbow' })], [[1000]]);

test('a change of language leaves the screen, the connection and names alone', async () => {
  const robot = await connect(await launch({ projects: [arm()] }));
  await press(en.settings.title, LANGUAGE_NAMES['zh-Hant']);
  sees(zhHant.settings.smoothing);
  expect(status()).toContain(zhHant.status.connected);
  expect([robot.connectAttempts, robot.lines]).toEqual([1, []]);

  await press(zhHant.common.back, 'project-card');
  sees('Arm');
  sees('Elbow');
});

test.each([
  ['zh-Hans', zhHans],
  ['zh-Hant', zhHant],
])('counts and dates read right in %s, with no plural rules built in', async (language, words) => {
  await launch({ projects: [arm()], settings: { language } });
  const [label] = labelsOf('project-card');
  expect(label).toContain(say(words.projects.motors_other, { count: 1 }));
  expect(label).toContain(say(words.projects.frames_other, { count: 1 }));
  expect(label).toMatch(/202[67]年/);
});

test("System follows the device's first supported language, also after a change", async () => {
  await launch({ systemLanguages: ['fr-FR', 'zh-HK', 'en-GB'] });
  sees(zhHant.projects.emptyTitle);

  setSystemLanguages(['zh-Hans-HK']);
  await setAppState('active');
  sees(zhHans.projects.emptyTitle);
});

test('every setting outlasts a restart', async () => {
  await launch();
  await press(en.settings.title, say(en.amount.milliseconds, { amount: 20 }));
  await press(en.settings.crashReports, LANGUAGE_NAMES['zh-Hans']);
  await wait(300);

  await forceQuitAndReopen();
  await press(zhHans.settings.title);
  expect(control(say(zhHans.amount.milliseconds, { amount: 20 }))).toBeChecked();
  expect(control(zhHans.settings.crashReports)).not.toBeChecked();
});

test('About shows the version and opens each help page', async () => {
  await launch();
  await press(en.settings.title);
  sees(say(en.settings.version, { version: expo.version }));
  for (const { title, text } of Object.values(en.help)) {
    await press(title);
    sees(text);
    await press(en.common.back);
  }
});

test.each([
  ['en', en],
  ['zh-Hant', zhHant],
  ['zh-Hans', zhHans],
])('in %s, Settings explains the step and leads to the privacy page', async (language, words) => {
  await launch({ settings: { language } });
  await press(words.settings.title);
  sees(words.settings.smoothingHint);

  const { title, inBrowser, ...paragraphs } = words.privacy;
  await press(title);
  for (const text of [title, ...Object.values(paragraphs)]) sees(say(text, { days: 30 }));
  seesNo(inBrowser);
  expect(paragraphs.keeping).toContain(words.settings.crashReports);
});
