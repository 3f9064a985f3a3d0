import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '@thyme-left/domain/dates';
import { renderApp, runInAct } from './renderApp';
import { TODAY } from './testRuntime';

/** Starts the app with an item for each draft. A draft's daysLeft sets its date, and its id defaults to its name. */
export function renderPantry(drafts, options) {
  const completeDrafts = drafts.map(({ daysLeft, ...draft }) => ({
    id: draft.name,
    expiresOn: daysLeft === undefined ? null : addDays(TODAY, daysLeft),
    ...draft,
  }));
  return renderApp({ route: 'Pantry', seedData: ({ actions }) => actions.pantry.addItems(completeDrafts), ...options });
}

export function listItems({ stores }) {
  return stores.pantry.getState().pantryItems;
}

/** Resolves to the 'used' and 'discarded' events. */
export async function listRemovalEvents({ database }) {
  const events = await database.runQuery((repositories) => repositories.pantryEvents.listAll());
  return events.filter((event) => event.type !== 'added');
}

/** Triggers a row's swipe action in the way that a screen reader does. */
export async function runRowAction(rowName, actionName) {
  const row = await screen.findByRole('button', { name: rowName });
  await runInAct(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}
