import { captureState } from '../support/captureState.js';
import { advanceClock, getVisibleText, navigateToRoute, pressControl } from '../support/preview.js';

const LONG_NAME = 'Grandma Rosalind’s slow-roasted heirloom tomato and caramelized onion relish jar';

/** Marks the last achievement that was seen as new, and the current level too if includesLevel. */
function resetSeenMilestones(page, { includesLevel }) {
  return page.evaluate(async (levelOffset) => {
    const { actions, stores } = window.previewControls.getRuntime();
    const { levelNumber, achievementIds } = stores.device.getState().seenMilestones;
    await actions.progress.markMilestonesSeen({
      levelNumber: levelNumber - levelOffset,
      achievementIds: achievementIds.slice(0, -1),
    });
  }, Number(includesLevel));
}

async function recordLongNames(page) {
  await page.evaluate(async (name) => {
    const { pantry } = window.previewControls.getRuntime().actions;
    await pantry.addItems(['used', 'discarded'].map((id) => ({ id, name, expiresOn: '2027-01-18' })));
    await pantry.addItems(['Chicken breast', name].map((itemName) => ({ name: itemName, expiresOn: '2027-01-14' })));
    await pantry.finishItems(['used'], 'used');
    await pantry.finishItems(['discarded'], 'discarded');
  }, LONG_NAME);
  await navigateToRoute(page, 'Recap');
}

captureState('progress', { route: 'Progress', height: 1500 });
captureState('progress-first-use', { scenario: 'empty', route: 'Progress', height: 1300 });
captureState('levels', { route: 'Levels', height: 1500 });
captureState('achievements', { route: 'Achievements', height: 1600 });
captureState('achievement-earned', { route: 'Achievements' }, (page) => pressControl(page, 'First Sizzle, Earned'));
captureState('streak', { route: 'Streak', height: 1000 }, (page) => advanceClock(page, { days: 2 }));

captureState('today-freeze-used', {}, async (page) => {
  await advanceClock(page, { days: 2 });
  await resetSeenMilestones(page, { includesLevel: false });
});
captureState('today-level-up', { height: 1700 }, (page) => resetSeenMilestones(page, { includesLevel: true }));
captureState('today-challenge-and-recap', { height: 1800 }, (page) => getVisibleText(page, /^Sunday recap/).waitFor());

captureState('recap', { route: 'Recap', height: 1600 });
captureState('recap-pending', { scenario: 'empty', route: 'Recap' });
captureState('recap-empty', { scenario: 'empty', now: '2027-01-17T18:00', route: 'Recap' });
captureState('recap-long-names', { scenario: 'empty', now: '2027-01-17T18:00', height: 1200 }, recordLongNames);
