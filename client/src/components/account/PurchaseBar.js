import { TRIAL_DAYS } from '@thyme-left/domain/account';
import { useTranslation } from 'react-i18next';
import { useAccountRequest } from '../../hooks/useAccountRequest';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Column';
import { FailureNotice } from './FailureNotice';

export function PurchaseBar({ plan, price, hasTrial }) {
  const { t } = useTranslation();
  const { runRequest, failure } = useAccountRequest();

  return (
    <Column fills gap="sm">
      <FailureNotice failure={failure} />
      <Button
        label={t(hasTrial ? 'account.paywall.start' : 'account.paywall.subscribe', { days: TRIAL_DAYS })}
        onPress={() => runRequest((actions) => actions.account.purchasePlan(plan))}
      />
      <AppText variant="caption" color="secondaryText" align="center" maxScale={1.3}>
        {t(hasTrial ? 'account.paywall.trialRenewal' : 'account.paywall.renewal', { days: TRIAL_DAYS, price })}
      </AppText>
    </Column>
  );
}
