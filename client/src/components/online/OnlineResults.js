import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useOnlineRecipeSearch } from '../../hooks/useOnlineRecipeSearch';
import { useMatchContext } from '../../hooks/useRecipes';
import { VirtualList } from '../common/VirtualList';
import { NoOnlineResults } from './NoOnlineResults';
import { OnlineRecipeCard } from './OnlineRecipeCard';
import { OnlineResultsFooter } from './OnlineResultsFooter';
import { OnlineResultsHeader } from './OnlineResultsHeader';

export function OnlineResults({ query, filters, onClear, contentStyle }) {
  const { request, recipes, allowedRecipes, canLoadMore } = useOnlineRecipeSearch(query, filters);
  const matchContext = useMatchContext();
  const [showsHidden, setShowsHidden] = useState(false);
  const listRef = useRef(null);
  const firstPage = request.data?.pages[0];
  const hiddenCount = recipes.length - allowedRecipes.length;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [firstPage]);

  const header = (
    <OnlineResultsHeader
      page={firstPage}
      hiddenCount={hiddenCount}
      showsHidden={showsHidden}
      onToggleHidden={() => setShowsHidden(!showsHidden)}
    />
  );

  return (
    <VirtualList
      ref={listRef}
      focusable
      data={showsHidden ? recipes : allowedRecipes}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => <OnlineRecipeCard recipe={item} matchContext={matchContext} />}
      ListHeaderComponent={recipes.length > 0 ? header : null}
      ListEmptyComponent={<NoOnlineResults request={request} hiddenCount={hiddenCount} onClear={onClear} />}
      ListFooterComponent={<OnlineResultsFooter request={request} canLoadMore={canLoadMore} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => canLoadMore && request.fetchNextPage()}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.md },
});
