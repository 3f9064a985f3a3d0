import { SHARED_RECORD_SCHEMAS, SHARED_TABLES, parseSyncRecord, toSyncRecord } from '@thyme-left/domain/sync';
import { seedScenario } from '../../../dev/scenarios';
import { createTestServices, startTestRuntime } from '../support/testRuntime';

let database;
beforeAll(async () => {
  const services = createTestServices();
  await seedScenario('sample', services);
  ({ database } = await startTestRuntime({ services }));
});

test('the shared tables are those that keep tombstones', () => {
  const tableNames = Object.keys(database.tableSchemas).filter(
    (tableName) => database.tableSchemas[tableName].isShared,
  );

  expect(new Set(tableNames)).toEqual(new Set(SHARED_TABLES));
});

describe.each(SHARED_TABLES)('%s', (tableName) => {
  test('has a schema whose fields equal its columns', () => {
    const fieldNames = [...Object.keys(SHARED_RECORD_SCHEMAS[tableName].shape), 'updatedAt', 'deletedAt'];

    expect(new Set(fieldNames)).toEqual(new Set(database.tableSchemas[tableName].columnNames));
  });

  test("passes the sample kitchen's rows through validation unchanged", async () => {
    const rows = await database.runQuery((repositories) => repositories[tableName].listAll());
    const records = rows.map((row) => toSyncRecord(tableName, row));

    expect(records.map(parseSyncRecord)).toEqual(records);
  });
});
