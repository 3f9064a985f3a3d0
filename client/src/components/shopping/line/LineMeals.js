import { groupNeedsByMeal } from '@thyme-left/domain/shopping';
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { DETAIL_SEPARATOR, formatMealDay, formatNeeds } from '../../../utils/shoppingText';
import { AppText } from '../../common/AppText';
import { FieldFrame } from '../../common/FieldFrame';
import { Row } from '../../common/Row';

/** The meals that need the food of item, each with its amount. */
export function LineMeals({ item }) {
  const textContext = useTextContext();
  const { t, format } = textContext;
  const meals = groupNeedsByMeal(item);

  if (meals.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('shopping.line.neededFor')}>
      {meals.map(({ key, title, date, needs }) => (
        <Row key={key} accessible stacksOnLargeText justify="space-between">
          <AppText style={styles.meal}>
            {compact([date && formatMealDay(date, 'weekdayLong', textContext), title]).join(DETAIL_SEPARATOR)}
          </AppText>
          <AppText variant="label">{formatNeeds(item, needs, format)}</AppText>
        </Row>
      ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  meal: { flexShrink: 1 },
});
