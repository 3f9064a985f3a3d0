import { getFoodPicture } from '@thyme-left/domain/foods';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { ExpiredFoodsRow } from './ExpiredFoodsRow';

export function DiscardedFoodList({ recap }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { discardedFoods, discardedValue, expiredFoods } = recap;
  const formatEstimate = (value) => (value > 0 ? t('progress.recap.estimate', { value: formatMoney(value) }) : null);

  return (
    <>
      <SectionHeading title={t('progress.recap.discarded')} caption={formatEstimate(discardedValue)} />
      <RowGroup>
        {discardedFoods.length === 0 && expiredFoods.length === 0 && (
          <ListRow emoji="🍃" title={t('progress.recap.noWasteTitle')} subtitle={t('progress.recap.noWasteMessage')} />
        )}
        {discardedFoods.map((food) => (
          <ListRow
            key={food.foodKey}
            emoji={getFoodPicture(food)}
            title={food.name}
            subtitle={formatEstimate(food.value)}
          />
        ))}
        {expiredFoods.length > 0 && <ExpiredFoodsRow foods={expiredFoods} />}
      </RowGroup>
    </>
  );
}
