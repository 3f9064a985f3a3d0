import { parseEntries, toEntries } from '@thyme-left/domain/shopping';
import { startTestRuntime } from '../support/testRuntime';
import { createRecipe, readLines, readPantry, readTitles, shopDinner } from './shoppingFixtures';

const PAELLA = createRecipe('Paella', [[600, 'g', 'rice']]);
const SMALL_BOX = { name: 'box', size: 250, unit: 'g', price: 1.25 };

let runtime;
let shopping;

beforeEach(async () => {
  runtime = await startTestRuntime();
  shopping = runtime.actions.shopping;
});

function addText(text, listId) {
  return shopping.addFoods(parseEntries(text).entries, listId);
}

describe('typed entries', () => {
  test.each([
    ['milk', ['1 carton milk']],
    ['2 milk', ['2 cartons milk']],
    ['milk, Milk', ['1 carton milk']],
    ['2 lemons; 1 LEMON', ['3 lemons']],
    ['12 eggs', ['12 eggs']],
    ['500 g ground beef', ['500 g ground beef']],
    ['1 kg rice, 500 g rice', ['1.5 kg rice']],
    ['2 bottles milk', ['2 bottles milk']],
    ['paper towels', ['Paper towels']],
    ['garlic', ['1 head garlic']],
    ['milk\n\n- 2 lemons', ['2 lemons', '1 carton milk']],
    ['2 green apples, 3 red apples', ['2 green apples', '3 red apples']],
  ])('"%s" is listed as %j', async (text, expectedTitles) => {
    await addText(text);

    expect(readTitles(runtime)).toEqual(expectedTitles);
  });

  test('a food without an amount adds no pack to those of the plan', async () => {
    await shopDinner(runtime, PAELLA);
    await addText('rice');

    expect(readTitles(runtime)).toEqual(['1 bag rice']);
  });

  test('another kind of pack is listed beside those of the plan', async () => {
    await shopDinner(runtime, PAELLA);
    await addText('2 boxes rice');

    expect(readTitles(runtime)).toEqual(['1 bag + 2 boxes rice']);
  });

  test('a food that is already checked gets a new unchecked line', async () => {
    await addText('milk');
    await shopping.setChecked('main:milk', true);

    await addText('milk');

    expect(readTitles(runtime)).toEqual(['1 carton milk', '[x] 1 carton milk']);
  });

  test('checking the rest of a food joins its two lines', async () => {
    await addText('2 lemons');
    await shopping.setChecked('main:lemon', true);
    await addText('1 lemon');

    await shopping.setChecked('main:lemon', true);

    expect(readTitles(runtime)).toEqual(['[x] 3 lemons']);
  });

  test('checking an item that another phone removed adds nothing', async () => {
    await shopping.setChecked('main:lemon', true);

    expect(readTitles(runtime)).toEqual([]);
  });

  test('"I already have this" moves a line to the pantry permanently', async () => {
    await shopDinner(runtime, PAELLA);

    await shopping.markLinesOwned([readLines(runtime)[0]]);
    await shopping.updateFromPlan();

    expect(readTitles(runtime)).toEqual([]);
    expect(readPantry(runtime)).toMatchObject([{ name: 'Rice', qty: 1, unit: 'bag' }]);
  });
});

describe('a corrected pack', () => {
  test('changes the number of packs and the price', async () => {
    await shopDinner(runtime, PAELLA);

    await shopping.setPack(readLines(runtime)[0].item, SMALL_BOX);

    expect(readTitles(runtime)).toEqual(['3 boxes rice']);
    expect(readLines(runtime)[0].estPrice).toBe(3.75);
  });

  test('leaves a checked line checked', async () => {
    await shopDinner(runtime, PAELLA);
    await shopping.setChecked('main:rice', true);

    await shopping.setPack(readLines(runtime)[0].item, SMALL_BOX);

    expect(readTitles(runtime)).toEqual(['[x] 3 boxes rice']);
  });

  test('keeps a typed number of packs', async () => {
    await addText('2 bags rice');

    await shopping.setPack(readLines(runtime)[0].item, SMALL_BOX);

    expect(readTitles(runtime)).toEqual(['2 boxes rice']);
  });

  test('keeps the number of pieces when the food is sold loose', async () => {
    await addText('2 cartons eggs');

    await shopping.setPack(readLines(runtime)[0].item, { name: 'item', size: 1, unit: 'item', price: 0.4 });

    expect(readTitles(runtime)).toEqual(['12 eggs']);
  });

  test('is remembered for the next list', async () => {
    await shopping.setPack({ name: 'rice' }, SMALL_BOX);

    await shopDinner(runtime, PAELLA);

    expect(readTitles(runtime)).toEqual(['3 boxes rice']);
  });

  test('prices a food that the catalog lacks', async () => {
    await addText('3 zorbs');

    await shopping.setPack(readLines(runtime)[0].item, { name: 'item', size: 1, unit: 'item', price: 1.1 });

    expect(readLines(runtime)[0].estPrice).toBe(3.3);
  });
});

describe('lists and templates', () => {
  test('two lists hold the same food apart', async () => {
    const { result: listId } = await shopping.createList('Market');
    await addText('2 lemons');
    await addText('5 lemons', listId);

    expect([readTitles(runtime), readTitles(runtime, listId)]).toEqual([['2 lemons'], ['5 lemons']]);
  });

  test('a template holds the checked lines too, unchecked and with their notes', async () => {
    await addText('2 lemons, milk');
    await shopping.setChecked('main:milk', true);
    await shopping.setNote('main:lemon', 'Unwaxed');

    const { result: templateId } = await shopping.saveTemplate('main', 'Basics');

    expect(readTitles(runtime, templateId)).toEqual(['2 lemons', '1 carton milk']);
    expect(readLines(runtime, templateId)[0].item.note).toBe('Unwaxed');
  });

  test('applying a template twice adds it once', async () => {
    await addText('2 lemons, milk');
    const entries = toEntries(readLines(runtime).map((line) => line.item));
    await shopping.clearList('main');

    await shopping.applyTemplate(entries, 'main');
    await shopping.applyTemplate(entries, 'main');

    expect(readTitles(runtime)).toEqual(['2 lemons', '1 carton milk']);
  });

  test('deleting a list ends its run', async () => {
    const { result: listId } = await shopping.createList('Market');
    await shopping.startRun(listId);

    await shopping.deleteList(listId);

    expect(runtime.stores.device.getState().groceryRun).toBeUndefined();
  });

  test('undo restores a deleted list with its lines', async () => {
    const { result: listId } = await shopping.createList('Market');
    await addText('5 lemons', listId);
    const { undo } = await shopping.deleteList(listId);

    await undo();

    expect(readTitles(runtime, listId)).toEqual(['5 lemons']);
  });
});
