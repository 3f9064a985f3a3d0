import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFeature } from '../../hooks/useAccount';
import { useActions } from '../../hooks/useRuntime';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { ConfirmSheet } from '../common/ConfirmSheet';

const ROUTE_BY_PROMPT = { signIn: 'SignIn', removed: 'Household' };

/** Shows once that the server refused a request. It waits for its screen's focus, so it never interrupts a task. */
export function AccountPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissPrompt } = useActions().account;
  const prompt = useDeviceValue('accountPrompt');
  const isPaywallDue = useIsFocused() && prompt === 'paywall';
  const hasPlus = useHasFeature('householdSync');

  useEffect(() => {
    if (isPaywallDue && !hasPlus) {
      dismissPrompt();
      navigation.navigate('Paywall', { feature: 'householdSync', isSyncStopped: true });
    }
  }, [isPaywallDue, hasPlus, dismissPrompt, navigation]);

  if (!ROUTE_BY_PROMPT[prompt]) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t(`household.prompt.${prompt}.title`)}
      message={t(`household.prompt.${prompt}.message`)}
      confirmLabel={t(`household.prompt.${prompt}.confirm`)}
      cancelLabel={t(`household.prompt.${prompt}.dismiss`)}
      onConfirm={() => navigation.navigate(ROUTE_BY_PROMPT[prompt])}
      onClose={dismissPrompt}
    />
  );
}
