import { screen } from '@testing-library/react-native';
import { createOnlineRecipe, createResultPage, renderOnlineApp } from '../support/onlineFixtures';
import { press } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';

// No built-in recipe uses this food.
const EXPIRING_FOOD = 'okra';

async function openSurprise(searchRecipes, profile) {
  const seed = ({ actions }) =>
    actions.pantry.addItems([{ name: EXPIRING_FOOD, qty: 300, unit: 'g', expiresOn: TODAY }]);
  await renderOnlineApp({ searchRecipes, profile, seed, hasPlus: true, isSignedIn: true });
  await press('Surprise me for lunch');
}

test('searches for the expiring food only once the switch is on, and offers the result', async () => {
  const searchRecipes = jest.fn(() => createResultPage([createOnlineRecipe('Charred okra', EXPIRING_FOOD)]));
  await openSurprise(searchRecipes);
  expect(searchRecipes).not.toHaveBeenCalled();

  await press('Include online recipes', 'switch');
  await press('Use it up', 'checkbox');

  expect(searchRecipes.mock.calls).toEqual([[{ q: EXPIRING_FOOD, meal: 'lunch' }]]);
  expect(await screen.findByText('Charred okra')).toBeOnTheScreen();
});

test('offers a local recipe without waiting for the search', async () => {
  const searchRecipes = jest.fn(() => new Promise(() => {}));

  await openSurprise(searchRecipes, { hasOnlineSurprises: true });

  expect(searchRecipes).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Cook' })).toBeOnTheScreen();
});
