import { screen, waitFor } from '@testing-library/react-native';
import {
  createOnlineRecipe,
  createResultPage,
  rejectRequest,
  renderOnlineApp,
  setOnline,
} from '../support/onlineFixtures';
import { pressControl, typeText } from '../support/renderApp';

const PILAF = createOnlineRecipe('Pilaf');
const SATAY = createOnlineRecipe('Satay', 'peanuts');

function openOnlineTab(searchRecipes, options) {
  return renderOnlineApp({
    searchRecipes,
    hasPlus: true,
    isSignedIn: true,
    route: 'Recipes',
    params: { tab: 'online' },
    ...options,
  });
}

test('lists results with their pantry match', async () => {
  const seedData = ({ actions }) => actions.pantry.addItems([{ name: 'Rice', qty: 500, unit: 'g' }]);

  await openOnlineTab(() => createResultPage([PILAF]), { seedData });

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

test('shows the size of the catalog', async () => {
  await openOnlineTab(() => createResultPage([PILAF]));

  expect(await screen.findByText('From 4,004 recipes online')).toBeOnTheScreen();
});

test('shows the credit and license on the page of a result', async () => {
  await openOnlineTab(() => createResultPage([{ ...PILAF, license: 'CC BY-SA 4.0' }]));

  await pressControl(/^Pilaf/);

  expect(await screen.findByText(/Example Kitchen/)).toBeOnTheScreen();
  expect(screen.getByText('CC BY-SA 4.0')).toBeOnTheScreen();
});

test('leads to the built-in recipes when offline', async () => {
  const app = await renderOnlineApp({ route: 'Recipes', params: { tab: 'builtin' } });
  await setOnline(app, false);
  await pressControl('Online', 'radio');

  await pressControl('Browse built-in recipes');

  expect(screen.getByRole('radio', { name: 'Built-in' })).toBeChecked();
});

test('sends the typed query and shows its correction', async () => {
  await openOnlineTab(({ q }) => createResultPage([PILAF], { correctedQuery: q === 'pilav' ? 'pilaf' : null }));

  await typeText('Recipe or ingredient', ' pilav ');

  expect(await screen.findByText('Showing results for “pilaf”')).toBeOnTheScreen();
});

test('applies allergies on the phone without sending them', async () => {
  const searchRecipes = jest.fn(() => createResultPage([PILAF, SATAY]));

  await openOnlineTab(searchRecipes, { profile: { allergies: ['peanuts'] } });
  await screen.findByText('Pilaf');

  expect(screen.queryByText('Satay')).toBeNull();
  expect(screen.getByText('Show 1 that may not suit you')).toBeOnTheScreen();
  expect(JSON.stringify(searchRecipes.mock.calls)).not.toContain('peanut');
});

test('names the profile as the cause when it excludes every result', async () => {
  await openOnlineTab(() => createResultPage([SATAY]), { profile: { allergies: ['peanuts'] } });

  expect(await screen.findByText('No match suits your diet and allergies')).toBeOnTheScreen();
});

test('loads the next page when the profile excludes the first', async () => {
  const searchRecipes = ({ cursor }) =>
    cursor ? createResultPage([PILAF]) : createResultPage([SATAY], { nextCursor: '0-1' });

  await openOnlineTab(searchRecipes, { profile: { allergies: ['peanuts'] } });

  expect(await screen.findByText('Pilaf')).toBeOnTheScreen();
});

test('keeps the loaded results when the next page fails', async () => {
  await openOnlineTab(({ cursor }) =>
    cursor ? rejectRequest('internal_error') : createResultPage([PILAF], { nextCursor: '0-1' }),
  );

  expect(await screen.findByText("Couldn't load more recipes.")).toBeOnTheScreen();
  expect(screen.getByText('Pilaf')).toBeOnTheScreen();
});

test('saves a result to My Recipes', async () => {
  const app = await openOnlineTab(() => createResultPage([PILAF]));

  await pressControl('Save Pilaf to My Recipes');

  expect(app.stores.recipes.getState().recipes).toMatchObject([
    { id: PILAF.id, isInMyRecipes: true, creditText: 'Example Kitchen' },
  ]);
});

test('loads the results on a retry after an error', async () => {
  const searchRecipes = jest
    .fn(() => createResultPage([PILAF]))
    .mockImplementationOnce(() => rejectRequest('internal_error'));
  await openOnlineTab(searchRecipes);

  await pressControl('Try again');

  expect(await screen.findByText('Pilaf')).toBeOnTheScreen();
});

test('loads the results when the connection returns', async () => {
  const seedData = ({ services }) => services.networkMonitor.setOnline(false);
  const app = await openOnlineTab(() => createResultPage([PILAF]), { seedData });

  await setOnline(app, true);

  expect(await screen.findByText('Pilaf')).toBeOnTheScreen();
});

test('says when the catalog is empty', async () => {
  await openOnlineTab(() => createResultPage([], { catalogSize: 0 }));

  expect(await screen.findByText('No online recipes yet')).toBeOnTheScreen();
});

test.each([
  ['Paywall', /Plus/, { hasPlus: false }],
  ['SignIn', 'Sign in', { isSignedIn: false }],
])('leads to %s instead of searching', async (expectedRoute, buttonName, options) => {
  const searchRecipes = jest.fn();
  const app = await openOnlineTab(searchRecipes, options);

  await pressControl(buttonName);

  await waitFor(() => expect(app.navigation.getCurrentRoute().name).toBe(expectedRoute));
  expect(searchRecipes).not.toHaveBeenCalled();
});
