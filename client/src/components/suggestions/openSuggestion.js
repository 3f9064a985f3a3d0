/** Opens the page of a suggested recipe at its suggested servings. An online recipe may not be stored yet. */
export function openSuggestion(navigation, { recipe, servings, todaySlot }) {
  navigation.navigate('RecipeView', {
    recipeId: recipe.id,
    recipe: recipe.source === 'online' ? recipe : undefined,
    servings,
    slotId: todaySlot?.id,
  });
}
