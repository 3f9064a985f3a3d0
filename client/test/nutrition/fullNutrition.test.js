import { screen } from '@testing-library/react-native';
import { addDays } from '@thyme-left/domain/dates';
import { range } from 'es-toolkit';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { spyOnRowReads } from '../support/spyOnRowReads';
import { TODAY, saveRows } from '../support/testRuntime';

const OMELET = { id: 'omelet', date: TODAY, meal: 'lunch', name: 'Omelet', servings: 1, kcal: 400, protein: 25 };
const seedOmelet = (runtime) => saveRows(runtime, { foodLogs: [OMELET] });

describe('without Plus', () => {
  test('calories are shown', async () => {
    await renderApp({ route: 'Nutrition', seedData: seedOmelet });
    expect(await screen.findByLabelText('Calories: 400 of 2,000 kcal')).toBeOnTheScreen();
  });

  test('macros are locked', async () => {
    const app = await renderApp({ route: 'Nutrition', seedData: seedOmelet });
    expect(await screen.findByLabelText('Protein: comes with Plus')).toBeOnTheScreen();

    await pressControl('Unlock macros with Plus');

    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'fullNutrition' } });
  });

  test.each(['NutritionTrends', 'NutritionGoals'])('%s is locked', async (route) => {
    await renderApp({ route });

    expect(await screen.findByText('Unlock with Plus')).toBeOnTheScreen();
  });
});

describe('with Plus', () => {
  test('the rings show known macros and mark unknown ones', async () => {
    await renderApp({ route: 'Nutrition', hasPlus: true, seedData: seedOmelet });

    expect(await screen.findByLabelText('Protein: 25 of 100 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fat unknown')).toBeOnTheScreen();
  });

  test('macro goals follow the calorie goal until the user types grams', async () => {
    const app = await renderApp({ route: 'NutritionGoals', hasPlus: true });
    await pressControl(/^High protein/, 'radio');
    await typeText('Calories a day', '2400');
    await typeText('Fat', '90');
    await typeText('Calories a day', '2500');

    await pressControl('Save goals');

    expect(app.stores.profile.getState().profile).toMatchObject({
      kcalGoal: 2500,
      macroGoals: { protein: 180, carbs: 240, fat: 90 },
    });
  });
});

describe('with five years of history', () => {
  const foodLogs = range(-5 * 365, 7).map((offset) => ({
    ...OMELET,
    id: `log${offset}`,
    date: addDays(TODAY, offset),
  }));
  const seedData = ({ database }) =>
    database.runTransaction((repositories) => repositories.foodLogs.saveAll(foodLogs), { hooks: [] });

  test.each([
    ['Nutrition', 7, '1,600 left'],
    ['NutritionTrends', 7, 'Daily average'],
    ['LogFood', 150, 'Omelet'],
  ])('%s reads %d logs', async (route, expectedRowCount, visibleText) => {
    const app = await renderApp({ hasPlus: true, seedData });
    await screen.findByText('1,600 left');
    const countReadRows = await spyOnRowReads(app.services);

    await app.navigateToRoute(route, { date: TODAY, meal: 'lunch' });
    await screen.findByText(visibleText);

    expect(await countReadRows('foodLogs')).toBe(expectedRowCount);
  });
});
