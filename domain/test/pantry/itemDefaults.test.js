import { findFood } from '../../src/foods/index.js';
import {
  createPantryItem,
  findCorrections,
  findEditCorrections,
  learnFoodDefaults,
  updatePantryItem,
} from '../../src/pantry/index.js';
import { buildItem, CONTEXT, getDateIn, TODAY } from './pantryFixtures.js';

describe('createPantryItem', () => {
  test('fills in the defaults of a known food', () => {
    expect(createPantryItem({ name: ' Milk ' }, CONTEXT)).toMatchObject({
      name: 'Milk',
      category: 'dairy',
      unit: 'carton',
      qty: 1,
      location: 'fridge',
      expiresOn: getDateIn(7),
      isExpiryEstimated: true,
    });
  });

  test('defaults a counted food to one pack', () => {
    expect(createPantryItem({ name: 'Eggs' }, CONTEXT)).toMatchObject({ qty: findFood('egg').pack.size, unit: 'item' });
  });

  test('prefers a typed date, even a past one', () => {
    const item = createPantryItem({ name: 'Milk', expiresOn: getDateIn(-3) }, CONTEXT);

    expect(item).toMatchObject({ expiresOn: getDateIn(-3), isExpiryEstimated: false });
  });

  test('counts the shelf life from an earlier purchase', () => {
    expect(createPantryItem({ name: 'Milk', purchasedOn: getDateIn(-3) }, CONTEXT).expiresOn).toBe(getDateIn(4));
  });

  test('leaves an item undated on request', () => {
    expect(createPantryItem({ name: 'Milk', isUndated: true }, CONTEXT).expiresOn).toBeNull();
  });

  test.each(['Zorblax', 'constructor', '__proto__'])('guesses no date for the unknown food %s', (name) => {
    expect(createPantryItem({ name }, CONTEXT)).toMatchObject({ category: 'other', expiresOn: null });
  });

  test('estimates the date of an unknown food from its category', () => {
    expect(createPantryItem({ name: 'Zorblax', category: 'meat' }, CONTEXT).expiresOn).toBe(getDateIn(2));
  });

  test.each(['Homemade tomato soup', 'Cooked rice', 'Leftover couscous'])('dates "%s" as leftovers', (name) => {
    expect(createPantryItem({ name }, CONTEXT)).toMatchObject({ category: 'leftovers', location: 'fridge' });
  });

  test('puts a food that is named as frozen in the freezer', () => {
    expect(createPantryItem({ name: 'Frozen salmon' }, CONTEXT).location).toBe('freezer');
  });

  test('keeps leftovers in the fridge for 3 days', () => {
    const item = createPantryItem({ name: 'Rice', recipeId: 'fried_rice', qty: 2 }, CONTEXT);

    expect(item).toMatchObject({ category: 'leftovers', location: 'fridge', foodId: null, expiresOn: getDateIn(3) });
  });
});

describe('learnFoodDefaults', () => {
  function createNextItem(correctedItem) {
    const row = learnFoodDefaults(correctedItem, findCorrections(correctedItem, {}), {});
    return createPantryItem({ name: correctedItem.name }, { ...CONTEXT, foodDefaults: row ? { [row.id]: row } : {} });
  }

  test('stores nothing when the defaults were accepted', () => {
    const item = buildItem('Milk');

    expect(learnFoodDefaults(item, findCorrections(item, {}), {})).toBeNull();
  });

  test('applies a corrected quantity, unit and shelf life to the next purchase', () => {
    const nextItem = createNextItem(buildItem('Milk', { qty: 2, unit: 'l', daysLeft: 12 }));

    expect(nextItem).toMatchObject({ qty: 2, unit: 'l', expiresOn: getDateIn(12) });
  });

  test('does not learn the date of an old pack', () => {
    expect(createNextItem(buildItem('Milk', { daysLeft: 1 })).expiresOn).toBe(getDateIn(7));
  });

  test('does not learn the date of vacuum-packed meat', () => {
    const nextItem = createNextItem(buildItem('Chicken breast', { daysLeft: 30 }));

    expect(nextItem.expiresOn).toBe(buildItem('Chicken breast').expiresOn);
  });

  test('learns that bread is kept in the freezer', () => {
    expect(createNextItem(buildItem('Bread', { location: 'freezer' })).location).toBe('freezer');
  });

  test('does not assume that the next chicken is frozen too', () => {
    expect(createNextItem(buildItem('Chicken breast', { location: 'freezer', daysLeft: 200 }))).toMatchObject({
      location: 'fridge',
      expiresOn: buildItem('Chicken breast').expiresOn,
    });
  });

  test('learns the date but not the quantity from an edit', () => {
    const changes = { qty: 0.5, expiresOn: getDateIn(12) };

    const editedItem = updatePantryItem(buildItem('Milk'), changes, CONTEXT);

    expect(findEditCorrections(editedItem, changes, {})).toEqual({ shelfDays: 12 });
  });

  test('learns nothing about a dry food from its leftovers', () => {
    expect(findCorrections(buildItem('Couscous', { category: 'leftovers', qty: 2 }), {})).toEqual({});
  });

  test('learns a food that the catalog lacks', () => {
    const nextItem = createNextItem(buildItem('Zorblax', { category: 'condiments', unit: 'jar', daysLeft: 20 }));

    expect(nextItem).toMatchObject({ category: 'condiments', unit: 'jar', expiresOn: getDateIn(20) });
  });
});

describe('updatePantryItem', () => {
  test('changes nothing without changes', () => {
    const item = buildItem('Milk', { qty: 1 / 3, lowThreshold: 0.5 });

    expect(updatePantryItem(item, { name: 'Milk' }, CONTEXT)).toEqual(item);
  });

  test('converts the quantity and the threshold to a new unit', () => {
    const item = buildItem('Rice', { qty: 500, unit: 'g', lowThreshold: 100 });

    expect(updatePantryItem(item, { unit: 'kg' }, CONTEXT)).toMatchObject({ qty: 0.5, lowThreshold: 0.1 });
  });

  test('estimates the date again for a different food', () => {
    expect(updatePantryItem(buildItem('Rice', { location: 'fridge' }), { name: 'Milk' }, CONTEXT)).toMatchObject({
      foodId: 'milk',
      category: 'dairy',
      expiresOn: getDateIn(7),
    });
  });

  test('keeps a typed date when the purchase date changes', () => {
    const item = updatePantryItem(buildItem('Milk', { daysLeft: 9 }), { purchasedOn: getDateIn(-2) }, CONTEXT);

    expect(item.expiresOn).toBe(getDateIn(9));
  });

  test('prefers a typed date to the date of freezing', () => {
    const item = updatePantryItem(buildItem('Salmon'), { location: 'freezer', expiresOn: getDateIn(10) }, CONTEXT);

    expect(item).toMatchObject({ location: 'freezer', expiresOn: getDateIn(10), isExpiryEstimated: false });
  });
});

describe('a part of one pack', () => {
  const HALF_CAN = { name: 'black beans', qty: 0.5, unit: 'can' };

  test('has the location and date of an opened pack', () => {
    expect(createPantryItem(HALF_CAN, CONTEXT)).toMatchObject({
      openedOn: TODAY,
      location: 'fridge',
      expiresOn: getDateIn(findFood('black beans').shelfDays.openedFridge),
    });
  });

  test('keeps a typed date and location', () => {
    const fields = { expiresOn: getDateIn(30), location: 'cupboard' };

    expect(createPantryItem({ ...HALF_CAN, ...fields }, CONTEXT)).toMatchObject(fields);
  });

  test.each([
    ['a weight', { name: 'cheddar', qty: 0.5, unit: 'lb' }],
    ['a frozen pack', { ...HALF_CAN, location: 'freezer' }],
    ['a draft whose openedOn is null', { ...HALF_CAN, openedOn: null }],
  ])('is not inferred from %s', (_, draft) => {
    expect(createPantryItem(draft, CONTEXT).openedOn).toBeNull();
  });

  test("is not remembered as the food's default", () => {
    expect(findCorrections(createPantryItem(HALF_CAN, CONTEXT), {})).toEqual({});
  });
});
