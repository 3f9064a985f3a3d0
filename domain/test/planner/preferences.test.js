import { learnPreferences } from '../../src/planner/preferences.js';

function createPlan(rating, slotFields) {
  return { rating, slots: [{ id: 'slot', recipeId: 'stew', feedback: 'none', ...slotFields }] };
}

test('a like weighs 1.5 whatever the rating of its week', () => {
  expect(learnPreferences([createPlan(1, { feedback: 'like' })]).get('stew').weight).toBe(1.5);
});

describe('a recipe with a pass and a like', () => {
  const plans = [
    createPlan(null, { id: 'first', feedback: 'pass' }),
    createPlan(5, { id: 'second', feedback: 'like' }),
  ];

  test('counts as passed', () => {
    expect(learnPreferences(plans).get('stew')).toMatchObject({ feedback: 'pass', weight: 0 });
  });

  test('lists the slots that hold its feedback', () => {
    expect(learnPreferences(plans).get('stew').slotIds).toEqual(['first', 'second']);
  });
});

test.each([
  [1, 0.9],
  [3, 1],
  [5, 1.1],
])('a week rated %i gives its unrated meals the weight %d', (rating, expectedWeight) => {
  expect(learnPreferences([createPlan(rating)]).get('stew').weight).toBeCloseTo(expectedWeight);
});

test('learns nothing from an unrated week or a skipped meal', () => {
  expect(learnPreferences([createPlan(null), createPlan(5, { status: 'skipped' })]).size).toBe(0);
});
