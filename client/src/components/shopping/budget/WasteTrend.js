import { getFoodPicture } from '@thyme-left/domain/foods';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { TrendChart } from '../../charts/TrendChart';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { SectionHeading } from '../../common/SectionHeading';
import { useChartProps } from './useChartProps';

const MAX_FOOD_COUNT = 3;

/** The estimated value of the food thrown away in each period, and the foods that cost the most. */
export function WasteTrend({ spending }) {
  const { t, format } = useTextContext();
  const chartProps = useChartProps(spending, 'wasted');

  return (
    <>
      <SectionHeading title={t('shopping.spending.waste')} />
      <Card>
        {spending.wasted > 0 ? (
          <TrendChart label={t('shopping.spending.waste')} color="warningGraphic" {...chartProps} />
        ) : (
          <Notice tone="success" message={t('shopping.spending.noWaste')} />
        )}
        {spending.wastedFoods.slice(0, MAX_FOOD_COUNT).map((food) => (
          <ListRow
            key={food.name}
            emoji={getFoodPicture(food)}
            title={food.name}
            subtitle={t('shopping.spending.discardCount', { count: food.count })}
            valueText={format.formatMoney(food.wasted)}
            style={styles.food}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  food: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
