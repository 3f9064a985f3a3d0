import { addDays, toCalendarDate, toLocalInstant } from '@thyme-left/domain/dates';
import { buildReminderSchedule } from '@thyme-left/domain/reminders';
import { range, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { UndoConflictError } from '../../src/database/revertChanges';
import { startTestRuntime } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';

// No name occurs in another, and they are few enough for a notification to list them all.
const NAMES = ['Milk', 'Salmon', 'Black beans', 'Kale', 'Eggs', 'Zorblax'];
const PROFILE = { reminderRecap: false };

const getDateIn = ({ services }, dayCount) => addDays(toCalendarDate(services.clock.now()), dayCount);

/** Each write takes (pantry actions, step, runtime). step.itemId is a stored item. */
const WRITES = {
  add: (pantry, { name, qty, dayCount, lowThreshold }, runtime) =>
    pantry.addItem({ name, qty, lowThreshold, expiresOn: getDateIn(runtime, dayCount) }),
  addMany: (pantry, { name }, runtime) =>
    pantry.addItems(range(70).map((dayCount) => ({ name, expiresOn: getDateIn(runtime, dayCount) }))),
  edit: (pantry, { itemId, name, qty, dayCount }, runtime) =>
    pantry.updateItem(itemId, { name, qty, expiresOn: getDateIn(runtime, dayCount) }),
  use: (pantry, { itemId, qty }) => pantry.consumeItems([{ itemId, qty }]),
  freeze: (pantry, { itemId }) => pantry.moveItems([itemId], 'freezer'),
  thaw: (pantry, { itemId }) => pantry.moveItems([itemId], 'fridge'),
  discard: (pantry, { itemId }) => pantry.finishItems([itemId], 'discarded'),
  delete: (pantry, { itemId }) => pantry.deleteItems([itemId]),
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 1, arbitrary: fc.constant('addMany') },
    { weight: 10, arbitrary: fc.constant('add') },
    {
      weight: 50,
      arbitrary: fc.constantFrom('edit', 'use', 'freeze', 'thaw', 'discard', 'delete', 'undo', 'clock', 'restart'),
    },
  ),
  name: fc.constantFrom(...NAMES),
  itemIndex: fc.nat(),
  qty: fc.constantFrom(0.1, 0.5, 1, 2, 6),
  lowThreshold: fc.constantFrom(undefined, 1, 3),
  dayCount: fc.integer({ min: -3, max: 12 }),
  hourCount: fc.integer({ min: -30, max: 80 }),
});

async function runStep(session, step) {
  const { runtime } = session;
  const { pantryItems } = runtime.stores.pantry.getState();
  const itemId = pantryItems[step.itemIndex % pantryItems.length]?.id;

  if (step.type === 'clock') {
    runtime.services.clock.advance({ hours: step.hourCount });
  } else if (step.type === 'restart') {
    runtime.stop();
    await runtime.database.waitUntilIdle();
    runtime.services.clock.advance({ hours: Math.abs(step.hourCount) });
    session.runtime = await startTestRuntime({ services: runtime.services, profile: PROFILE });
    session.undo = null;
  } else if (step.type === 'undo') {
    await session.undo?.().catch(ignoreUndoConflict);
    session.undo = null;
  } else {
    const write = itemId || step.type === 'addMany' ? WRITES[step.type] : WRITES.add;
    session.undo = (await write(runtime.actions.pantry, { ...step, itemId }, runtime)).undo;
  }
}

function ignoreUndoConflict(error) {
  if (!(error instanceof UndoConflictError)) {
    throw error;
  }
}

/** Computes the expiry alerts from the rule itself, independently of the scheduler. */
function listRequiredAlerts(items, now) {
  const alerts = items
    .filter((item) => item.qty > 0)
    .flatMap(({ name, expiresOn }) =>
      [addDays(expiresOn, -2), expiresOn].map((date) => ({ name, date: toLocalInstant(date, '09:00').toISOString() })),
    )
    .filter(({ date }) => new Date(date) > now);

  return uniq(alerts.map(({ date }) => date))
    .sort()
    .map((date) => ({
      date,
      names: NAMES.filter((name) => alerts.some((alert) => alert.date === date && alert.name === name)),
    }));
}

function listNamedFoods({ title, body }) {
  const textWithoutRecipeTitle = `${title} ${body}`.replace(/“.*”/, '');
  return NAMES.filter((name) => textWithoutRecipeTitle.includes(name));
}

test('pending notifications match the stored items after any sequence of changes', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
    const session = { runtime: await startTestRuntime({ profile: PROFILE }), undo: null };

    for (const step of steps) {
      await runStep(session, step);
      const { database, services, stores } = session.runtime;
      const pending = await waitForReminders(session.runtime);
      const pantryItems = await database.runQuery((repositories) => repositories.pantryItems.listAll());
      const now = services.clock.now();
      const schedule = buildReminderSchedule({ now, pantryItems, profile: stores.profile.getState().profile });
      const expiryAlerts = pending.filter(({ id }) => id.startsWith('expiry:'));
      const expiryAlertLimit = 60 - (pending.length - expiryAlerts.length);

      expect(pending.map(({ id }) => id).sort()).toEqual(schedule.map(({ id }) => id).sort());
      expect(expiryAlerts.map((alert) => ({ date: alert.date, names: listNamedFoods(alert) }))).toEqual(
        listRequiredAlerts(pantryItems, now).slice(0, expiryAlertLimit),
      );
      expect(pantryItems.map(({ name }) => name)).toEqual(expect.arrayContaining(pending.flatMap(listNamedFoods)));
      expect(pending.length).toBeLessThanOrEqual(60);
      expect(pantryItems.filter(({ qty }) => qty < 0)).toEqual([]);
    }
    session.runtime.stop();
  });

  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});
