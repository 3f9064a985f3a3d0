import { screen } from '@testing-library/react-native';
import { pressControl, runInAct, typeText } from '../support/renderApp';
import { LAST_WEEK, NEXT_WEEK, PIZZA, PLAIN_RICE, createMealSlot, getSlot, renderPlanner } from './plannerFixtures';

describe('rating', () => {
  const cookedSlot = createMealSlot('2027-01-05:dinner', PLAIN_RICE, { status: 'cooked' });

  test('Today asks about the week that ended, then about each meal', async () => {
    const app = await renderPlanner({ planSlots: [cookedSlot] }, { route: 'Today' });

    await pressControl('4 stars', 'radio');
    await pressControl('Pass on Plain rice', 'checkbox');

    expect(app.stores.planner.getState().mealPlans).toMatchObject([{ weekStart: LAST_WEEK, rating: 4 }]);
    expect(getSlot(app, cookedSlot.id).feedback).toBe('pass');
  });

  test('the prompt can be dismissed', async () => {
    await renderPlanner({ planSlots: [cookedSlot] }, { route: 'Today' });

    await pressControl('Not now');

    expect(screen.queryByText("How was last week's plan?")).toBeNull();
  });

  test('Your tastes undoes a pass', async () => {
    const app = await renderPlanner({ planSlots: [{ ...cookedSlot, feedback: 'pass' }] }, { route: 'LearnedTastes' });

    await pressControl('Forget Plain rice');

    expect(getSlot(app, cookedSlot.id).feedback).toBe('none');
  });

  test("Your tastes undoes a week's rating", async () => {
    const mealPlans = [{ id: `week:${LAST_WEEK}`, status: 'active', weekStart: LAST_WEEK, rating: 2 }];
    await renderPlanner({ mealPlans }, { route: 'LearnedTastes' });

    await pressControl('Forget Jan 4 – 10');

    expect(screen.getByText('Nothing learned yet')).toBeOnTheScreen();
  });
});

describe('saved plans', () => {
  async function saveWeekAsWinter() {
    const planSlots = [createMealSlot('2027-01-12:dinner', PLAIN_RICE), createMealSlot('2027-01-15:dinner', PIZZA)];
    const app = await renderPlanner({ planSlots });
    await pressControl('Plan options');
    await pressControl('Save this plan');
    await typeText('Plan name', ' Winter ');
    await pressControl('Save');
    await app.navigateToRoute('SavedPlans', { weekStart: NEXT_WEEK });
    return app;
  }

  test('a saved plan fills another week, without what a new allergy rules out', async () => {
    const app = await saveWeekAsWinter();
    await runInAct(() => app.actions.settings.updateProfile({ allergies: ['milk'] }));

    await pressControl('Use Winter');
    expect(screen.getByText(`Left out for your diet or allergies: ${PIZZA.title}.`)).toBeOnTheScreen();
    await pressControl('Plan 1 meal');

    expect(await screen.findByText('Jan 18 – 24')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "Tuesday's dinner: Plain rice" })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "Friday's dinner: Nothing planned" })).toBeOnTheScreen();
  });

  test('a saved plan can be renamed', async () => {
    await saveWeekAsWinter();

    await pressControl('Options for Winter');
    await pressControl('Rename');
    await typeText('Plan name', 'January');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'January' })).toBeOnTheScreen();
  });

  test('deleting the last saved plan shows the empty state', async () => {
    await saveWeekAsWinter();

    await pressControl('Options for Winter');
    await pressControl('Delete');

    expect(screen.getByText('No saved plans yet')).toBeOnTheScreen();
  });
});

describe('rotations', () => {
  const rotation = {
    id: PLAIN_RICE.id,
    recipeId: PLAIN_RICE.id,
    meal: 'dinner',
    every: 'week',
    nextDate: '2027-01-08',
  };

  test('Repeat starts a rotation from the planned meal', async () => {
    const app = await renderPlanner({ planSlots: [createMealSlot('2027-01-12:lunch', PLAIN_RICE)] });

    await pressControl(/^Tuesday's lunch/);
    await pressControl('Repeat');
    await pressControl('Every 2 weeks', 'radio');
    await pressControl('Save');

    expect(app.stores.planner.getState().rotations).toMatchObject([
      { meal: 'lunch', every: 'two_weeks', nextDate: '2027-01-12' },
    ]);
    expect(screen.getByRole('button', { name: "Tuesday's lunch: Plain rice, On rotation" })).toBeOnTheScreen();
  });

  test('a free user adds a due rotation in one tap', async () => {
    await renderPlanner({ rotations: [rotation] });

    await pressControl('Add it');

    expect(screen.getByRole('button', { name: "Friday's dinner: Plain rice, On rotation" })).toBeOnTheScreen();
  });

  test('editing a monthly rotation in February keeps the 31st', async () => {
    const rotations = [{ ...rotation, every: 'month', nextDate: '2027-01-31' }];
    const app = await renderPlanner({ rotations }, { route: 'Rotations', now: '2027-02-10T12:00' });

    await pressControl(/^Plain rice/);
    await pressControl('Lunch', 'radio');
    await pressControl('Save');

    expect(app.stores.planner.getState().rotations).toMatchObject([{ meal: 'lunch', nextDate: '2027-01-31' }]);
  });

  test('Stop repeating removes the rotation', async () => {
    const app = await renderPlanner({ rotations: [rotation] }, { route: 'Rotations' });

    await pressControl(/^Plain rice/);
    await pressControl('Stop repeating');

    expect(app.stores.planner.getState().rotations).toEqual([]);
  });
});
