import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { SectionHeading } from '../../common/SectionHeading';
import { FoodPillGroup } from '../../planner/FoodPillGroup';

const INITIAL_FOOD_COUNT = 10;

/** Every rescued food, and the first INITIAL_FOOD_COUNT of the others until the user expands them. */
export function UsedFoodList({ foods }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_FOOD_COUNT);
  const [rescuedFoods, otherFoods] = partition(foods, (food) => food.wasExpiring);

  return (
    <>
      <SectionHeading title={t('progress.recap.used')} />
      <Card>
        <FoodPillGroup tone="success" label={t('progress.recap.rescued')} items={rescuedFoods} />
        <FoodPillGroup tone="neutral" label={t('progress.recap.usedEarly')} items={otherFoods.slice(0, visibleCount)} />
        {otherFoods.length > visibleCount && (
          <Button
            isSmall
            variant="text"
            label={t('progress.recap.showMore', { count: otherFoods.length - visibleCount })}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </Card>
    </>
  );
}
