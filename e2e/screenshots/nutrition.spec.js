import { captureState } from '../support/captureState.js';
import { getVisibleText, pressControl, typeText } from '../support/preview.js';

const TODAY = '2027-01-11';
const LONG_NAME = 'Aunt Wilhelmina’s twice-baked sourdough bread pudding with salted butter caramel';
const DAY_LOG = { route: 'Nutrition', hasPlus: true };
const SEARCH = { route: 'LogFood', params: { date: TODAY, meal: 'breakfast' }, hasPlus: true };
const EMPTY_SEARCH = { ...SEARCH, scenario: 'empty' };
const TRENDS = { route: 'NutritionTrends', hasPlus: true, height: 1000 };
const GOALS = { route: 'NutritionGoals', scenario: 'empty', hasPlus: true };

function saveSnacks(page, entries) {
  return page.evaluate(
    (snacks) => Promise.all(snacks.map(window.previewControls.getRuntime().actions.nutrition.saveEntry)).then(() => {}),
    entries.map((entry) => ({ date: TODAY, meal: 'snack', servings: 1, ...entry })),
  );
}

captureState('today-rings', { hasPlus: true, height: 1600 });
captureState('today-rings-free', { scenario: 'empty', height: 1700 }, (page) =>
  saveSnacks(page, [{ name: 'Bagel', kcal: 640 }]),
);

captureState('day', { ...DAY_LOG, height: 1400 });
captureState('day-first-use', { route: 'Nutrition', scenario: 'empty', height: 1100 });
captureState('day-over-goal', { ...DAY_LOG, height: 1800 }, async (page) => {
  await saveSnacks(page, [{ name: LONG_NAME, kcal: 1900 }, { name: 'Leftover stew' }]);
  await pressControl(page, /Planned · /);
  await pressControl(page, 'Not eating this');
  await getVisibleText(page, 'In the plan, not in your day').waitFor();
});
captureState('day-calendar', DAY_LOG, (page) => pressControl(page, 'Go to a day'));
captureState('entry-planned', DAY_LOG, (page) => pressControl(page, /Planned · /));

captureState('search', { ...SEARCH, height: 1700 });
captureState('search-results', EMPTY_SEARCH, (page) => typeText(page, 'Food or recipe', 'rice'));
captureState('search-no-results', EMPTY_SEARCH, (page) => typeText(page, 'Food or recipe', 'Kouign-amann'));
captureState('search-no-recents', EMPTY_SEARCH, (page) => pressControl(page, 'Recent', 'radio'));
captureState('search-meal', EMPTY_SEARCH, (page) => pressControl(page, 'Meal, Breakfast'));
captureState('entry-food', EMPTY_SEARCH, (page) => pressControl(page, /^Banana ?1 banana/));
captureState('entry-plain-errors', EMPTY_SEARCH, async (page) => {
  await pressControl(page, 'Just calories');
  await typeText(page, 'Calories', '-200');
  await typeText(page, 'Fat', '5000');
  await pressControl(page, 'Add');
});

captureState('trends-week', TRENDS);
captureState('trends-quarter', TRENDS, async (page) => {
  await pressControl(page, '3 months', 'radio');
  await pressControl(page, 'Protein', 'radio');
});
captureState('trends-first-use', { ...TRENDS, scenario: 'empty' });
captureState('trends-locked', { route: 'NutritionTrends', scenario: 'empty' });

captureState('goals', GOALS);
captureState('goals-locked', { ...GOALS, hasPlus: false });
captureState('goals-errors', GOALS, async (page) => {
  await typeText(page, 'Calories a day', '50');
  await pressControl(page, 'Save goals');
});
