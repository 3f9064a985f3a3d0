import { screen } from '@testing-library/react-native';
import { TAB_NAMES } from '../../src/navigation/openTab';
import { renderPantry } from '../support/pantryFixtures';
import { pressControl, runInAct } from '../support/renderApp';

function renderToday() {
  const drafts = [
    { name: 'Spinach', daysLeft: 1 },
    { name: 'Quinoa', daysLeft: 300 },
  ];
  return renderPantry(drafts, { route: 'Today' });
}

async function runIdlePeriods({ services }, periodCount = TAB_NAMES.length) {
  for (let index = 0; index < periodCount; index += 1) {
    await runInAct(services.idleScheduler.runPendingCallbacks);
  }
}

function listTabHeadings(queryOptions) {
  const titles = screen.getAllByRole('heading', queryOptions).map((heading) => heading.props.children);
  return TAB_NAMES.filter((name) => titles.includes(name));
}

test.each([
  [0, ['Today']],
  [2, ['Today', 'Pantry']],
  [4, ['Today', 'Pantry', 'Planner', 'Recipes']],
])('after %i idle periods the mounted tabs are %j', async (periodCount, expectedTabs) => {
  const app = await renderToday();

  await runIdlePeriods(app, periodCount);

  expect(listTabHeadings({ includeHiddenElements: true })).toEqual(expectedTabs);
});

test('preloaded tabs are hidden from screen readers', async () => {
  const app = await renderToday();

  await runIdlePeriods(app);

  expect(listTabHeadings()).toEqual(['Today']);
});

test('a preloaded tab shows what was committed before its first visit', async () => {
  const app = await renderToday();
  await runIdlePeriods(app);
  await runInAct(() => app.actions.pantry.addItems([{ name: 'Kiwi' }]));

  await pressControl('Pantry', 'tab');

  expect(screen.getByRole('button', { name: /^Kiwi/ })).toBeOnTheScreen();
});

test('a preloaded tab applies the parameters of its first navigation', async () => {
  const app = await renderToday();
  await runIdlePeriods(app);

  await app.navigateToRoute('Pantry', { view: 'soon' });

  expect(screen.getByRole('checkbox', { name: 'Use soon' })).toBeChecked();
  expect(screen.queryByRole('button', { name: /^Quinoa/ })).toBeNull();
});
