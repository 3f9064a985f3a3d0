import { addDays, toLocalInstant } from '@thyme-left/domain/dates';
import { FOODS } from '@thyme-left/domain/foods';
import { createPantryEvent, createPantryItem } from '@thyme-left/domain/pantry';
import { range, upperFirst } from 'es-toolkit';

// daysLeft sets a date, and daysHeld an earlier purchase. Other fields take the food's defaults.
const SAMPLE_ITEMS = [
  { name: 'Avocado', qty: 2, location: 'fridge', daysLeft: 0, daysHeld: 4 },
  { name: 'Spinach', qty: 180, unit: 'g', daysLeft: 1, daysHeld: 4, isOpened: true },
  { name: 'Chicken breast', qty: 1, unit: 'lb', daysLeft: 2 },
  { name: 'Milk', qty: 0.5, daysHeld: 4, isOpened: true },
  { name: 'Milk', daysLeft: 9 },
  { name: 'Eggs', qty: 4, daysLeft: 16, daysHeld: 12, lowThreshold: 4 },
  { name: 'Butter', qty: 0, daysHeld: 20 },
  { name: 'Cheddar', qty: 220, unit: 'g', daysLeft: 24, isOpened: true },
  { name: 'Tomatoes', qty: 5 },
  { name: 'Lemons', qty: 3, daysHeld: 4 },
  { name: 'Onions', qty: 4, daysHeld: 11 },
  { name: 'Bell peppers', qty: 2, daysHeld: 2 },
  { name: 'Bananas', qty: 4 },
  { name: 'Apples', qty: 5, daysHeld: 4 },
  { name: 'Potatoes', qty: 6, daysHeld: 11 },
  { name: 'Salmon', location: 'freezer', daysHeld: 18 },
  { name: 'Ground beef', location: 'freezer', daysHeld: 25 },
  { name: 'Rice', qty: 500, unit: 'g', daysHeld: 40, lowThreshold: 150 },
  { name: 'Black beans', qty: 2, daysHeld: 30 },
  { name: 'Canned tomatoes', qty: 3, daysHeld: 30 },
  ...['Mushrooms', 'Carrots', 'Garlic', 'Greek yogurt', 'Parmesan', 'Bread', 'Flour tortillas'].map((name) => ({
    name,
    daysHeld: 1,
  })),
  ...[
    'Frozen peas',
    'Pasta',
    'Rolled oats',
    'Chickpeas',
    'Chicken stock',
    'Olive oil',
    'Vegetable oil',
    'Soy sauce',
    'Dijon mustard',
    'Honey',
    'Peanut butter',
    'Cumin',
    'Smoked paprika',
    'Dried oregano',
    'Flour',
  ].map((name) => ({ name, daysHeld: 35 })),
];

const WEEKLY_FOODS = [
  'Milk',
  'Bananas',
  'Bread',
  'Eggs',
  'Spinach',
  'Chicken breast',
  'Strawberries',
  'Greek yogurt',
  'Cilantro',
];
const HISTORY_WEEK_COUNT = 8;
const DISCARD_INTERVAL = 11;

export function seedPantry({ database, services: { clock, createId } }, { today, scale }) {
  const extraItems = range(SAMPLE_ITEMS.length * (scale - 1)).map((index) => ({
    name: upperFirst(FOODS[(index * 7) % FOODS.length].pluralName),
    daysHeld: index % 3,
  }));
  const items = [...SAMPLE_ITEMS, ...extraItems].map((sample) =>
    createPantryItem(toDraft(sample, today), { now: clock.now(), createId }),
  );
  const events = range(HISTORY_WEEK_COUNT * scale * WEEKLY_FOODS.length).flatMap((index) =>
    createPastEvents(index, { today, createId }),
  );

  return database.runTransaction(async (repositories) => {
    await repositories.pantryItems.saveAll(items);
    await repositories.pantryEvents.saveAll(events);
  });
}

function toDraft({ daysLeft, daysHeld = 0, isOpened = false, ...fields }, today) {
  const purchasedOn = addDays(today, -daysHeld);
  return {
    ...fields,
    purchasedOn,
    openedOn: isOpened ? purchasedOn : null,
    expiresOn: daysLeft === undefined ? null : addDays(today, daysLeft),
  };
}

/** Returns the events of one weekly purchase: it was added, and used or discarded 1 to 6 days later. */
function createPastEvents(index, { today, createId }) {
  const purchasedOn = addDays(today, -7 * (Math.floor(index / WEEKLY_FOODS.length) + 1));
  const draft = { name: WEEKLY_FOODS[index % WEEKLY_FOODS.length] };
  const item = createPantryItem(draft, { now: toLocalInstant(purchasedOn), createId });
  const isDiscarded = index % DISCARD_INTERVAL === 8;
  const [usedOn] = [addDays(purchasedOn, 1 + (index % 6)), item.expiresOn].sort();

  return [
    createPantryEvent({ type: 'added', item }, { today: purchasedOn, createId }),
    createPantryEvent(
      { type: isDiscarded ? 'discarded' : 'used', item },
      { today: isDiscarded ? addDays(purchasedOn, 6) : usedOn, createId },
    ),
  ];
}
