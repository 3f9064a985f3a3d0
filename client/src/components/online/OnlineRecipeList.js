import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useHasFeature, useIsSignedIn } from '../../hooks/useAccount';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsOnline } from '../../hooks/useStoreValue';
import { FeatureGate } from '../account/FeatureGate';
import { OnlineResults } from './OnlineResults';
import { SearchOfflineState } from './SearchOfflineState';

/** The content of the Online tab. onClear resets query and filters. */
export function OnlineRecipeList({ query, filters, onClear }) {
  const isUnlocked = useHasFeature('onlineRecipes');
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const contentStyle = { paddingHorizontal: SPACE.lg, paddingBottom: useBottomInset() + SPACE.lg };

  if (isUnlocked && isSignedIn) {
    return <OnlineResults query={query} filters={filters} onClear={onClear} contentStyle={contentStyle} />;
  }
  return (
    <ScrollView contentContainerStyle={contentStyle}>
      {isOnline ? <FeatureGate feature="onlineRecipes" /> : <SearchOfflineState />}
    </ScrollView>
  );
}
