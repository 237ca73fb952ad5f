// Long names and banners take room, and must push nothing that matters out of view.
import { expect, test } from '@playwright/test';
import { motor, project } from '../support/projects';
import { button, closeSheetWith, openStored } from './student';

const arm = (name) => project([motor('S1'), motor('S2')], [[1000]], { name });

test.use({ viewport: { width: 360, height: 640 } });

test('a long name with no spaces leaves Emergency stop and Close in view', async ({ page }) => {
  await openStored(page, arm('W'.repeat(40)));
  await expect(page.getByTestId('emergency-stop')).toBeInViewport({ ratio: 1 });
  await button(page, 'Back').tap();
  await page.getByTestId('project-menu').tap();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('the lanes give way to a banner, and stay whole', async ({ page }) => {
  await openStored(page, arm('Arm'));
  await page.getByTestId('motor-tile').first().press('Enter');
  await closeSheetWith(page, 'Remove motor');
  await expect(page.getByTestId('banner-room')).toBeVisible();
  await expect(page.getByTestId('lane-name')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('more-below')).toBeHidden();
});
