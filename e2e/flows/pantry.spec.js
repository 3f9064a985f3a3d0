import { expect, test } from '@playwright/test';
import { getVisibleText, navigate, press, startScenario, typeText, waitForApp } from '../support/preview.js';
import { swipeLeft } from '../support/swipeLeft.js';

function listPendingTitles(page) {
  return page.evaluate(() =>
    window.previewControls
      .getServices()
      .notifier.listPending()
      .map(({ title }) => title),
  );
}

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name} .* · `) });
}

async function addList(page, text) {
  await press(page, 'Add food');
  await press(page, /^Add several/);
  await typeText(page, 'What did you get?', text);
  await press(page, /^Add \d+ items?$/);
  await expect(page.getByRole('textbox', { name: 'What did you get?' })).toBeHidden();
}

test.beforeEach(({ page }) => startScenario(page, { scenario: 'empty' }));

test('typed groceries get dates and reminders, and survive a restart', async ({ page }) => {
  await press(page, 'Add your first item');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('mil');
  await press(page, 'Milk');
  await press(page, 'Save');
  await addList(page, '6 eggs, 2 cans black beans, 500g chicken');

  await page.reload();
  await waitForApp(page);
  await navigate(page, 'Pantry');

  await expect(getRow(page, 'Milk')).toContainText('7 days left');
  await expect(getRow(page, 'Black beans')).toContainText('2 cans · Cupboard');
  await expect
    .poll(() => listPendingTitles(page))
    .toEqual(expect.arrayContaining(['2 days left: Milk', 'Use today: Milk']));
});

test('a swipe uses part of an item', async ({ page }) => {
  await addList(page, '500g rice');
  await navigate(page, 'Pantry');

  await swipeLeft(page, getRow(page, 'Rice'));
  await press(page, 'Use');
  await press(page, 'Half');

  await expect(getRow(page, 'Rice')).toContainText('250 g');
  await getRow(page, 'Rice').click();
  await expect(getVisibleText(page, 'Cook with it')).toBeVisible();
});

test('a swipe deletes an item with its reminders, and Undo restores both', async ({ page }) => {
  await addList(page, 'milk, cheddar');
  await navigate(page, 'Pantry');

  await swipeLeft(page, getRow(page, 'Milk'));
  await press(page, 'Delete');
  await expect.poll(() => listPendingTitles(page)).not.toContain('Use today: Milk');
  await press(page, 'Undo');

  await expect(getRow(page, 'Milk')).toBeVisible();
  await expect.poll(() => listPendingTitles(page)).toContain('Use today: Milk');
});

test('a tapped reminder opens the item, where freezing it moves its date', async ({ page }) => {
  await addList(page, 'chicken breast');
  await expect.poll(() => listPendingTitles(page)).toContain('Use today: Chicken breast');

  await page.evaluate(() => {
    const { clock, notifier } = window.previewControls.getServices();
    clock.advance({ days: 2 });
    notifier.tap(notifier.listDelivered()[0].id);
  });
  await press(page, /^Freeze/);

  await expect(getVisibleText(page, '9 months left')).toBeVisible();
});

test('after two weeks away, one tap for each expired item brings the pantry up to date', async ({ page }) => {
  await addList(page, 'milk, spinach, bananas, rice');
  await page.evaluate(() => window.previewControls.getServices().clock.advance({ days: 14 }));

  await press(page, /^3 to check/);
  await press(page, 'Threw it away, Milk');
  await press(page, 'Used it, Spinach');
  await press(page, 'Still good, Bananas');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
});
