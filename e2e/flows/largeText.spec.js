import { expect, test } from '@playwright/test';
import { navigateToRoute, pressControl, setSystemTextScale, startScenario } from '../support/preview.js';

const MESSAGE_BY_LENGTH = {
  short: 'Template saved',
  long: "Added Grandma Rosalind's slow-roasted heirloom vegetable relish, from the second batch",
};

/** Returns the distance from the toast's bottom edge to the sheet's top edge, which is negative when they overlap. */
async function measureToastGap(page) {
  const toastBox = await page.getByRole('status').boundingBox();
  const sheetBox = await page.getByRole('dialog').boundingBox();
  return sheetBox.y - (toastBox.y + toastBox.height);
}

test.use({ viewport: { width: 320, height: 680 } });

for (const [length, message] of Object.entries(MESSAGE_BY_LENGTH)) {
  test(`shows a ${length} toast above a tall sheet at 200% text`, async ({ page }) => {
    await startScenario(page, { scenario: 'empty' });
    await setSystemTextScale(page, 2);
    await navigateToRoute(page, 'Settings');
    await pressControl(page, /^Currency/);

    await page.evaluate((toast) => window.previewControls.getRuntime().stores.toast.setState({ toast }), { message });

    await expect.poll(() => measureToastGap(page)).toBeGreaterThanOrEqual(0);
  });
}
