import {
  canExtendExpiry,
  consumeBatch,
  extendExpiry,
  getThawLocation,
  moveBatch,
  openBatch,
} from '../../src/pantry/index.js';
import { buildItem, CONTEXT, getDateIn, TODAY } from './pantryFixtures.js';

describe('consumeBatch', () => {
  test('leaves exactly 0 after deducting 0.1 from 1 ten times', () => {
    const item = Array.from({ length: 10 }).reduce(
      (batch) => consumeBatch(batch, 0.1, CONTEXT)[0],
      buildItem('milk', { qty: 1 }),
    );

    expect(item.qty).toBe(0);
  });

  test('stops at 0', () => {
    expect(consumeBatch(buildItem('egg', { qty: 2 }), 5, CONTEXT)).toMatchObject([{ qty: 0 }]);
  });

  test('splits a partly used carton into an opened batch in the fridge', () => {
    const stock = buildItem('chicken stock', { qty: 2, unit: 'carton', daysLeft: 300 });

    const [sealedBatch, openedBatch] = consumeBatch(stock, 0.5, CONTEXT);

    expect(sealedBatch).toEqual({ ...stock, qty: 1 });
    expect(openedBatch).toMatchObject({ qty: 0.5, location: 'fridge', openedOn: TODAY });
    expect(openedBatch.expiresOn <= getDateIn(7)).toBe(true);
  });

  test.each([1.0004, 0.9991])('consumes exactly one carton for a converted qty of %d', (qty) => {
    const stock = buildItem('chicken stock', { qty: 2, unit: 'carton' });

    expect(consumeBatch(stock, qty, CONTEXT)).toEqual([{ ...stock, qty: 1 }]);
  });

  test('leaves the second head of cabbage whole', () => {
    const cabbage = buildItem('cabbage', { qty: 2, unit: 'head' });

    expect(consumeBatch(cabbage, 1, CONTEXT)).toEqual([{ ...cabbage, qty: 1 }]);
  });

  test('opens nothing when whole cans are used', () => {
    const beans = buildItem('black beans', { qty: 3, unit: 'can' });

    expect(consumeBatch(beans, 1, CONTEXT)).toEqual([{ ...beans, qty: 2 }]);
  });

  test('keeps a partly used frozen pack in the freezer', () => {
    const stock = buildItem('chicken stock', { qty: 1, unit: 'carton', location: 'freezer' });

    expect(consumeBatch(stock, 0.5, CONTEXT)).toEqual([{ ...stock, qty: 0.5 }]);
  });

  test.each([-1, NaN])('rejects the qty %d', (qty) => {
    expect(() => consumeBatch(buildItem('milk'), qty, CONTEXT)).toThrow(RangeError);
  });
});

describe('openBatch', () => {
  test('opens one of several packs', () => {
    const batches = openBatch(buildItem('black beans', { qty: 3, unit: 'can' }), CONTEXT);

    expect(batches).toMatchObject([
      { qty: 2, openedOn: null },
      { qty: 1, openedOn: TODAY },
    ]);
  });

  test('never extends a date', () => {
    const [openedBatch] = openBatch(buildItem('cheddar', { daysLeft: 1 }), CONTEXT);

    expect(openedBatch.expiresOn).toBe(getDateIn(1));
  });
});

describe('moveBatch', () => {
  test('extends the date of food that is frozen in date', () => {
    const chicken = moveBatch(buildItem('chicken breast', { daysLeft: 0 }), 'freezer', TODAY);

    expect(chicken.expiresOn > getDateIn(60)).toBe(true);
  });

  test('keeps the date of food that is frozen after it expired', () => {
    expect(moveBatch(buildItem('chicken breast', { daysLeft: -1 }), 'freezer', TODAY).expiresOn).toBe(getDateIn(-1));
  });

  test('shortens the date of thawed food', () => {
    const chicken = moveBatch(buildItem('chicken breast', { location: 'freezer' }), 'fridge', TODAY);

    expect(chicken.thawedOn).toBe(TODAY);
    expect(chicken.expiresOn <= getDateIn(2)).toBe(true);
  });

  test('does not renew a shelf life by freezing and thawing', () => {
    const frozenButter = moveBatch(buildItem('butter', { daysLeft: 3 }), 'freezer', TODAY);

    expect(moveBatch(frozenButter, 'fridge', getDateIn(30)).expiresOn).toBe(getDateIn(33));
  });

  test('dates meat that is moved to the cupboard today', () => {
    expect(moveBatch(buildItem('chicken breast'), 'cupboard', TODAY).expiresOn).toBe(TODAY);
  });

  test('extends an estimated date in a location where the food keeps longer', () => {
    const apple = buildItem('apple', { location: 'cupboard' });

    expect(moveBatch(apple, 'fridge', TODAY).expiresOn).toBe(buildItem('apple', { location: 'fridge' }).expiresOn);
  });

  test('keeps a typed date in a location where the food keeps longer', () => {
    const apple = buildItem('apple', { location: 'cupboard', daysLeft: 2 });

    expect(moveBatch(apple, 'fridge', TODAY).expiresOn).toBe(getDateIn(2));
  });
});

test.each([
  ['bread', 'cupboard'],
  ['salmon', 'fridge'],
  ['frozen peas', 'fridge'],
])('thaws %s in the %s', (name, expectedLocation) => {
  expect(getThawLocation(buildItem(name, { location: 'freezer' }))).toBe(expectedLocation);
});

describe('extendExpiry', () => {
  test('gives a checked perishable 3 more days', () => {
    expect(extendExpiry(buildItem('carrot', { daysLeft: -5 }), TODAY).expiresOn).toBe(getDateIn(3));
  });

  test('is not offered for high-risk food', () => {
    expect(canExtendExpiry(buildItem('salmon', { daysLeft: -1 }), TODAY)).toBe(false);
  });
});

describe('loose food stored by weight', () => {
  const onions = buildItem('Onions', { qty: 1000, unit: 'g' });

  test('keeps its date while whole pieces remain', () => {
    expect(consumeBatch(onions, 150, CONTEXT)).toEqual([{ ...onions, qty: 850 }]);
  });

  test('is opened once less than one piece remains', () => {
    expect(consumeBatch(onions, 950, CONTEXT)).toMatchObject([{ qty: 50, openedOn: TODAY }]);
  });
});

test('the opened one of several packs keeps the id, so that its page shows the new date', () => {
  const cans = buildItem('Black beans', { qty: 2 });

  const batches = openBatch(cans, CONTEXT);

  expect(batches.filter(({ id }) => id === cans.id)).toMatchObject([{ qty: 1, openedOn: TODAY }]);
});
