/** A Monday at noon, local time. */
const DEFAULT_NOW = '2027-01-11T12:00';

export async function openPreview(page) {
  // Metro's socket would reload the page whenever a source file is saved.
  await page.routeWebSocket(/./, () => {});
  await page.goto('/');
  await waitForApp(page);
}

/** Loads the page again once pending writes have committed, as when the user closes the app and opens it. */
export async function restartPreview(page) {
  await page.evaluate(() => window.previewControls.getRuntime().database.waitUntilIdle());
  await page.goto('/');
  await waitForApp(page);
}

async function waitForApp(page) {
  await page.evaluate(async () => {
    const { error } = await window.previewControls.waitForApp();
    if (error) {
      throw error;
    }
  });
}

/** scenario is 'fresh', 'empty', 'sample' or 'large'. */
export function loadScenario(page, { scenario = 'sample', now = DEFAULT_NOW, hasPlus = false, profile } = {}) {
  return page.evaluate(
    ([scenarioName, options]) => window.previewControls.loadScenario(scenarioName, options),
    [scenario, { now, hasPlus, profile }],
  );
}

export async function startScenario(page, options) {
  await openPreview(page);
  await loadScenario(page, options);
}

export function navigateToRoute(page, routeName, params) {
  return page.evaluate((route) => window.previewControls.navigateToRoute(...route), [routeName, params]);
}

export function setSystemTextScale(page, fontScale) {
  return page.evaluate((scale) => window.previewControls.systemTextScale.setFontScale(scale), fontScale);
}

/** Starts a fault, 'stalled' or 'failing', once pending reads and writes have finished. The next scenario ends it. */
export function setStorageFault(page, fault) {
  return page.evaluate(async (value) => {
    const { database, services } = window.previewControls.getRuntime();
    await database.waitUntilIdle();
    services.database.setFault(value);
  }, fault);
}

export function advanceClock(page, duration) {
  return page.evaluate((value) => window.previewControls.getServices().clock.advance(value), duration);
}

export function saveRows(page, tableName, rows) {
  return page.evaluate(
    async ([name, tableRows]) => {
      await window.previewControls.getRuntime().database.runTransaction((tables) => tables[name].saveAll(tableRows));
    },
    [tableName, rows],
  );
}

/** A string name must match exactly. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export async function pressButtonsInOrder(page, names) {
  for (const name of names) {
    await pressControl(page, name);
  }
}

export function typeText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Covered screens and preloaded tabs stay in the document, so a text must be filtered by visibility. */
export function getVisibleText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();
}
