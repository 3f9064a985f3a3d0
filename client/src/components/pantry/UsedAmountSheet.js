import { createQuantityTextSchema, isCountedInPacks, resolveItemFood } from '@thyme-left/domain/pantry';
import { convertAmount, roundQuantity, UNITS } from '@thyme-left/domain/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import { formatItemQuantity } from '../../utils/pantryText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { AmountFields } from './AmountFields';

/**
 * Asks how much of item was used: all, half, or an amount in any unit that converts to the item's.
 * The sheet closes once onSubmit(qty in item.unit) has finished, unless it resolves to false. children come first.
 */
export function UsedAmountSheet({ item, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = useServices();
  const [text, setText] = useState(isCountedInPacks(item) && item.qty > 1 ? '1' : '');
  const [unit, setUnit] = useState(item.unit);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const toItemUnit = (amount, fromUnit) => convertAmount(amount, fromUnit, item.unit, resolveItemFood(item));
  const formatStock = (qty) => formatItemQuantity(item, { t, format }, qty);
  const { data: amount, error } = createQuantityTextSchema(locale).safeParse(text);
  const remainingQty = roundQuantity(item.qty - toItemUnit(amount, unit));
  const remainderText =
    remainingQty > 0
      ? t('pantry.consume.leaves', { quantity: formatStock(remainingQty) })
      : t('pantry.consume.leavesNone');

  async function submitQuantity(qty) {
    if ((await onSubmit(qty)) !== false) {
      onClose();
    }
  }

  async function submitTypedAmount() {
    setIsSubmitted(true);
    if (!error) {
      await submitQuantity(Math.min(item.qty, toItemUnit(amount, unit)));
    }
  }

  return (
    <Sheet
      title={t('pantry.consume.title')}
      subtitle={t('pantry.consume.stock', { name: item.name, quantity: formatStock(item.qty) })}
      onClose={onClose}
      footer={<Button grows label={t('pantry.consume.submit')} onPress={submitTypedAmount} />}
    >
      {children}
      <Row wraps>
        <Button
          grows
          variant="tonal"
          icon="ellipse"
          label={t('pantry.consume.all')}
          onPress={() => submitQuantity(item.qty)}
        />
        <Button
          grows
          variant="tonal"
          icon="contrast"
          label={t('pantry.consume.half')}
          onPress={() => submitQuantity(item.qty / 2)}
        />
      </Row>
      <AmountFields
        label={t('pantry.consume.amount')}
        text={text}
        unit={unit}
        units={UNITS.filter((candidate) => toItemUnit(1, candidate) !== null)}
        error={isSubmitted && error && t(error.issues[0].message)}
        hint={error ? t('pantry.consume.hint') : remainderText}
        onChangeText={setText}
        onChangeUnit={setUnit}
      />
    </Sheet>
  );
}
