import { LOCATIONS } from '@thyme-left/domain/foods';
import { listPlanStock } from '@thyme-left/domain/shopping';
import { groupBy, sortBy } from 'es-toolkit';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanInput } from '../../../hooks/usePlanInput';
import { Column } from '../../common/Column';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { Sheet } from '../../common/Sheet';
import { StockRow } from './StockRow';

/** Links to the pantry stock that the meals on planDates rely on, where the user can report it as missing. */
export const StockCheck = memo(function StockCheck({ planDates }) {
  const { t } = useTranslation();
  const input = usePlanInput();
  const [isOpen, setIsOpen] = useState(false);
  const stock = useMemo(
    () => sortBy(listPlanStock(input, planDates), [({ batches }) => batches[0].name]),
    [input, planDates],
  );
  const stockByLocation = groupBy(stock, ({ batches }) => batches[0].location);

  if (stock.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          emoji="🔍"
          title={t('shopping.stock.title')}
          subtitle={t('shopping.stock.summary', { count: stock.length })}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={t('shopping.stock.title')}
          subtitle={t('shopping.stock.subtitle')}
          onClose={() => setIsOpen(false)}
        >
          {LOCATIONS.filter((location) => stockByLocation[location]).map((location) => (
            <Column key={location}>
              <SectionHeading title={t(`foods.locations.${location}`)} />
              {stockByLocation[location].map(({ batches, amounts }) => (
                <StockRow key={batches[0].id} batches={batches} amounts={amounts} />
              ))}
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
});
