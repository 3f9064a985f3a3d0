import { screen } from '@testing-library/react-native';
import { SAMPLE_PHOTO_DATA_URI } from '../../../dev/fakes/fakePhotoPicker';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { BUILT_IN_ID, RICE_RECIPE, createDataSeeder, listStoredRecipes } from './recipeFixtures';

async function openNewRecipe() {
  const app = await renderApp({ route: 'RecipeEditor' });
  await typeText('Title', 'Pancakes');
  return app;
}

function openStoredRecipe(fields) {
  const seedData = createDataSeeder({ recipes: [{ ...RICE_RECIPE, ...fields }] });
  return renderApp({ seedData, route: 'RecipeEditor', params: { recipeId: RICE_RECIPE.id } });
}

async function saveRecipe(app) {
  await pressControl('Save recipe');
  await screen.findByText('Saved to My Recipes');
  return listStoredRecipes(app)[0];
}

test('saves a new recipe and opens its page', async () => {
  const app = await openNewRecipe();
  await typeText('Ingredient 1', 'flour');
  await typeText('Amount of ingredient 1', '1 1/2');
  await pressControl(/^Unit of ingredient 1/);
  await pressControl('cup', 'radio');

  const recipe = await saveRecipe(app);

  expect(recipe).toMatchObject({ title: 'Pancakes', ingredients: [{ amount: 1.5, unit: 'cup', name: 'flour' }] });
  expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'RecipeView', params: { recipeId: recipe.id } });
});

test('shows each error beside its field and stores nothing', async () => {
  const app = await renderApp({ route: 'RecipeEditor' });

  await pressControl('Save recipe');

  expect(await screen.findByText('Give your recipe a title.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
  expect(listStoredRecipes(app)).toEqual([]);
});

test('clears the missing-ingredient error once one is typed', async () => {
  await openNewRecipe();
  await pressControl('Save recipe');

  await typeText('Ingredient 1', 'flour');

  expect(screen.queryByText('Add at least one ingredient.')).not.toBeOnTheScreen();
});

test('a method pasted into a step becomes one step a line', async () => {
  const app = await openStoredRecipe({ steps: [] });

  await typeText('Step 1', '1. Rinse the rice.\n\n2. Boil it.\n3. Serve.');

  expect((await saveRecipe(app)).steps).toEqual(['Rinse the rice.', 'Boil it.', 'Serve.']);
});

test('a typed line break stays inside its step', async () => {
  const app = await openStoredRecipe({ steps: ['Rinse.\n'] });

  await typeText('Step 1', 'Rinse.\nBoil');

  expect((await saveRecipe(app)).steps).toEqual(['Rinse.\nBoil']);
});

test('a list pasted into the sheet fills the rows', async () => {
  await openNewRecipe();

  await pressControl('Paste a list');
  await typeText('One ingredient a line', '- 2 cups flour\n\n- 3 eggs');
  await pressControl('Add 2 ingredients');

  expect(screen.getByLabelText('Ingredient 1')).toHaveDisplayValue('flour');
  expect(screen.getByLabelText('Amount of ingredient 2')).toHaveDisplayValue('3');
});

test('a list pasted into a name field fills the rows', async () => {
  await openNewRecipe();

  await typeText('Ingredient 1', '2 cups flour\n3 eggs');

  expect(screen.getByLabelText('Amount of ingredient 1')).toHaveDisplayValue('2');
  expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('eggs');
});

test('Undo restores a removed ingredient at its index', async () => {
  await openStoredRecipe();

  await pressControl('Remove ingredient 2');
  await pressControl('Undo');

  expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('lemon');
});

test('reorders steps', async () => {
  const app = await openStoredRecipe({ steps: ['Serve.', 'Boil.'] });

  await pressControl('Move step 2 up');

  expect(await saveRecipe(app)).toMatchObject({ id: 'rice', steps: ['Boil.', 'Serve.'] });
});

test('an override starts from the estimated nutrition', async () => {
  const app = await openStoredRecipe();

  await pressControl('Enter my own figures', 'switch');
  await typeText('Calories a serving', '300');

  const { nutritionPerServing } = await saveRecipe(app);
  expect(nutritionPerServing.kcal).toBe(300);
  expect(nutritionPerServing.carbs).toBeGreaterThan(70);
});

test('editing a built-in recipe saves a copy', async () => {
  const app = await renderApp({ route: 'RecipeEditor', params: { recipeId: BUILT_IN_ID } });

  const recipe = await saveRecipe(app);

  expect(recipe).toMatchObject({ source: 'user', title: 'Chicken and avocado salad' });
  expect(recipe.id).not.toBe(BUILT_IN_ID);
});

test('an imported draft keeps its credit', async () => {
  const { id, ...fields } = RICE_RECIPE;
  const draft = { ...fields, source: 'imported', creditText: 'Example Cookbook' };
  const app = await renderApp({ route: 'RecipeEditor', params: { draft } });

  expect(await saveRecipe(app)).toMatchObject({ source: 'imported', creditText: 'Example Cookbook' });
});

test('asks before leaving with unsaved changes', async () => {
  await openNewRecipe();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pancakes');
});

test('leaves without asking when nothing changed', async () => {
  const app = await openStoredRecipe();
  await screen.findByLabelText('Title');

  await pressControl('Back');

  expect(app.navigation.getCurrentRoute().name).toBe('Today');
});

test('keeps the input when saving fails', async () => {
  const app = await openStoredRecipe();
  jest.spyOn(app.actions.recipes, 'saveRecipe').mockRejectedValue(new Error('disk is full'));
  await typeText('Title', 'Lime rice');

  await pressControl('Save recipe');

  expect(await screen.findByText(/That didn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lime rice');
});

test('stores a photo outside the synced recipe row', async () => {
  const app = await openStoredRecipe();
  await pressControl('Add a photo');
  await pressControl('Choose from your photos');

  const recipe = await saveRecipe(app);

  const photo = await app.database.runQuery((repositories) => repositories.recipePhotos.getById(recipe.id));
  expect(photo.dataUri).toBe(SAMPLE_PHOTO_DATA_URI);
  expect(recipe.imageUrl).toBeNull();
});

test('refuses a photo above the size limit', async () => {
  const app = await openStoredRecipe();
  jest.spyOn(app.services.photoPicker, 'pickPhoto').mockResolvedValue(`data:image/jpeg;base64,${'A'.repeat(700_000)}`);

  await pressControl('Add a photo');
  await pressControl('Take a photo');

  expect(screen.getByText('That photo is too large. Try another one.')).toBeOnTheScreen();
});

test('offers only the library on a phone whose picker cannot use the camera', async () => {
  const app = await openStoredRecipe();
  app.services.photoPicker.canUseCamera = false;

  await pressControl('Add a photo');

  expect(screen.getByText('Choose from your photos')).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).toBeNull();
});
