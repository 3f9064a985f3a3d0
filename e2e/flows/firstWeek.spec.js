import { expect, test } from '@playwright/test';
import { getFoodById, listSatisfiedFoodIds } from '@thyme-left/domain/foods';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { addItemList, getItemRow, listPendingTitles } from '../support/pantry.js';
import { getVisibleText, pressControl, startScenario, restartPreview } from '../support/preview.js';

const MONDAY_MORNING = '2027-01-11T07:00';
const CHICKEN_EXPIRY_DATE = '2027-01-13';
const GROCERIES =
  'milk, 12 eggs, bread, 500g chicken breast, spinach, 4 tomatoes, 3 onions, rice, cheddar, peanut butter';

async function completeOnboarding(page) {
  await pressControl(page, 'Get started');
  await pressControl(page, 'Continue');
  await expect(getVisibleText(page, 'How do you eat?')).toBeVisible();
  await pressControl(page, 'Continue');
  await pressControl(page, 'Peanuts', 'checkbox');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Open my kitchen');
}

/** Resolves to the state that must persist, with rows sorted by id. */
function readStoredState(page) {
  return page.evaluate(() => {
    const { pantry, planner, profile, shopping } = window.previewControls.getRuntime().stores;
    const sortById = (rows) => [...rows].sort((first, second) => first.id.localeCompare(second.id));
    return {
      allergies: profile.getState().profile.allergies,
      pantryItems: sortById(pantry.getState().pantryItems),
      planSlots: sortById(planner.getState().planSlots),
      listItems: sortById(shopping.getState().listItems),
    };
  });
}

async function listPlannedMeals(page) {
  const { planSlots } = await readStoredState(page);
  return planSlots.map(({ date, recipeId }) => ({ date, recipe: BUILT_IN_RECIPES.find(({ id }) => id === recipeId) }));
}

function listDatesUsingFood(meals, foodId) {
  const foodIds = listSatisfiedFoodIds(getFoodById(foodId));
  return meals
    .filter(({ recipe }) => recipe.ingredients.some((ingredient) => foodIds.includes(ingredient.foodId)))
    .map(({ date }) => date);
}

test('a new user adds groceries, generates and shops a week, and keeps it all after a restart', async ({ page }) => {
  test.slow();
  await startScenario(page, { scenario: 'fresh', now: MONDAY_MORNING });

  await test.step('onboard with a peanut allergy', async () => {
    await completeOnboarding(page);
    await expect(page.getByRole('button', { name: 'Add your first item' })).toBeVisible();
  });

  await test.step('type ten groceries and see their days left', async () => {
    await addItemList(page, GROCERIES);
    await expect(page.getByRole('button', { name: 'Chicken breast 2 days left' })).toBeVisible();
    await pressControl(page, 'Pantry', 'tab');
    await expect(page.getByPlaceholder('Search 10 items')).toBeVisible();
    await expect(getItemRow(page, 'Milk')).toContainText('7 days left');
  });

  await test.step('see the scheduled reminders', async () => {
    await pressControl(page, 'Open menu');
    await pressControl(page, 'Settings');
    await pressControl(page, /^Reminders/);
    await expect(getVisibleText(page, 'Use today: Chicken breast')).toBeVisible();
    await expect.poll(() => listPendingTitles(page)).toContain('Use today: Chicken breast');
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
  });

  await test.step('start the trial from the paywall', async () => {
    await pressControl(page, 'Planner', 'tab');
    await pressControl(page, 'Generate');
    await pressControl(page, 'Start 7-day free trial');
    await expect.poll(() => listPendingTitles(page)).toContain('Your free trial ends in 2 days');
  });

  await test.step('generate a week that uses the chicken before it expires and has no peanuts', async () => {
    await pressControl(page, 'Plan my week');
    await expect(getVisibleText(page, 'Week planned')).toBeVisible();
    const meals = await listPlannedMeals(page);
    expect(meals).toHaveLength(21);
    expect(listDatesUsingFood(meals, 'chicken_breast').filter((date) => date <= CHICKEN_EXPIRY_DATE)).not.toEqual([]);
    expect(meals.flatMap(({ recipe }) => recipe.allergens)).not.toContain('peanuts');
  });

  await test.step('shop the week', async () => {
    await pressControl(page, 'Shop this week');
    await expect(getVisibleText(page, /^About \$\d+/)).toBeVisible();
  });

  await test.step('restart and find the same data, reminders and trial', async () => {
    const expectedState = await readStoredState(page);
    await restartPreview(page);
    await expect(page.getByRole('button', { name: 'Chicken breast 2 days left' })).toBeVisible();
    expect(await readStoredState(page)).toEqual({ ...expectedState, allergies: ['peanuts'] });
    await expect
      .poll(() => listPendingTitles(page))
      .toEqual(expect.arrayContaining(['Use today: Chicken breast', 'Your free trial ends in 2 days']));
    await pressControl(page, /^Shopping list/);
    await expect(getVisibleText(page, /^About \$\d+/)).toBeVisible();
  });
});
