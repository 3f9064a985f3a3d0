import { createBackupActions } from './privacy/backupActions';
import { createErrorLogActions } from './privacy/errorLogActions';

export function createPrivacyActions(context) {
  return { ...createBackupActions(context), ...createErrorLogActions(context) };
}
