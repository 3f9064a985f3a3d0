import { screen, within } from '@testing-library/react-native';
import { ItemRow } from '../../src/components/pantry/ItemRow';
import { listItems, listRemovalEvents, renderPantry, runRowAction } from '../support/pantryFixtures';
import { pressControl, runInAct, typeText } from '../support/renderApp';

// The real component, wrapped so that its renders can be counted.
jest.mock('../../src/components/pantry/ItemRow', () => ({
  ItemRow: jest.fn(jest.requireActual('../../src/components/pantry/ItemRow').ItemRow),
}));

const DRAFTS = [
  { name: 'Cheddar', daysLeft: 20 },
  { name: 'Milk', daysLeft: 2 },
  { name: 'Rice', qty: 500, unit: 'g' },
  { name: 'Salmon', daysLeft: 1 },
];
const ROW_NAME = /^(Cheddar|Milk|Rice|Salmon)$/;

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: ROW_NAME })
    .map((row) => within(row).getByText(ROW_NAME).props.children);
}

function findItem(app, name) {
  return listItems(app).find((item) => item.name === name);
}

test('groups by category and sorts by expiry', async () => {
  await renderPantry(DRAFTS);

  expect(listRowNames()).toEqual(['Milk', 'Cheddar', 'Salmon', 'Rice']);
});

test.each([
  ['Cupboard', 'radio', ['Rice']],
  ['Use soon', 'checkbox', ['Milk', 'Salmon']],
])('narrows the list to %s', async (label, role, expectedNames) => {
  await renderPantry(DRAFTS);

  await pressControl(label, role);

  expect(listRowNames().sort()).toEqual(expectedNames);
});

test('offers to add a food that the search does not find', async () => {
  await renderPantry(DRAFTS);

  await typeText('Search 4 items', 'Saffron');
  await pressControl('Add it');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saffron');
});

test('uses half of an item', async () => {
  const app = await renderPantry(DRAFTS);

  await runRowAction('Rice', 'use');
  await pressControl('Half');

  expect(screen.getByText('250 g · Cupboard · Opened')).toBeOnTheScreen();
  expect(await listRemovalEvents(app)).toMatchObject([{ type: 'used', qty: 250 }]);
});

test('converts a used amount to the unit of the item', async () => {
  const app = await renderPantry(DRAFTS);
  await runRowAction('Rice', 'use');

  await typeText('Exact amount', '0,1');
  await pressControl(/^Unit/);
  await pressControl('kg', 'radio');
  await pressControl('Use this amount');

  expect(findItem(app, 'Rice').qty).toBe(400);
});

test('flags a used-up item as Out and adds it to the list in one tap', async () => {
  const app = await renderPantry(DRAFTS);
  await runRowAction('Milk', 'use');
  await pressControl('All of it');

  await pressControl('Add to list, Milk');

  expect(screen.getByText('Out')).toBeOnTheScreen();
  expect(app.stores.shopping.getState().listItems).toMatchObject([{ foodId: 'milk' }]);
});

test('marks a staple at its threshold as Low', async () => {
  await renderPantry([{ name: 'Eggs', qty: 2, lowThreshold: 2 }]);

  expect(screen.getByText('Low')).toBeOnTheScreen();
});

test('restores a deleted item with Undo', async () => {
  await renderPantry(DRAFTS);
  await runRowAction('Milk', 'delete');
  expect(listRowNames()).not.toContain('Milk');

  await pressControl('Undo');

  expect(listRowNames()).toContain('Milk');
});

test.each([
  ['Used it', [{ type: 'used' }]],
  ['Threw it away', [{ type: 'discarded' }]],
  ['Added by mistake', []],
])('records the answer "%s" when an expired item is deleted', async (answer, expectedEvents) => {
  const app = await renderPantry([{ name: 'Milk', daysLeft: -1 }]);

  await runRowAction('Milk', 'delete');
  await pressControl(answer);

  expect(listItems(app)).toEqual([]);
  expect(await listRemovalEvents(app)).toMatchObject(expectedEvents);
});

describe('selected items', () => {
  async function selectMilkAndSalmon() {
    const app = await renderPantry(DRAFTS);
    await pressControl('Select');
    await pressControl('Milk', 'checkbox');
    await pressControl('Salmon', 'checkbox');
    return app;
  }

  test('move together', async () => {
    const app = await selectMilkAndSalmon();

    await pressControl('Move');
    await pressControl('Freezer', 'radio');

    expect(listItems(app).map((item) => item.location)).toEqual(['fridge', 'freezer', 'cupboard', 'freezer']);
  });

  test.each([
    ['Use', 'used'],
    ['Throw away', 'discarded'],
  ])('are recorded by "%s" as %s', async (label, type) => {
    const app = await selectMilkAndSalmon();

    await pressControl(label);

    expect(await listRemovalEvents(app)).toMatchObject([
      { name: 'Milk', type },
      { name: 'Salmon', type },
    ]);
  });
});

test('renders only the row of an edited item again', async () => {
  const app = await renderPantry(DRAFTS);
  ItemRow.mockClear();

  await runInAct(() => app.actions.pantry.updateItem('Rice', { qty: 300 }));

  expect(ItemRow.mock.calls.map(([{ item }]) => item.name)).toEqual(['Rice']);
});
