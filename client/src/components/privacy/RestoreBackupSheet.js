import { toCalendarDate } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { createStylesHook } from '../../hooks/useTheme';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { StatGroup } from '../common/StatGroup';
import { SignOutNotice } from './SignOutNotice';

const COUNTED_TABLES = ['pantryItems', 'recipes', 'planSlots'];

export function RestoreBackupSheet({ backup, onRestored, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.backup' });
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormat();
  const runAction = useRunAction();
  const stats = COUNTED_TABLES.map((tableName) => {
    const count = backup.tables[tableName].length;
    return { value: formatNumber(count), label: t(`counts.${tableName}`, { count }) };
  });

  async function restoreBackup() {
    const isRestored = await runAction((actions) => actions.privacy.restoreBackup(backup), {
      message: t('restore.done'),
    });
    if (isRestored) {
      onRestored?.();
    }
    return isRestored;
  }

  return (
    <ConfirmSheet
      title={t('restore.confirmTitle')}
      message={t('restore.confirmMessage', { date: formatDate(toCalendarDate(backup.createdAt), 'full') })}
      confirmLabel={t('restore.action')}
      onConfirm={restoreBackup}
      onClose={onClose}
    >
      <StatGroup stats={stats} style={styles.stats} />
      <SignOutNotice />
    </ConfirmSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  stats: { backgroundColor: colors.mutedSurface, boxShadow: 'none' },
}));
