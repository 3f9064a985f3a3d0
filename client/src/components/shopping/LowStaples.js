import { listStaplesToRestock, omitListedFoods } from '@thyme-left/domain/shopping';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePantryItems } from '../../hooks/usePantry';
import { useToday } from '../../hooks/useStoreValue';
import { Column } from '../common/Column';
import { SectionHeading } from '../common/SectionHeading';
import { FoodChips } from './FoodChips';

const MAX_STAPLE_COUNT = 12;

/** The staples that are low or out and not among lines. onAdd receives the chosen ones. */
export function LowStaples({ lines, onAdd }) {
  const { t } = useTranslation();
  const today = useToday();
  const pantryItems = usePantryItems();
  const lowStaples = useMemo(() => listStaplesToRestock(pantryItems, today), [pantryItems, today]);
  const staples = omitListedFoods(lowStaples, lines).slice(0, MAX_STAPLE_COUNT);

  if (staples.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeading
        title={t('shopping.add.low')}
        actionLabel={staples.length > 1 && t('shopping.add.all')}
        onAction={() => onAdd(staples)}
      />
      <FoodChips foods={staples} onSelect={(staple) => onAdd([staple])} />
    </Column>
  );
}
