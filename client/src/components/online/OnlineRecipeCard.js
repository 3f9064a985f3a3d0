import { useNavigation } from '@react-navigation/native';
import { analyzeRecipe, matchRecipe } from '@thyme-left/domain/recipes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { RecipeListCard } from '../recipes/RecipeListCard';
import { SaveRecipeButton } from './SaveRecipeButton';

export const OnlineRecipeCard = memo(function OnlineRecipeCard({ recipe, matchContext }) {
  const navigation = useNavigation();
  const analyzedRecipe = analyzeRecipe(recipe);

  return (
    <View style={styles.result}>
      <RecipeListCard
        recipe={analyzedRecipe}
        match={matchRecipe(analyzedRecipe, matchContext)}
        onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id, recipe })}
      />
      <SaveRecipeButton recipe={recipe} />
    </View>
  );
});

const styles = StyleSheet.create({
  result: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
