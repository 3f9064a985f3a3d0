import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../support/renderApp';

async function startOnboarding() {
  const app = await renderApp({ profile: { isOnboarded: false } });
  await pressControl('Get started');
  return app;
}

test('stores the answers of each step', async () => {
  const app = await startOnboarding();

  await pressControl('Increase household size');
  await pressControl('Continue');
  await pressControl('Vegetarian', 'checkbox');
  await pressControl('Continue');
  await pressControl('Peanuts', 'checkbox');
  await pressControl('Continue');
  await pressControl('Increase Dinner time');

  expect(app.stores.profile.getState().profile).toMatchObject({
    householdSize: 3,
    diets: ['vegetarian'],
    allergies: ['peanuts'],
    mealTimes: { dinner: '19:00' },
  });
});

test('leads to Today without an account', async () => {
  await startOnboarding();

  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Open my kitchen');

  expect(await screen.findByRole('button', { name: 'Add your first item' })).toBeOnTheScreen();
});

test('keeps a food to avoid that was typed but not added', async () => {
  const app = await startOnboarding();
  await pressControl('Continue');
  await pressControl('Continue');

  await typeText('Other foods to avoid', 'Kiwi');
  await pressControl('Continue');

  expect(app.stores.profile.getState().profile.avoidedFoods).toEqual(['kiwi']);
});

test('stops the household size at 12', async () => {
  await renderApp({ profile: { isOnboarded: false, householdSize: 12 } });

  await pressControl('Get started');

  expect(screen.getByRole('button', { name: 'Increase household size' })).toBeDisabled();
});
