import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { startTestRuntime } from '../support/testRuntime';

const OPTED_IN = { profile: { isErrorLogEnabled: true } };

function listReports(runtime) {
  return runtime.database.runQuery(({ errorReports }) => errorReports.listAll());
}

test('records nothing by default', async () => {
  const runtime = await startTestRuntime();

  await runtime.actions.privacy.recordError(new Error('render failed'));

  expect(await listReports(runtime)).toEqual([]);
});

test('shows an uncaught error once the user has opted in', async () => {
  const app = await renderApp({ route: 'ErrorLog' });
  await pressControl('Keep a log of errors', 'switch');

  await runInAct(() => app.services.errorMonitor.raiseError(new TypeError('qty is undefined')));

  expect(await screen.findByText('TypeError: qty is undefined')).toBeOnTheScreen();
});

test('keeps the latest 50 reports', async () => {
  const runtime = await startTestRuntime(OPTED_IN);

  for (const index of range(52)) {
    await runtime.actions.privacy.recordError(new Error(String(index)));
  }

  expect((await listReports(runtime)).map(({ message }) => message)).toEqual(
    range(2, 52).map((index) => `Error: ${index}`),
  );
});

test('shares the log as a text file', async () => {
  const runtime = await startTestRuntime(OPTED_IN);
  await runtime.actions.privacy.recordError(new Error('render failed'));

  await runtime.actions.privacy.shareErrorLog();

  expect(runtime.services.sharing.getLastCall().text).toContain('Error: render failed');
});

test('deletes the log when the user opts out', async () => {
  const runtime = await startTestRuntime(OPTED_IN);
  await runtime.actions.privacy.recordError(new Error('render failed'));

  await runtime.actions.privacy.setErrorLogEnabled(false);

  expect(await listReports(runtime)).toEqual([]);
});
