import { expect, test } from '@playwright/test';
import { getVisibleText, navigateToRoute, pressControl, startScenario, restartPreview } from '../support/preview.js';
import { swipeLeft } from '../support/swipeLeft.js';

test('cooks a Surprise pick and updates the pantry', async ({ page }) => {
  await startScenario(page);

  await pressControl(page, 'Surprise me for lunch');
  await expect(getVisibleText(page, /Rescues your avocados?, which expires? today/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Cook', exact: true }).click();
  await pressControl(page, 'Leave cooking mode');
  await pressControl(page, /^I've finished cooking/);
  await expect(page.getByRole('checkbox', { name: /^Avocado/ })).toBeChecked();
  await pressControl(page, 'Finish and update pantry');

  await expect(getVisibleText(page, 'Logged, pantry updated')).toBeVisible();
  await expect(getVisibleText(page, 'Surprise me for lunch')).toBeVisible();
});

test('resumes a swiped-to step and its running timer after a reload', async ({ page }) => {
  await startScenario(page, { scenario: 'empty' });
  await navigateToRoute(page, 'RecipeView', { recipeId: 'chicken_and_shrimp_paella' });
  await pressControl(page, 'Cook');
  await pressControl(page, 'Start 6:00');
  await swipeLeft(page, getVisibleText(page, 'Season the chicken'));
  await expect(getVisibleText(page, 'Step 2 of 5')).toBeVisible();

  await restartPreview(page);
  await navigateToRoute(page, 'Cooking');

  await expect(getVisibleText(page, 'Step 2 of 5')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Chicken thighs? timer: [45]:\d\d/ })).toBeVisible();
});
