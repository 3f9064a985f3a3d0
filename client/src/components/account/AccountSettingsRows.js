import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsSignedIn } from '../../hooks/useAccount';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { addEmailBreaks } from '../../utils/addEmailBreaks';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function AccountSettingsRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useDeviceValue('account');
  const isSignedIn = useIsSignedIn();
  const subscription = useSubscriptionStatus();
  const sync = useSyncStatus();

  return (
    <RowGroup>
      <ListRow
        emoji="✨"
        title={t('account.plusName')}
        subtitle={subscription.message}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        emoji="🏡"
        title={t('household.title')}
        subtitle={t(`household.status.${sync.status}.title`)}
        onPress={() => navigation.navigate('Household')}
      />
      <ListRow
        emoji="🔑"
        title={t('account.profile.title')}
        subtitle={isSignedIn ? addEmailBreaks(account.user.email) : t('account.profile.signedOut')}
        onPress={() => navigation.navigate('Account')}
      />
    </RowGroup>
  );
}
