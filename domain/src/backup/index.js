export { BackupError, MAX_BACKUP_MEGABYTES, assertBackupSize, parseBackup, serializeBackup } from './backupFile.js';
export { BACKUP_TABLES } from './backupTables.js';
