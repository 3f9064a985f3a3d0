import { useNavigation } from '@react-navigation/native';
import { hasFeature } from '@thyme-left/domain/account';
import { useCallback } from 'react';
import { selectEntitlement } from '../store/accountSelectors';
import { useRuntime } from './useRuntime';

/** Returns runWithPlus(feature, callback), which calls callback at once, or after a purchase on the paywall. */
export function usePlusGate() {
  const navigation = useNavigation();
  const { stores } = useRuntime();

  return useCallback(
    (feature, callback) => {
      if (hasFeature(selectEntitlement(stores.device.getState()), feature)) {
        return callback();
      }
      stores.account.setState({ onUnlocked: callback });
      return navigation.navigate('Paywall', { feature });
    },
    [navigation, stores],
  );
}
