import { expect, test } from '@playwright/test';
import { scanProduct } from '../support/online.js';
import {
  getVisibleText,
  navigateToRoute,
  pressButtonsInOrder,
  pressControl,
  startScenario,
  typeText,
} from '../support/preview.js';

const SCREENS_WITHOUT_INPUT = [
  'Pantry',
  'ExpiredReview',
  'ReminderSettings',
  'SavedPlans',
  'Rotations',
  'Budget',
  'Progress',
  'Streak',
  'Recap',
  'Achievements',
  'ExerciseList',
  'PersonalRecords',
  'Settings',
  'Subscription',
  'Paywall',
  'Privacy',
  'About',
];

const FREE_FEATURE_STEPS = {
  'add an item': async (page) => {
    await pressButtonsInOrder(page, ['Add food', 'Add item']);
    await typeText(page, 'Name', 'Kiwi');
    await pressControl(page, 'Save');
    await expect(page.getByRole('status')).toContainText('Kiwi');
  },
  'scan a product': async (page) => {
    await pressButtonsInOrder(page, ['Add food', 'Scan']);
    await scanProduct(page, 'Whole milk');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Whole milk');
  },
  'cook a Surprise pick': async (page) => {
    await pressButtonsInOrder(page, [
      'Surprise me for lunch',
      'Another',
      'Cook',
      'Leave cooking mode',
      /^I've finished cooking/,
      'Finish and update pantry',
    ]);
    await expect(getVisibleText(page, 'Surprise me for lunch')).toBeVisible();
  },
  'search recipes': async (page) => {
    await pressControl(page, 'Recipes', 'tab');
    await typeText(page, 'Recipe or ingredient', 'paella');
    await pressButtonsInOrder(page, [/^Chicken and shrimp paella/, /^Add missing/]);
  },
  'plan by hand': async (page) => {
    await pressControl(page, 'Planner', 'tab');
    await pressButtonsInOrder(page, [/^Tuesday's dinner:/, 'Swap', /\d+ min/]);
  },
  'do a grocery run': async (page) => {
    await pressButtonsInOrder(page, [/^Shopping list/, 'Start run']);
    await expect(getVisibleText(page, /left to get/)).toBeVisible();
    await page.getByRole('checkbox', { checked: false }).first().click();
    await pressButtonsInOrder(page, ['Finish run', 'Put it all away']);
    await expect(page.getByRole('status')).toContainText('put away');
  },
  'log food': async (page) => {
    await pressButtonsInOrder(page, [/^Calories:/, 'Add to snacks']);
    await typeText(page, 'Food or recipe', 'banana');
    await pressButtonsInOrder(page, [/^Banana ?1 banana/, 'Add']);
    await expect(page.getByRole('status')).toContainText('Added to snacks');
  },
  'log a set': async (page) => {
    await navigateToRoute(page, 'Workouts');
    await pressControl(page, 'Start workout');
    await pressControl(page, 'Bench press, set 1', 'checkbox');
  },
  'export a backup': async (page) => {
    await navigateToRoute(page, 'Backup');
    await Promise.all([page.waitForEvent('download'), pressControl(page, 'Export backup')]);
  },
  'open every other screen': async (page) => {
    for (const routeName of SCREENS_WITHOUT_INPUT) {
      await navigateToRoute(page, routeName);
      await expect(page.getByRole('heading').first()).toBeVisible();
    }
  },
  'crash with the error log on, and restart': (page) =>
    page.evaluate(async () => {
      window.previewControls.getServices().errorMonitor.raiseError(new Error('uncaught'));
      await window.previewControls.restartApp();
    }),
};

test('the free features send no request other than an anonymous barcode lookup', async ({ page, baseURL }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await startScenario(page, { profile: { isErrorLogEnabled: true } });

  for (const [title, runStep] of Object.entries(FREE_FEATURE_STEPS)) {
    await navigateToRoute(page, 'Today');
    await test.step(title, () => runStep(page));
  }

  // baseURL serves the bundle and its assets, which a phone has on its disk.
  const outgoingRequests = requests.filter((request) => new URL(request.url()).origin !== baseURL);
  expect(outgoingRequests.map((request) => request.url())).toEqual([expect.stringMatching(/\/barcode\/\d+$/)]);
  expect(outgoingRequests[0].headers()).not.toHaveProperty('authorization');
});
