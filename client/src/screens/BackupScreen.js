import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { BackupErrorSheet } from '../components/privacy/BackupErrorSheet';
import { RestoreBackupButton } from '../components/privacy/RestoreBackupButton';
import { SignOutNotice } from '../components/privacy/SignOutNotice';
import { useRunAction } from '../hooks/useRunAction';
import { useActions } from '../hooks/useRuntime';
import { openTab } from '../navigation/openTab';

export function BackupScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.backup' });
  const { privacy } = useActions();
  const runAction = useRunAction();
  const [exportError, setExportError] = useState(null);
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  return (
    <Screen title={t('title')}>
      <EmptyState
        emoji="📦"
        sideEmojis={['🥦', '🍅', '📖', '🧀']}
        title={t('export.title')}
        message={t('export.message')}
        actionLabel={t('export.action')}
        actionIcon="share-outline"
        onAction={() => privacy.exportBackup().catch(setExportError)}
      >
        <RestoreBackupButton
          variant="secondary"
          icon="download-outline"
          onRestored={() => openTab(navigation, 'Today')}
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

      {exportError && <BackupErrorSheet error={exportError} onClose={() => setExportError(null)} />}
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
