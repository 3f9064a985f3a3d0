import { createMatchContext, matchRecipe } from '@thyme-left/domain/recipes';
import { useMemo } from 'react';
import {
  findRecipe,
  getFavoriteIds,
  listLibraryRecipes,
  listRecipes,
  listSuggestibleRecipes,
} from '../store/recipeSelectors';
import { usePantryItems } from './usePantry';
import { useProfile, useStoreValue, useToday } from './useStoreValue';

export function useRecipes() {
  return useStoreValue('recipes', listRecipes);
}

export function useLibraryRecipes() {
  return useStoreValue('recipes', listLibraryRecipes);
}

export function useSuggestibleRecipes() {
  const profile = useProfile();
  return useStoreValue('recipes', (state) => listSuggestibleRecipes(state, profile));
}

export function useRecipe(recipeId) {
  return useStoreValue('recipes', (state) => findRecipe(state, recipeId));
}

export function useIsFavorite(recipeId) {
  return useStoreValue('recipes', (state) => getFavoriteIds(state).has(recipeId));
}

/** Indexes the whole pantry, so a list calls it once and passes each row its match. */
export function useMatchContext() {
  const pantryItems = usePantryItems();
  const today = useToday();
  const profile = useProfile();
  return useMemo(() => createMatchContext({ pantryItems, today, profile }), [pantryItems, today, profile]);
}

export function useRecipeMatch(recipe, servings) {
  const matchContext = useMatchContext();
  return useMemo(() => (recipe ? matchRecipe(recipe, matchContext, servings) : null), [recipe, matchContext, servings]);
}
