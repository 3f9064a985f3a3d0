import { TRIAL_DAYS, getSubscriptionStatus } from '@thyme-left/domain/account';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from './useAccount';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** Returns the result of getSubscriptionStatus with its title and message. */
export function useSubscriptionStatus() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const entitlement = useEntitlement();
  const status = getSubscriptionStatus(entitlement, useNow());
  const endsAt = status === 'trial' ? entitlement.trialEndsAt : entitlement.expiresAt;
  const date = endsAt && formatDate(toCalendarDate(endsAt), 'full');

  return {
    status,
    title: t(`account.subscription.status.${status}.title`),
    message: t(`account.subscription.status.${status}.message`, { date, days: TRIAL_DAYS }),
  };
}
