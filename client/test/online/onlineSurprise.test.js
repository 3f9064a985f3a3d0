import { screen } from '@testing-library/react-native';
import { getShownRecipe } from '../cooking/surpriseFixtures';
import { createOnlineRecipe, createResultPage, renderOnlineApp } from '../support/onlineFixtures';
import { pressControl, runInAct } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';

// No built-in recipe uses this food.
const EXPIRING_FOOD = 'okra';

async function openSurprise(searchRecipes, profile) {
  const seedData = ({ actions }) =>
    actions.pantry.addItems([{ name: EXPIRING_FOOD, qty: 300, unit: 'g', expiresOn: TODAY }]);
  await renderOnlineApp({ searchRecipes, profile, seedData, hasPlus: true, isSignedIn: true });
  await pressControl('Surprise me for lunch');
}

test('sends nothing while online recipes are switched off', async () => {
  const searchRecipes = jest.fn();

  await openSurprise(searchRecipes);

  expect(searchRecipes).not.toHaveBeenCalled();
});

test('offers an online recipe for the expiring food once the switch is on', async () => {
  const searchRecipes = jest.fn(() => createResultPage([createOnlineRecipe('Charred okra', EXPIRING_FOOD)]));
  await openSurprise(searchRecipes);

  await pressControl('Include online recipes', 'switch');
  await pressControl('Use it up', 'checkbox');

  expect(searchRecipes.mock.calls).toEqual([[{ q: EXPIRING_FOOD, meal: 'lunch' }]]);
  expect(await screen.findByText('Charred okra')).toBeOnTheScreen();
});

test('offers a local recipe without waiting for the search', async () => {
  const searchRecipes = jest.fn(() => new Promise(() => {}));

  await openSurprise(searchRecipes, { hasOnlineSurprises: true });

  expect(searchRecipes).toHaveBeenCalled();
  expect(getShownRecipe()).toBeDefined();
  expect(screen.getByRole('button', { name: 'Cook' })).toBeOnTheScreen();
});

describe('a better online recipe that arrives later', () => {
  beforeEach(async () => {
    await openSurprise(() => createResultPage([createOnlineRecipe('Charred okra', EXPIRING_FOOD)]));
    await pressControl('Include online recipes', 'switch');
    await runInAct(() => {});
  });

  test('does not replace the shown pick', () => {
    expect(screen.queryByText('Charred okra')).toBeNull();
  });

  test('can be cooked as the next pick', async () => {
    await pressControl('Another');
    await pressControl('Cook');

    expect(screen.getByText('Cook it.')).toBeOnTheScreen();
  });
});
