import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';
import { createRecipeRow, createDataSeeder, listTexts } from './recipeFixtures';

const BUILT_IN_TITLE = 'Chicken and avocado salad';
const OWN_TITLE = /^My (?!Recipes)/;

function openMyRecipes(options) {
  const seedData = createDataSeeder({
    recipes: [
      createRecipeRow('pasta', 'My pasta', ['200 g pasta'], { minutes: 15 }),
      createRecipeRow('guacamole', 'My guacamole', ['1 avocado', '1 lime'], { minutes: 10, meals: ['lunch'] }),
    ],
    recipeFeedback: [{ id: 'pasta', isFavorite: true }],
    pantryDrafts: [
      { name: 'pasta', qty: 500, unit: 'g' },
      { name: 'avocado', expiresOn: TODAY },
    ],
  });
  return renderApp({ seedData, route: 'Recipes', params: { tab: 'mine' }, ...options });
}

function searchBuiltInRecipes(options) {
  return renderApp({ route: 'Recipes', params: { query: BUILT_IN_TITLE }, ...options });
}

test('lists the recipe that rescues expiring food first', async () => {
  await openMyRecipes();

  expect(listTexts(OWN_TITLE)).toEqual(['My guacamole', 'My pasta']);
});

test('"What can I make?" names the missing ingredients', async () => {
  await openMyRecipes();

  await pressControl('What can I make?', 'checkbox');

  expect(screen.getByText('You still need lime')).toBeOnTheScreen();
});

test('finds a recipe by a misspelled ingredient', async () => {
  await openMyRecipes();

  await typeText('Recipe or ingredient', 'avacados');

  expect(listTexts(OWN_TITLE)).toEqual(['My guacamole']);
});

test('the Favorites chip keeps only favorites', async () => {
  await openMyRecipes();

  await pressControl('Favorites', 'checkbox');

  expect(listTexts(OWN_TITLE)).toEqual(['My pasta']);
});

test('filters narrow together', async () => {
  await openMyRecipes();

  await pressControl('Filters');
  await pressControl('15 min', 'checkbox');
  await pressControl('Dinner', 'checkbox');
  await pressControl('Show 1 recipe');

  expect(listTexts(OWN_TITLE)).toEqual(['My pasta']);
});

test('a free user is offered Plus instead of the dietary filters', async () => {
  const app = await openMyRecipes();

  await pressControl('Filters');
  await pressControl('See Plus');

  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'dietaryFilters' } });
});

test('a subscriber filters by diet', async () => {
  await openMyRecipes({ hasPlus: true });

  await pressControl('Filters');
  await pressControl('Gluten-free', 'checkbox');
  await pressControl('Show 1 recipe');

  expect(listTexts(OWN_TITLE)).toEqual(['My guacamole']);
});

test('leaves out a built-in recipe that conflicts with the diet until asked', async () => {
  await searchBuiltInRecipes({ profile: { diets: ['vegetarian'] } });
  expect(screen.queryByText(BUILT_IN_TITLE)).not.toBeOnTheScreen();

  await pressControl('Show');

  expect(screen.getByRole('button', { name: BUILT_IN_TITLE })).toHaveTextContent(/Check first/);
});

test('a hidden built-in recipe can be shown again', async () => {
  await searchBuiltInRecipes();
  const card = await screen.findByRole('button', { name: BUILT_IN_TITLE });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await pressControl('Hide');
  expect(screen.queryByText(BUILT_IN_TITLE)).not.toBeOnTheScreen();

  await pressControl('Hidden (1)');
  await pressControl(`Show ${BUILT_IN_TITLE} again`);

  expect(screen.getByRole('button', { name: BUILT_IN_TITLE })).toBeOnTheScreen();
});
