import { expect } from '@playwright/test';
import { press, typeText } from './preview.js';

export function listPendingTitles(page) {
  return page.evaluate(() =>
    window.previewControls
      .getServices()
      .notifier.listPending()
      .map(({ title }) => title),
  );
}

export function getItemRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name} .* · `) });
}

export async function addItemList(page, text) {
  await press(page, 'Add food');
  await press(page, /^Add several/);
  await typeText(page, 'What did you get?', text);
  await press(page, /^Add \d+ items?$/);
  await expect(page.getByRole('textbox', { name: 'What did you get?' })).toBeHidden();
}
