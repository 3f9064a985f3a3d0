import { listLeftoverOffers } from '@thyme-left/domain/suggestions';
import { useTranslation } from 'react-i18next';
import { usePantryItems } from '../../hooks/usePantry';
import { useRecipes } from '../../hooks/useRecipes';
import { useProfile, useToday } from '../../hooks/useStoreValue';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { LeftoverRow } from './LeftoverRow';

const MAX_ROW_COUNT = 3;

/** Today's leftovers that are near their date. */
export function LeftoverOffers() {
  const { t } = useTranslation();
  const offers = listLeftoverOffers({
    pantryItems: usePantryItems(),
    recipes: useRecipes(),
    today: useToday(),
    profile: useProfile(),
  });

  if (offers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('cooking.leftovers.title')} />
      <RowGroup>
        {offers.slice(0, MAX_ROW_COUNT).map(({ item, recipe }) => (
          <LeftoverRow key={item.id} item={item} recipe={recipe} />
        ))}
      </RowGroup>
    </>
  );
}
