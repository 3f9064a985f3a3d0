import { useTranslation } from 'react-i18next';
import { CurrentPlanRow } from '../components/account/CurrentPlanRow';
import { FailureNotice } from '../components/account/FailureNotice';
import { PaidFeatureList } from '../components/account/PaidFeatureList';
import { Button } from '../components/common/Button';
import { HeroCard } from '../components/common/HeroCard';
import { Icon } from '../components/common/Icon';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { PLUS_EMOJIS } from '../constants/plus';
import { useEntitlement } from '../hooks/useAccount';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useSubscriptionStatus } from '../hooks/useSubscriptionStatus';

export function SubscriptionScreen({ navigation }) {
  const { t } = useTranslation();
  const { active, plan, source, willRenew } = useEntitlement();
  const { status, title, message } = useSubscriptionStatus();
  const { runRequest, failure } = useAccountRequest();

  return (
    <Screen title={t('account.plusName')}>
      <HeroCard emojis={PLUS_EMOJIS} title={title} message={message}>
        {!active && (
          <Button
            icon="sparkles"
            label={t('account.subscription.seePlans')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </HeroCard>
      {active && source !== 'household' && (
        <RowGroup>
          <CurrentPlanRow plan={plan} willRenew={willRenew} isTrial={status === 'trial'} />
          <ListRow
            icon="card-outline"
            title={t(status === 'canceled' ? 'account.subscription.resume' : 'account.subscription.manage')}
            subtitle={t('account.subscription.manageSubtitle')}
            trailing={<Icon name="open-outline" color="secondaryText" />}
            onPress={() => runRequest((actions) => actions.account.manageSubscription())}
          />
        </RowGroup>
      )}
      <FailureNotice failure={failure} />
      {active && <Notice message={t('account.subscription.keepsData')} />}
      <PaidFeatureList />
      <Button isSmall variant="text" label={t('account.terms.title')} onPress={() => navigation.navigate('Terms')} />
    </Screen>
  );
}
