import { expect, test } from '@playwright/test';
import {
  getVisibleText,
  navigateToRoute,
  pressControl,
  startScenario,
  typeText,
  restartPreview,
} from '../support/preview.js';

test('a workout survives a restart and ends with its new record', async ({ page }) => {
  await startScenario(page);
  await navigateToRoute(page, 'Workouts');
  await pressControl(page, 'Start workout');
  await typeText(page, 'Bench press, set 1, Weight (lb)', '140');
  await pressControl(page, 'Bench press, set 1', 'checkbox');
  await expect(getVisibleText(page, '1 of 15 sets')).toBeVisible();

  await restartPreview(page);
  await pressControl(page, /Resume your workout/);
  await pressControl(page, 'More options');
  await pressControl(page, 'Finish workout');
  await pressControl(page, 'Finish');

  await expect(getVisibleText(page, 'You set a personal record.')).toBeVisible();
});
