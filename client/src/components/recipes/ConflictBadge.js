import { isRecipeAllowed } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useStoreValue';
import { Badge } from '../common/Badge';

/** Marks a recipe that the profile's diet or allergies exclude from suggestions. */
export function ConflictBadge({ recipe }) {
  const { t } = useTranslation();
  const profile = useProfile();

  return isRecipeAllowed(recipe, profile) ? null : (
    <Badge tone="danger" icon="warning" label={t('recipes.conflicts.badge')} />
  );
}
