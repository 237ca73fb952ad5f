// What a student does in the app, by touch.
import { expect } from '@playwright/test';
import { centreOf, finger, storeProjects } from './device';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const cards = (page) => page.getByTestId('frame-card');

export async function closeSheetWith(page, name) {
  await button(page, name).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function createProject(page, name) {
  await button(page, 'New project').tap();
  await field(page, 'Project name').fill(name);
  await closeSheetWith(page, 'Create');
  await expect(page.getByTestId('add-motor')).toBeVisible();
}

export async function openStored(page, project, settings) {
  await storeProjects(page, [project], settings);
  await page.goto('/');
  await page.getByTestId('project-card').tap();
  await expect(page.getByTestId('add-frame')).toBeVisible();
}

export async function connectRobot(page) {
  await page.getByTestId('connect').tap();
  await page.getByTestId('find-robot').tap();
  await expect(page.getByTestId('play')).toBeVisible();
  await expect.poll(() => takeLines(page)).toContain('STOP');
}

/** The lines that the robot has read since this was last called. */
export const takeLines = (page) => page.evaluate(() => window.robot.lines.splice(0));

/**
 * Plays on a clock that the test turns, so that a busy machine cannot make the link look slow.
 * The page needs `page.clock.install()` before it loads.
 */
export async function playFor(page, ms) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.getByTestId('play').tap();
  await page.clock.runFor(ms);
  await page.clock.resume();
}

/** Holds a card until it lifts, and returns the finger that holds it. */
export async function holdCard(page, card) {
  const touch = await finger(page);
  await touch.down(await centreOf(card));
  await expect(page.getByTestId('held-card')).toBeVisible();
  return touch;
}

/** The notes of the cards that are drawn, from left to right. */
export async function notesOf(page) {
  const labels = await cards(page).evaluateAll((all) => all.map((card) => card.ariaLabel));
  return labels.map((label) => label.split(', ')[2]);
}
