import { captureState } from '../support/captureState.js';
import { pressButtonsInOrder, pressControl, typeText } from '../support/preview.js';

const LONG_NAME = 'Those extra large compostable kitchen caddy liners with the tie handles Jo likes';
const LIST = { route: 'Shopping' };
const EMPTY_LIST = { route: 'Shopping', scenario: 'empty' };

async function chooseMenuItem(page, name) {
  await pressControl(page, 'More options');
  await pressControl(page, name);
}

async function addText(page, text) {
  await pressControl(page, 'Add something');
  await typeText(page, 'What do you need?', text);
  await pressControl(page, 'Add to the list');
}

/** Opens a run in which the first checkedCount items are checked. */
async function startRun(page, checkedCount) {
  await pressControl(page, 'Start run');
  await page.evaluate(async (count) => {
    const { actions, stores } = window.previewControls.getRuntime();
    for (const item of stores.shopping.getState().listItems.slice(0, count)) {
      await actions.shopping.setChecked(item.id, true);
    }
  }, checkedCount);
}

function openPlannedLine(page) {
  return pressControl(page, /· you need/);
}

captureState('list', LIST);
captureState('list-whole', { ...LIST, height: 3600 });
captureState('list-empty', EMPTY_LIST);
captureState('list-cleared', LIST, (page) => chooseMenuItem(page, 'Clear list'));
captureState('list-outdated', LIST, (page) =>
  page.evaluate(() => {
    const { actions, stores } = window.previewControls.getRuntime();
    actions.pantry.deleteItems(stores.pantry.getState().pantryItems.map((item) => item.id));
  }),
);
captureState('list-long-names', EMPTY_LIST, async (page) => {
  await chooseMenuItem(page, 'New list');
  await typeText(page, 'List name', LONG_NAME);
  await pressControl(page, 'Create list');
  await addText(page, `${LONG_NAME}, 12 eggs, 500 g ground beef`);
  await pressControl(page, 'Close');
});
captureState('menu', LIST, (page) => pressControl(page, 'More options'));
captureState('add', LIST, (page) => pressControl(page, 'Add'));
captureState('add-suggestions', LIST, async (page) => {
  await pressControl(page, 'Add');
  await typeText(page, 'What do you need?', '2 toma');
});
captureState('add-error', EMPTY_LIST, (page) => addText(page, 'milk, 0 lemons'));
captureState('line', LIST, openPlannedLine);
captureState('line-pack', LIST, async (page) => {
  await openPlannedLine(page);
  await pressControl(page, /^Price and pack size/);
});
captureState('line-amount', EMPTY_LIST, async (page) => {
  await addText(page, '500 g ground beef');
  await pressButtonsInOrder(page, ['Close', /ground beef/i, /^Change the amount/]);
});
captureState('line-note', LIST, (page) => pressButtonsInOrder(page, [/· you need/, /^Note/]));
captureState('stock-check', LIST, (page) => pressControl(page, /^Check you still have/));
captureState('basics', LIST, async (page) => {
  await pressControl(page, /^Already have the basics/);
  await page.getByRole('dialog').getByRole('checkbox').first().click();
});
captureState('templates', { ...LIST, keepsToast: true }, async (page) => {
  await chooseMenuItem(page, 'Save as a template');
  await typeText(page, 'Template name', 'Big shop');
  await pressControl(page, 'Save');
  await chooseMenuItem(page, 'Use a template');
});
captureState('aisles', { scenario: 'empty', route: 'AisleOrder' });
captureState('run', LIST, (page) => startRun(page, 8));
captureState('run-menu', LIST, async (page) => {
  await pressControl(page, 'Start run');
  await page.getByRole('button', { name: 'End run' }).waitFor();
  await pressControl(page, 'More options');
});
captureState('run-complete', LIST, async (page) => {
  await startRun(page, Infinity);
  await chooseMenuItem(page, "Hide what's in the cart");
});
captureState('run-finish', LIST, async (page) => {
  await startRun(page, -2);
  await pressControl(page, 'Finish run');
});
captureState('run-finish-non-food', EMPTY_LIST, async (page) => {
  await addText(page, `milk, paper towels, kombu relish, ${LONG_NAME}`);
  await pressControl(page, 'Close');
  await startRun(page, Infinity);
  await pressControl(page, 'Finish run');
});
captureState('run-none', { scenario: 'empty', route: 'GroceryRun' });
captureState('budget', { route: 'Budget', hasPlus: true, height: 2100 });
captureState('budget-months', { route: 'Budget', hasPlus: true }, (page) => pressControl(page, 'By month', 'radio'));
captureState('budget-locked', { route: 'Budget' });
captureState('budget-empty', { scenario: 'empty', route: 'Budget', hasPlus: true });
captureState('budget-edit', { route: 'Budget' }, (page) => pressControl(page, /^Weekly budget/));
captureState('budget-run', { route: 'Budget' }, (page) => pressControl(page, /^\w{3}, \w{3} \d/));
