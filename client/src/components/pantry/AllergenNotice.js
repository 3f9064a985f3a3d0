import { getFoodConflicts } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useStoreValue';
import { Notice } from '../common/Notice';

/** Warns when an item or its label has one of the profile's allergens. */
export function AllergenNotice({ item }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { allergens } = getFoodConflicts(item, useProfile());

  if (allergens.length === 0) {
    return null;
  }
  const isOnLabel = allergens.every((allergen) => item.labelAllergens.includes(allergen));
  const names = formatList(allergens.map((allergen) => t(`foods.allergens.${allergen}`).toLowerCase()));
  return (
    <Notice
      tone="danger"
      title={t('pantry.allergens.title')}
      message={t(isOnLabel ? 'pantry.allergens.label' : 'pantry.allergens.food', { names })}
    />
  );
}
