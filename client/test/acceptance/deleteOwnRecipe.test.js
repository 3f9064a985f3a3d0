import { fireEvent, screen } from '@testing-library/react-native';
import { RICE_RECIPE, createRecipeRow, createDataSeeder } from '../recipes/recipeFixtures';
import { pressControl, renderApp, typeText } from '../support/renderApp';

test('a long press and a confirmation delete a recipe from My Recipes and from search', async () => {
  const recipes = [RICE_RECIPE, createRecipeRow('tart', 'Lemon tart', ['3 lemons'])];
  await renderApp({ seedData: createDataSeeder({ recipes }), route: 'Recipes', params: { tab: 'mine' } });

  fireEvent(await screen.findByText('Lemon rice bowl'), 'longPress');
  await pressControl('Delete');
  expect(screen.getByText('Delete this recipe?')).toBeOnTheScreen();
  await pressControl('Delete');

  expect(await screen.findByText('Recipe deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Lemon rice bowl')).not.toBeOnTheScreen();

  await typeText('Recipe or ingredient', 'lemon');

  expect(screen.getByText('Lemon tart')).toBeOnTheScreen();
  expect(screen.queryByText('Lemon rice bowl')).not.toBeOnTheScreen();
});
