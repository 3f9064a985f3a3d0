import { expect, test } from '@playwright/test';
import { getVisibleText, navigate, press, startScenario, typeText, waitForApp } from '../support/preview.js';

test('a workout survives a restart and ends with its new record', async ({ page }) => {
  await startScenario(page);
  await navigate(page, 'Workouts');
  await press(page, 'Start workout');
  await typeText(page, 'Bench press, set 1, Weight (lb)', '140');
  await press(page, 'Bench press, set 1', 'checkbox');
  await expect(getVisibleText(page, '1 of 15 sets')).toBeVisible();

  await page.goto('/');
  await waitForApp(page);
  await press(page, /Resume your workout/);
  await press(page, 'More options');
  await press(page, 'Finish workout');
  await press(page, 'Finish');

  await expect(getVisibleText(page, 'You set a personal record.')).toBeVisible();
});
