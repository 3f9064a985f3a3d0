import { screen } from '@testing-library/react-native';
import { renderPantry } from '../support/pantryFixtures';
import { pressControl, runInAct } from '../support/renderApp';
import { createTestServices } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';

const MILK = { name: 'Milk', daysLeft: 1 };

describe('a notification tap', () => {
  test.each([
    ['expiry:2027-01-12:Milk', { name: 'PantryItem', params: { itemId: 'Milk' } }],
    ['expiry:2027-01-12', { name: 'Pantry', params: { view: 'soon' } }],
    ['lowStock:1', { name: 'Pantry', params: { view: 'low' } }],
    ['thaw:2027-01-12', { name: 'Pantry', params: { location: 'freezer' } }],
    ['streak:2027-01-12', { name: 'Today' }],
    ['recap:2027-01-10', { name: 'Recap', params: { weekEnd: '2027-01-10' } }],
    ['trial:ending', { name: 'Subscription' }],
    ['cookingTimer:1:shakshuka', { name: 'Cooking', params: { recipeId: 'shakshuka' } }],
    ['restTimer:1', { name: 'WorkoutSession' }],
  ])('on %s opens %j', async (reminderId, expectedRoute) => {
    const app = await renderPantry([MILK], { route: 'ReminderSettings' });

    await runInAct(() => app.services.notifier.tap(reminderId));

    expect(app.navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test.each([
    ['expiry:2027-01-12:Milk', 'PantryItem'],
    ['expiry:2027-01-12', 'Pantry'],
  ])('on %s opens %s from a cold start', async (reminderId, expectedRouteName) => {
    const services = createTestServices();
    services.notifier.tap(reminderId);

    const app = await renderPantry([MILK], { services, route: null });

    expect(app.navigation.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test.each([
    ['one food', [{ name: 'Strawberries', daysLeft: 1 }, { name: 'Feta' }]],
    ['several foods', [MILK, { name: 'Salmon', daysLeft: 1 }]],
  ])('on an alert for %s shows the recipe that it names', async (_, drafts) => {
    const app = await renderPantry(drafts, { route: null });
    const [{ id, body }] = app.services.notifier.listPending();

    await runInAct(() => app.services.notifier.tap(id));

    expect(screen.getByText(body.match(/“(.+)”/)[1])).toBeOnTheScreen();
  });

  test('filters the pantry only until another tab is opened', async () => {
    const app = await renderPantry([MILK]);
    await runInAct(() => app.services.notifier.tap('expiry:2027-01-12'));

    await pressControl('Today', 'tab');
    await pressControl('Pantry', 'tab');

    expect(screen.getByRole('checkbox', { name: 'Use soon' })).not.toBeChecked();
  });

  test('replaces the filters that the user had chosen, each time', async () => {
    const app = await renderPantry([MILK]);
    await runInAct(() => app.services.notifier.tap('expiry:2027-01-12'));
    await pressControl('Freezer', 'radio');

    await runInAct(() => app.services.notifier.tap('expiry:2027-01-13'));

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Use soon' })).toBeChecked();
  });
});

describe('reminder settings', () => {
  test('list the upcoming reminders', async () => {
    await renderPantry([MILK], { route: 'ReminderSettings' });

    expect(screen.getByText('Tue, Jan 12 · 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Use today: Milk')).toBeOnTheScreen();
  });

  test('cancel the reminders of a kind that is switched off', async () => {
    const app = await renderPantry([MILK], { route: 'ReminderSettings' });

    await pressControl('Expiry alerts', 'switch');
    await runInAct(() => waitForReminders(app));

    expect(screen.queryByText('Use today: Milk')).toBeNull();
    expect(app.services.notifier.listPending()).toMatchObject([{ title: 'Your Sunday recap is ready' }]);
  });
});

test.each(['Today', 'Settings', 'ReminderSettings'])(
  '%s links to the system settings when notifications are denied',
  async (route) => {
    const services = createTestServices();
    services.permissions.setStatus('notifications', 'denied');
    await renderPantry([MILK], { services, route });

    await pressControl('Open settings');

    expect(services.permissions.store.getState().openSettingsCount).toBe(1);
  },
);
