import { screen } from '@testing-library/react-native';
import { createRecipe, planDinner } from '../shopping/shoppingFixtures';
import { pressControl, renderApp } from '../support/renderApp';

test('a dinner for 4 that uses 2 tbsp of oil puts 1 bottle on the list', async () => {
  const recipe = createRecipe('Stir-fry', [[2, 'tbsp', 'oil']]);
  await renderApp({
    route: 'Planner',
    profile: { householdSize: 4 },
    seedData: (runtime) => planDinner(runtime, recipe, { servings: 4 }),
  });

  await pressControl('Shop this week');

  expect(await screen.findByText('1 bottle oil')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});
