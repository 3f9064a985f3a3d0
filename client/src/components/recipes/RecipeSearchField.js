import { prepareRecipeSearch } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { useRecipes } from '../../hooks/useRecipes';
import { SearchField } from '../common/SearchField';

export function RecipeSearchField(searchFieldProps) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const corpus = useRecipes();

  return (
    <SearchField
      placeholder={t(isLargeText ? 'recipes.searchShort' : 'recipes.search')}
      label={t('recipes.search')}
      onFocus={() => prepareRecipeSearch(corpus)}
      {...searchFieldProps}
    />
  );
}
