import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { matchRecipe, rankRecipes } from '../../src/recipes/index.js';
import { createContext, createItem, createRecipe, listTitles } from './recipeFixtures.js';

function matchLines(lines, pantryItems, servings) {
  return matchRecipe(createRecipe('Dish', lines), createContext(pantryItems), servings);
}

const listStatuses = (match) => match.ingredients.map((entry) => entry.status);

describe('ingredient status', () => {
  test('distinguishes enough, not enough and missing by quantity', () => {
    const pantryItems = [createItem('rice', 500, 'g'), createItem('egg', 2, 'item')];

    const match = matchLines(['200 g rice', '3 eggs', '1 lemon'], pantryItems);

    expect(listStatuses(match)).toEqual(['have', 'not_enough', 'missing']);
  });

  test('scales the required amount with servings', () => {
    const match = matchLines(['200 g rice'], [createItem('rice', 500, 'g')], 6);

    expect(match.ingredients[0]).toMatchObject({ amount: 600, status: 'not_enough', missingAmount: 100 });
  });

  test('converts between the unit of the recipe and that of the stock', () => {
    expect(listStatuses(matchLines(['2 tbsp olive oil'], [createItem('olive oil', 1, 'bottle')]))).toEqual(['have']);
  });

  test('ignores a shortage that comes from unit conversion', () => {
    expect(listStatuses(matchLines(['12 oz pasta'], [createItem('pasta', 340, 'g')]))).toEqual(['have']);
  });

  test('takes the earliest batch first', () => {
    const [laterBatch, earlierBatch] = [createItem('egg', 6, 'item', 9), createItem('egg', 1, 'item', 2)];

    expect(matchLines(['3 eggs'], [laterBatch, earlierBatch]).ingredients[0].stockUses).toEqual([
      { item: earlierBatch, qty: 1 },
      { item: laterBatch, qty: 2 },
    ]);
  });

  test('takes the named food before an earlier substitute that is not expiring', () => {
    const [brownRice, rice] = [createItem('brown rice', 500, 'g', 30), createItem('rice', 500, 'g', 300)];

    expect(matchLines(['100 g rice'], [brownRice, rice]).ingredients[0].stockUses).toEqual([{ item: rice, qty: 100 }]);
  });

  test('gives stock to a required ingredient before an optional one', () => {
    const match = matchLines(['1 egg (optional)', '2 eggs'], [createItem('egg', 2, 'item')]);

    expect(listStatuses(match)).toEqual(['not_enough', 'have']);
  });

  test('accepts any stock for an ingredient without an amount', () => {
    expect(listStatuses(matchLines(['parsley'], [createItem('parsley', 5, 'g')]))).toEqual(['have']);
  });

  test('does not count expired chicken', () => {
    const match = matchLines(['100 g chicken breast'], [createItem('chicken breast', 500, 'g', -1)]);

    expect(listStatuses(match)).toEqual(['missing']);
  });

  test('assumes salt unless the pantry flags it as out', () => {
    expect(listStatuses(matchLines(['1 tsp salt'], []))).toEqual(['have']);
    expect(listStatuses(matchLines(['1 tsp salt'], [createItem('salt', 0, 'g')]))).toEqual(['missing']);
  });

  test('never uses more of a batch than it holds', () => {
    const grams = fc.integer({ min: 1, max: 1000 });
    const property = fc.property(fc.array(grams, { minLength: 1 }), grams, (amounts, stockGrams) => {
      const lines = amounts.map((amount) => `${amount} g rice`);
      const { ingredients } = matchLines(lines, [createItem('rice', stockGrams, 'g')]);
      const stockUses = ingredients.flatMap((entry) => entry.stockUses);

      expect(sumBy(stockUses, (use) => use.qty)).toBeLessThanOrEqual(stockGrams);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('scores', () => {
  test('leaves optional and assumed ingredients out of the match ratio', () => {
    const match = matchLines(['1 egg', '1 lemon', '1 lime (optional)', 'salt'], [createItem('egg', 6, 'item')]);

    expect(match.matchRatio).toBe(0.5);
  });

  test('adds the urgency of each matched food to half the match ratio', () => {
    const pantryItems = [createItem('avocado', 1, 'item', 0), createItem('lemon', 1, 'item', 3)];

    const match = matchLines(['1 avocado', '1 lemon', '1 egg', '1 lime'], pantryItems);

    expect(match.useItUpScore).toBe(1 + 1 / 4 + 0.5 * 0.5);
  });

  test('counts a food once, by its earliest batch', () => {
    const pantryItems = [createItem('egg', 1, 'item', 1), createItem('egg', 6, 'item', 3)];

    expect(matchLines(['1 egg', '2 eggs'], pantryItems).useItUpScore).toBe(1 / 2 + 0.5);
  });

  test('counts an undated item toward the match ratio only', () => {
    expect(matchLines(['100 g rice'], [createItem('rice', 500, 'g')]).useItUpScore).toBe(0.5);
  });

  test('rescues the items with at most 3 days left, earliest first', () => {
    const pantryItems = [
      createItem('lemon', 1, 'item', 3),
      createItem('egg', 1, 'item', 4),
      createItem('lime', 1, 'item', 0),
    ];

    const { rescuedItems } = matchLines(['1 lemon', '1 egg', '1 lime'], pantryItems);

    expect(rescuedItems.map((item) => item.name)).toEqual(['lime', 'lemon']);
  });
});

describe('rankRecipes', () => {
  const recipes = [
    createRecipe('Steak', ['1 steak']),
    createRecipe('Rice', ['100 g rice']),
    createRecipe('Guacamole', ['1 avocado', '1 lime']),
  ];
  const context = createContext([createItem('rice', 500, 'g'), createItem('avocado', 1, 'item', 0)]);

  test('puts the recipe with the most urgent food first by default', () => {
    expect(listTitles(rankRecipes(recipes, context))).toEqual(['Guacamole', 'Rice', 'Steak']);
  });

  test('puts the most complete recipe first in match order', () => {
    expect(listTitles(rankRecipes(recipes, context, 'match'))).toEqual(['Rice', 'Guacamole', 'Steak']);
  });
});
