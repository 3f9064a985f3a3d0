import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { CellPickerSheet } from './CellPickerSheet';

/** Plans recipe in the cell that the user taps. Without servings, it is planned for the household. */
export function AddToPlanSheet({ recipe, servings, onClose }) {
  const { t } = useTranslation();
  const { planRecipe } = usePlanEdits();

  return (
    <CellPickerSheet
      title={t('planner.addToPlan.title')}
      subtitle={t('planner.addToPlan.subtitle')}
      onSelect={(cell) => planRecipe(cell, { recipe, servings })}
      onClose={onClose}
    />
  );
}
