import { screen } from '@testing-library/react-native';
import { RICE_RECIPE, findItem, listRows, seedRice, startRiceRuntime } from '../cooking/cookingFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';

test('cooking 4 servings of a recipe for 2 with 200 g of rice leaves 100 g of 500 g', async () => {
  const app = await renderApp({ seedData: seedRice, route: 'RecipeView', params: { recipeId: RICE_RECIPE.id } });

  await pressControl('Increase servings');
  await pressControl('Increase servings');
  await pressControl('Cook');
  await pressControl('Next step');
  await pressControl('Finish');
  await pressControl('Finish and update pantry');
  await app.navigateToRoute('Pantry');

  expect(await screen.findByText(/^100 g/)).toBeOnTheScreen();
});

describe('finishing twice deducts and logs once', () => {
  const finishSession = ({ cooking, recipe }) => cooking.finishCook({ recipe, isSession: true });
  const markRecipeMade = ({ cooking, recipe }) => cooking.finishCook({ recipe });
  const markSlotMade = ({ cooking }) => cooking.confirmSlot(`${TODAY}:dinner`);

  test.each([
    ['in cooking mode', [], [finishSession, finishSession]],
    ['with "Made it" on a recipe', [], [markRecipeMade, markRecipeMade]],
    ['with "Made it" on a planned meal', [{}], [markSlotMade, markSlotMade]],
    ['in cooking mode and then on the recipe', [], [finishSession, markRecipeMade]],
    ['on the recipe and then in cooking mode', [], [markRecipeMade, finishSession]],
    ['in cooking mode and then on the planned meal', [{}], [finishSession, markSlotMade]],
  ])('%s', async (_, slots, finishFunctions) => {
    const context = await startRiceRuntime(slots);
    await context.cooking.startCook({ recipe: context.recipe });

    await Promise.all(finishFunctions.map((finishCook) => finishCook(context)));

    expect(findItem(context.runtime, 'Rice').qty).toBe(300);
    expect(await listRows(context.runtime, 'foodLogs')).toHaveLength(1);
  });
});
