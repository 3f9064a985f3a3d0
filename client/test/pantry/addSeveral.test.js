import { screen } from '@testing-library/react-native';
import { listItems, renderPantry } from '../support/pantryFixtures';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';

const LIST_LABEL = 'What did you get?';

async function typeList(text) {
  const app = await renderApp({ route: 'AddSeveral' });
  await typeText(LIST_LABEL, text);
  return app;
}

describe('Add several', () => {
  test('saves every parsed row at once', async () => {
    const app = await typeList('milk, 6 eggs, 2 cans black beans, 500g chicken');

    await pressControl('Add 4 items');

    expect(listItems(app)).toMatchObject([
      { name: 'Milk', qty: 1, unit: 'carton', expiresOn: '2027-01-18' },
      { name: 'Eggs', qty: 6, unit: 'item' },
      { name: 'Black beans', qty: 2, unit: 'can', location: 'cupboard' },
      { name: 'Chicken', qty: 500, unit: 'g', location: 'fridge' },
    ]);
  });

  test('keeps edits and removals while the user types on', async () => {
    const app = await typeList('milk, bread');
    await pressControl('Remove Milk');
    await pressControl(/^Bread/);
    await pressControl('Freezer', 'radio');
    await pressControl('Done');

    await typeText(LIST_LABEL, 'rice, milk, bread');
    await pressControl('Add 2 items');

    expect(listItems(app)).toMatchObject([{ name: 'Rice' }, { name: 'Bread', location: 'freezer' }]);
  });

  test('shows a removed row again when its text is typed again', async () => {
    await typeList('milk');
    await pressControl('Remove Milk');

    await typeText(LIST_LABEL, '');
    await typeText(LIST_LABEL, 'milk');

    expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
  });

  test('opens an invalid row for correction instead of saving', async () => {
    const app = await typeList('milk, 0 eggs');

    await pressControl('Add 2 items');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0');
    expect(listItems(app)).toEqual([]);
  });

  test('saves 200 rows', async () => {
    const app = await typeList('milk\n'.repeat(200));

    await pressControl('Add 200 items');

    expect(listItems(app)).toHaveLength(200);
  });

  test('names the limit beyond 200 rows', async () => {
    await typeList('milk\n'.repeat(201));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 items/);
  });
});

describe('the grid of common foods', () => {
  test('adds the ticked foods with their defaults', async () => {
    const app = await renderApp();

    await pressControl('Milk', 'checkbox');
    await pressControl('Bread', 'checkbox');
    await pressControl(/^Add 2/);

    expect(listItems(app)).toMatchObject([{ name: 'Milk', expiresOn: '2027-01-18' }, { name: 'Bread' }]);
  });

  test('omits foods that the diet excludes', async () => {
    await renderApp({ profile: { diets: ['vegan'] } });

    expect(screen.queryByRole('checkbox', { name: 'Milk' })).toBeNull();
  });

  test('offers a food that the household keeps buying', async () => {
    const app = await renderPantry([{ name: 'Kimchi' }]);

    await runInAct(async () => {
      app.services.clock.advance({ days: 7 });
      await app.actions.pantry.addItems([{ name: 'Kimchi', id: 'second' }]);
      await app.actions.pantry.finishItems(['Kimchi', 'second'], 'used');
    });

    expect(await screen.findByRole('checkbox', { name: 'Kimchi' })).toBeOnTheScreen();
  });
});
