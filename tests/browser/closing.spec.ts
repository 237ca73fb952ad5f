// Closing or reloading the page while the robot moves.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { addRobot } from './device';
import { connectRobot, openStored } from './student';

const rover = project([motor('S1'), motor('M1')], [[10_000, { S1: 180, M1: 60 }]], { loop: true });

/** The robot's lines are kept outside the page, and each write takes as long as a real one. */
async function openWithRobot(page) {
  const lines = [];
  await page.exposeFunction('keepLines', (text) => lines.push(...text.trim().split('\n')));
  await addRobot(page);
  await openStored(page, rover);
  await connectRobot(page);
  await page.evaluate(() => {
    window.robot.onWrite = async (text) => {
      await new Promise((resolve) => setTimeout(resolve, 60));
      window.robot.receive(text);
      window.keepLines(text);
    };
  });
  return lines;
}

for (const [way, leave] of Object.entries({
  closing: (page) => page.close({ runBeforeUnload: true }),
  reloading: (page) => page.evaluate(() => setTimeout(() => location.reload())),
})) {
  test(`${way} the tab in play asks first, and stops the robot`, async ({ page }) => {
    const lines = await openWithRobot(page);
    await page.getByTestId('play').tap();
    await expect.poll(() => lines).toContain('D,M1,60');

    const [question] = await Promise.all([page.waitForEvent('dialog'), leave(page)]);
    expect(question.type()).toBe('beforeunload');
    await question.dismiss();
    await expect.poll(() => lines.slice(-2)).toEqual(['D,M1,0', 'STOP']);
  });
}
