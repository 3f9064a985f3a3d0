import { useNavigation } from '@react-navigation/native';
import { matchRecipe } from '@thyme-left/domain/recipes';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { VirtualList } from '../../common/VirtualList';
import { RecipeListCard } from '../RecipeListCard';
import { useRecipeMenu } from '../useRecipeMenu';
import { AddRecipeButtons } from './AddRecipeButtons';
import { ConflictToggle } from './ConflictToggle';
import { EmptyRecipeList } from './EmptyRecipeList';
import { RecipeListHeader } from './RecipeListHeader';

/** My Recipes or the built-in recipes. results is the value of useRecipeResults for criteria. */
export const LocalRecipeList = memo(function LocalRecipeList({ criteria, results, onChange, onClear }) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const listRef = useRef(null);
  const { openMenu, menuSheet } = useRecipeMenu();
  const { recipes, conflictCount, matchContext } = results;
  const openRecipe = useCallback((recipe) => navigation.navigate('RecipeView', { recipeId: recipe.id }), [navigation]);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [criteria]);

  function renderRecipe({ item: recipe }) {
    return (
      <View style={styles.item}>
        <RecipeListCard
          recipe={recipe}
          match={matchRecipe(recipe, matchContext)}
          namesShortages={criteria.order === 'match'}
          onPress={openRecipe}
          onOpenMenu={openMenu}
        />
      </View>
    );
  }

  const header = (
    <RecipeListHeader criteria={criteria} onChange={onChange}>
      {criteria.tab === 'mine' && recipes.length > 0 && <AddRecipeButtons isSmall />}
      {criteria.tab === 'builtin' && conflictCount > 0 && (
        <ConflictToggle conflictCount={conflictCount} showsConflicts={criteria.showsConflicts} onChange={onChange} />
      )}
    </RecipeListHeader>
  );

  return (
    <>
      <VirtualList
        ref={listRef}
        data={recipes}
        keyExtractor={(recipe) => recipe.id}
        renderItem={renderRecipe}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyRecipeList criteria={criteria} onChange={onChange} onClear={onClear} />}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottomInset + SPACE.lg }}
      />
      {menuSheet}
    </>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
});
