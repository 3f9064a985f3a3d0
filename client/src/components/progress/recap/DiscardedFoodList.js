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
  const hasExpiredFoods = expiredFoods.length > 0;
  const title = t(hasExpiredFoods ? 'progress.recap.discardedOrExpired' : 'progress.recap.discarded');
  const formatEstimate = (value) => (value > 0 ? t('progress.recap.estimate', { value: formatMoney(value) }) : null);
  // discardedValue excludes expiredFoods, so it is the section's total only when there are none.
  const caption = hasExpiredFoods ? null : formatEstimate(discardedValue);

  return (
    <>
      <SectionHeading title={title} caption={caption} />
      <RowGroup>
        {discardedFoods.length === 0 && !hasExpiredFoods && (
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
        {hasExpiredFoods && <ExpiredFoodsRow foods={expiredFoods} />}
      </RowGroup>
    </>
  );
}
