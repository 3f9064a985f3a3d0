import { BACKUP_TABLES, assertBackupSize, parseBackup, serializeBackup } from '@thyme-left/domain/backup';
import { mergeScanUsage } from '@thyme-left/domain/barcodes';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { createAccountActions } from '../accountActions';
import { readDeviceValue } from '../deviceValues';

export function createBackupActions(context) {
  const { database, services, queryClient } = context;
  const accountActions = createAccountActions(context);

  async function exportBackup() {
    const now = services.clock.now();
    const content = await database.runQuery(async (repositories) => ({
      tables: await repositories.backup.readTables(BACKUP_TABLES),
      scanUsage: await readDeviceValue(repositories, 'scanUsage'),
    }));
    await services.sharing.shareTextFile({
      fileName: `thyme-left-${toCalendarDate(now)}.json`,
      text: serializeBackup({ ...content, now }),
      mimeType: 'application/json',
    });
  }

  /** Resolves to the validated backup, or to null on cancel. Changes nothing. */
  async function pickBackup() {
    const file = await services.fileSystem.pickFile();
    if (!file) {
      return null;
    }
    assertBackupSize(file.byteCount);
    return parseBackup(await file.readText());
  }

  /** Signs out first and runs no commit hook, so that neither the removals nor the new rows reach a household. */
  async function replaceAllData(tables) {
    await accountActions.signOut();
    await database.runTransaction((repositories) => repositories.backup.replaceAllTables(tables), {
      origin: 'restore',
      hooks: [],
    });
    await accountActions.refreshEntitlement();
  }

  /** Never lowers this month's count of free scans. */
  async function restoreBackup(backup) {
    const scanUsage = await database.runQuery((repositories) => readDeviceValue(repositories, 'scanUsage'));
    const value = mergeScanUsage(scanUsage, backup.scanUsage, toCalendarDate(services.clock.now()));
    await replaceAllData({ ...backup.tables, deviceState: [{ id: 'scanUsage', value }] });
  }

  /** Also erases the scan count, as reinstalling does, because the confirmation promises that nothing is kept. */
  async function eraseAllData() {
    await replaceAllData({});
    await database.compact();
    await services.fileSystem.clearCaches();
    queryClient.clear();
  }

  return { exportBackup, pickBackup, restoreBackup, eraseAllData };
}
