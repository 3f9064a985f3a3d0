import { expect, test } from '@playwright/test';
import { addDays } from '@thyme-left/domain/dates';
import {
  getVisibleText,
  navigateToRoute,
  pressControl,
  startScenario,
  typeText,
  restartPreview,
} from '../support/preview.js';

const MONDAY = '2027-01-11';
const BEFORE_BREAKFAST = 'T07:00';
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MEALS = ['breakfast', 'lunch', 'dinner'];
// Any plan can serve the surplus of a recipe as leftovers.
const CONFIRM_LABEL = /Made it|Ate it/;

async function cookMeal(page, mealName) {
  await pressControl(page, new RegExp(`^${mealName}:`));
  const mealSheet = page.getByRole('dialog');
  await expect(mealSheet).toContainText(CONFIRM_LABEL);
  await expect(mealSheet).not.toContainText(/To buy:|servings? short/);
  await mealSheet.getByRole('button', { name: CONFIRM_LABEL }).click();
  await expect(page.getByRole('button', { name: new RegExp(`^${mealName}:.*Made`) })).toBeVisible();
}

test('a generated week is shopped in one run and cooked with nothing missing', async ({ page }) => {
  test.slow();
  await startScenario(page, { scenario: 'empty', hasPlus: true, now: MONDAY + BEFORE_BREAKFAST });

  await test.step('plan the week', async () => {
    await navigateToRoute(page, 'Planner');
    await pressControl(page, 'Generate');
    await pressControl(page, 'Plan my week');
    await expect(getVisibleText(page, 'Week planned')).toBeVisible();
    await pressControl(page, /^Monday's dinner:/);
    await expect(page.getByRole('dialog')).toContainText('To buy:');
    await pressControl(page, 'Close');
  });

  await test.step('check every line of the run', async () => {
    await pressControl(page, 'Shop this week');
    await pressControl(page, 'Start run');
    await expect(getVisibleText(page, /^\d+ left to get/)).toBeVisible();
    await page.getByRole('checkbox').first().click();
    await expect(getVisibleText(page, /^1 of \d+ in your cart/)).toBeVisible();
    await pressControl(page, 'More options');
    await pressControl(page, 'Check off everything');
    await expect(getVisibleText(page, "That's everything")).toBeVisible();
  });

  await test.step('finish the run after a restart', async () => {
    await restartPreview(page);
    await pressControl(page, /^Grocery run in progress/);
    await pressControl(page, 'Finish run');
    await typeText(page, 'What did you pay?', '148.20');
    await pressControl(page, 'Put it all away');
    await expect(getVisibleText(page, /^\d+ items put away/)).toBeVisible();
    await navigateToRoute(page, 'Budget');
    await expect(getVisibleText(page, '$148.20')).toBeVisible();
  });

  await test.step('cook each meal on its day', async () => {
    await navigateToRoute(page, 'Planner');
    for (const [dayIndex, weekday] of WEEKDAYS.entries()) {
      const morning = addDays(MONDAY, dayIndex) + BEFORE_BREAKFAST;
      await page.evaluate((now) => window.previewControls.getServices().clock.setNow(now), morning);
      for (const meal of MEALS) {
        await cookMeal(page, `${weekday}'s ${meal}`);
      }
    }
  });
});
