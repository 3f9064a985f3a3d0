import { getFoodConflicts } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useProfile } from './useStoreValue';

/** Returns a warning that names the profile's allergies and avoided foods in a scanned draft, or null. */
export function useScanWarning(draft) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { allergens, avoidedFoods } = getFoodConflicts({ ...draft, allergens: draft.labelAllergens }, useProfile());
  const foods = [...allergens.map((allergen) => t(`foods.allergens.${allergen}`)), ...avoidedFoods];

  return foods.length > 0 ? t('online.scan.conflict', { foods: formatList(foods).toLowerCase() }) : null;
}
