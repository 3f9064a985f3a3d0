import { BACKUP_TABLES, assertBackupSize, parseBackup, serializeBackup } from '../../src/backup/index.js';

const EMPTY_TABLES = Object.fromEntries(BACKUP_TABLES.map((tableName) => [tableName, []]));
const DARK_THEME_ROW = { id: 'theme', value: 'dark' };

function createBackupText(tables = {}) {
  return serializeBackup({ tables: { ...EMPTY_TABLES, ...tables }, now: new Date('2027-01-11T12:00:00Z') });
}

function matchBackupError(code) {
  return expect.objectContaining({ name: 'BackupError', code });
}

test('reads back the rows that it wrote', () => {
  const text = createBackupText({ settings: [DARK_THEME_ROW] });

  expect(parseBackup(text).tables.settings).toEqual([DARK_THEME_ROW]);
});

test('reads a file without scanUsage, as release 1.0.0 wrote it', () => {
  expect(parseBackup(createBackupText()).scanUsage).toBeNull();
});

test('reads a file that an editor saved with a byte order mark', () => {
  expect(parseBackup(`\uFEFF${createBackupText()}\r\n`).createdAt).toBe('2027-01-11T12:00:00.000Z');
});

test.each(['', 'milk, eggs', 'null', '[]', '{"format":"other-app"}'])('reports %j as a foreign file', (text) => {
  expect(() => parseBackup(text)).toThrow(matchBackupError('foreign'));
});

test('reports a truncated file as damaged', () => {
  expect(() => parseBackup(createBackupText().slice(0, -20))).toThrow(matchBackupError('damaged'));
});

test('reports a missing table as damaged', () => {
  expect(() => parseBackup(createBackupText({ pantryItems: undefined }))).toThrow(matchBackupError('damaged'));
});

test('names the table and index of an invalid row', () => {
  const text = createBackupText({ settings: [DARK_THEME_ROW, { id: 'allergies', value: 'peanuts' }] });

  expect(() => parseBackup(text)).toThrow('settings[1] is invalid');
});

test('reports a duplicate id as damaged', () => {
  const text = createBackupText({ settings: [DARK_THEME_ROW, DARK_THEME_ROW] });

  expect(() => parseBackup(text)).toThrow(matchBackupError('damaged'));
});

test('reports a later version as newer', () => {
  const text = createBackupText().replace('"version":1', '"version":2');

  expect(() => parseBackup(text)).toThrow(matchBackupError('newer'));
});

test('refuses a file above 100 MB', () => {
  expect(() => assertBackupSize(100_000_001)).toThrow(matchBackupError('oversized'));
});
