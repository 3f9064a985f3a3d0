import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestRow } from '../components/account/ConfirmRequestRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { FormerAllergiesNotice } from '../components/household/FormerAllergiesNotice';
import { MemberList } from '../components/household/MemberList';
import { SyncOptions } from '../components/household/SyncOptions';
import { SyncScope } from '../components/household/SyncScope';
import { SyncSetup } from '../components/household/SyncSetup';
import { SyncStatusCard } from '../components/household/SyncStatusCard';
import { useIsSignedIn } from '../hooks/useAccount';
import { useActions } from '../hooks/useRuntime';
import { useDeviceValue, useStoreValue } from '../hooks/useStoreValue';
import { selectIsOwner } from '../store/accountSelectors';

const MEMBER_REFRESH_INTERVAL_MS = 5000;

export function HouseholdScreen() {
  const { t } = useTranslation();
  const { refreshHousehold, leaveHousehold } = useActions().household;
  const syncLink = useDeviceValue('syncLink');
  const household = useDeviceValue('household');
  const isOwner = useStoreValue('device', selectIsOwner);
  const isMember = useIsSignedIn() && household !== null;

  useFocusEffect(
    useCallback(() => {
      refreshHousehold();
      const interval = setInterval(refreshHousehold, MEMBER_REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [refreshHousehold]),
  );

  return (
    <Screen title={t('household.title')}>
      {syncLink ? (
        <>
          <SyncStatusCard />
          {isMember && <MemberList members={household.members} />}
          <SyncOptions isPaused={syncLink.isPaused} />
        </>
      ) : (
        <SyncSetup />
      )}
      <FormerAllergiesNotice />
      <SyncScope />
      {isMember && (
        <RowGroup>
          <ConfirmRequestRow
            isDestructive
            icon="exit-outline"
            textKey={isOwner ? 'household.close' : 'household.leave'}
            request={leaveHousehold}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
