import { useTranslation } from 'react-i18next';
import { Card } from '../../common/Card';
import { HorizontalScroller } from '../../common/HorizontalScroller';
import { SectionHeading } from '../../common/SectionHeading';
import { StatGroup } from '../../common/StatGroup';
import { CookedMealTile } from './CookedMealTile';
import { DiscardedFoodList } from './DiscardedFoodList';
import { RecapHeadline } from './RecapHeadline';
import { RecapTrend } from './RecapTrend';
import { UsedFoodList } from './UsedFoodList';

export function RecapReport({ recap }) {
  const { t } = useTranslation();
  const { usedFoods, discardedFoods, meals, trend } = recap;
  const stats = [
    { value: usedFoods.length, label: t('progress.recap.stats.used') },
    { value: meals.length, label: t('progress.recap.stats.meals') },
    {
      value: discardedFoods.length,
      label: t('progress.recap.stats.discarded'),
      color: discardedFoods.length > 0 ? 'warning' : 'success',
    },
  ];

  return (
    <>
      <RecapHeadline recap={recap} />
      <StatGroup stats={stats} />
      {usedFoods.length > 0 && <UsedFoodList key={recap.weekEnd} foods={usedFoods} />}
      {meals.length > 0 && (
        <>
          <SectionHeading title={t('progress.recap.meals')} />
          <Card>
            <HorizontalScroller key={recap.weekEnd}>
              {meals.map((cookEvent) => (
                <CookedMealTile key={cookEvent.id} cookEvent={cookEvent} />
              ))}
            </HorizontalScroller>
          </Card>
        </>
      )}
      <DiscardedFoodList recap={recap} />
      {trend.length > 1 && <RecapTrend weeks={trend} />}
    </>
  );
}
