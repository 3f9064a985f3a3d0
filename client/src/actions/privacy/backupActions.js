import { BACKUP_TABLES, assertBackupSize, parseBackup, serializeBackup } from '@thyme-left/domain/backup';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { createAccountActions } from '../accountActions';

export function createBackupActions(context) {
  const { database, services, queryClient } = context;
  const accountActions = createAccountActions(context);

  async function exportBackup() {
    const now = services.clock.now();
    const tables = await database.runQuery((repositories) => repositories.backup.readTables(BACKUP_TABLES));
    await services.sharing.shareTextFile({
      fileName: `thyme-left-${toCalendarDate(now)}.json`,
      text: serializeBackup({ tables, now }),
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

  async function eraseAllData() {
    await replaceAllData({});
    await database.compact();
    await services.fileSystem.clearCaches();
    queryClient.clear();
  }

  return { exportBackup, pickBackup, restoreBackup: (backup) => replaceAllData(backup.tables), eraseAllData };
}
