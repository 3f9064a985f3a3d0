import { getFoodPicture } from '@thyme-left/domain/foods';
import { isDiscreteUnit } from '@thyme-left/domain/shopping';
import { StyleSheet } from 'react-native';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { PictureTile } from '../../common/PictureTile';
import { Row } from '../../common/Row';
import { Stepper } from '../../common/Stepper';

/** The picture, price and amount of a line. A weight or volume is edited through onEdit, and a count in place. */
export function LineAmount({ line, onEdit }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();
  const [{ amount: storedAmount, unit }] = line.amounts;
  const [amount, showDuringWrite] = useOptimisticValue(storedAmount);
  const amountText = format.formatExactQuantity(amount, unit);

  function changeAmount(newAmount) {
    const writePromise = runAction((actions) => actions.shopping.setAmount(line, newAmount));
    showDuringWrite(newAmount, writePromise);
  }

  return (
    <Row wraps gap="md">
      <PictureTile emoji={getFoodPicture(line.item)} size={64} />
      <Column style={styles.control}>
        {isDiscreteUnit(unit) ? (
          <Stepper
            label={t('shopping.line.amountName')}
            value={amount}
            valueText={amountText}
            onChange={changeAmount}
          />
        ) : (
          <Button
            variant="secondary"
            icon="pencil"
            label={amountText}
            aria-label={t('shopping.line.editAmount', { amount: amountText })}
            onPress={onEdit}
          />
        )}
      </Column>
      {line.estPrice !== null && <AppText variant="section">{format.formatMoney(line.estPrice)}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
});
