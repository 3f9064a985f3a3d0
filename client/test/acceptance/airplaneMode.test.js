import { screen } from '@testing-library/react-native';
import { renderOnlineApp, setOnline } from '../support/onlineFixtures';
import { pressControl, typeText } from '../support/renderApp';

test.each([
  ['a free user', {}],
  ['a subscriber', { hasPlus: true, isSignedIn: true }],
])('shows %s an offline message on the Online tab while the pantry stays editable', async (_, account) => {
  const app = await renderOnlineApp({ ...account, route: 'Recipes' });
  await setOnline(app, false);

  await pressControl('Online', 'radio');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await app.navigateToRoute('Pantry');
  await app.navigateToRoute('ItemForm');
  await typeText('Name', 'Milk');
  await pressControl('Save');
  expect(app.stores.pantry.getState().pantryItems).toMatchObject([{ name: 'Milk' }]);
});
