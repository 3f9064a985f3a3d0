import { expect, test } from '@playwright/test';
import { getVisibleText, pressControl, startScenario, typeText, restartPreview } from '../support/preview.js';

test('logs two bananas from the rings on Today and keeps them after a reload', async ({ page }) => {
  await startScenario(page, { scenario: 'empty' });
  await pressControl(page, /^Calories: 0 of/);
  await pressControl(page, 'Add to snacks');
  await typeText(page, 'Food or recipe', 'bana');
  await pressControl(page, /^Banana ?1 banana/);
  await pressControl(page, 'Increase Amount (bananas)');
  await pressControl(page, 'Add');
  await expect(getVisibleText(page, 'Added to snacks')).toBeVisible();

  await restartPreview(page);

  await expect(getVisibleText(page, '1,790 left')).toBeVisible();
});
