import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { pressControl } from '../support/renderApp';
import {
  NEXT_WEEK,
  PANCAKES,
  PIZZA,
  PLAIN_RICE,
  createMealSlot,
  getRiceGrams,
  getSlot,
  renderPlanner,
} from './plannerFixtures';

const PLUS_NEXT_WEEK = { hasPlus: true, params: { weekStart: NEXT_WEEK } };
const SPENT_BUDGET_ROWS = {
  shoppingLists: [{ id: 'main', budget: 500 }],
  purchases: [{ id: 'run:dairy', runId: 'run', date: '2027-01-11', category: 'dairy', total: 510 }],
};

async function submitGeneration() {
  fireEvent.press(screen.getByRole('button', { name: 'Plan my week' }));
  await waitForElementToBeRemoved(() => screen.getByText('Planning your week…'));
}

describe('Generate', () => {
  test('opens the paywall for a free user', async () => {
    const app = await renderPlanner();

    await pressControl('Generate');

    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'learningPlanner' } });
  });

  test('plans only the chosen meals, with lunches from dinners', async () => {
    const app = await renderPlanner({}, PLUS_NEXT_WEEK);

    await pressControl('Generate');
    await pressControl('Breakfast', 'checkbox');
    await pressControl('Dinners make lunches', 'switch');
    await submitGeneration();

    expect(app.stores.planner.getState().planSlots).toHaveLength(14);
    expect(getSlot(app, '2027-01-19:lunch')).toMatchObject({ kind: 'leftovers', sourceSlotId: '2027-01-18:dinner' });
  });

  test('requires at least one meal', async () => {
    await renderPlanner({}, { ...PLUS_NEXT_WEEK, profile: { plannedMeals: ['dinner'] } });

    await pressControl('Generate');
    await pressControl('Dinner', 'checkbox');

    expect(screen.getByText('Choose at least one meal.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan my week' })).toBeDisabled();
  });

  test('keeps the meals that were chosen by hand', async () => {
    const app = await renderPlanner({ planSlots: [createMealSlot('2027-01-20:dinner', PANCAKES)] }, PLUS_NEXT_WEEK);

    await pressControl('Generate');
    await submitGeneration();

    expect(getSlot(app, '2027-01-20:dinner').recipeId).toBe(PANCAKES.id);
  });

  test('shows progress before the work starts', async () => {
    const { actions } = await renderPlanner({}, PLUS_NEXT_WEEK);
    const { generateWeek } = actions.planner;
    let wasProgressShown = false;
    jest.spyOn(actions.planner, 'generateWeek').mockImplementation((...parameters) => {
      wasProgressShown = screen.queryByText('Planning your week…') !== null;
      return generateWeek(...parameters);
    });

    await pressControl('Generate');
    await submitGeneration();

    expect(wasProgressShown).toBe(true);
  });

  test('explains an exceeded budget, a replaced lock and a skipped rotation', async () => {
    const rows = {
      shoppingLists: [{ id: 'main', budget: 5 }],
      planSlots: [createMealSlot('2027-01-19:breakfast', PANCAKES, { isLocked: true })],
      rotations: [{ id: PIZZA.id, recipeId: PIZZA.id, meal: 'dinner', every: 'week', nextDate: '2027-01-22' }],
    };
    await renderPlanner(rows, { ...PLUS_NEXT_WEEK, profile: { diets: ['vegan'] } });
    await pressControl('Generate');
    await submitGeneration();

    await pressControl('Details');

    expect(screen.getByText(/your budget leaves \$5\./)).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`^Tuesday's breakfast was ${PANCAKES.title}`))).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(`^“${PIZZA.title}” is due`))).toBeOnTheScreen();
  });

  test("plans within what the week's purchases leave of the budget", async () => {
    await renderPlanner(SPENT_BUDGET_ROWS, { hasPlus: true });
    await pressControl('Generate');
    await submitGeneration();

    await pressControl('Details');

    expect(screen.getByText(/your budget leaves \$0\./)).toBeOnTheScreen();
  });

  test.each([
    ['repeated meals', /^Too few recipes for dinner fit you, so \d meals repeat/],
    ['an exceeded time limit', /^\d meals take longer than your weeknight limit/],
  ])('explains %s when one slow recipe remains', async (_, expectedMessage) => {
    const rows = {
      recipes: [{ ...PLAIN_RICE, minutes: 90 }],
      recipeFeedback: BUILT_IN_RECIPES.map(({ id }) => ({ id, isHidden: true })),
    };
    await renderPlanner(rows, { ...PLUS_NEXT_WEEK, profile: { plannedMeals: ['dinner'], weeknightMaxMinutes: 30 } });
    await pressControl('Generate');
    await submitGeneration();

    await pressControl('Details');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('says why meals stay empty on an impossible diet', async () => {
    const profile = {
      diets: ['vegan', 'low_carb'],
      allergies: ['soy', 'tree_nuts'],
      avoidedFoods: ['salt', 'coconut milk'],
    };
    await renderPlanner({}, { ...PLUS_NEXT_WEEK, profile });
    await pressControl('Generate');
    await submitGeneration();

    await pressControl('Details');

    expect(screen.getByText(/meals are empty because no recipe/)).toBeOnTheScreen();
  });
});

describe('the review of unconfirmed meals', () => {
  const planSlots = [createMealSlot('2027-01-10:dinner', PLAIN_RICE), createMealSlot('2027-01-13:dinner', PIZZA)];

  test('deducts a meal that was made before the list is written', async () => {
    const app = await renderPlanner({ planSlots });

    await pressControl('Shop this week');
    await pressControl('Made it: Plain rice');
    await pressControl('Continue');

    expect(getRiceGrams(app)).toBe(300);
    expect(app.navigation.getCurrentRoute().name).toBe('Shopping');
  });

  test('confirms all meals in one tap, with one undo', async () => {
    const app = await renderPlanner({ planSlots: [...planSlots, createMealSlot('2027-01-08:dinner', PLAIN_RICE)] });
    await pressControl('Shop this week');

    await pressControl('Made them all');
    expect(getRiceGrams(app)).toBe(100);
    await pressControl('Undo');

    expect(getRiceGrams(app)).toBe(500);
  });

  test('leaves no leftovers in the pantry once their meal is confirmed too', async () => {
    const dinner = createMealSlot('2027-01-09:dinner', PLAIN_RICE);
    const lunch = createMealSlot('2027-01-10:lunch', PLAIN_RICE, { kind: 'leftovers', sourceSlotId: dinner.id });
    const app = await renderPlanner({ planSlots: [dinner, lunch, createMealSlot('2027-01-13:dinner', PIZZA)] });
    await pressControl('Shop this week');

    await pressControl('Made them all');

    expect(app.stores.pantry.getState().pantryItems.filter((item) => item.qty > 0)).toMatchObject([{ qty: 100 }]);
  });

  test('deducts nothing for a meal that was not made', async () => {
    const app = await renderPlanner({ planSlots });

    await pressControl('Shop this week');
    await pressControl("Didn't: Plain rice");

    expect(getSlot(app, '2027-01-10:dinner').status).toBe('skipped');
    expect(getRiceGrams(app)).toBe(500);
  });

  test('is not repeated on the day that it was skipped', async () => {
    await renderPlanner({ planSlots }, { hasPlus: true });
    await pressControl('Generate');
    await pressControl('Skip for now');
    await pressControl('Close');

    await pressControl('Generate');

    expect(screen.getByText('Generate your week')).toBeOnTheScreen();
  });
});

test("the figures give the amount by which the week's purchases and cost exceed the budget", async () => {
  await renderPlanner({
    ...SPENT_BUDGET_ROWS,
    packSizes: [{ id: 'rice', name: 'bag', size: 500, unit: 'g', price: 2 }],
    planSlots: [createMealSlot('2027-01-12:dinner', PLAIN_RICE, { servings: 6 })],
  });

  expect(await screen.findByText('$12 over budget')).toBeOnTheScreen();
});

test('a later shopping day removes the need to freeze', async () => {
  const recipes = [{ ...PLAIN_RICE, ingredients: [{ name: 'chicken breast', amount: 400, unit: 'g' }] }];
  await renderPlanner({ recipes, planSlots: [createMealSlot('2027-01-17:dinner', PLAIN_RICE)] });
  await pressControl(/from your pantry/);
  expect(screen.getByText('Freeze when you get home')).toBeOnTheScreen();

  await pressControl(/^Shopping day/);
  await pressControl('Saturday, January 16', 'radio');

  expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen();
  expect(screen.queryByText('Freeze when you get home')).toBeNull();
});

test('lists the days from today on at large text, and earlier ones on request', async () => {
  await renderPlanner({}, { now: '2027-01-14T12:00', profile: { textScale: 2 } });
  expect(screen.queryByRole('heading', { name: 'Mon, Jan 11' })).toBeNull();

  await pressControl('Show earlier days');

  expect(screen.getByRole('heading', { name: 'Mon, Jan 11' })).toBeOnTheScreen();
});

test('shows a week from years ago', async () => {
  const planSlots = [createMealSlot('2024-03-05:dinner', PLAIN_RICE, { status: 'cooked' })];

  await renderPlanner({ planSlots }, { params: { weekStart: '2024-03-04' } });

  expect(await screen.findByRole('button', { name: "Tuesday's dinner: Plain rice, Made" })).toBeOnTheScreen();
});

test('shows the current week for a link with an invalid date', async () => {
  await renderPlanner({}, { params: { weekStart: 'soon' } });

  expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen();
});

describe('sharing', () => {
  async function sharePlan(title, buttonName) {
    const planSlots = [createMealSlot('2027-01-12:dinner', PLAIN_RICE)];
    const { services } = await renderPlanner({ recipes: [{ ...PLAIN_RICE, title }], planSlots });
    await pressControl('Plan options');
    await pressControl('Share this plan');
    await pressControl(buttonName);
    return services.sharing.getLastCall();
  }

  test('escapes a recipe title in the page', async () => {
    const { html } = await sharePlan('<b>Mac & cheese</b>', /^Send as a page/);

    expect(html).toContain('&lt;b&gt;Mac &amp; cheese&lt;/b&gt;');
  });

  test('copies only the days that have meals', async () => {
    const { text } = await sharePlan('Plain rice', 'Copy as text');

    expect(text).toBe('Meal plan\nJan 11 – 17, for 2 people\n\nTuesday, January 12\nDinner: Plain rice');
  });
});
