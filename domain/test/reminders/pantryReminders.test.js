import { toLocalInstant } from '../../src/dates/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { buildReminderSchedule, parseReminderId } from '../../src/reminders/index.js';
import { buildItem, getDateIn, NOW, TODAY } from '../pantry/pantryFixtures.js';

const SATAY = {
  id: 'satay',
  title: 'Chicken satay',
  minutes: 20,
  servings: 2,
  ingredients: [
    { name: 'chicken breast', amount: 300, unit: 'g' },
    { name: 'peanut butter', amount: 2, unit: 'tbsp' },
  ],
  steps: [],
};
const PILAF = {
  ...SATAY,
  id: 'pilaf',
  title: 'Chicken pilaf',
  minutes: 40,
  ingredients: [SATAY.ingredients[0], { name: 'rice', amount: 150, unit: 'g' }],
};

function buildSchedule({ profile, ...state }) {
  return buildReminderSchedule({
    now: NOW,
    profile: { ...DEFAULT_PROFILE, reminderRecap: false, ...profile },
    ...state,
  });
}

describe('expiry reminders', () => {
  const chicken = buildItem('Chicken breast', { daysLeft: 1 });

  test('fire at 9:00 two days before and on the day', () => {
    const schedule = buildSchedule({ pantryItems: [buildItem('Milk', { daysLeft: 7 })] });

    expect(schedule.map(({ date }) => date)).toEqual([5, 7].map((days) => toLocalInstant(getDateIn(days), '09:00')));
  });

  test.each([
    ['08:59', 1],
    ['09:00', 0],
  ])('at %s on the expiry day number %i', (time, expectedCount) => {
    const schedule = buildSchedule({
      now: toLocalInstant(TODAY, time),
      pantryItems: [buildItem('Milk', { daysLeft: 0 })],
    });

    expect(schedule).toHaveLength(expectedCount);
  });

  test('name every food that is due on one morning, once', () => {
    const pantryItems = [chicken, buildItem('Milk', { daysLeft: 3 }), buildItem('Milk', { daysLeft: 3 })];

    expect(buildSchedule({ pantryItems })[0]).toMatchObject({ dueNames: ['Chicken breast'], upcomingNames: ['Milk'] });
  });

  test('target the item when they name only one', () => {
    const [{ id }] = buildSchedule({ pantryItems: [{ ...chicken, id: 'run:1' }] });

    expect(parseReminderId(id)).toMatchObject({ kind: 'expiry', targetId: 'run:1' });
  });

  test('skip items that are out or undated', () => {
    expect(
      buildSchedule({
        pantryItems: [
          { ...chicken, qty: 0 },
          { ...chicken, expiresOn: null },
        ],
      }),
    ).toEqual([]);
  });

  test('suggest a recipe that uses the food', () => {
    const [reminder] = buildSchedule({ pantryItems: [chicken], recipes: [SATAY] });

    expect(reminder.recipeSuggestion).toEqual({
      itemName: 'chicken breasts',
      title: 'Chicken satay',
      isPlanned: false,
    });
  });

  test('suggest the recipe whose other ingredients are in stock', () => {
    const [reminder] = buildSchedule({ pantryItems: [chicken, buildItem('Rice')], recipes: [SATAY, PILAF] });

    expect(reminder.recipeSuggestion.title).toBe('Chicken pilaf');
  });

  test.each([
    [1, { title: 'Chicken pilaf', isPlanned: true }],
    [2, { title: 'Chicken satay', isPlanned: false }],
  ])('with 1 day left and a meal planned in %i days suggest %j', (dayCount, expectedSuggestion) => {
    const slots = [{ date: getDateIn(dayCount), meal: 'dinner', kind: 'recipe', status: 'planned', recipeId: 'pilaf' }];

    const [reminder] = buildSchedule({ pantryItems: [chicken], recipes: [SATAY, PILAF], slots });

    expect(reminder.recipeSuggestion).toMatchObject(expectedSuggestion);
  });

  test.each([
    [1, { plannedLeftoversName: 'Chicken pilaf', freezableName: null }],
    [2, { plannedLeftoversName: null, freezableName: 'Chicken pilaf' }],
  ])('for leftovers with 1 day left that are planned in %i days have %j', (dayCount, expectedFields) => {
    const pantryItems = [buildItem('Chicken pilaf', { recipeId: 'pilaf', daysLeft: 1 })];
    const slots = [
      { date: getDateIn(dayCount), meal: 'lunch', kind: 'leftovers', status: 'planned', recipeId: 'pilaf' },
    ];

    expect(buildSchedule({ pantryItems, slots })).toMatchObject([expectedFields]);
  });

  test('suggest only the freezer when the recipe conflicts with an allergy', () => {
    const [reminder] = buildSchedule({ pantryItems: [chicken], recipes: [SATAY], profile: { allergies: ['peanuts'] } });

    expect(reminder).toMatchObject({ recipeSuggestion: null, freezableName: 'chicken breasts' });
  });

  test('are absent when switched off', () => {
    expect(buildSchedule({ pantryItems: [chicken], profile: { reminderExpiry: false } })).toEqual([]);
  });

  test('fill the 60 pending notifications earliest first and leave room for a later trial reminder', () => {
    const pantryItems = Array.from({ length: 200 }, (_, index) => buildItem('Rice', { daysLeft: index + 1 }));
    const entitlement = { active: true, trialEndsAt: toLocalInstant(getDateIn(150)).toISOString() };

    const schedule = buildSchedule({ pantryItems, entitlement });

    expect(schedule).toHaveLength(60);
    expect(schedule.slice(-2)).toMatchObject([{ date: toLocalInstant(getDateIn(59), '09:00') }, { kind: 'trial' }]);
  });
});

describe('low-stock reminders', () => {
  const lowStockNotifiedAt = toLocalInstant(TODAY, '12:01').toISOString();
  const pantryItems = ['Rice', 'Eggs'].map((name) => buildItem(name, { qty: 0, lowThreshold: 1, lowStockNotifiedAt }));

  test('name the foods that became low together', () => {
    expect(buildSchedule({ pantryItems })).toMatchObject([{ kind: 'lowStock', names: ['Eggs', 'Rice'] }]);
  });

  test('are not scheduled again after they fired', () => {
    expect(buildSchedule({ pantryItems, now: toLocalInstant(TODAY, '12:02') })).toEqual([]);
  });
});

test('reminds to thaw on the evening before the meal', () => {
  const schedule = buildSchedule({ thawNeeds: [{ date: getDateIn(3), name: 'Salmon', itemId: null }] });

  expect(schedule).toMatchObject([{ kind: 'thaw', date: toLocalInstant(getDateIn(2), '20:00'), names: ['Salmon'] }]);
});
