import { BUILT_IN_RECIPES } from '../../domain/src/index.js';
import { captureState } from '../support/captureState.js';
import { getVisibleText, pressButtonsInOrder, pressControl, saveRows, typeText } from '../support/preview.js';

const LONG_TITLE = 'Grandma Rosalind’s slow-roasted Sunday vegetables with herby dumplings and gravy';
const PLANNER = { route: 'Planner' };
const PLUS_PLANNER = { route: 'Planner', hasPlus: true };
const LAST_WEEK = { route: 'Planner', params: { weekStart: '2027-01-04' } };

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
  await pressButtonsInOrder(page, ['Generate', 'Plan my week']);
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
captureState('week-summary', PLANNER, (page) => pressControl(page, /from your pantry/));
captureState('week-menu', { ...PLANNER, now: '2027-01-14T12:00' }, (page) => pressControl(page, 'Plan options'));
captureState('week-share', PLANNER, (page) => pressButtonsInOrder(page, ['Plan options', 'Share this plan']));

captureState('generate-options', PLUS_PLANNER, (page) => pressControl(page, 'Generate'));
captureState('generate-shopping-day', PLUS_PLANNER, (page) => pressButtonsInOrder(page, ['Generate', /^Shopping day/]));
captureState('generate-progress', PLUS_PLANNER, async (page) => {
  await page.evaluate(() => {
    window.previewControls.getRuntime().actions.planner.generateWeek = () => new Promise(() => {});
  });
  await pressButtonsInOrder(page, ['Generate', 'Plan my week']);
});
captureState('generate-strict-diet', STRICT_PLANNER, generateStrictWeek);
captureState('generate-notices', STRICT_PLANNER, async (page) => {
  await generateStrictWeek(page);
  await pressControl(page, 'Details');
});

captureState('meal', PLANNER, (page) => pressControl(page, /^Monday's dinner/));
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
captureState('meal-eating-out', PLANNER, (page) => pressControl(page, /^Saturday's dinner/));
captureState('meal-made', LAST_WEEK, (page) => pressControl(page, /^Sunday's dinner/));
captureState('meal-unconfirmed', LAST_WEEK, async (page) => {
  await markUnconfirmed(page);
  await pressControl(page, /^Sunday's lunch/);
});
captureState('meal-swap', PLANNER, (page) => pressButtonsInOrder(page, [/^Monday's dinner/, 'Swap']));
captureState('meal-search', PLANNER, (page) => pressButtonsInOrder(page, [/^Monday's dinner/, 'Swap', 'Search']));
captureState('meal-swap-empty', { ...PLANNER, scenario: 'empty' }, async (page) => {
  const feedbackRows = BUILT_IN_RECIPES.map(({ id }) => ({ id, isHidden: true }));
  await saveRows(page, 'recipeFeedback', feedbackRows);
  await pressControl(page, 'Add a meal');
});
captureState('meal-add', { ...PLANNER, scenario: 'empty' }, (page) => pressControl(page, 'Add a meal'));
captureState('meal-move', PLANNER, (page) => pressButtonsInOrder(page, [/^Monday's dinner/, 'Move']));
captureState('meal-leftovers', PLANNER, (page) => pressButtonsInOrder(page, [/^Tuesday's dinner/, 'Leftovers']));
captureState('meal-pantry-leftovers', PLANNER, (page) => pressButtonsInOrder(page, [/^Monday's dinner/, 'Leftovers']));
captureState('meal-rotation', PLANNER, (page) => pressButtonsInOrder(page, [/^Monday's dinner/, 'Repeat']));

captureState(
  'add-to-plan',
  { route: 'RecipeView', params: { recipeId: 'ham_and_mushroom_pizza' }, scenario: 'empty' },
  (page) => pressControl(page, 'Add to plan'),
);

captureState('review', PLANNER, async (page) => {
  await markUnconfirmed(page);
  await pressControl(page, 'Shop this week');
});
captureState('rate-week', { route: 'RateWeek', params: LAST_WEEK.params }, (page) =>
  pressControl(page, '4 stars', 'radio'),
);
captureState('rate-week-empty', { route: 'RateWeek', params: LAST_WEEK.params, scenario: 'empty' });
captureState('tastes', { route: 'LearnedTastes' });
captureState('tastes-empty', { route: 'LearnedTastes', scenario: 'empty' });
captureState('rotations', { route: 'Rotations', profile: { allergies: ['eggs'] } });
captureState('rotations-empty', { route: 'Rotations', scenario: 'empty' });
captureState('saved-plan-name', PLANNER, async (page) => {
  await pressButtonsInOrder(page, ['Plan options', 'Save this plan']);
  await typeText(page, 'Plan name', 'Taco week');
});
captureState('saved-plans', { route: 'SavedPlans' }, (page) =>
  saveRows(page, 'mealPlans', [{ id: 'sample_plan_1', name: LONG_TITLE }]),
);
captureState('saved-plan-menu', { route: 'SavedPlans' }, (page) => pressControl(page, /^Options for/));
captureState('saved-plans-empty', { route: 'SavedPlans', scenario: 'empty' });
captureState('saved-plan-preview', { route: 'SavedPlans', profile: { allergies: ['fish'] } }, (page) =>
  pressControl(page, 'Use Cozy winter week'),
);
captureState('today-cards', { height: 2000 }, planUnusualMeals);
