import { findRecipesUsingItem, isUsableOn } from '@thyme-left/domain/pantry';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useLibraryRecipes, useMatchContext } from '../../../hooks/useRecipes';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { RecipeMatchList } from '../RecipeMatchList';

const MAX_ITEM_COUNT = 6;

/** The best recipe for each of the first usable items, which is the one that an expiry reminder names. */
export function ExpiringItemRecipes({ items }) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const recipes = useLibraryRecipes();
  const matchContext = useMatchContext();
  const { stockIndex } = matchContext;
  const bestRecipes = items
    .filter((item) => isUsableOn(item, today))
    .slice(0, MAX_ITEM_COUNT)
    .flatMap((item) => findRecipesUsingItem(item, { recipes, profile, stockIndex, date: today }).slice(0, 1));

  return <RecipeMatchList title={t('pantry.list.recipes')} recipes={uniq(bestRecipes)} matchContext={matchContext} />;
}
