import { useTranslation } from 'react-i18next';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { Notice } from '../../common/Notice';
import { UsedAmountSheet } from '../../pantry/UsedAmountSheet';

/** Asks for the quantity of deduction, and calls onSubmit(qty) with it in the unit of the pantry item. */
export function DeductionAmountSheet({ deduction: { item, ingredient }, recipe, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatIngredientParts } = useRecipeFormat();

  return (
    <UsedAmountSheet item={item} onSubmit={onSubmit} onClose={onClose}>
      {ingredient.amount !== null && (
        <Notice message={t('cooking.finish.required', formatIngredientParts(ingredient, recipe))} />
      )}
    </UsedAmountSheet>
  );
}
