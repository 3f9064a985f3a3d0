import { PAID_FEATURES } from '@thyme-left/domain/account';
import { useHasFeature, useIsSignedIn } from '../../hooks/useAccount';
import { LockedState } from './LockedState';
import { SignedOutState } from './SignedOutState';

/** Renders children once the user has feature, and is signed in if the feature needs an account. */
export function FeatureGate({ feature, children }) {
  const isUnlocked = useHasFeature(feature);
  const isSignedIn = useIsSignedIn();

  if (!isUnlocked) {
    return <LockedState feature={feature} />;
  }
  return PAID_FEATURES[feature].needsAccount && !isSignedIn ? <SignedOutState /> : children;
}
