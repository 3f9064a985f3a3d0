import { expect, test } from '@playwright/test';
import { navigateToRoute, pressControl, startScenario } from '../support/preview.js';

// The dev panel shows only in a wide window.
test.use({ viewport: { width: 900, height: 900 } });

test('the dev panel shows what the widget and the lock screen received', async ({ page }) => {
  await startScenario(page);
  await navigateToRoute(page, 'Shopping');

  await pressControl(page, 'Start run');

  await expect(page.getByRole('group', { name: 'Lock screen' })).toContainText(/\d+ left to get/);
  await expect(page.getByRole('group', { name: 'Widget' })).toContainText('Avocado');
});
