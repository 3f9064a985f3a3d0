import { findFood } from '../../src/foods/index.js';
import { createPantryEvent, PANTRY_RECORD_SCHEMAS } from '../../src/pantry/index.js';
import { buildItem, CONTEXT, getDateIn } from './pantryFixtures.js';

test('records the value, days left and days held of the quantity', () => {
  const { pack } = findFood('egg');
  const item = buildItem('Eggs', { qty: 24, daysLeft: 2, purchasedOn: getDateIn(-5) });

  const event = createPantryEvent({ type: 'used', item, qty: pack.size }, CONTEXT);

  expect(event).toMatchObject({ foodKey: 'egg', value: pack.price, daysLeft: 2, daysHeld: 5 });
});

test('has no value for an unknown food', () => {
  expect(createPantryEvent({ type: 'discarded', item: buildItem('Zorblax') }, CONTEXT).value).toBeNull();
});

test('creates items and events that their record schemas accept unchanged', () => {
  const item = buildItem('Milk');
  const event = createPantryEvent({ type: 'added', item }, CONTEXT);

  expect(PANTRY_RECORD_SCHEMAS.pantryItems.parse(item)).toEqual(item);
  expect(PANTRY_RECORD_SCHEMAS.pantryEvents.parse(event)).toEqual(event);
});

test.each([
  ['Milk', { qty: 500, unit: 'ml' }],
  ['Milk', { qty: 0.5, unit: 'carton' }],
  ['Zorblax', { qty: 0.5, unit: 'l' }],
])('values %s %j at the corrected pack price', (name, amount) => {
  const packSizes = [{ id: name.toLowerCase(), name: 'carton', size: 1000, unit: 'ml', price: 5 }];

  const event = createPantryEvent({ type: 'discarded', item: buildItem(name, amount) }, { ...CONTEXT, packSizes });

  expect(event.value).toBe(2.5);
});
