import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useStoreValue';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { NoRecipeResults } from '../recipes/NoRecipeResults';
import { SearchOfflineState } from './SearchOfflineState';

/** The state of a search that has no recipe to show. hiddenCount is the number of results that the profile excludes. */
export function NoOnlineResults({ request, hiddenCount, onClear }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <SearchOfflineState />;
  }
  if (request.isPending || request.isPlaceholderData) {
    return <LoadingState rowCount={4} />;
  }
  if (!request.data) {
    return (
      <ErrorState
        title={t('online.search.error.title')}
        message={t('online.search.error.message')}
        onRetry={request.refetch}
      />
    );
  }
  if (request.data.pages[0].catalogSize === 0) {
    return (
      <EmptyState
        emoji="📚"
        sideEmojis={['🍝', '🥗', '🌮', '🍋']}
        title={t('online.search.emptyCatalog.title')}
        message={t('online.search.emptyCatalog.message')}
        actionLabel={t('online.import.title')}
        onAction={() => navigation.navigate('RecipeImport')}
      />
    );
  }
  if (request.hasNextPage) {
    return null;
  }
  if (hiddenCount > 0) {
    return (
      <View style={styles.belowHeader}>
        <NoRecipeResults title={t('online.search.allHidden')} onShowAll={onClear} />
      </View>
    );
  }
  return <NoRecipeResults onShowAll={onClear} />;
}

const styles = StyleSheet.create({
  belowHeader: { paddingTop: SPACE.md },
});
