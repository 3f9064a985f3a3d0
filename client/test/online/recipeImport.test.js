import { screen } from '@testing-library/react-native';
import { createOnlineRecipe, rejectRequest, renderOnlineApp, setOnline } from '../support/onlineFixtures';
import { pressControl, typeText } from '../support/renderApp';

const PAGE_URL = 'https://example.com/pilaf';
const NUTRITION = { kcal: 400, protein: 9, carbs: 70, fat: 8 };

function openImport(options) {
  return renderOnlineApp({ hasPlus: true, isSignedIn: true, route: 'RecipeImport', ...options });
}

async function submitField(label, text) {
  await typeText(label, text);
  await pressControl('Get the recipe');
}

test('pre-fills the editor from a link, and saves the recipe with its source', async () => {
  const { id, externalId, ...recipe } = createOnlineRecipe('Pilaf');
  const draft = { ...recipe, source: 'imported', imageUrl: `${PAGE_URL}.jpg`, nutritionPerServing: NUTRITION };
  const app = await openImport({ importRecipe: ({ url }) => ({ ...draft, sourceUrl: url }) });

  await submitField('Recipe link', 'example.com/pilaf');
  await screen.findByDisplayValue('Pilaf');
  await pressControl(/^Save/);

  expect(app.stores.recipes.getState().recipes).toMatchObject([{ ...draft, sourceUrl: PAGE_URL }]);
});

test('offers pasting the text after a page fails', async () => {
  await openImport({ importRecipe: () => rejectRequest('import_failed') });

  await submitField('Recipe link', PAGE_URL);
  expect(await screen.findByText("Couldn't read that page")).toBeOnTheScreen();
  await pressControl('Paste the text instead');
  await submitField('Recipe text', 'Plain pilaf\n1 cup rice\nBoil the rice until tender.');

  expect(await screen.findByDisplayValue('Plain pilaf')).toBeOnTheScreen();
});

test('fills the link from the clipboard', async () => {
  const app = await openImport();
  await app.services.sharing.copyText(PAGE_URL);

  await pressControl('Paste');

  expect(screen.getByDisplayValue(PAGE_URL)).toBeOnTheScreen();
});

test('rejects text that is not a link', async () => {
  await openImport();

  await submitField('Recipe link', 'leek soup');

  expect(screen.getByText("That doesn't look like a web link.")).toBeOnTheScreen();
});

test('rejects pasted text that has no ingredients', async () => {
  await openImport();
  await pressControl('Pasted text', 'radio');

  await submitField('Recipe text', 'Lovely');
  expect(screen.getByText(/couldn't find any ingredients/)).toBeOnTheScreen();
});

test('asks before discarding rejected text', async () => {
  await openImport();
  await pressControl('Pasted text', 'radio');

  await submitField('Recipe text', 'Lovely');
  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed link through a loss of connection', async () => {
  const app = await openImport();
  await typeText('Recipe link', PAGE_URL);

  await setOnline(app, false);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await setOnline(app, true);

  expect(screen.getByDisplayValue(PAGE_URL)).toBeOnTheScreen();
});

test.each([
  ['without Plus', /Plus/, { hasPlus: false }],
  ['when signed out', 'Sign in', { isSignedIn: false }],
])('replaces the link form %s', async (_, buttonName, options) => {
  await openImport(options);

  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recipe link')).toBeNull();
});
