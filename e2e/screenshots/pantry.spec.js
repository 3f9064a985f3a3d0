import { captureState } from '../support/captureState.js';
import { addItems } from '../support/pantry.js';
import { navigateToRoute, pressControl, typeText } from '../support/preview.js';
import { swipeLeft } from '../support/swipeLeft.js';

const LONG_NAME = "Grandma Rosalind's slow-roasted heirloom vegetable relish, from the second batch";
const EXPIRED_DRAFTS = [
  { name: 'Pork chops', expiresOn: '2027-01-04' },
  { name: 'Kale', expiresOn: '2027-01-10' },
  { name: 'Strawberries', expiresOn: '2026-12-30' },
  { name: LONG_NAME, category: 'produce', unit: 'jar', expiresOn: '2027-01-09', lowThreshold: 1 },
].map((draft) => ({ ...draft, purchasedOn: '2026-12-28' }));
const PANTRY = { route: 'Pantry' };
const FORM = { scenario: 'empty', route: 'ItemForm' };
const ADD_SEVERAL = { scenario: 'empty', route: 'AddSeveral' };

async function openItem(page, name, routeName = 'PantryItem') {
  const items = await page.evaluate(() => window.previewControls.getRuntime().stores.pantry.getState().pantryItems);
  await navigateToRoute(page, routeName, { itemId: items.find((item) => item.name === name).id });
}

function denyNotifications(page) {
  return page.evaluate(() => {
    const { permissions, clock } = window.previewControls.getServices();
    permissions.setStatus('notifications', 'denied');
    clock.advance({});
  });
}

captureState('today-grid', { scenario: 'empty', height: 1000 }, async (page) => {
  await pressControl(page, 'Milk', 'checkbox');
  await pressControl(page, 'Bread', 'checkbox');
});
captureState('today-few-foods', { scenario: 'empty', height: 1000 }, (page) => addItems(page, [{ name: 'Spinach' }]));
captureState('today-plan-without-stock', { height: 1200 }, (page) =>
  page.evaluate(async () => {
    const { actions, stores } = window.previewControls.getRuntime();
    await actions.pantry.deleteItems(stores.pantry.getState().pantryItems.map((item) => item.id));
  }),
);
captureState('today-strip', { height: 1200 }, async (page) => {
  await addItems(page, EXPIRED_DRAFTS);
  await denyNotifications(page);
});

captureState('list', PANTRY);
captureState('list-empty', { ...PANTRY, scenario: 'empty' });
captureState('list-use-soon', { ...PANTRY, params: { view: 'soon' }, height: 1200 }, (page) =>
  addItems(page, EXPIRED_DRAFTS),
);
captureState('list-low', { ...PANTRY, params: { view: 'low' } });
captureState('list-no-results', PANTRY, (page) => typeText(page, /^Search/, 'Saffron'));
captureState('list-nothing-soon', { ...PANTRY, params: { view: 'soon', location: 'freezer' } });
captureState('list-swipe', PANTRY, (page) => swipeLeft(page, page.getByRole('button', { name: /^Avocado/ })));
captureState('list-move', PANTRY, async (page) => {
  await pressControl(page, 'Select');
  await pressControl(page, /^Avocado/, 'checkbox');
  await pressControl(page, 'Move');
});
captureState('list-selection', PANTRY, async (page) => {
  await pressControl(page, 'Select');
  await pressControl(page, /^Avocado/, 'checkbox');
  await pressControl(page, /^Spinach/, 'checkbox');
});

captureState('form-empty', FORM);
captureState('form', FORM, (page) => typeText(page, 'Name', 'Milk'));
captureState('form-corrected', { ...FORM, profile: { allergies: ['peanuts'] }, height: 1200 }, async (page) => {
  await typeText(page, 'Name', 'Peanut butter');
  await pressControl(page, 'Increase Quantity');
  await pressControl(page, 'Fridge', 'radio');
});
captureState('form-errors', FORM, async (page) => {
  await typeText(page, 'Name', `${LONG_NAME}!`);
  await typeText(page, 'Quantity', 'abc');
  await pressControl(page, 'Save');
});
captureState('form-edit', {}, (page) => openItem(page, 'Eggs', 'ItemForm'));
captureState('form-unit', FORM, (page) => pressControl(page, /^Unit/));
captureState('form-calendar', FORM, (page) => pressControl(page, /^Expires/));
captureState('form-calendar-months', FORM, async (page) => {
  await pressControl(page, /^Expires/);
  await pressControl(page, 'January 2027');
});
captureState('form-bought', FORM, (page) => pressControl(page, /^Bought/));
captureState('form-discard', FORM, async (page) => {
  await typeText(page, 'Name', 'Milk');
  await pressControl(page, 'Back');
});
captureState('form-category', FORM, (page) => pressControl(page, /^Category/));
captureState('form-long-unit', { ...FORM, params: { draft: { name: 'Spinach', qty: 2, unit: 'handful' } } });
captureState('form-low-stock', { ...FORM, params: { draft: { name: 'Eggs' } } }, (page) =>
  pressControl(page, /^Tell me when/),
);

captureState('several-empty', ADD_SEVERAL);
captureState('several', ADD_SEVERAL, (page) =>
  typeText(page, 'What did you get?', 'milk, 0 eggs, 2 cans black beans, 500g chicken'),
);
captureState('several-edit', ADD_SEVERAL, async (page) => {
  await typeText(page, 'What did you get?', '500g chicken');
  await pressControl(page, /^Chicken.*Fridge/);
});
captureState('several-too-long', ADD_SEVERAL, (page) => typeText(page, 'What did you get?', 'milk, '.repeat(201)));

captureState('item', { height: 1400 }, (page) => openItem(page, 'Milk'));
captureState('item-frozen', {}, (page) => openItem(page, 'Salmon'));
captureState('item-out', {}, (page) => openItem(page, 'Butter'));
captureState('item-expired', { scenario: 'empty' }, async (page) => {
  await addItems(page, EXPIRED_DRAFTS);
  await openItem(page, LONG_NAME);
});
captureState('item-use', {}, async (page) => {
  await openItem(page, 'Chicken stock');
  await pressControl(page, 'Use');
});
captureState('item-removal-reason', { scenario: 'empty' }, async (page) => {
  await addItems(page, EXPIRED_DRAFTS);
  await openItem(page, 'Kale');
  await pressControl(page, 'Delete');
});
captureState('item-missing', { scenario: 'empty', route: 'PantryItem', params: { itemId: 'removed' } });

captureState('review', { scenario: 'empty', route: 'ExpiredReview' }, (page) => addItems(page, EXPIRED_DRAFTS));
captureState('review-correct-date', { scenario: 'empty', route: 'ExpiredReview' }, async (page) => {
  await addItems(page, EXPIRED_DRAFTS);
  await pressControl(page, /^Correct the date/);
});
captureState('review-done', { scenario: 'empty', route: 'ExpiredReview' });

captureState('reminders', { route: 'ReminderSettings', height: 1200 });
captureState('reminders-first-use', {
  scenario: 'empty',
  route: 'ReminderSettings',
  profile: { reminderRecap: false },
  height: 1100,
});
captureState('reminders-denied', { route: 'ReminderSettings' }, denyNotifications);
