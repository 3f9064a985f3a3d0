import { expect } from '@playwright/test';
import { pressControl, typeText } from './preview.js';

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

export function addItems(page, drafts) {
  return page.evaluate(async (values) => {
    await window.previewControls.getRuntime().actions.pantry.addItems(values);
  }, drafts);
}

export async function addItemList(page, text) {
  await pressControl(page, 'Add food');
  await pressControl(page, /^Add several/);
  await typeText(page, 'What did you get?', text);
  await pressControl(page, /^Add \d+ items?$/);
  await expect(page.getByRole('textbox', { name: 'What did you get?' })).toBeHidden();
}
