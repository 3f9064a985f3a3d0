import { intersection, range, uniq } from 'es-toolkit';
import { addDays } from '../../src/dates/index.js';
import {
  ACHIEVEMENTS,
  findCurrentChallenge,
  findNewMilestones,
  getLevelStatus,
  getMetricValue,
  listAchievements,
  listWeekChallenges,
  selectFeaturedAchievements,
  updateTotals,
} from '../../src/progress/index.js';
import { MONDAY } from './progressFixtures.js';

const listIds = (definitions) => definitions.map(({ id }) => id);
const listChallengeIds = (weekOffset) => listIds(listWeekChallenges(addDays(MONDAY, weekOffset * 7), {}));

describe('challenges', () => {
  test('offers all 16 within 7 weeks', () => {
    expect(uniq(range(7).flatMap(listChallengeIds))).toHaveLength(16);
  });

  test('repeats none in consecutive weeks', () => {
    const repeatedIds = range(140).flatMap((offset) =>
      intersection(listChallengeIds(offset), listChallengeIds(offset + 1)),
    );

    expect(repeatedIds).toEqual([]);
  });

  test('selects the incomplete challenge that is nearest to its target', () => {
    const challenges = listWeekChallenges(MONDAY, { rescuedFoods: 9, meals: 4, loggedDays: 1 });

    expect(findCurrentChallenge(challenges)).toMatchObject({
      goal: 'meals',
      progress: 4,
      target: 5,
      weekStart: MONDAY,
    });
  });
});

describe('levels', () => {
  test.each([
    { xp: 0, expectedNumber: 1, expectedRatio: 0 },
    { xp: 99, expectedNumber: 1, expectedRatio: 0.99 },
    { xp: 100, expectedNumber: 2, expectedRatio: 0 },
    { xp: 200, expectedNumber: 2, expectedRatio: 0.5 },
    { xp: 1_000_000, expectedNumber: 15, expectedRatio: 1 },
  ])('$xp XP is level $expectedNumber', ({ xp, expectedNumber, expectedRatio }) => {
    expect(getLevelStatus(xp)).toMatchObject({ level: { number: expectedNumber }, ratio: expectedRatio });
  });
});

describe('achievements', () => {
  test('defines 30, each with its own picture', () => {
    expect(uniq(ACHIEVEMENTS.map(({ picture }) => picture))).toHaveLength(30);
  });

  test('keeps a streak achievement after the streak restarts', () => {
    const achievements = listAchievements({ totals: {}, streak: { current: 1, best: 7 } });

    expect(listIds(achievements.filter(({ isComplete }) => isComplete))).toEqual(['streak7']);
  });

  test('features the complete ones, then those that one more action completes', () => {
    const achievements = listAchievements({ totals: { meals: 9, breakfasts: 9 }, streak: null });
    const expectedIds = ['meals1', 'rescue1', 'leftovers1', 'wasteFree1', 'breakfasts10', 'challenges1'];

    expect(listIds(selectFeaturedAchievements(achievements))).toEqual(expectedIds);
  });
});

describe('totals', () => {
  test('replaces the previous counts of a week', () => {
    const totals = updateTotals(
      { meals: 10, lunches: 1 },
      { previousCounts: { meals: 2, lunches: 1 }, counts: { meals: 3, dinners: 1 } },
    );

    expect(totals).toEqual({ meals: 11, dinners: 1 });
  });

  test('counts a cuisine that is cooked in two weeks once', () => {
    const totals = updateTotals({ 'cuisine:thai': 1 }, { previousCounts: {}, counts: { 'cuisine:thai': 1 } });

    expect(getMetricValue(totals, 'cuisines')).toBe(1);
  });
});

describe('milestones', () => {
  test('reports none at first', () => {
    expect(findNewMilestones({ totals: {}, streak: null }, null)).toBeNull();
  });

  test('reports a level once, even if it is lost and reached again', () => {
    const levelUp = findNewMilestones({ totals: { xp: 100 } }, null);
    const firstMeal = findNewMilestones({ totals: { xp: 90, meals: 1 } }, levelUp.nextSeenMilestones);

    expect(levelUp.level.number).toBe(2);
    expect(findNewMilestones({ totals: { xp: 100, meals: 1 } }, firstMeal.nextSeenMilestones)).toBeNull();
  });
});
