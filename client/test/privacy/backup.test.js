import { screen } from '@testing-library/react-native';
import { BACKUP_TABLES } from '@thyme-left/domain/backup';
import { difference } from 'es-toolkit';
import { seedScenario } from '../../../dev/scenarios';
import { cookRecipe } from '../progress/progressFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestServices, saveRows, startTestRuntime } from '../support/testRuntime';

const PARTY_LIST = { id: 'party', name: 'Party' };
const SCAN_USAGE = { month: '2027-01', scansThisMonth: 10 };

async function exportBackupText(runtime) {
  await runtime.actions.privacy.exportBackup();
  return runtime.services.sharing.getLastCall().text;
}

async function restoreBackupText(runtime, text) {
  runtime.services.fileSystem.setPickedFile({ text });
  await runtime.actions.privacy.restoreBackup(await runtime.actions.privacy.pickBackup());
}

function readBackupTables(runtime) {
  return runtime.database.runQuery((repositories) => repositories.backup.readTables(BACKUP_TABLES));
}

function listShoppingListNames(runtime) {
  return runtime.stores.shopping.getState().shoppingLists.map((list) => list.name);
}

function renderBackupScreen() {
  return renderApp({ route: 'Backup', seedData: (runtime) => saveRows(runtime, { shoppingLists: [PARTY_LIST] }) });
}

test('backs up every table that holds what the user entered', async () => {
  const { database } = await startTestRuntime();

  const omittedTables = difference(Object.keys(database.tableSchemas), BACKUP_TABLES);

  expect(omittedTables.sort()).toEqual(['deviceState', 'errorReports', 'sharedAllergies', 'syncEntries']);
});

test('restores every row of the sample kitchen on another phone', async () => {
  const services = createTestServices();
  await seedScenario('sample', services);
  const oldPhone = await startTestRuntime({ services });
  const newPhone = await startTestRuntime();

  await restoreBackupText(newPhone, await exportBackupText(oldPhone));

  expect(await readBackupTables(newPhone)).toEqual(await readBackupTables(oldPhone));
});

test('replaces the rows on the phone once the restore is confirmed', async () => {
  const oldPhone = await startTestRuntime();
  await saveRows(oldPhone, { shoppingLists: [{ id: 'camping', name: 'Camping' }] });
  const app = await renderBackupScreen();
  app.services.fileSystem.setPickedFile({ text: await exportBackupText(oldPhone) });

  await pressControl('Restore a backup');
  await pressControl('Restore');

  expect(listShoppingListNames(app)).toEqual(['Camping']);
});

test('labels a count of one in the singular in the restore confirmation', async () => {
  const oldPhone = await startTestRuntime();
  await oldPhone.actions.pantry.addItems([{ name: 'Milk' }]);
  const app = await renderBackupScreen();
  app.services.fileSystem.setPickedFile({ text: await exportBackupText(oldPhone) });

  await pressControl('Restore a backup');

  expect(await screen.findByText('pantry item')).toBeOnTheScreen();
});

test('marks the achievements of a restored backup as seen', async () => {
  const oldPhone = await startTestRuntime();
  await cookRecipe(oldPhone);
  const newPhone = await startTestRuntime();

  await restoreBackupText(newPhone, await exportBackupText(oldPhone));

  expect(newPhone.stores.device.getState().seenMilestones.achievementIds).toHaveLength(1);
});

test('keeps the old rows when the database refuses a restored row', async () => {
  const runtime = await startTestRuntime();
  await saveRows(runtime, { shoppingLists: [PARTY_LIST] });

  await expect(
    runtime.actions.privacy.restoreBackup({ tables: { purchases: [{ id: 'incomplete' }] } }),
  ).rejects.toThrow('NOT NULL');

  expect((await readBackupTables(runtime)).shoppingLists).toMatchObject([PARTY_LIST]);
});

test.each([
  { cause: 'foreign', file: { text: 'milk, eggs' }, expectedMessage: /isn't a Thyme Left backup/ },
  { cause: 'damaged', file: { text: '{"format":"thyme-left-backup","vers' }, expectedMessage: /damaged or incomplete/ },
  { cause: 'newer', file: { text: '{"format":"thyme-left-backup","version":2}' }, expectedMessage: /newer version/ },
  { cause: 'oversized', file: { text: '', byteCount: 500_000_000 }, expectedMessage: /up to 100 MB/ },
])('names the cause and changes nothing when the file is $cause', async ({ file, expectedMessage }) => {
  const app = await renderBackupScreen();
  app.services.fileSystem.setPickedFile(file);

  await pressControl('Restore a backup');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listShoppingListNames(app)).toEqual(['Party']);
});

test('opens the file picker again from the error sheet', async () => {
  const app = await renderBackupScreen();
  const backupText = await exportBackupText(app);
  app.services.fileSystem.setPickedFile({ text: 'milk, eggs' });
  await pressControl('Restore a backup');
  await screen.findByText('Nothing was changed');
  app.services.fileSystem.setPickedFile({ text: backupText });

  await pressControl('Choose another file');

  expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing was changed')).toBeNull();
});

test('returns to the welcome screen after erasing everything', async () => {
  await renderBackupScreen();

  await pressControl(/^Erase everything/);
  await pressControl('Erase');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('erases tombstones too', async () => {
  const runtime = await startTestRuntime();
  await saveRows(runtime, { shoppingLists: [PARTY_LIST] });
  await runtime.database.runTransaction(({ shoppingLists }) => shoppingLists.remove('party'));

  await runtime.actions.privacy.eraseAllData();

  expect(await runtime.database.runQuery(({ shoppingLists }) => shoppingLists.listStoredByIds(['party']))).toEqual([]);
});

test('keeps a store purchase after erasing everything', async () => {
  const runtime = await startTestRuntime();
  await runtime.actions.account.purchasePlan('yearly');

  await runtime.actions.privacy.eraseAllData();

  expect(runtime.stores.device.getState().entitlement.active).toBe(true);
});

describe("this month's scan count", () => {
  let runtime;
  beforeEach(async () => {
    runtime = await startTestRuntime();
    await saveRows(runtime, { deviceState: [{ id: 'scanUsage', value: SCAN_USAGE }] });
  });

  test('survives restoring a backup without scans', async () => {
    await restoreBackupText(runtime, await exportBackupText(await startTestRuntime()));

    expect(runtime.stores.device.getState().scanUsage).toEqual(SCAN_USAGE);
  });

  test('is erased with everything else', async () => {
    await runtime.actions.privacy.eraseAllData();

    expect(await runtime.database.runQuery(({ deviceState }) => deviceState.getById('scanUsage'))).toBeNull();
  });

  test('returns with a backup that is restored after erasing', async () => {
    const text = await exportBackupText(runtime);
    await runtime.actions.privacy.eraseAllData();

    await restoreBackupText(runtime, text);

    expect(runtime.stores.device.getState().scanUsage).toEqual(SCAN_USAGE);
  });
});
