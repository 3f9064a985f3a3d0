import { getItemPicture, resolveItemFood } from '@thyme-left/domain/pantry';
import { convertAmount, getUnitKind, roundQuantity } from '@thyme-left/domain/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { CheckCircle } from '../../common/CheckCircle';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { Row } from '../../common/Row';

/** hasOtherBatches is true when another row has the same name. */
export function DeductionRow({ deduction, hasOtherBatches, onToggle, onAdjust }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isLargeText, isNarrow } = useLayout();
  const { item, qty, isSelected } = deduction;

  return (
    <Row style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<CheckCircle isChecked={isSelected} />}
        emoji={isLargeText || isNarrow ? undefined : getItemPicture(item)}
        title={item.openedOn && hasOtherBatches ? t('cooking.finish.openedBatch', { name: item.name }) : item.name}
        subtitle={describeDeduction(deduction, { t, format })}
        color={isSelected && qty === null ? 'warning' : 'text'}
        trailing={null}
        onPress={onToggle}
        style={styles.toggle}
      />
      <IconButton
        icon="create-outline"
        color="primary"
        size={22}
        label={t('cooking.finish.adjust', { name: item.name })}
        onPress={onAdjust}
      />
    </Row>
  );
}

function describeDeduction({ item, ingredient, qty, isSelected, isSubstitute }, { t, format }) {
  if (!isSelected) {
    return isSubstitute ? t('cooking.finish.substitute', { name: ingredient.name }) : t('cooking.finish.unselected');
  }
  if (qty === null) {
    return t('cooking.finish.unmeasured');
  }
  const stockText = format.formatExactQuantity(item.qty, item.unit);
  if (qty >= item.qty) {
    return t('cooking.finish.usesUp', { used: stockText });
  }
  const used = formatUsedQuantity({ item, ingredient, qty }, format);
  const left = format.formatExactQuantity(roundQuantity(item.qty - qty), item.unit);
  // A spoonful from 1 jar leaves an amount that is also displayed as "1 jar".
  return t(left === stockText ? 'cooking.finish.leavesMost' : 'cooking.finish.leaves', { used, left });
}

/** A part of a pack reads better in the recipe's unit: "2 tbsp", not "⅛ bottle". */
function formatUsedQuantity({ item, ingredient, qty }, { formatExactQuantity, formatQuantity }) {
  const food = resolveItemFood(item);
  const amount = convertAmount(qty, item.unit, ingredient.unit, food);
  const isMeasuredStock = ['mass', 'volume'].includes(getUnitKind(item.unit));
  return isMeasuredStock || amount === null
    ? formatExactQuantity(qty, item.unit)
    : formatQuantity(amount, ingredient.unit, food);
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: SPACE.sm },
  toggle: { flex: 1, paddingRight: 0 },
});
