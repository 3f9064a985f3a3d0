import { orderBy, partition } from 'es-toolkit';
import { measureGoal } from './metrics.js';

const FEATURED_COUNT = 6;

const ACHIEVEMENTS_BY_GROUP = {
  saving: [
    { id: 'rescue1', goal: 'rescuedFoods', target: 1, picture: '🛟' },
    { id: 'rescue25', goal: 'rescuedFoods', target: 25, picture: '🥑' },
    { id: 'rescue250', goal: 'rescuedFoods', target: 250, picture: '🚒' },
    { id: 'use50', goal: 'usedFoods', target: 50, picture: '⏰' },
    { id: 'produce100', goal: 'usedProduce', target: 100, picture: '🥦' },
    { id: 'leftovers1', goal: 'leftoverMeals', target: 1, picture: '🥡' },
    { id: 'leftovers25', goal: 'leftoverMeals', target: 25, picture: '🍱' },
    { id: 'wasteFree1', goal: 'wasteFreeWeeks', target: 1, picture: '🍃' },
    { id: 'wasteFree12', goal: 'wasteFreeWeeks', target: 12, picture: '🌳' },
  ],
  cooking: [
    { id: 'meals1', goal: 'meals', target: 1, picture: '🍳' },
    { id: 'meals25', goal: 'meals', target: 25, picture: '🥘' },
    { id: 'meals365', goal: 'meals', target: 365, picture: '🎂' },
    { id: 'breakfasts10', goal: 'breakfasts', target: 10, picture: '🥞' },
    { id: 'lunches20', goal: 'lunches', target: 20, picture: '🥪' },
    { id: 'dinners50', goal: 'dinners', target: 50, picture: '🍝' },
    { id: 'cuisines5', goal: 'cuisines', target: 5, picture: '🧭' },
    { id: 'cuisines15', goal: 'cuisines', target: 15, picture: '🗺️' },
    { id: 'batches10', goal: 'batchMeals', target: 10, picture: '🍲' },
  ],
  habits: [
    { id: 'streak7', goal: 'bestStreak', target: 7, picture: '🔥' },
    { id: 'streak30', goal: 'bestStreak', target: 30, picture: '🌶️' },
    { id: 'streak100', goal: 'bestStreak', target: 100, picture: '🌋' },
    { id: 'challenges1', goal: 'challenges', target: 1, picture: '🎯' },
    { id: 'challenges15', goal: 'challenges', target: 15, picture: '🏅' },
    { id: 'challenges75', goal: 'challenges', target: 75, picture: '🏆' },
    { id: 'planned21', goal: 'plannedMeals', target: 21, picture: '🗓️' },
    { id: 'shopping10', goal: 'shoppingDays', target: 10, picture: '🛒' },
    { id: 'logged30', goal: 'loggedDays', target: 30, picture: '📒' },
    { id: 'workouts1', goal: 'workoutDays', target: 1, picture: '👟' },
    { id: 'workouts25', goal: 'workoutDays', target: 25, picture: '💪' },
    { id: 'active365', goal: 'activeDays', target: 365, picture: '🌻' },
  ],
};

export const ACHIEVEMENTS = Object.entries(ACHIEVEMENTS_BY_GROUP).flatMap(([group, achievements]) =>
  achievements.map((achievement) => ({ ...achievement, group })),
);

/** Returns every achievement with its progress. totals holds the counts of all time, and streak may be null. */
export function listAchievements({ totals, streak }) {
  const counts = { ...totals, bestStreak: streak?.best ?? 0 };
  return ACHIEVEMENTS.map((achievement) => measureGoal(achievement, counts));
}

/** Returns the complete achievements with the highest targets, then the incomplete ones nearest to theirs. */
export function selectFeaturedAchievements(achievements) {
  const [complete, incomplete] = partition(achievements, (achievement) => achievement.isComplete);
  const completeCount = Math.max(FEATURED_COUNT / 2, FEATURED_COUNT - incomplete.length);

  return [
    ...orderBy(complete, ['target'], ['desc']).slice(0, completeCount),
    ...orderBy(incomplete, [getRatioAfterNextStep], ['desc']),
  ].slice(0, FEATURED_COUNT);
}

/** Ranks 0 of 1 above 1 of 100. */
function getRatioAfterNextStep({ progress, target }) {
  return (progress + 1) / target;
}
