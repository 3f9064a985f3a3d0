import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { waitForReminders } from '../support/waitForReminders';
import { addExpiringItems, cookRecipe } from './progressFixtures';

const SUMMARY = '2 foods saved, 1 meal cooked';

/** Records two used foods, a discarded one and a meal on Tuesday, January 12, then starts the app at instant. */
function renderAfterWeek(instant, options) {
  async function seedWeek(runtime) {
    await addExpiringItems(runtime, ['Avocado', 'Spinach', 'Salmon']);
    await runtime.actions.pantry.finishItems(['Avocado', 'Spinach'], 'used');
    await runtime.actions.pantry.finishItems(['Salmon'], 'discarded');
    await cookRecipe(runtime);
    runtime.stop();
    runtime.services.clock.setNow(instant);
  }
  return renderApp({ seedData: seedWeek, ...options });
}

test('shows the recap from Sunday at 18:00', async () => {
  const { services } = await renderAfterWeek('2027-01-17T17:59', { route: 'Recap' });
  expect(await screen.findByText('Ready on Sunday at 6:00 PM')).toBeOnTheScreen();

  await runInAct(() => services.clock.setNow('2027-01-17T18:00'));

  expect(await screen.findByText('Avocado')).toBeOnTheScreen();
  expect(screen.getByText('Salmon')).toBeOnTheScreen();
});

test('collapses the foods used with days to spare after the first ten', async () => {
  const names = range(12).map((index) => `Sauce ${index}`);
  async function seedData({ actions, services }) {
    await actions.pantry.addItems(names.map((name) => ({ id: name, name, expiresOn: '2027-06-01' })));
    services.clock.setNow('2027-01-17T18:00');
    await actions.pantry.finishItems(names, 'used');
  }
  await renderApp({ seedData, route: 'Recap' });
  expect(await screen.findAllByText(/^Sauce/)).toHaveLength(10);

  await pressControl('Show 2 more');

  expect(screen.getAllByText(/^Sauce/)).toHaveLength(12);
});

test('opens the recap from its notification', async () => {
  const app = await renderAfterWeek('2027-01-17T12:00');
  await runInAct(() => waitForReminders(app));
  await runInAct(() => app.services.clock.setNow('2027-01-17T18:00'));

  await runInAct(() => app.services.notifier.tap('recap:2027-01-17'));

  expect(await screen.findByText('Rescued just in time')).toBeOnTheScreen();
});

test('offers the recap on Today until it is opened, although the app was closed on Sunday', async () => {
  await renderAfterWeek('2027-01-20T09:00');

  await pressControl(new RegExp(SUMMARY));
  await screen.findByText('Rescued just in time');
  await pressControl('Back');

  expect(await screen.findByText('Your challenge')).toBeOnTheScreen();
  expect(screen.queryByText(SUMMARY)).toBeNull();
});

test('keeps past recaps available, back to the first week', async () => {
  await renderAfterWeek('2027-01-26T09:00', { route: 'Recap' });
  expect(await screen.findByText('A quiet week')).toBeOnTheScreen();

  await pressControl('Previous week');

  expect(await screen.findByText('Avocado')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous week')).toBeDisabled();
});

test('shares the summary as text', async () => {
  const { services } = await renderAfterWeek('2027-01-18T09:00', { route: 'Recap' });

  await pressControl('Share my week');

  expect(services.sharing.getLastCall().text).toContain(`Jan 11 – 17: ${SUMMARY}`);
});

describe('with an expired item in stock', () => {
  async function seedData(runtime) {
    await addExpiringItems(runtime, ['Avocado', 'Salmon']);
    await runtime.actions.pantry.finishItems(['Avocado'], 'used');
    runtime.services.clock.setNow('2027-01-17T18:00');
  }

  test('does not call the week free of waste', async () => {
    await renderApp({ seedData, route: 'Recap' });

    expect(await screen.findByRole('heading', { name: 'Your week in food' })).toBeOnTheScreen();
    expect(screen.queryByText('Not a crumb')).toBeNull();
  });

  test('opens the review of expired items', async () => {
    const { navigation } = await renderApp({ seedData, route: 'Recap' });

    await pressControl(/1 food went past its date/);

    expect(navigation.getCurrentRoute().name).toBe('ExpiredReview');
  });
});
