import { getFoodById } from '../../src/foods/index.js';
import {
  calculateEntryNutrients,
  calculateMacroGoals,
  createEntryFormSchema,
  createFoodDraft,
  createGoalFormSchema,
  createPlainDraft,
  createRecipeDraft,
  findSplitId,
  getGoals,
  toEntryFormValues,
} from '../../src/nutrition/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { CURRY, LOCALE, STEW } from './nutritionFixtures.js';

const BANANA = createFoodDraft(getFoodById('banana'), { servings: 1, servingUnit: 'item' });

function parseEntry(draft, values) {
  const entry = { ...draft, meal: 'lunch' };
  const schema = createEntryFormSchema(entry, { hasNutrientFields: entry.kcal === null, locale: LOCALE });
  return schema.safeParse({ ...toEntryFormValues(entry, LOCALE), ...values });
}

describe('entry form', () => {
  test.each([
    ['350', 350],
    [' 350 kcal ', 350],
    ['1,200', 1200],
    ['12,5', 12.5],
    ['0', 0],
  ])('reads the calories "%s" and keeps empty macros unknown', (text, kcal) => {
    expect(parseEntry(createPlainDraft(''), { kcal: text }).data).toMatchObject({ kcal, protein: null });
  });

  test.each(['', '-200', '10001', 'lots', '1e3'])('rejects the calories "%s" at their field', (kcal) => {
    const { error } = parseEntry(createPlainDraft(''), { kcal });

    expect(error.issues).toMatchObject([{ path: ['kcal'], message: 'nutrition.errors.kcalInvalid' }]);
  });

  test.each(['-1', '1001'])('rejects the fat "%s" at its field', (fat) => {
    const { error } = parseEntry(createPlainDraft(''), { kcal: '100', fat });

    expect(error.issues).toMatchObject([{ path: ['fat'], message: 'nutrition.errors.macroInvalid' }]);
  });

  test.each([
    ['', 'amountInvalid'],
    ['0', 'amountInvalid'],
    ['-1', 'amountInvalid'],
    ['500', 'amountTooLarge'],
  ])('rejects "%s" bananas with %s', (servings, errorKey) => {
    const { error } = parseEntry(BANANA, { servings });

    expect(error.issues).toMatchObject([{ path: ['servings'], message: `nutrition.errors.${errorKey}` }]);
  });

  test('recalculates a food for another unit', () => {
    const { data } = parseEntry(BANANA, { servings: '200', servingUnit: 'g' });

    expect(calculateEntryNutrients(data).kcal).toBe(178);
  });

  test('keeps the nutrition of a serving fixed when the servings change', () => {
    expect(parseEntry(createRecipeDraft(CURRY), { servings: '1½' }).data).toMatchObject({ servings: 1.5, kcal: 600 });
  });

  test('lets the calories of a recipe stay unknown', () => {
    expect(parseEntry(createRecipeDraft(STEW), {}).data.kcal).toBeNull();
  });
});

describe('goals', () => {
  const values = { kcal: '2,200', protein: '120 g', carbs: '250', fat: '70.4' };

  test('parses typed goals as whole numbers', () => {
    expect(createGoalFormSchema(LOCALE).parse(values)).toEqual({ kcal: 2200, protein: 120, carbs: 250, fat: 70 });
  });

  test.each([
    ['kcal', '-2000'],
    ['kcal', '799'],
    ['kcal', '10001'],
    ['protein', '0'],
    ['fat', ''],
  ])('rejects the %s goal "%s" at its field', (nutrient, text) => {
    const { error } = createGoalFormSchema(LOCALE).safeParse({ ...values, [nutrient]: text });

    expect(error.issues).toMatchObject([{ path: [nutrient] }]);
  });

  test('converts a split to grams', () => {
    expect(calculateMacroGoals(2400, 'highProtein')).toEqual({ protein: 180, carbs: 240, fat: 80 });
  });

  test('recognizes the default goals as the balanced split', () => {
    expect(findSplitId(getGoals(DEFAULT_PROFILE))).toBe('balanced');
  });
});
