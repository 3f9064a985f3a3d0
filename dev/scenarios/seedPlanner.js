import { getPlanInput } from '@thyme-left/client/src/utils/planInput';
import { DAYS_PER_WEEK, addDays, getDaysBetween, getWeekday, listWeekDates } from '@thyme-left/domain/dates';
import { createSlot, createWeekPlan, generateWeekPlan, toSavedSlots } from '@thyme-left/domain/planner';
import { BUILT_IN_RECIPES, MEALS } from '@thyme-left/domain/recipes';
import { range } from 'es-toolkit';

const HISTORY_WEEK_COUNT = 6;
const SLOTS_PER_WEEK = DAYS_PER_WEEK * MEALS.length;
const GENERATOR_SEED = 11;
// A prime stride takes consecutive meals from different recipe files.
const RECIPE_STRIDE = 37;
const SKIP_INTERVAL = 8;
const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];

// The keys are indexes of past slots, latest first.
const FEEDBACK_BY_INDEX = { 2: 'like', 9: 'like', 14: 'pass', 26: 'like', 35: 'like' };

const SAMPLE_ROTATIONS = [
  { recipeId: 'pizza_margherita_with_arugula_salad', meal: 'dinner', every: 'week', weekday: FRIDAY },
  { recipeId: 'fluffy_blueberry_yogurt_pancakes', meal: 'breakfast', every: 'two_weeks', weekday: SUNDAY },
];

export async function seedPlanner(runtime, { today, scale }) {
  const { weekStart } = getPlanInput(runtime.stores).plan;
  await seedHistory(runtime, { today, weekStart, weekCount: HISTORY_WEEK_COUNT * scale });
  await seedCurrentWeek(runtime);
}

function seedHistory({ database }, { today, weekStart, weekCount }) {
  const pastSlots = listPastSlots(today, weekCount * DAYS_PER_WEEK + getDaysBetween(weekStart, today));
  // Last week stays unrated, so that Today asks about it.
  const ratedWeeks = range(2, weekCount + 1).map((weeksAgo) => ({
    ...createWeekPlan(addDays(weekStart, -weeksAgo * DAYS_PER_WEEK)),
    status: 'active',
    rating: 3 + (weeksAgo % 3),
  }));
  const savedPlans = ['Cozy winter week', 'Quick and light'].map((name, index) => ({
    id: `sample_plan_${index}`,
    status: 'saved',
    name,
    savedSlots: toSavedSlots(pastSlots.slice(index * SLOTS_PER_WEEK, (index + 1) * SLOTS_PER_WEEK)),
  }));
  const rotations = SAMPLE_ROTATIONS.map(({ weekday, ...rotation }) => ({
    ...rotation,
    id: rotation.recipeId,
    nextDate: findWeekDate(weekStart, weekday),
  }));

  return database.runTransaction(async (repositories) => {
    await repositories.planSlots.saveAll(pastSlots);
    await repositories.mealPlans.saveAll([...ratedWeeks, ...savedPlans]);
    await repositories.rotations.saveAll(rotations);
  });
}

function seedCurrentWeek({ database, stores, services }) {
  const input = getPlanInput(stores);
  const date = findWeekDate(input.plan.weekStart, SATURDAY);
  const mealsOut = date >= input.today ? [createSlot({ date, meal: 'dinner', kind: 'eating_out', servings: 2 })] : [];
  const plan = { ...input.plan, slots: [...input.plan.slots, ...mealsOut] };
  const { slots } = generateWeekPlan({ ...input, plan, seed: GENERATOR_SEED });

  return database.runTransaction(async (repositories) => {
    await repositories.planSlots.saveAll(slots);
    await repositories.mealPlans.save({ ...plan, status: 'active', generatedAt: services.clock.now().toISOString() });
  });
}

function listPastSlots(today, dayCount) {
  const recipesByMeal = MEALS.map((meal) => BUILT_IN_RECIPES.filter((recipe) => recipe.meals.at(-1) === meal));
  return range(dayCount * MEALS.length).map((index) => {
    const dayIndex = Math.floor(index / MEALS.length);
    const recipes = recipesByMeal[index % MEALS.length];
    return createSlot({
      date: addDays(today, -dayIndex - 1),
      meal: MEALS[index % MEALS.length],
      recipeId: recipes[(dayIndex * RECIPE_STRIDE) % recipes.length].id,
      servings: 2,
      status: (index + 1) % SKIP_INTERVAL === 0 ? 'skipped' : 'cooked',
      feedback: FEEDBACK_BY_INDEX[index] ?? 'none',
    });
  });
}

function findWeekDate(weekStart, weekday) {
  return listWeekDates(weekStart).find((date) => getWeekday(date) === weekday);
}
