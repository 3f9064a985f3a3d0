import { BACKUP_TABLES, assertBackupSize, parseBackup, serializeBackup } from '@thyme-left/domain/backup';
import { mergeScanUsage } from '@thyme-left/domain/barcodes';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { findNewMilestones } from '@thyme-left/domain/progress';
import { toKeyValueRows } from '../../utils/keyValueRows';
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

  /** Never lowers this month's count of free scans, and marks the backup's milestones as seen. */
  async function restoreBackup(backup) {
    const scanUsage = await database.runQuery((repositories) => readDeviceValue(repositories, 'scanUsage'));
    const deviceState = toKeyValueRows({
      scanUsage: mergeScanUsage(scanUsage, backup.scanUsage, toCalendarDate(services.clock.now())),
      seenMilestones: findNewMilestones(toProgress(backup.tables), null)?.nextSeenMilestones ?? null,
    });
    await replaceAllData({ ...backup.tables, deviceState });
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

function toProgress({ streaks = [], progressTotals = [] }) {
  return { streak: streaks[0] ?? null, totals: progressTotals[0]?.counts ?? {} };
}
