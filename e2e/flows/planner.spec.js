import { expect, test } from '@playwright/test';
import { getVisibleText, navigateToRoute, pressControl, startScenario, restartPreview } from '../support/preview.js';

// The preview has no status bar or home bar, which take 47 and 34 points of a 390 × 844 phone.
const PHONE_CONTENT_SIZE = { width: 390, height: 844 - 47 - 34 };
const LONG_PRESS_MS = 800;

test.use({ viewport: PHONE_CONTENT_SIZE });

function getCell(page, cellName) {
  return page.getByRole('button', { name: new RegExp(`^${cellName}:`) });
}

/** Resolves to the first line of text in a cell, which is its short title. */
async function readCellTitle(page, cellName) {
  return (await getCell(page, cellName).innerText()).split('\n')[0];
}

async function openPlanner(page, options) {
  await startScenario(page, options);
  await navigateToRoute(page, 'Planner');
}

test('the whole week, its figures and its buttons fit one screen', async ({ page }) => {
  await openPlanner(page);

  await expect(page.getByRole('button', { name: /from your pantry/ })).toBeInViewport({ ratio: 0.99 });
  await expect(getCell(page, "Sunday's dinner")).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: 'Shop this week' })).toBeInViewport({ ratio: 0.99 });
});

test('a subscriber generates a week, keeps it over a restart and shops for it', async ({ page }) => {
  await openPlanner(page, { scenario: 'empty', hasPlus: true });
  await pressControl(page, 'Generate');
  await pressControl(page, 'Plan my week');
  await expect(getVisibleText(page, 'Week planned')).toBeVisible();
  const dinnerTitle = await readCellTitle(page, "Friday's dinner");

  await restartPreview(page);
  await navigateToRoute(page, 'Planner');
  await expect(getCell(page, "Friday's dinner")).toContainText(dinnerTitle);
  await pressControl(page, 'Shop this week');

  await expect(getVisibleText(page, /^About \$\d+/)).toBeVisible();
});

test('dragging a meal onto another trades their cells', async ({ page }) => {
  await openPlanner(page);
  const tuesdayTitle = await readCellTitle(page, "Tuesday's dinner");
  const fridayTitle = await readCellTitle(page, "Friday's dinner");
  const targetBox = await getCell(page, "Friday's dinner").boundingBox();

  await getCell(page, "Tuesday's dinner").hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(getCell(page, "Friday's dinner")).toContainText(tuesdayTitle);
  await expect(getCell(page, "Tuesday's dinner")).toContainText(fridayTitle);
});
