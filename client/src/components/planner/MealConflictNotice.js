import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useStoreValue';
import { describeRecipeConflicts } from '../../utils/describeRecipeConflicts';
import { Notice } from '../common/Notice';

export function MealConflictNotice({ recipe }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const profile = useProfile();

  return <Notice tone="danger" message={describeRecipeConflicts(recipe, profile, { t, formatList })} />;
}
