import { BackupError, MAX_BACKUP_MEGABYTES } from '@thyme-left/domain/backup';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

export function BackupErrorSheet({ error, footer, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.backup.errors' });
  const errorCode = error instanceof BackupError ? error.code : 'unreadable';

  return (
    <Sheet title={t('title')} footer={footer} onClose={onClose}>
      <Notice tone="danger" message={t(errorCode, { maxMegabytes: MAX_BACKUP_MEGABYTES })} />
    </Sheet>
  );
}
