import { findUnmeasuredDeduction, listDeductions, toStockUses } from '../../src/cooking/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { TODAY, buildItem, getDateIn } from '../pantry/pantryFixtures.js';
import { buildRecipe } from './cookingFixtures.js';

function deductLines(lines, pantryItems, { servings = 2, date = TODAY } = {}) {
  return listDeductions({ recipe: buildRecipe('dish', lines), servings, date, pantryItems, profile: DEFAULT_PROFILE });
}

const buildGrams = (name, qty, fields) => buildItem(name, { qty, unit: 'g', ...fields });

test('scales each amount by the chosen servings', () => {
  expect(deductLines(['200 g rice'], [buildGrams('Rice', 500)], { servings: 4 })).toMatchObject([{ qty: 400 }]);
});

test('takes the earliest usable batch first and no more than it holds', () => {
  const batches = [2, -1, 1].map((daysLeft) => buildGrams('Chicken breast', 200, { id: `in ${daysLeft}`, daysLeft }));

  expect(toStockUses(deductLines(['300 g chicken breast'], batches))).toEqual([
    { itemId: 'in 1', qty: 200 },
    { itemId: 'in 2', qty: 100 },
  ]);
});

test('sums the lines that use one batch', () => {
  expect(deductLines(['50 g butter', '25 g butter'], [buildGrams('Butter', 250)])).toMatchObject([{ qty: 75 }]);
});

test('uses a whole batch instead of leaving a conversion remainder', () => {
  expect(deductLines(['1 lb ground beef'], [buildGrams('Ground beef', 454)])).toMatchObject([{ qty: 454 }]);
});

test('requires an amount from the user where the units cannot be converted', () => {
  const deductions = deductLines(['2 tbsp zorblax'], [buildItem('Zorblax', { unit: 'jar' })]);

  expect(findUnmeasuredDeduction(deductions)).toMatchObject({ item: { name: 'Zorblax' }, qty: null });
});

test.each(['20 g Parmesan (optional)', 'Parmesan, to taste'])('lists "%s" without selecting it', (line) => {
  expect(deductLines([line], [buildGrams('Parmesan', 100)])).toMatchObject([{ isSelected: false }]);
});

test('uses the batches that were held and usable on a past date', () => {
  const heldBatch = buildGrams('Chicken breast', 200, { daysLeft: -1, purchasedOn: getDateIn(-3) });
  const laterBatch = buildGrams('Chicken breast', 500);

  const deductions = deductLines(['300 g chicken breast'], [heldBatch, laterBatch], { date: getDateIn(-2) });

  expect(toStockUses(deductions)).toEqual([{ itemId: heldBatch.id, qty: 200 }]);
});

test('offers the general food, unselected, as a substitute for a missing one', () => {
  expect(deductLines(['300 g basmati rice'], [buildGrams('Rice', 500)])).toMatchObject([
    { item: { name: 'Rice' }, qty: 300, isSelected: false, isSubstitute: true },
  ]);
});

test('does not offer a batch that the recipe already uses as a substitute', () => {
  expect(deductLines(['100 g rice', '300 g basmati rice'], [buildGrams('Rice', 500)])).toMatchObject([
    { qty: 100, isSelected: true },
  ]);
});

test('lists bottled water without selecting it', () => {
  expect(deductLines(['4 cups water'], [buildItem('Bottled water')])).toMatchObject([{ isSelected: false }]);
});
