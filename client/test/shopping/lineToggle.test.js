import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';

/** Resolves to the function that rejects the write. */
async function checkLineWithPendingWrite() {
  const { actions } = await renderApp({
    route: 'Shopping',
    seedData: (runtime) => runtime.actions.shopping.addFoods([{ name: 'milk' }]),
  });
  let rejectWrite;
  jest.spyOn(actions.shopping, 'setChecked').mockReturnValue(
    new Promise((_, reject) => {
      rejectWrite = reject;
    }),
  );
  await pressControl(/milk/i, 'checkbox');
  return rejectWrite;
}

test('a line is checked while its write is pending, and unchecked when the write fails', async () => {
  const rejectWrite = await checkLineWithPendingWrite();
  expect(screen.getByRole('checkbox', { name: /milk/i })).toBeChecked();

  await runInAct(() => rejectWrite(new Error('database or disk is full')));

  expect(screen.getByRole('checkbox', { name: /milk/i })).not.toBeChecked();
});
