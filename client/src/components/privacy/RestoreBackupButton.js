import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { BackupErrorSheet } from './BackupErrorSheet';
import { RestoreBackupSheet } from './RestoreBackupSheet';

/** Picks a backup file, and then asks before restoring it or says why it cannot be restored. */
export function RestoreBackupButton({ onRestored, ...buttonProps }) {
  const { t } = useTranslation();
  const { privacy } = useActions();
  const [backup, setBackup] = useState(null);
  const [error, setError] = useState(null);

  function pickBackup() {
    setError(null);
    return privacy.pickBackup().then(setBackup, setError);
  }

  return (
    <>
      <Button label={t('privacy.backup.restore.title')} onPress={pickBackup} {...buttonProps} />
      {backup && <RestoreBackupSheet backup={backup} onRestored={onRestored} onClose={() => setBackup(null)} />}
      {error && (
        <BackupErrorSheet
          error={error}
          footer={<Button grows label={t('privacy.backup.errors.pickAnother')} onPress={pickBackup} />}
          onClose={() => setError(null)}
        />
      )}
    </>
  );
}
