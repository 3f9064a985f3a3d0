import { hasFeature } from '@thyme-left/domain/account';
import { selectEntitlement, selectIsSignedIn } from '../store/accountSelectors';
import { useStoreValue } from './useStoreValue';

export function useEntitlement() {
  return useStoreValue('device', selectEntitlement);
}

/** feature is a key of PAID_FEATURES. */
export function useHasFeature(feature) {
  return useStoreValue('device', (state) => hasFeature(selectEntitlement(state), feature));
}

export function useIsSignedIn() {
  return useStoreValue('device', selectIsSignedIn);
}
