import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { captureState } from '../support/captureState.js';
import { addItems } from '../support/pantry.js';
import { advanceClock, navigateToRoute, pressControl, saveRows } from '../support/preview.js';

const PAELLA = BUILT_IN_RECIPES.find(({ id }) => id === 'chicken_and_shrimp_paella');
const RELISH_RECIPE = {
  id: 'relish_rice',
  source: 'user',
  title: "Grandma Rosalind's slow Sunday rice with spinach, heirloom relish and a soft egg",
  servings: 2,
  ingredients: [
    { amount: 1, unit: 'cup', name: 'rice' },
    { amount: 2, unit: 'tbsp', name: "Rosalind's secret" },
    { amount: 1, unit: 'item', name: 'egg', optional: true },
  ],
  steps: [],
};

async function startCook(page, { recipe = PAELLA, stepIndex = 0 } = {}) {
  await page.evaluate(
    async (cook) => {
      const { cooking } = window.previewControls.getRuntime().actions;
      await cooking.startCook(cook);
      await cooking.updateCook(cook.recipe.id, { stepIndex: cook.stepIndex });
    },
    { recipe, stepIndex },
  );
  await navigateToRoute(page, 'Cooking');
}

/** Presses the start button of duration and waits until the timer is stored, so that advanceClock affects it. */
async function startTimer(page, duration) {
  const name = `Start ${duration}`;
  await pressControl(page, name);
  await page.getByRole('button', { name }).waitFor({ state: 'detached' });
}

async function startTwoTimers(page) {
  await startCook(page);
  await startTimer(page, '6:00');
  await pressControl(page, 'Next step');
  await startTimer(page, '3:00');
}

async function openUnmeasuredFinish(page) {
  await addItems(page, [{ name: "Rosalind's secret", unit: 'jar' }]);
  await startCook(page, { recipe: RELISH_RECIPE });
  await pressControl(page, 'Finish');
}

const openSurprise = (page) => pressControl(page, /^Surprise me/);

captureState('today', {});
captureState('today-resume', {}, async (page) => {
  await addItems(page, [{ name: RELISH_RECIPE.title, category: 'leftovers', expiresOn: '2027-01-11' }]);
  await startTwoTimers(page);
  await advanceClock(page, { minutes: 4 });
  await pressControl(page, 'Leave cooking mode');
  await pressControl(page, /^Come back/);
});
captureState('surprise', { now: '2027-01-11T17:30' }, async (page) => {
  await openSurprise(page);
  await pressControl(page, 'Use it up', 'checkbox');
});
captureState('surprise-warnings', { scenario: 'empty', hasPlus: true, height: 1100 }, async (page) => {
  await addItems(page, [
    { name: 'Shrimp', location: 'freezer' },
    { name: 'Garlic', expiresOn: '2027-01-10' },
  ]);
  await openSurprise(page);
});
captureState('surprise-skipped', { scenario: 'empty' }, async (page) => {
  const rows = BUILT_IN_RECIPES.map(({ id }) => ({ id, skipped: 1, lastSkippedOn: '2027-01-11' }));
  await saveRows(page, 'recipeFeedback', rows);
  await openSurprise(page);
});
captureState('step', {}, (page) => startCook(page));
captureState('step-timer', {}, async (page) => {
  await startCook(page, { stepIndex: 2 });
  await startTimer(page, '13:00');
  await advanceClock(page, { minutes: 4 });
});
captureState('step-timer-ended', {}, async (page) => {
  await startTwoTimers(page);
  await advanceClock(page, { minutes: 4 });
});
captureState('step-missing', {}, (page) => startCook(page, { recipe: RELISH_RECIPE }));
captureState('timer-sheet', {}, async (page) => {
  await startTwoTimers(page);
  await pressControl(page, /^Chicken thighs? timer/);
});
for (const [name, label] of Object.entries({
  'add-timer': 'Add a timer',
  overview: 'Ingredients and steps',
  leave: 'Leave cooking mode',
})) {
  captureState(name, {}, async (page) => {
    await startCook(page);
    await pressControl(page, label);
  });
}
captureState('finish', { height: 1200 }, async (page) => {
  await startCook(page, { stepIndex: 4 });
  await pressControl(page, 'Finish');
});
captureState('finish-unmeasured', {}, openUnmeasuredFinish);
captureState('finish-amount', {}, async (page) => {
  await openUnmeasuredFinish(page);
  await pressControl(page, 'Finish and update pantry');
});
captureState('no-cook', { scenario: 'empty', route: 'Cooking' });
captureState('step-muted', {}, async (page) => {
  await page.evaluate(() => window.previewControls.getServices().permissions.setStatus('notifications', 'denied'));
  await startCook(page, { stepIndex: 2 });
  await startTimer(page, '13:00');
});
