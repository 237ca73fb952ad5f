// The production build, with one part of it made to fail as it is drawn.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { addRobot } from './device';
import { button, connectRobot, openStored, takeLines } from './student';

/** React sets an element's attributes while it draws, and from now on this value is refused. */
function refuse(page, value) {
  return page.evaluate((refused) => {
    window.setAttribute ??= Element.prototype.setAttribute;
    Element.prototype.setAttribute = function (name, text) {
      if (text === refused) throw new Error('A broken part');
      window.setAttribute.call(this, name, text);
    };
  }, value);
}

const tap = (page, name) => page.getByTestId(name).or(button(page, name)).tap();

for (const [part, value, taps] of [
  ['the list', 'project-card', ['Back', 'project-menu', 'Duplicate']],
  ['a sheet of the list', 'dialog', ['Back', 'New project']],
  ['the editor', 'frame-card', ['add-frame']],
  ['a sheet of the editor', 'dialog', ['add-motor']],
  ['Connect', 'Disconnect', ['connection-badge']],
  ['the top bar', 'Settings', ['Back']],
]) {
  test(`if ${part} fails, Emergency stop works and the list is one tap away`, async ({ page }) => {
    const turning = () => page.evaluate(() => [...window.robot.turning]);
    await addRobot(page);
    await openStored(page, project([motor('M1')], [[1000, { M1: 60 }]], { loop: true }));
    await connectRobot(page);
    await tap(page, 'play');
    await expect.poll(turning).toEqual(['M1']);

    await refuse(page, value);
    for (const name of taps) await tap(page, name);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expect.poll(turning).toEqual([]);
    await takeLines(page);
    await tap(page, 'emergency-stop');
    await expect.poll(() => takeLines(page)).toContain('STOP');

    await refuse(page, null);
    await tap(page, 'Back to projects');
    await expect(page.getByTestId('project-card').first()).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}
