import { screen } from '@testing-library/react-native';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { getShownRecipe } from '../cooking/surpriseFixtures';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { TODAY, saveRows } from '../support/testRuntime';

const hasAvocado = (recipe) => recipe.ingredients.some(({ foodId }) => foodId === 'avocado');

async function seedAvocadoAndHistory(runtime) {
  const otherRecipes = BUILT_IN_RECIPES.filter((recipe) => !hasAvocado(recipe));
  await runtime.actions.pantry.addItems([{ name: 'Avocado', expiresOn: TODAY }]);
  await saveRows(runtime, {
    recipeFeedback: otherRecipes.map(({ id }) => ({ id, cooked: 50, lastCookedOn: '2026-12-01' })),
  });
}

test.each([
  ['breakfast', '08:00'],
  ['lunch', '12:00'],
  ['dinner', '18:00'],
])('Surprise rescues an avocado that expires today for %s, after a long cooking history', async (meal, time) => {
  await renderApp({ now: `${TODAY}T${time}`, seedData: seedAvocadoAndHistory });

  await pressControl(`Surprise me for ${meal}`);

  expect(hasAvocado(getShownRecipe())).toBe(true);
  expect(getShownRecipe().meals).toContain(meal);
  expect(screen.getByText('Rescues your avocado, which expires today.')).toBeOnTheScreen();
});

test('adding a tree nut allergy to a peanut allergy replaces the pick at once with one that has neither', async () => {
  const drafts = ['Walnuts', 'Peanut butter'].map((name) => ({ name, expiresOn: TODAY }));
  const app = await renderApp({
    profile: { allergies: ['peanuts'] },
    seedData: ({ actions }) => actions.pantry.addItems(drafts),
  });
  await pressControl('Surprise me for lunch');
  expect(getShownRecipe().allergens).toContain('tree_nuts');

  await runInAct(() => app.actions.settings.updateProfile({ allergies: ['peanuts', 'tree_nuts'] }));

  expect(getShownRecipe().allergens).not.toContain('tree_nuts');
  expect(getShownRecipe().allergens).not.toContain('peanuts');
});
