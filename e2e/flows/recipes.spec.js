import { expect, test } from '@playwright/test';
import { getVisibleText, navigateToRoute, pressControl, startScenario, typeText } from '../support/preview.js';

test('a recipe typed line by line is saved, scaled and found by an ingredient', async ({ page }) => {
  await startScenario(page, { scenario: 'empty' });
  await navigateToRoute(page, 'Recipes', { tab: 'mine' });
  await pressControl(page, 'New recipe');
  await typeText(page, 'Title', 'Thin pancakes');

  await typeText(page, 'Ingredient 1', '1/2 cup flour');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Ingredient 2', exact: true })).toBeFocused();
  await page.keyboard.type('2 eggs');
  await pressControl(page, 'Save recipe');

  await pressControl(page, 'Increase servings');
  await expect(getVisibleText(page, '¾ cup flour')).toBeVisible();
  await expect(getVisibleText(page, '3 eggs')).toBeVisible();

  await pressControl(page, 'Back');
  await typeText(page, 'Recipe or ingredient', 'egg');
  await expect(getVisibleText(page, 'Thin pancakes')).toBeVisible();
});
