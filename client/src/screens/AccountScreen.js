import { useTranslation } from 'react-i18next';
import { ConfirmRequestRow } from '../components/account/ConfirmRequestRow';
import { SignedOutState } from '../components/account/SignedOutState';
import { HeroCard } from '../components/common/HeroCard';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { useIsSignedIn } from '../hooks/useAccount';
import { useDeviceValue, useStoreValue } from '../hooks/useStoreValue';
import { selectIsOwner } from '../store/accountSelectors';
import { addEmailBreaks } from '../utils/addEmailBreaks';

export function AccountScreen() {
  const { t } = useTranslation();
  const account = useDeviceValue('account');
  const isSignedIn = useIsSignedIn();
  const isOwner = useStoreValue('device', selectIsOwner);

  if (!account) {
    return (
      <Screen title={t('account.profile.title')}>
        <SignedOutState title={t('account.profile.signedOutTitle')} message={t('account.profile.signedOutMessage')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('account.profile.title')}>
      {isSignedIn ? (
        <HeroCard
          emojis={['🔑', '💌', '🌿', '✨', '🍋']}
          title={t('account.profile.signedIn')}
          message={addEmailBreaks(account.user.email)}
        />
      ) : (
        <SignedOutState title={t('household.prompt.signIn.title')} message={t('household.prompt.signIn.message')} />
      )}
      <RowGroup>
        <ConfirmRequestRow
          icon="log-out-outline"
          textKey="account.profile.signOut"
          request={(actions) => actions.account.signOut()}
        />
        {isSignedIn && (
          <ConfirmRequestRow
            isDestructive
            icon="trash-outline"
            textKey="account.profile.deleteAccount"
            textValues={{ context: isOwner ? 'owner' : undefined }}
            request={(actions) => actions.account.deleteAccount()}
          />
        )}
      </RowGroup>
      <Notice icon="lock-closed" message={t('account.profile.stored')} />
    </Screen>
  );
}
