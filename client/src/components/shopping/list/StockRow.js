import { getFoodById, getFoodPicture } from '@thyme-left/domain/foods';
import { StyleSheet } from 'react-native';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';

/** A pantry item of which the plan uses requiredQty, or an unknown amount where that is null. */
export function StockRow({ item, requiredQty }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();

  function reportMissingItem() {
    const message = ({ count }) => t('shopping.plan.shopped', { count });
    return runAction((actions) => actions.shopping.replaceMissingStock(item.id), { message, canUndo: true });
  }

  return (
    <ListRow
      emoji={getFoodPicture(item)}
      title={item.name}
      subtitle={
        requiredQty !== null && t('shopping.stock.need', { need: formatRequiredQuantity(item, requiredQty, format) })
      }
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

/** A part of a pack reads better as its contents: "3 tbsp", not "⅛ bottle". */
function formatRequiredQuantity(item, qty, { formatExactQuantity, formatQuantity }) {
  const food = getFoodById(item.foodId);
  if (item.unit === food?.pack.name && !Number.isInteger(qty)) {
    return formatQuantity(qty * food.pack.size, food.pack.unit, food);
  }
  return formatExactQuantity(qty, item.unit);
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
