import { screen } from '@testing-library/react-native';
import { createOnlineRecipe, createResultPage, renderOnlineApp } from '../support/onlineFixtures';
import { press, runInAct } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';
import { getShownRecipe } from './surpriseSupport';

// No built-in recipe uses kohlrabi.
const seed = ({ actions }) => actions.pantry.addItems([{ name: 'Kohlrabi', expiresOn: TODAY }]);

async function openSurprise(searchRecipes, profile) {
  await renderOnlineApp({ searchRecipes, profile, seed, hasPlus: true, isSignedIn: true });
  await press('Surprise me for lunch');
}

test('sends nothing while online recipes are switched off', async () => {
  const searchRecipes = jest.fn();

  await openSurprise(searchRecipes);

  expect(searchRecipes).not.toHaveBeenCalled();
});

test('shows a built-in pick without waiting for the server', async () => {
  await openSurprise(() => new Promise(() => {}), { hasOnlineSurprises: true });

  expect(getShownRecipe()).toBeDefined();
});

test('a better online recipe does not replace the shown pick, and is the next one to cook', async () => {
  await openSurprise(() => createResultPage([createOnlineRecipe('Slaw', 'kohlrabi')]));
  await press('Include online recipes', 'switch');
  await runInAct(() => {});
  expect(screen.queryByText('Slaw')).toBeNull();

  await press('Another');
  await press('Cook');

  expect(screen.getByText('Cook it.')).toBeOnTheScreen();
});
