import { expect, test } from '@playwright/test';
import { addItemList, getItemRow, listPendingTitles } from '../support/pantry.js';
import { getVisibleText, navigateToRoute, pressControl, startScenario, restartPreview } from '../support/preview.js';
import { swipeLeft } from '../support/swipeLeft.js';

test.beforeEach(({ page }) => startScenario(page, { scenario: 'empty' }));

test('typed groceries get dates and reminders, and survive a restart', async ({ page }) => {
  await pressControl(page, 'Add your first item');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('mil');
  await pressControl(page, 'Milk');
  await pressControl(page, 'Save');
  await addItemList(page, '6 eggs, 2 cans black beans, 500g chicken');

  await restartPreview(page);
  await navigateToRoute(page, 'Pantry');

  await expect(getItemRow(page, 'Milk')).toContainText('7 days left');
  await expect(getItemRow(page, 'Black beans')).toContainText('2 cans · Cupboard');
  await expect
    .poll(() => listPendingTitles(page))
    .toEqual(expect.arrayContaining(['2 days left: Milk', 'Use today: Milk']));
});

test('a swipe uses part of an item', async ({ page }) => {
  await addItemList(page, '500g rice');
  await navigateToRoute(page, 'Pantry');

  await swipeLeft(page, getItemRow(page, 'Rice'));
  await pressControl(page, 'Use');
  await pressControl(page, 'Half');

  await expect(getItemRow(page, 'Rice')).toContainText('250 g');
  await getItemRow(page, 'Rice').click();
  await expect(getVisibleText(page, 'Cook with it')).toBeVisible();
});

test('a swipe deletes an item with its reminders, and Undo restores both', async ({ page }) => {
  await addItemList(page, 'milk, cheddar');
  await navigateToRoute(page, 'Pantry');

  await swipeLeft(page, getItemRow(page, 'Milk'));
  await pressControl(page, 'Delete');
  await expect.poll(() => listPendingTitles(page)).not.toContain('Use today: Milk');
  await pressControl(page, 'Undo');

  await expect(getItemRow(page, 'Milk')).toBeVisible();
  await expect.poll(() => listPendingTitles(page)).toContain('Use today: Milk');
});

test('a tapped reminder opens the item, where freezing it moves its date', async ({ page }) => {
  await addItemList(page, 'chicken breast');
  await expect.poll(() => listPendingTitles(page)).toContain('Use today: Chicken breast');

  await page.evaluate(() => {
    const { clock, notifier } = window.previewControls.getServices();
    clock.advance({ days: 2 });
    notifier.tap(notifier.listDelivered()[0].id);
  });
  await pressControl(page, /^Freeze/);

  await expect(getVisibleText(page, '9 months left')).toBeVisible();
});

test('after two weeks away, one tap for each expired item brings the pantry up to date', async ({ page }) => {
  await addItemList(page, 'milk, spinach, bananas, rice');
  await page.evaluate(() => window.previewControls.getServices().clock.advance({ days: 14 }));

  await pressControl(page, /^3 to check/);
  await pressControl(page, 'Threw it away, Milk');
  await pressControl(page, 'Used it, Spinach');
  await pressControl(page, 'Still good, Bananas');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
});
