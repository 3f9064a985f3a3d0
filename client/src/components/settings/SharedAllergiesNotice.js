import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useStoreValue } from '../../hooks/useStoreValue';
import { Notice } from '../common/Notice';

/** Names the allergies that apply only because another household member shares them. */
export function SharedAllergiesNotice() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { profile, ownProfile } = useStoreValue('profile', (state) => state);
  const names = [
    ...difference(profile.allergies, ownProfile.allergies).map((allergen) => t(`foods.allergens.${allergen}`)),
    ...difference(profile.avoidedFoods, ownProfile.avoidedFoods),
  ];
  if (names.length === 0) {
    return null;
  }

  return <Notice icon="people" title={t('settings.diet.sharedTitle')} message={formatList(names)} />;
}
