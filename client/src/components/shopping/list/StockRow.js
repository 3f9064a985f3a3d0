import { getFoodById, getFoodPicture } from '@thyme-left/domain/foods';
import { compact, uniq } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';

/** A food whose batches the plan uses. amounts are the totals that it requires, and empty when those are unknown. */
export function StockRow({ batches, amounts }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();
  const [item] = batches;
  const need = amounts
    .map(({ amount, unit }) => format.formatQuantity(amount, unit, getFoodById(item.foodId)))
    .join(' + ');
  const [, ...otherLocations] = uniq(batches.map((batch) => batch.location));
  const details = compact([
    need && t('shopping.stock.need', { need }),
    ...otherLocations.map((location) => t(`shopping.stock.partlyIn.${location}`)),
  ]);

  function reportMissingItem() {
    const message = ({ count }) => t('shopping.plan.shopped', { count });
    return runAction((actions) => actions.shopping.replaceMissingStock(item.id), { message, canUndo: true });
  }

  return (
    <ListRow
      emoji={getFoodPicture(item)}
      title={item.name}
      subtitle={details.join(' · ')}
      detail={
        <Button
          isSmall
          variant="secondary"
          label={t('shopping.stock.out')}
          aria-label={t('shopping.stock.outOf', { name: item.name })}
          onPress={reportMissingItem}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
