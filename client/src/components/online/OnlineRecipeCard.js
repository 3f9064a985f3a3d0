import { useNavigation } from '@react-navigation/native';
import { analyzeRecipe, matchRecipe } from '@thyme-left/domain/recipes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useRunAction } from '../../hooks/useRunAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RecipeListCard } from '../recipes/RecipeListCard';

/** A search result with its credit and a button that adds it to My Recipes or removes it. */
export const OnlineRecipeCard = memo(function OnlineRecipeCard({ recipe, matchContext }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const isSaved = useStoreValue('recipes', (state) =>
    state.recipes.some((row) => row.id === recipe.id && row.isInMyRecipes),
  );
  const analyzedRecipe = analyzeRecipe(recipe);
  const textKey = isSaved ? 'online.search.remove' : 'online.search.save';

  function toggleSaved() {
    const action = ({ recipes }) => (isSaved ? recipes.deleteRecipe(recipe.id) : recipes.saveToMyRecipes(recipe));
    runAction(action, { message: t(`${textKey}.done`), canUndo: true });
  }

  return (
    <View style={styles.result}>
      <RecipeListCard
        recipe={analyzedRecipe}
        match={matchRecipe(analyzedRecipe, matchContext)}
        onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id, recipe })}
      />
      <Row>
        <AppText variant="caption" color="secondaryText" maxScale={1.5} numberOfLines={2} style={styles.credit}>
          {recipe.creditText}
        </AppText>
        <Button
          isSmall
          variant="text"
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(`${textKey}.label`)}
          aria-label={t(`${textKey}.description`, { title: recipe.title })}
          onPress={toggleSaved}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  result: { paddingBottom: SPACE.sm },
  credit: { flex: 1, paddingLeft: SPACE.xs },
});
