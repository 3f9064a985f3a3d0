import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useActions } from '../../hooks/useRuntime';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { useSyncRecoveryActions } from '../../hooks/useSyncRecoveryActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

const APPEARANCE_BY_STATUS = {
  paused: { icon: 'pause', tone: 'neutral' },
  signedOut: { icon: 'key', tone: 'warning' },
  plusRequired: { icon: 'sparkles', tone: 'warning' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  storageFull: { icon: 'cloud-offline', tone: 'danger' },
  syncing: { icon: 'sync', tone: 'info' },
  synced: { icon: 'cloud-done', tone: 'success' },
};

export function SyncStatusCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const recoveryActions = useSyncRecoveryActions();
  const { retryChanges } = useActions().household;
  const { status, queuedCount, rejectedCount, lastSyncedAt } = useSyncStatus();
  const hasSkippedRecords = useDeviceValue('syncLink')?.pullState?.hasSkippedRecords;
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const time = lastSyncedAt && formatTime(format(lastSyncedAt, 'HH:mm'));
  const actionByStatus = {
    ...recoveryActions,
    failed: retryChanges,
    storageFull: retryChanges,
    syncing: retryChanges,
    synced: retryChanges,
  };

  return (
    <Card>
      <Row gap="md" stacksOnLargeText>
        <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
          <Icon name={icon} size={26} color={tone} />
        </View>
        <Column gap="xs" align="flex-start" style={styles.texts}>
          <AppText role="heading" variant="section">
            {t(`household.status.${status}.title`)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t(`household.status.${status}.message`, { time })}
          </AppText>
          {queuedCount > 0 && status !== 'syncing' && (
            <Badge tone="info" label={t('household.queued', { count: queuedCount })} />
          )}
        </Column>
      </Row>
      {rejectedCount > 0 && <Notice tone="warning" message={t('household.rejected', { count: rejectedCount })} />}
      {hasSkippedRecords && <Notice tone="warning" message={t('household.skipped')} />}
      {actionByStatus[status] && (
        <Button
          variant={tone === 'warning' ? 'primary' : 'tonal'}
          label={t(`household.status.${status}.action`)}
          onPress={actionByStatus[status]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  texts: { flexShrink: 1 },
});
