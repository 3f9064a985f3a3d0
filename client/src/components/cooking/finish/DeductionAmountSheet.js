import { useTranslation } from 'react-i18next';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { Notice } from '../../common/Notice';
import { UsedAmountSheet } from '../../pantry/UsedAmountSheet';

/** Asks for the quantity of deduction, and calls onChange with its new qty and isSelected. */
export function DeductionAmountSheet({ deduction: { item, ingredient }, recipe, onChange, onClose }) {
  const { t } = useTranslation();
  const { quantity, name } = useRecipeFormat().formatIngredientParts(ingredient, recipe);

  function deselectItem() {
    onChange({ isSelected: false });
    onClose();
  }

  return (
    <UsedAmountSheet item={item} onSubmit={(qty) => onChange({ qty, isSelected: true })} onClose={onClose}>
      <Notice
        message={t('cooking.finish.required', { ingredient: `${quantity} ${name}`.trim() })}
        actionLabel={t('cooking.finish.keepItem')}
        onAction={deselectItem}
      />
    </UsedAmountSheet>
  );
}
