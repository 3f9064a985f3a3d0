import { useTranslation } from 'react-i18next';
import { usePlanPrice } from '../../hooks/usePlanPrice';
import { ListRow } from '../common/ListRow';

/** The subscriber's plan, with the price of the next charge if willRenew is true. */
export function CurrentPlanRow({ plan, willRenew, isTrial }) {
  const { t } = useTranslation();
  const price = usePlanPrice(plan);
  const priceText = isTrial ? t('account.subscription.priceAfterTrial', { price }) : price;

  return (
    <ListRow
      icon="calendar-outline"
      title={t('account.subscription.plan', { name: t(`account.plans.${plan}.name`) })}
      subtitle={willRenew ? priceText : null}
    />
  );
}
