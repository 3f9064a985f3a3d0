import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { pressControl } from '../support/renderApp';
import { createTestServices } from '../support/testRuntime';

function renderAppWithFailedOpen() {
  const services = createTestServices();
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('database or disk is full'));
  render(<App services={services} onReady={jest.fn()} />);
  return services;
}

test('opens the app when a second attempt succeeds', async () => {
  renderAppWithFailedOpen();

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('offers a copy of the database that failed to open', async () => {
  const services = renderAppWithFailedOpen();

  await pressControl('Save a copy of my data');

  expect(services.fileSystem.store.getState().databaseShareCount).toBe(1);
});

test('shows the error message only on request', async () => {
  renderAppWithFailedOpen();
  await screen.findByText("We couldn't open your kitchen");
  expect(screen.queryByText(/disk is full/)).toBeNull();

  await pressControl('Show technical details');

  expect(screen.getByText('database or disk is full')).toBeOnTheScreen();
});

test('keeps the rows of a database that a newer release wrote', async () => {
  const services = createTestServices();
  const connection = await services.database.open();
  await connection.execAsync(
    "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept'); PRAGMA user_version = 999;",
  );

  render(<App services={services} onReady={jest.fn()} />);
  await screen.findByText(/Update the app to open it/);

  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
});
