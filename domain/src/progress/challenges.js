import { maxBy } from 'es-toolkit';
import { DAYS_PER_WEEK, toDayNumber } from '../dates/calendarDate.js';
import { measureGoal } from './metrics.js';

const SAVING_CHALLENGES = [
  { id: 'rescueFoods', goal: 'rescuedFoods', target: 3, bonus: 60, picture: '🥑' },
  { id: 'useProduce', goal: 'usedProduce', target: 5, bonus: 50, picture: '🥕' },
  { id: 'eatLeftovers', goal: 'leftoverMeals', target: 2, bonus: 50, picture: '🥡' },
  { id: 'useFoods', goal: 'usedFoods', target: 10, bonus: 60, picture: '🧺' },
  { id: 'cookRescueMeals', goal: 'rescueMeals', target: 2, bonus: 60, picture: '🥘' },
];

const COOKING_CHALLENGES = [
  { id: 'cookMeals', goal: 'meals', target: 5, bonus: 50, picture: '🍳' },
  { id: 'cookBreakfasts', goal: 'breakfasts', target: 3, bonus: 40, picture: '🥞' },
  { id: 'cookCuisines', goal: 'cuisines', target: 3, bonus: 50, picture: '🌮' },
  { id: 'cookLunches', goal: 'lunches', target: 2, bonus: 40, picture: '🥪' },
  { id: 'cookOnWeekend', goal: 'weekendMeals', target: 2, bonus: 40, picture: '🥧' },
  { id: 'cookDinners', goal: 'dinners', target: 4, bonus: 50, picture: '🍝' },
  { id: 'cookBatch', goal: 'batchMeals', target: 1, bonus: 30, picture: '🍲' },
];

const HABIT_CHALLENGES = [
  { id: 'openApp', goal: 'activeDays', target: 5, bonus: 25, picture: '👀' },
  { id: 'followPlan', goal: 'plannedMeals', target: 3, bonus: 40, picture: '🗓️' },
  { id: 'finishRun', goal: 'shoppingDays', target: 1, bonus: 20, picture: '🛒' },
  { id: 'logDays', goal: 'loggedDays', target: 4, bonus: 25, picture: '🍎' },
];

// The lengths are pairwise coprime, so the same three challenges recur only after 140 weeks.
const CHALLENGE_GROUPS = [SAVING_CHALLENGES, COOKING_CHALLENGES, HABIT_CHALLENGES];

export const CHALLENGES = CHALLENGE_GROUPS.flat();

/** Returns one challenge of each group for the week of weekStart, a Monday, measured against that week's counts. */
export function listWeekChallenges(weekStart, counts) {
  const weekNumber = Math.floor(toDayNumber(weekStart) / DAYS_PER_WEEK);
  return CHALLENGE_GROUPS.map((group) => ({ ...measureGoal(group[weekNumber % group.length], counts), weekStart }));
}

/** Returns the incomplete challenge that is nearest to its target, or null when all are complete. */
export function findCurrentChallenge(challenges) {
  const incompleteChallenges = challenges.filter((challenge) => !challenge.isComplete);
  return maxBy(incompleteChallenges, (challenge) => challenge.ratio) ?? null;
}
