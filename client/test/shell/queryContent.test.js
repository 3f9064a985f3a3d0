import { screen, waitFor } from '@testing-library/react-native';
import { createDevDatabase } from '../../../dev/fakes/devDatabase';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { TODAY, createTestServices } from '../support/testRuntime';

const STALE_MESSAGE = "Couldn't refresh, so this may be out of date.";

async function openWithFault(fault, route, params) {
  const services = createTestServices();
  const app = await renderApp({ services: { ...services, database: createDevDatabase(services.database) } });
  await runInAct(() => app.database.waitUntilIdle());
  app.services.database.setFault(fault);
  await app.navigateToRoute(route, params);
  return app;
}

async function failRefetch({ queryClient, services }) {
  services.database.setFault('failing');
  await runInAct(() => queryClient.invalidateQueries({ queryKey: ['database', 'recentPurchases'] }));
  await screen.findByText(STALE_MESSAGE, { includeHiddenElements: true });
}

test('shows a skeleton until the first read has finished', async () => {
  const { services } = await openWithFault('stalled', 'Budget');
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await runInAct(() => services.database.setFault(null));

  expect(await screen.findByText('Spent this week')).toBeOnTheScreen();
});

test.each([
  ['Budget', undefined, 'Spent this week'],
  ['RateWeek', { weekStart: '2026-06-01' }, 'No meals to rate yet'],
])('%s offers a retry after its first read has failed', async (route, params, expectedText) => {
  const { services } = await openWithFault('failing', route, params);
  await screen.findByText('Something went wrong');
  services.database.setFault(null);

  await pressControl('Try again');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps the input of an open sheet after a failed refetch', async () => {
  const app = await openWithFault(null, 'Budget');
  await pressControl(/^Weekly budget/);
  await typeText('Weekly budget', '85');

  await failRefetch(app);

  expect(screen.getByDisplayValue('85')).toBeOnTheScreen();
});

test('removes the stale data notice after a successful retry', async () => {
  const app = await openWithFault(null, 'Budget');
  await screen.findByText('Spent this week');
  await failRefetch(app);
  app.services.database.setFault(null);

  await pressControl('Try again');

  await waitFor(() => expect(screen.queryByText(STALE_MESSAGE)).not.toBeOnTheScreen());
});

test('lists catalog foods to log when the recent foods cannot be read', async () => {
  await openWithFault('failing', 'LogFood', { date: TODAY, meal: 'lunch' });

  expect(await screen.findByText("Couldn't load your recent foods.")).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add Banana' })).toBeOnTheScreen();
});

test('does not call a meal empty when its entries cannot be read', async () => {
  await openWithFault('failing', 'LogFood', { date: '2027-01-10', meal: 'lunch' });
  await screen.findByText("Couldn't load your recent foods.");

  expect(screen.queryByText('Nothing yet')).not.toBeOnTheScreen();
});

test('keeps the streak calendar when its days cannot be read', async () => {
  await openWithFault('failing', 'Streak');

  expect(await screen.findByText("Couldn't load this month.")).toBeOnTheScreen();
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test("Today's rings offer a retry after a failed read", async () => {
  const { queryClient, services } = await openWithFault('failing', 'Today');
  await runInAct(() => queryClient.resetQueries({ queryKey: ['database', 'nutritionRecords'] }));
  await screen.findByText("Couldn't load today's calories.");
  services.database.setFault(null);

  await pressControl('Try again');

  expect(await screen.findByText('2,000 left')).toBeOnTheScreen();
});
