import { fireEvent, screen } from '@testing-library/react-native';
import { listItems, renderPantry } from '../support/pantryFixtures';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';

const QUANTITY_MESSAGE = 'Enter a number above 0, like 2 or 1.5.';

async function openForm(name, options) {
  const app = await renderApp({ route: 'ItemForm', ...options });
  await typeText('Name', name);
  return app;
}

/** Makes each write to tableName fail, as on a full disk. */
async function failWritesTo({ services }, tableName) {
  const connection = await services.database.open();
  const { getAllAsync } = connection;
  connection.getAllAsync = (sql, parameters) =>
    sql.includes(`INSERT INTO ${tableName}`) ? Promise.reject(new Error('disk is full')) : getAllAsync(sql, parameters);
}

test('adds a known food with a few letters, one tap and Save', async () => {
  const app = await openForm('spin');

  await pressControl('Spinach');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([
    { name: 'Spinach', category: 'produce', location: 'fridge', unit: 'bag', isExpiryEstimated: true },
  ]);
});

test('keeps the fields that the user changed when the name changes', async () => {
  const app = await openForm('Rice');
  await typeText('Quantity', '1,5');
  await pressControl('Freezer', 'radio');
  await pressControl('3 days', 'radio');

  await typeText('Name', 'Milk');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ unit: 'carton', qty: 1.5, location: 'freezer', expiresOn: '2027-01-14' }]);
});

test('says when the reminders will come', async () => {
  await openForm('Milk');

  expect(screen.getByText("We'll remind you at 9:00 AM on Jan 16 and Jan 18.")).toBeOnTheScreen();
});

test('counts the shelf life from the day of an earlier purchase', async () => {
  const app = await openForm('Milk');

  await pressControl(/^Bought/);
  await pressControl('Friday, January 8', 'radio');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ expiresOn: '2027-01-15' }]);
});

test('saves a past date from the calendar', async () => {
  const app = await openForm('Milk');

  await pressControl(/^Expires/);
  await pressControl('Tuesday, January 5', 'radio');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ expiresOn: '2027-01-05', isExpiryEstimated: false }]);
});

test('reaches a date in another year through the month picker', async () => {
  const app = await openForm('Rice');
  await pressControl('1 week', 'radio');

  await pressControl(/^Expires/);
  await pressControl('January 2027');
  await pressControl('Next year');
  await pressControl('March 2028', 'radio');
  await pressControl('Friday, March 31', 'radio');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ expiresOn: '2028-03-31' }]);
});

test('saves a low-stock threshold', async () => {
  const app = await openForm('Eggs');

  await pressControl(/^Tell me when it runs low/);
  await typeText('Running low at (items)', '3');
  await pressControl('Done');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ lowThreshold: 3 }]);
});

test.each([
  ['Name', ' ', "Enter the food's name."],
  ['Name', 'x'.repeat(81), 'Keep the name to 80 characters or fewer.'],
  ['Quantity', '0', QUANTITY_MESSAGE],
  ['Quantity', '-1', QUANTITY_MESSAGE],
  ['Quantity', 'abc', QUANTITY_MESSAGE],
])('refuses the %s "%s" with a message and keeps the text', async (label, text, expectedMessage) => {
  const app = await openForm('Milk');

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
  expect(listItems(app)).toEqual([]);
});

test('starts the next item from its own defaults after "Save and add more"', async () => {
  const app = await openForm('Bread');
  await pressControl('Freezer', 'radio');

  await pressControl('Save and add more');
  await typeText('Name', 'Milk');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([
    { name: 'Bread', location: 'freezer' },
    { name: 'Milk', location: 'fridge' },
  ]);
});

describe('a correction', () => {
  async function addMilkAgain() {
    await pressControl('Save and add more');
    await typeText('Name', 'milk');
    await pressControl('Save');
  }

  test('becomes the default of the next purchase', async () => {
    const app = await openForm('Milk');
    await typeText('Quantity', '2');
    await pressControl('1 month', 'radio');

    await addMilkAgain();

    expect(listItems(app)[1]).toMatchObject({ qty: 2, expiresOn: '2027-02-10' });
  });

  test('applies once when remembering is switched off', async () => {
    const app = await openForm('Milk');
    await typeText('Quantity', '2');
    await pressControl('Remember for next time', 'switch');

    await addMilkAgain();

    expect(listItems(app)[1].qty).toBe(1);
  });
});

test("suggests the user's own food the next time", async () => {
  await openForm('Zorblax spread');

  await pressControl('Save and add more');
  await typeText('Name', 'zor');

  expect(screen.getByRole('button', { name: 'Zorblax spread' })).toBeOnTheScreen();
});

test.each(['Save', 'Save and add more'])('adds one item when Save is followed at once by %s', async (secondLabel) => {
  const app = await openForm('Milk');
  const buttons = ['Save', secondLabel].map((name) => screen.getByRole('button', { name }));

  await runInAct(() => buttons.forEach((button) => fireEvent.press(button)));

  expect(listItems(app)).toHaveLength(1);
});

test('changes nothing and keeps the input when a write fails midway', async () => {
  const app = await openForm('Milk');
  await failWritesTo(app, 'pantryEvents');

  await pressControl('Save');

  expect(await app.database.runQuery((repositories) => repositories.pantryItems.listAll())).toEqual([]);
  expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milk');
});

test('asks before discarding what was typed', async () => {
  await openForm('Milk');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('edits an item without rounding its quantity', async () => {
  const app = await renderPantry([{ name: 'Milk', qty: 1 / 3 }], { route: 'ItemForm', params: { itemId: 'Milk' } });

  await pressControl('None', 'radio');
  await pressControl('Save');

  expect(listItems(app)).toMatchObject([{ qty: expect.closeTo(1 / 3, 12), expiresOn: null }]);
});

describe('a scanned draft', () => {
  const draft = { barcode: '5000112637922', name: 'Crunchy bites', qty: 250, unit: 'g', labelAllergens: ['peanuts'] };

  test('shows its barcode', async () => {
    await renderApp({ route: 'ItemForm', params: { draft } });

    expect(screen.getByText('Barcode 5000112637922')).toBeOnTheScreen();
  });

  test('warns about an allergen on its label', async () => {
    await renderApp({ route: 'ItemForm', params: { draft }, profile: { allergies: ['peanuts'] } });

    expect(screen.getByText(/The label lists peanuts/)).toBeOnTheScreen();
  });

  test('keeps all its fields when saved', async () => {
    const app = await renderApp({ route: 'ItemForm', params: { draft } });

    await pressControl('Save');

    expect(listItems(app)).toMatchObject([draft]);
  });
});
