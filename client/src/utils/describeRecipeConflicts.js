import { getRecipeConflicts, isRecipeAllowed } from '@thyme-left/domain/recipes';

/** Returns the sentences that say why profile does not allow recipe, or null when it does. */
export function describeRecipeConflicts(recipe, profile, { t, formatList }) {
  if (isRecipeAllowed(recipe, profile)) {
    return null;
  }

  const { allergens, avoidedFoods, diets, uncheckedIngredients } = getRecipeConflicts(recipe, profile);
  const namesByKind = {
    allergens: allergens.map((allergen) => t(`foods.allergens.${allergen}`).toLowerCase()),
    avoidedFoods,
    diets: diets.map((diet) => t(`foods.diets.${diet}.label`).toLowerCase()),
    unchecked: uncheckedIngredients,
  };
  const sentences = Object.entries(namesByKind)
    .filter(([, names]) => names.length > 0)
    .map(([kind, names]) => t(`recipes.conflicts.${kind}`, { names: formatList(names) }));
  return sentences.join(' ') || t('recipes.conflicts.uncheckedNutrition');
}
