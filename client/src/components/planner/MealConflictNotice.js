import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { useProfile } from '../../hooks/useStoreValue';
import { describeRecipeConflicts } from '../../utils/describeRecipeConflicts';
import { Notice } from '../common/Notice';

export function MealConflictNotice({ cell }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { swapConflicts } = usePlanEdits();
  const profile = useProfile();

  return (
    <Notice
      tone="danger"
      message={describeRecipeConflicts(cell.recipe, profile, { t, formatList })}
      actionLabel={t('planner.meal.swapConflict')}
      onAction={() => swapConflicts([cell])}
    />
  );
}
