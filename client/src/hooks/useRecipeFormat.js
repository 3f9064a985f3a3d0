import { MINUTES_PER_HOUR } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

export function useRecipeFormat() {
  const { t } = useTranslation();
  const { formatExactQuantity, formatFoodQuantityParts, formatNumber } = useFormat();

  /** Returns null for an unknown duration. */
  function formatMinutes(totalMinutes) {
    if (!totalMinutes) {
      return null;
    }
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return [hours && t('recipes.hours', { hours }), minutes && t('recipes.minutes', { minutes })]
      .filter(Boolean)
      .join(' ');
  }

  function formatServings(count) {
    return t('recipes.servings', { count });
  }

  /** Formats the time and the calories that are known, or the ingredient count when neither is. */
  function formatRecipeFacts({ minutes, nutritionPerServing, ingredients }) {
    const calories = nutritionPerServing && t('recipes.calories', { kcal: formatNumber(nutritionPerServing.kcal) });
    const knownFacts = [formatMinutes(minutes), calories].filter(Boolean);
    return knownFacts.join(' · ') || t('recipes.ingredientCount', { count: ingredients.length });
  }

  /** Returns { quantity, name }. A recipe that the user wrote keeps its units; others follow the measurement system. */
  function formatIngredientParts(ingredient, recipe) {
    const parts = formatFoodQuantityParts(ingredient);
    const keepsUnit = recipe.source === 'user' && ingredient.amount !== null;
    return keepsUnit ? { ...parts, quantity: formatExactQuantity(ingredient.amount, ingredient.unit) } : parts;
  }

  return { formatMinutes, formatServings, formatRecipeFacts, formatIngredientParts };
}
