import { fitsMeal, matchRecipe, rankRecipes, searchRecipes } from '@thyme-left/domain/recipes';
import { partition } from 'es-toolkit';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useMatchContext, useRecipes, useSuggestibleRecipes } from '../../hooks/useRecipes';
import { Sheet } from '../common/Sheet';
import { VirtualList } from '../common/VirtualList';
import { NoRecipeResults } from './NoRecipeResults';
import { PantryMatchRing } from './PantryMatchRing';
import { RecipeRow } from './RecipeRow';
import { RecipeSearchField } from './RecipeSearchField';

/** Chooses a suggestible recipe and closes. Those that fit meal come first. */
export function RecipePickerSheet({ title, subtitle, meal, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef(null);
  const corpus = useRecipes();
  const recipes = useSuggestibleRecipes();
  const matchContext = useMatchContext();

  const rankedRecipes = useMemo(
    () => partition(rankRecipes(recipes, matchContext), (recipe) => fitsMeal(recipe, meal)).flat(),
    [recipes, matchContext, meal],
  );
  const results = useMemo(
    () => searchRecipes(rankedRecipes, deferredQuery, corpus),
    [rankedRecipes, deferredQuery, corpus],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [deferredQuery]);

  function selectRecipe(recipe) {
    onClose();
    onSelect(recipe);
  }

  function renderRecipe({ item: recipe }) {
    const ring = <PantryMatchRing matchRatio={matchRecipe(recipe, matchContext).matchRatio} />;
    return <RecipeRow recipe={recipe} trailing={ring} onPress={() => selectRecipe(recipe)} />;
  }

  const emptyState = (
    <View style={styles.inset}>
      <NoRecipeResults message={t('recipes.empty.noResults.pickerMessage')} onShowAll={() => setQuery('')} />
    </View>
  );

  return (
    <Sheet isFlush isScrollable={false} title={title} subtitle={subtitle} onClose={onClose}>
      <RecipeSearchField value={query} onChangeText={setQuery} style={styles.inset} />
      <VirtualList
        ref={listRef}
        data={results}
        keyExtractor={(recipe) => recipe.id}
        renderItem={renderRecipe}
        ListEmptyComponent={emptyState}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
