import { prepareRecipeSearch } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useRecipes } from '../../hooks/useRecipes';
import { SearchField } from '../common/SearchField';

export function RecipeSearchField(searchFieldProps) {
  const { t } = useTranslation();
  const corpus = useRecipes();

  return (
    <SearchField
      placeholder={t('recipes.searchPlaceholder')}
      onFocus={() => prepareRecipeSearch(corpus)}
      {...searchFieldProps}
    />
  );
}
