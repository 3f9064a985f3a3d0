import { captureState } from '../support/captureState.js';
import { getVisibleText, pressControl, typeText } from '../support/preview.js';

const LONG_TITLE = 'Grandma Rosalind’s slow-roasted Sunday vegetables with herby dumplings and gravy';
const PLANNER = { route: 'Planner' };
const PLUS_PLANNER = { route: 'Planner', hasPlus: true };
const LAST_WEEK = { route: 'Planner', params: { weekStart: '2027-01-04' } };

function pressButtonsInOrder(...names) {
  return async (page) => {
    for (const name of names) {
      await pressControl(page, name);
    }
  };
}

function saveRows(page, tableName, rows) {
  return page.evaluate(
    async ([name, tableRows]) => {
      await window.previewControls.getRuntime().database.runTransaction((tables) => tables[name].saveAll(tableRows));
    },
    [tableName, rows],
  );
}

async function planUnusualMeals(page) {
  await saveRows(page, 'recipes', [
    {
      id: 'long',
      source: 'user',
      title: LONG_TITLE,
      servings: 2,
      ingredients: [{ name: 'carrot' }],
      steps: ['Roast.'],
    },
  ]);
  await saveRows(page, 'planSlots', [
    { id: '2027-01-11:breakfast', status: 'cooked' },
    { id: '2027-01-11:dinner', recipeId: 'long', isLocked: true },
    { id: '2027-01-12:lunch', kind: 'leftovers', recipeId: 'long', sourceSlotId: '2027-01-11:dinner' },
    { id: '2027-01-13:dinner', recipeId: 'deleted' },
  ]);
}

function markUnconfirmed(page) {
  const slotIds = ['2027-01-09:dinner', '2027-01-10:lunch', '2027-01-10:dinner'];
  return saveRows(
    page,
    'planSlots',
    slotIds.map((id) => ({ id, status: 'planned' })),
  );
}

async function generateStrictWeek(page) {
  await saveRows(page, 'shoppingLists', [{ id: 'main', budget: 15 }]);
  await pressButtonsInOrder('Generate', 'Plan my week')(page);
  await getVisibleText(page, 'Details').waitFor();
}

const STRICT_PLANNER = { ...PLUS_PLANNER, profile: { diets: ['vegan', 'low_carb'], allergies: ['soy'] } };

captureState('week', PLANNER);
captureState('week-empty-free', { ...PLANNER, scenario: 'empty' });
captureState('week-empty-plus', { ...PLUS_PLANNER, params: { weekStart: '2027-01-18' } });
captureState('week-midweek', { ...PLANNER, now: '2027-01-14T12:00' });
captureState('week-unusual-meals', PLANNER, planUnusualMeals);
captureState('week-past', LAST_WEEK);
captureState('week-past-empty', { ...LAST_WEEK, scenario: 'empty' });
captureState('week-conflicts', PLANNER, (page) => saveRows(page, 'settings', [{ id: 'allergies', value: ['eggs'] }]));
captureState('week-summary', PLANNER, pressButtonsInOrder(/from your pantry/));
captureState('week-menu', { ...PLANNER, now: '2027-01-14T12:00' }, pressButtonsInOrder('Plan options'));
captureState('week-share', PLANNER, pressButtonsInOrder('Plan options', 'Share this plan'));

captureState('generate-options', PLUS_PLANNER, pressButtonsInOrder('Generate'));
captureState('generate-progress', PLUS_PLANNER, async (page) => {
  await page.evaluate(() => {
    window.previewControls.getRuntime().actions.planner.generateWeek = () => new Promise(() => {});
  });
  await pressButtonsInOrder('Generate', 'Plan my week')(page);
});
captureState('generate-strict-diet', STRICT_PLANNER, generateStrictWeek);
captureState('generate-notices', STRICT_PLANNER, async (page) => {
  await generateStrictWeek(page);
  await pressControl(page, 'Details');
});

captureState('meal', PLANNER, pressButtonsInOrder(/^Monday's dinner/));
captureState('meal-long-title', PLANNER, async (page) => {
  await planUnusualMeals(page);
  await pressControl(page, /^Monday's dinner/);
});
captureState('meal-deleted-recipe', PLANNER, async (page) => {
  await planUnusualMeals(page);
  await pressControl(page, /^Wednesday's dinner/);
});
captureState('meal-conflict', PLANNER, async (page) => {
  await saveRows(page, 'settings', [{ id: 'allergies', value: ['gluten'] }]);
  await pressControl(page, /^Friday's dinner/);
});
captureState('meal-eating-out', PLANNER, pressButtonsInOrder(/^Saturday's dinner/));
captureState('meal-made', LAST_WEEK, pressButtonsInOrder(/^Sunday's dinner/));
captureState('meal-unconfirmed', LAST_WEEK, async (page) => {
  await markUnconfirmed(page);
  await pressControl(page, /^Sunday's lunch/);
});
captureState('meal-swap', PLANNER, pressButtonsInOrder(/^Monday's dinner/, 'Swap'));
captureState('meal-add', { ...PLANNER, scenario: 'empty' }, pressButtonsInOrder('Add a meal'));
captureState('meal-move', PLANNER, pressButtonsInOrder(/^Monday's dinner/, 'Move'));
captureState('meal-leftovers', PLANNER, pressButtonsInOrder(/^Tuesday's dinner/, 'Leftovers'));
captureState('meal-pantry-leftovers', PLANNER, pressButtonsInOrder(/^Monday's dinner/, 'Leftovers'));
captureState('meal-rotation', PLANNER, pressButtonsInOrder(/^Monday's dinner/, 'Repeat'));

captureState(
  'add-to-plan',
  { route: 'RecipeView', params: { recipeId: 'ham_and_mushroom_pizza' }, scenario: 'empty' },
  pressButtonsInOrder('Add to plan'),
);

captureState('review', PLANNER, async (page) => {
  await markUnconfirmed(page);
  await pressControl(page, 'Shop this week');
});
captureState('rate-week', { route: 'RateWeek', params: LAST_WEEK.params }, (page) =>
  pressControl(page, '4 stars', 'radio'),
);
captureState('tastes', { route: 'LearnedTastes' });
captureState('tastes-empty', { route: 'LearnedTastes', scenario: 'empty' });
captureState('rotations', { route: 'Rotations', profile: { allergies: ['eggs'] } });
captureState('rotations-empty', { route: 'Rotations', scenario: 'empty' });
captureState('saved-plan-name', PLANNER, async (page) => {
  await pressButtonsInOrder('Plan options', 'Save this plan')(page);
  await typeText(page, 'Plan name', 'Taco week');
});
captureState('saved-plans', { route: 'SavedPlans' }, (page) =>
  saveRows(page, 'mealPlans', [{ id: 'sample_plan_1', name: LONG_TITLE }]),
);
captureState('saved-plans-empty', { route: 'SavedPlans', scenario: 'empty' });
captureState(
  'saved-plan-preview',
  { route: 'SavedPlans', profile: { allergies: ['fish'] } },
  pressButtonsInOrder('Use Cozy winter week'),
);
captureState('today-cards', { height: 2000 }, planUnusualMeals);
