import { expect, test } from '@playwright/test';
import { getVisibleText, press, startScenario, typeText, waitForApp } from '../support/preview.js';

test('logs two bananas from the rings on Today and keeps them after a reload', async ({ page }) => {
  await startScenario(page, { scenario: 'empty' });
  await press(page, /^Calories: 0 of/);
  await press(page, 'Add to snacks');
  await typeText(page, 'Food or recipe', 'bana');
  await press(page, /^Banana ?1 banana/);
  await press(page, 'Increase Amount (bananas)');
  await press(page, 'Add');
  await expect(getVisibleText(page, 'Added to snacks')).toBeVisible();

  await page.reload();
  await waitForApp(page);

  await expect(getVisibleText(page, '1,790 left')).toBeVisible();
});
