import { getRecipeConflicts } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useStoreValue';
import { describeRecipeConflicts } from '../../utils/describeRecipeConflicts';
import { Notice } from '../common/Notice';

/** Says why the profile's diet or allergies do not allow recipe. */
export function ConflictNotice({ recipe }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const profile = useProfile();
  const message = describeRecipeConflicts(recipe, profile, { t, formatList });
  if (!message) {
    return null;
  }

  const hasAllergen = getRecipeConflicts(recipe, profile).allergens.length > 0;
  return (
    <Notice
      tone={hasAllergen ? 'danger' : 'warning'}
      title={t(hasAllergen ? 'recipes.conflicts.allergyTitle' : 'recipes.conflicts.title')}
      message={message}
    />
  );
}
