import { expect, test } from '@playwright/test';
import { addDays } from '@thyme-left/domain/dates';
import { getVisibleText, navigate, press, startScenario, typeText, waitForApp } from '../support/preview.js';

const MONDAY = '2027-01-11';
const BEFORE_BREAKFAST = 'T07:00';
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MEALS = ['breakfast', 'lunch', 'dinner'];
// The list renders only the rows in view, and a week's run has about 80.
const WHOLE_LIST_VIEWPORT = { width: 390, height: 12_000 };

/** Generate takes its seed from a new id, so fixing the next id makes the plan the same in every run. */
function fixNextId(page) {
  return page.evaluate(() => {
    const services = window.previewControls.getServices();
    const { createId } = services;
    services.createId = () => {
      services.createId = createId;
      return '00000010-0000-4000-8000-000000000000';
    };
  });
}

async function checkEveryLine(page) {
  const phoneViewport = page.viewportSize();
  const lineCount = Number.parseInt(await getVisibleText(page, /^\d+ left to get/).innerText(), 10);
  await page.setViewportSize(WHOLE_LIST_VIEWPORT);
  await expect(page.getByRole('checkbox')).toHaveCount(lineCount);
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await page.setViewportSize(phoneViewport);
}

async function cookMeal(page, mealName) {
  await press(page, new RegExp(`^${mealName}:`));
  const mealSheet = page.getByRole('dialog');
  await expect(mealSheet).toContainText('Made it');
  await expect(mealSheet).not.toContainText('To buy:');
  await press(page, 'Made it');
  await expect(page.getByRole('button', { name: new RegExp(`^${mealName}:.*Made`) })).toBeVisible();
}

test('a generated week is shopped in one run and cooked with nothing missing', async ({ page }) => {
  test.slow();
  await startScenario(page, { scenario: 'empty', hasPlus: true, now: MONDAY + BEFORE_BREAKFAST });

  await test.step('plan the week', async () => {
    await navigate(page, 'Planner');
    await press(page, 'Generate');
    await fixNextId(page);
    await press(page, 'Plan my week');
    await expect(getVisibleText(page, 'Week planned')).toBeVisible();
    await press(page, /^Monday's dinner:/);
    await expect(page.getByRole('dialog')).toContainText('To buy:');
    await press(page, 'Close');
  });

  await test.step('check every line of the run', async () => {
    await press(page, 'Shop this week');
    await press(page, 'Start run');
    await checkEveryLine(page);
    await expect(getVisibleText(page, "That's everything")).toBeVisible();
  });

  await test.step('finish the run after a restart', async () => {
    await page.goto('/');
    await waitForApp(page);
    await press(page, /^Grocery run in progress/);
    await press(page, 'Finish run');
    await typeText(page, 'What did you pay?', '148.20');
    await press(page, 'Put it all away');
    await expect(getVisibleText(page, /^\d+ items put away/)).toBeVisible();
    await navigate(page, 'Budget');
    await expect(getVisibleText(page, '$148.20')).toBeVisible();
  });

  await test.step('cook each meal on its day', async () => {
    await navigate(page, 'Planner');
    for (const [dayIndex, weekday] of WEEKDAYS.entries()) {
      const morning = addDays(MONDAY, dayIndex) + BEFORE_BREAKFAST;
      await page.evaluate((now) => window.previewControls.getServices().clock.setNow(now), morning);
      for (const meal of MEALS) {
        await cookMeal(page, `${weekday}'s ${meal}`);
      }
    }
  });
});
