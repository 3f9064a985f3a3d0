import { screen } from '@testing-library/react-native';
import { ApiRequestError } from '../../src/services/apiClient';
import { renderApp, runInAct } from './renderApp';
import { createTestServices } from './testRuntime';

export const UNKNOWN_BARCODE = '2999999999991';
export const PEANUT_BUTTER = {
  barcode: '0042100005264',
  name: 'Crunchy spread',
  foodId: 'peanut_butter',
  pack: { size: 340, unit: 'g' },
  allergens: ['peanuts'],
  traces: ['tree_nuts'],
};

export function createOnlineRecipe(title, foodName = 'rice') {
  return {
    id: `online_${title}`,
    externalId: title,
    source: 'online',
    title,
    minutes: 20,
    servings: 2,
    meals: ['lunch'],
    tags: [],
    ingredients: [{ amount: 100, unit: 'g', name: foodName, note: null, optional: false, line: `100 g ${foodName}` }],
    steps: ['Cook it.'],
    creditText: 'Example Kitchen',
  };
}

export function createResultPage(recipes, overrides) {
  return { recipes, nextCursor: null, correctedQuery: null, catalogSize: 4004, ...overrides };
}

export function rejectRequest(code) {
  return Promise.reject(new ApiRequestError({ code, message: code }));
}

/**
 * Renders the app against a mocked API that knows PEANUT_BUTTER. searchRecipes receives the query parameters, and
 * importRecipe the body. The other options go to renderApp.
 */
export async function renderOnlineApp({ searchRecipes, importRecipe, isSignedIn = false, route, params, ...options }) {
  const services = createTestServices();
  const handlerByUrl = {
    '/recipes': (request) => searchRecipes(request.params),
    '/import': importRecipe,
    [`/barcode/${PEANUT_BUTTER.barcode}`]: () => PEANUT_BUTTER,
    [`/barcode/${UNKNOWN_BARCODE}`]: () => rejectRequest('product_not_found'),
  };
  async function respond(url, request) {
    const { isOnline } = services.networkMonitor.store.getState();
    return isOnline && handlerByUrl[url] ? handlerByUrl[url](request) : rejectRequest('unreachable');
  }
  Object.assign(services.apiClient, { get: jest.fn(respond), post: jest.fn(respond) });

  const app = await renderApp({ services, ...options });
  if (isSignedIn) {
    await runInAct(() =>
      app.actions.account.startSession({ token: 'token', user: { id: 'user', email: 'ada@example.com' } }),
    );
  }
  if (route) {
    await app.navigateToRoute(route, params);
  }
  return app;
}

export async function scanBarcode({ services }, code, barcodeType) {
  await screen.findByRole('button', { name: /the light/ });
  await runInAct(() => services.barcodeScanner.scan(code, barcodeType));
}

export function setOnline({ services }, isOnline) {
  return runInAct(() => services.networkMonitor.setOnline(isOnline));
}
