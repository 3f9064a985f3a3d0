import { selectPick } from '../../src/suggestions/index.js';

const PICKS = ['first', 'second', 'third'].map((id) => ({ recipe: { id } }));

test.each([
  ['keeps the pinned pick although a better one exists', { pinnedId: 'third', dismissedIds: [] }, 'third'],
  ['replaces a pinned pick that is no candidate any more', { pinnedId: 'removed', dismissedIds: [] }, 'first'],
  ['takes the best pick that was not dismissed', { pinnedId: null, dismissedIds: ['first'] }, 'second'],
  [
    'starts over after all were dismissed',
    { pinnedId: null, dismissedIds: ['first', 'second', 'third', 'first'] },
    'second',
  ],
])('%s', (_, history, expectedId) => {
  expect(selectPick(PICKS, history).recipe.id).toBe(expectedId);
});
