import { signIn } from '../support/account.js';
import { captureState } from '../support/captureState.js';
import { mockResponse, scanProduct } from '../support/online.js';
import { getVisibleText, navigateToRoute, pressControl, typeText } from '../support/preview.js';

const ONLINE_TAB = { scenario: 'empty', route: 'Recipes', params: { tab: 'online' } };
const IMPORT = { scenario: 'empty', hasPlus: true, route: 'RecipeImport' };
const SCANNER = { scenario: 'empty', route: 'Scanner' };
const SUBSCRIBER = { scenario: 'empty', hasPlus: true };
const SERVER_ERROR = { status: 500, json: { error: { code: 'internal_error' } } };
const LONG_NAME = 'Slow-roasted heritage tomato and smoked garlic passata with basil, family bottle';

const disconnectNetwork = (page) =>
  page.evaluate(() => window.previewControls.getServices().networkMonitor.setOnline(false));
const waitForText = (page, text) => getVisibleText(page, text).waitFor();

async function openOnlineTab(page, expectedText = /recipes online$/) {
  await signIn(page);
  await navigateToRoute(page, ONLINE_TAB.route, ONLINE_TAB.params);
  await waitForText(page, expectedText);
}

async function searchOnline(page, query, expectedText) {
  await openOnlineTab(page);
  await page.getByLabel('Recipe or ingredient').fill(query);
  await waitForText(page, expectedText);
}

async function fulfillWithFirstRecipe(route) {
  const response = await route.fetch();
  const body = await response.json();
  await route.fulfill({ response, json: { ...body, recipes: body.recipes.slice(0, 1) } });
}

captureState('search', { hasPlus: true }, (page) => openOnlineTab(page));
captureState('search-corrected', { hasPlus: true, profile: { allergies: ['gluten'] } }, (page) =>
  searchOnline(page, 'chiken', /^Showing results/),
);
captureState('search-no-results', SUBSCRIBER, (page) => searchOnline(page, 'xylophone', /^No recipes/));
captureState('search-all-hidden', { ...SUBSCRIBER, profile: { allergies: ['peanuts'] } }, (page) =>
  searchOnline(page, 'thai', /^No match suits/),
);
captureState('search-loading', SUBSCRIBER, async (page) => {
  await page.route(/\/recipes\?/, () => {}, { times: 1 });
  await openOnlineTab(page, 'Online');
});
captureState('search-error', SUBSCRIBER, async (page) => {
  await mockResponse(page, '/recipes', SERVER_ERROR);
  await openOnlineTab(page, "Couldn't load recipes");
});
captureState('search-next-page-error', SUBSCRIBER, async (page) => {
  await mockResponse(page, '/recipes', SERVER_ERROR);
  // The route that is registered last answers first. A page of one recipe requests the next page at once.
  await page.route(/\/recipes\?/, fulfillWithFirstRecipe, { times: 1 });
  await openOnlineTab(page, "Couldn't load more recipes");
});
captureState('search-empty-catalog', SUBSCRIBER, async (page) => {
  await mockResponse(page, '/recipes', { json: { recipes: [], nextCursor: null, catalogSize: 0 } });
  await openOnlineTab(page, 'No online recipes yet');
});
captureState('search-connection-lost', SUBSCRIBER, async (page) => {
  await openOnlineTab(page);
  await disconnectNetwork(page);
});
captureState('search-offline', ONLINE_TAB, disconnectNetwork);
captureState('search-locked', ONLINE_TAB);
captureState('search-signed-out', { ...ONLINE_TAB, hasPlus: true });

captureState('import', IMPORT, (page) => signIn(page));
captureState('import-failed', IMPORT, async (page) => {
  await signIn(page);
  await mockResponse(page, '/import', { status: 422, json: { error: { code: 'import_failed' } } });
  await typeText(page, 'Recipe link', 'https://recipes.invalid/leek-soup');
  await pressControl(page, 'Get the recipe');
  await waitForText(page, "Couldn't read that page");
});
captureState('import-loading', IMPORT, async (page) => {
  await signIn(page);
  await page.route(/\/import$/, () => {}, { times: 1 });
  await typeText(page, 'Recipe link', 'https://recipes.invalid/leek-soup');
  await pressControl(page, 'Get the recipe');
});
captureState('import-text', IMPORT, (page) => pressControl(page, 'Pasted text', 'radio'));
captureState('import-offline', IMPORT, disconnectNetwork);
captureState('import-signed-out', IMPORT);
captureState('import-locked', { ...IMPORT, hasPlus: false });

captureState('scanner', SCANNER);
captureState('scanner-empty-bag', { ...SCANNER, hasPlus: true }, (page) => pressControl(page, 'Whole bag', 'radio'));
captureState('scanner-bag', { ...SCANNER, profile: { allergies: ['peanuts'] }, height: 1000 }, async (page) => {
  await pressControl(page, 'Whole bag', 'radio');
  await pressControl(page, 'Turn on the light');
  await page.evaluate(
    (name) => window.previewControls.getRuntime().actions.online.addToBag({ barcode: '1', name }),
    LONG_NAME,
  );
  for (const productName of ['Whole milk', 'Crunchy peanut butter', 'Free-range eggs']) {
    await scanProduct(page, productName);
    await waitForText(page, productName);
  }
});
captureState('scanner-denied', { scenario: 'empty' }, async (page) => {
  await page.evaluate(() => window.previewControls.getServices().permissions.setStatus('camera', 'denied'));
  await navigateToRoute(page, 'Scanner');
});
captureState('scanner-failed', SCANNER, async (page) => {
  await pressControl(page, 'Turn on the light');
  await page.evaluate(() => window.previewControls.getServices().barcodeScanner.failCamera());
});
captureState('scanner-loading', SCANNER, async (page) => {
  await page.route(/\/barcode\//, () => {}, { times: 1 });
  await scanProduct(page, 'Whole milk');
  await waitForText(page, 'Looking it up');
});
captureState('scanner-typed', SCANNER, async (page) => {
  await pressControl(page, 'Type a barcode');
  await typeText(page, 'Barcode number', '2000000000016');
  await pressControl(page, 'Look it up');
});
captureState('scan-found', { ...SCANNER, profile: { allergies: ['peanuts'] } }, async (page) => {
  await scanProduct(page, 'Crunchy peanut butter');
  await waitForText(page, /^Barcode/);
});
captureState('scan-unknown', SCANNER, async (page) => {
  await scanProduct(page);
  await waitForText(page, /^Barcode/);
});
