import { PLANS } from '@thyme-left/domain/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaidFeatureList } from '../components/account/PaidFeatureList';
import { PaywallLinks } from '../components/account/PaywallLinks';
import { PlanOption } from '../components/account/PlanOption';
import { PurchaseBar } from '../components/account/PurchaseBar';
import { TrialTimeline } from '../components/account/TrialTimeline';
import { BackButton } from '../components/common/BackButton';
import { Column } from '../components/common/Column';
import { HeroCard } from '../components/common/HeroCard';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { FEATURE_EMOJIS, PLUS_EMOJIS } from '../constants/plus';
import { useEntitlement } from '../hooks/useAccount';
import { usePlanPrice } from '../hooks/usePlanPrice';
import { useReturnOnUnlock } from '../hooks/useReturnOnUnlock';

export function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const hadPlus = useReturnOnUnlock();
  const hasTrial = !useEntitlement().isTrialUsed;
  const [selectedPlan, setSelectedPlan] = useState(PLANS[0]);
  const price = usePlanPrice(selectedPlan);
  const { feature, isSyncStopped } = route.params ?? {};
  const offerTextKey = feature ? `account.features.${feature}` : 'account.paywall';
  const textKey = isSyncStopped ? 'account.paywall.syncStopped' : offerTextKey;
  const screenProps = { title: t('account.plusName'), leading: <BackButton isClose /> };

  if (hadPlus) {
    return (
      <Screen {...screenProps}>
        <HeroCard
          emojis={PLUS_EMOJIS}
          title={t('account.paywall.ownedTitle')}
          message={t('account.paywall.ownedMessage')}
        />
        <PaidFeatureList />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={<PurchaseBar plan={selectedPlan} price={price} hasTrial={hasTrial} />}>
      <HeroCard
        emojis={FEATURE_EMOJIS[feature] ?? PLUS_EMOJIS}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('account.paywall.choosePlan')}>
          {PLANS.map((plan) => (
            <PlanOption key={plan} plan={plan} isSelected={plan === selectedPlan} onSelect={setSelectedPlan} />
          ))}
        </Column>
      </HeroCard>
      {hasTrial && <TrialTimeline price={price} />}
      <PaidFeatureList />
      <Notice tone="success" title={t('account.paywall.alwaysFreeTitle')} message={t('account.paywall.alwaysFree')} />
      <PaywallLinks />
    </Screen>
  );
}
