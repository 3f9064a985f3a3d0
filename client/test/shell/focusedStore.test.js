import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';

const CART_LABEL = /^Shopping list, 2/;

async function addFoodsWhileTodayIsCovered() {
  const { actions } = await renderApp({ route: 'Settings' });
  await runInAct(() => actions.shopping.addFoods([{ name: 'lemon' }, { name: 'milk' }]));
}

test('a covered screen does not render a commit', async () => {
  await addFoodsWhileTodayIsCovered();

  expect(screen.queryByLabelText(CART_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('a screen shows the commits that it missed when it regains the focus', async () => {
  await addFoodsWhileTodayIsCovered();

  await pressControl('Back');

  expect(screen.getByLabelText(CART_LABEL)).toBeOnTheScreen();
});
