import { createSlot } from '@thyme-left/domain/planner';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { saveRows, startTestRuntime } from '../support/testRuntime';
import { setTimeZone } from '../support/timeZone';
import { waitForReminders } from '../support/waitForReminders';

const TOMORROW = '2027-01-12';

async function startReminders(drafts) {
  const runtime = await startTestRuntime({ profile: { reminderRecap: false } });
  await runtime.actions.pantry.addItems(drafts.map((draft) => ({ id: draft.name, ...draft })));
  await waitForReminders(runtime);
  return { ...runtime.services, ...runtime, pantry: runtime.actions.pantry };
}

async function listPendingTitles(runtime) {
  return (await waitForReminders(runtime)).map(({ title }) => title);
}

describe('an expiry alert', () => {
  test('names the food, a recipe and the freezer', async () => {
    const { notifier } = await startReminders([{ name: 'Salmon', expiresOn: '2027-01-14' }]);

    expect(notifier.listPending()).toMatchObject([
      { title: '2 days left: Salmon' },
      {
        title: 'Use today: Salmon',
        body: expect.stringMatching(/^Use the salmon in “.+”\. No time\? Freeze the salmon\.$/),
      },
    ]);
  });

  test('names many foods in its body', async () => {
    const { notifier } = await startReminders(['Kale', 'Milk', 'Tofu'].map((name) => ({ name, expiresOn: TOMORROW })));

    expect(notifier.listPending()).toMatchObject([
      { title: '3 foods to use today', body: expect.stringMatching(/^Kale, Milk and Tofu\./) },
    ]);
  });

  test('is rewritten when one of its items is deleted', async () => {
    const runtime = await startReminders(['Kale', 'Milk'].map((name) => ({ name, expiresOn: TOMORROW })));

    await runtime.pantry.deleteItems(['Kale']);

    expect(await listPendingTitles(runtime)).toEqual(['Use today: Milk']);
  });

  test('moves to 9:00 of a new time zone', async () => {
    setTimeZone('Europe/London');
    const runtime = await startReminders([{ name: 'Milk', expiresOn: TOMORROW }]);

    setTimeZone('America/New_York');
    runtime.clock.advance({});

    expect(await waitForReminders(runtime)).toMatchObject([{ date: '2027-01-12T14:00:00.000Z' }]);
  });

  test('is not scheduled again by a change that does not affect it', async () => {
    const runtime = await startReminders([{ name: 'Milk' }]);
    const schedule = jest.spyOn(runtime.notifier, 'schedule');

    await runtime.pantry.updateItem('Milk', { qty: 2 });
    await waitForReminders(runtime);

    expect(schedule).not.toHaveBeenCalled();
  });

  test('is scheduled at the next foreground after the system refused it', async () => {
    const runtime = await startReminders([]);
    jest.spyOn(runtime.notifier, 'schedule').mockRejectedValueOnce(new Error('alarm limit reached'));
    await runtime.pantry.addItem({ name: 'Milk' });
    await waitForReminders(runtime);

    runtime.clock.advance({});

    expect(await waitForReminders(runtime)).toHaveLength(2);
  });
});

describe('a low-stock alert', () => {
  const EGGS = { name: 'Eggs', qty: 3, lowThreshold: 2, isUndated: true };

  async function consumeAndWait(runtime, use) {
    await runtime.pantry.consumeItems([use]);
    await waitForReminders(runtime);
    runtime.clock.advance({ hours: 1 });
  }

  test('fires once while the food stays low', async () => {
    const runtime = await startReminders([EGGS]);

    await consumeAndWait(runtime, { itemId: 'Eggs', qty: 1 });
    await consumeAndWait(runtime, { itemId: 'Eggs', qty: 1 });

    expect(runtime.notifier.listDelivered()).toMatchObject([{ title: 'Running low: Eggs' }]);
  });

  test('fires again after a restock', async () => {
    const runtime = await startReminders([EGGS]);
    await consumeAndWait(runtime, { itemId: 'Eggs' });

    await runtime.pantry.addItem({ id: 'restock', name: 'Eggs', qty: 6, isUndated: true });
    await consumeAndWait(runtime, { itemId: 'restock', qty: 5 });

    expect(runtime.notifier.listDelivered()).toHaveLength(2);
  });

  test('is canceled by Undo', async () => {
    const runtime = await startReminders([EGGS]);
    const { undo } = await runtime.pantry.consumeItems([{ itemId: 'Eggs' }]);
    await waitForReminders(runtime);

    await undo();

    expect(await waitForReminders(runtime)).toEqual([]);
  });

  test('follows when a staple expires', async () => {
    const runtime = await startReminders([{ name: 'Milk', qty: 2, lowThreshold: 1, expiresOn: TOMORROW }]);

    runtime.clock.advance({ days: 2 });

    expect(await listPendingTitles(runtime)).toEqual(['Running low: Milk']);
  });
});

test('reminds to thaw frozen food that a planned meal needs', async () => {
  const recipe = BUILT_IN_RECIPES.find(({ ingredients }) => ingredients[0].foodId === 'salmon');
  const runtime = await startReminders([{ name: 'Salmon', location: 'freezer' }]);

  await saveRows(runtime, {
    planSlots: [createSlot({ date: '2027-01-14', meal: 'dinner', servings: 2, recipeId: recipe.id })],
  });

  expect(await listPendingTitles(runtime)).toContain('Thaw tonight: Salmon');
});

describe('the permission', () => {
  test.each([
    ['an undated item', { isUndated: true }, 'undetermined'],
    ['the first dated item', {}, 'granted'],
  ])('after %s with %j is %s', async (_, fields, expectedStatus) => {
    const { permissions } = await startReminders([{ name: 'Milk', ...fields }]);

    expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
  });

  test('restores the alerts when it is granted in the system settings', async () => {
    const runtime = await startReminders([]);
    runtime.permissions.setStatus('notifications', 'denied');
    await runtime.pantry.addItem({ name: 'Milk' });
    await waitForReminders(runtime);

    runtime.permissions.setStatus('notifications', 'granted');
    runtime.clock.advance({});

    expect(await waitForReminders(runtime)).toHaveLength(2);
  });
});
