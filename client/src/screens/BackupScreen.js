import { BackupError, MAX_BACKUP_MEGABYTES } from '@thyme-left/domain/backup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { Sheet } from '../components/common/Sheet';
import { RestoreBackupSheet } from '../components/privacy/RestoreBackupSheet';
import { SignOutNotice } from '../components/privacy/SignOutNotice';
import { useRunAction } from '../hooks/useRunAction';
import { useActions } from '../hooks/useRuntime';

export function BackupScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.backup' });
  const { privacy } = useActions();
  const runAction = useRunAction();
  const [pickedBackup, setPickedBackup] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  function showFileError(error) {
    setErrorCode(error instanceof BackupError ? error.code : 'unreadable');
    privacy.recordError(error);
  }

  return (
    <Screen title={t('title')}>
      <EmptyState
        emoji="📦"
        sideEmojis={['🥦', '🍅', '📖', '🧀']}
        title={t('export.title')}
        message={t('export.message')}
        actionLabel={t('export.action')}
        actionIcon="share-outline"
        onAction={() => privacy.exportBackup().catch(showFileError)}
      >
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('restore.title')}
          onPress={() => privacy.pickBackup().then(setPickedBackup, showFileError)}
        />
      </EmptyState>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('erase.title')}
          subtitle={t('erase.subtitle')}
          onPress={() => setIsEraseOpen(true)}
        />
      </RowGroup>

      {errorCode && (
        <Sheet title={t('errors.title')} onClose={() => setErrorCode(null)}>
          <Notice tone="danger" message={t(`errors.${errorCode}`, { maxMegabytes: MAX_BACKUP_MEGABYTES })} />
        </Sheet>
      )}
      {pickedBackup && <RestoreBackupSheet backup={pickedBackup} onClose={() => setPickedBackup(null)} />}
      {isEraseOpen && (
        <ConfirmSheet
          isDestructive
          title={t('erase.confirmTitle')}
          message={t('erase.confirmMessage')}
          confirmLabel={t('erase.action')}
          onConfirm={() => runAction(privacy.eraseAllData)}
          onClose={() => setIsEraseOpen(false)}
        >
          <SignOutNotice />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
