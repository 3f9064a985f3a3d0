import { expect, test } from '@playwright/test';
import { signIn } from '../support/account.js';
import { scanProduct } from '../support/online.js';
import { getVisibleText, navigateToRoute, pressControl, startScenario } from '../support/preview.js';

async function openOnlineTab(page) {
  await startScenario(page, { scenario: 'empty', hasPlus: true });
  await signIn(page);
  await navigateToRoute(page, 'Recipes', { tab: 'online' });
}

test('finds an online recipe despite a typo and saves it to My Recipes', async ({ page }) => {
  await openOnlineTab(page);

  await page.getByLabel('Recipe or ingredient').fill('chiken orzo');
  await expect(getVisibleText(page, 'Showing results for “chicken orzo”')).toBeVisible();
  await pressControl(page, 'Save Lemon chicken with orzo to My Recipes');
  await pressControl(page, 'My Recipes', 'radio');

  await expect(getVisibleText(page, 'Lemon chicken with orzo')).toBeVisible();
});

test('requests the next page at the end of the list', async ({ page }) => {
  await openOnlineTab(page);
  await getVisibleText(page, /recipes online$/).hover();

  const [response] = await Promise.all([page.waitForResponse(/cursor=/), page.mouse.wheel(0, 10_000)]);

  expect((await response.json()).recipes.length).toBeGreaterThan(0);
});

test('scans a bag of products into the pantry', async ({ page }) => {
  await startScenario(page, { scenario: 'empty' });
  await navigateToRoute(page, 'Scanner');
  await pressControl(page, 'Whole bag', 'radio');

  for (const productName of ['Whole milk', 'Free-range eggs']) {
    await scanProduct(page, productName);
    await expect(getVisibleText(page, productName)).toBeVisible();
  }
  await pressControl(page, 'Put 2 away');

  await expect(getVisibleText(page, 'Dairy and eggs')).toBeVisible();
});
