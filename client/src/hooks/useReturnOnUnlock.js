import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playSuccessHaptic } from '../utils/haptics';
import { useEntitlement } from './useAccount';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/**
 * Closes the paywall once the user has Plus, by a purchase, a sign-in or an invite, and resumes what usePlusGate
 * deferred. Returns true if the user had Plus before it opened.
 */
export function useReturnOnUnlock() {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const showToast = useToast();
  const { active } = useEntitlement();
  const [initialState] = useState(() => ({ hadPlus: active, onUnlocked: stores.account.getState().onUnlocked }));
  const isUnlocked = useIsFocused() && active && !initialState.hadPlus;

  const returnToCaller = useEffectEvent(() => {
    playSuccessHaptic();
    showToast({ message: t('account.paywall.welcome') });
    navigation.goBack();
    initialState.onUnlocked?.();
  });

  // The callback belongs to this visit: a later paywall must not run it.
  useEffect(() => {
    stores.account.setState({ onUnlocked: null });
  }, [stores]);

  useEffect(() => {
    if (isUnlocked) {
      returnToCaller();
    }
  }, [isUnlocked]);

  return initialState.hadPlus;
}
