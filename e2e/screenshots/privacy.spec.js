import { captureState } from '../support/captureState.js';
import { pressControl } from '../support/preview.js';

const ERROR_LOG = { scenario: 'empty', route: 'ErrorLog' };
const ENABLED_ERROR_LOG = { ...ERROR_LOG, profile: { isErrorLogEnabled: true } };

async function pickBackupFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Restore a backup');
  await (await fileChooser).setFiles(file);
  await page.getByRole('dialog').waitFor();
}

function raiseError(page) {
  return page.evaluate(() =>
    window.previewControls.getServices().errorMonitor.raiseError(new Error('database or disk is full')),
  );
}

/** Version 0 makes the first migration fail, because its tables exist. */
function restartWithSchemaVersion(page, schemaVersion) {
  return page.evaluate(async (version) => {
    const connection = await window.previewControls.getServices().database.open();
    await connection.execAsync(`PRAGMA user_version = ${version}`);
    await window.previewControls.restartApp();
  }, schemaVersion);
}

captureState('privacy', { scenario: 'empty', route: 'Privacy', height: 1700 });
captureState('error-log-off', ERROR_LOG);
captureState('error-log-empty', ENABLED_ERROR_LOG);
captureState('error-log', ENABLED_ERROR_LOG, raiseError);
captureState('error-log-report', ENABLED_ERROR_LOG, async (page) => {
  await raiseError(page);
  await pressControl(page, /disk is full/);
});

captureState('backup', { scenario: 'empty', route: 'Backup' });
captureState('backup-restore', { route: 'Backup' }, async (page) => {
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export backup');
  await pickBackupFile(page, await (await download).path());
});
captureState('backup-foreign-file', { scenario: 'empty', route: 'Backup' }, (page) =>
  pickBackupFile(page, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('milk, eggs') }),
);
captureState('backup-erase', { scenario: 'empty', route: 'Backup' }, (page) => pressControl(page, /^Erase everything/));

captureState('about', { scenario: 'empty', route: 'About', height: 1100 });
captureState('licenses', { scenario: 'empty', route: 'Licenses' });

captureState('recovery-newer-database', { scenario: 'empty' }, (page) => restartWithSchemaVersion(page, 999));
captureState('recovery', { scenario: 'empty' }, (page) => restartWithSchemaVersion(page, 0));
captureState('recovery-save-failed', { scenario: 'empty' }, async (page) => {
  await restartWithSchemaVersion(page, 0);
  await page.evaluate(() => {
    window.previewControls.getServices().fileSystem.shareDatabaseFiles = () => Promise.reject(new Error('ENOSPC'));
  });
  await pressControl(page, /^Save a copy/);
});
