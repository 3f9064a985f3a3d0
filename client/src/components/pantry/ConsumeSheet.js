import { createQuantityTextSchema, resolveItemFood } from '@thyme-left/domain/pantry';
import { convertAmount, UNITS } from '@thyme-left/domain/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePantryCommands } from '../../hooks/usePantryCommands';
import { useServices } from '../../hooks/useRuntime';
import { formatItemQuantity } from '../../utils/pantryText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { AmountFields } from './AmountFields';

/** Asks how much of item was used: all, half, or an amount in any unit that converts to the item's. */
export function ConsumeSheet({ item, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = useServices();
  const commands = usePantryCommands();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState(item.unit);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const toItemUnit = (amount, fromUnit) => convertAmount(amount, fromUnit, item.unit, resolveItemFood(item));
  const { data: amount, error } = createQuantityTextSchema(locale).safeParse(text);

  async function consumeQuantity(qty) {
    if (await commands.consumeItems([item], qty)) {
      onClose();
    }
  }

  async function submitAmount() {
    setIsSubmitted(true);
    if (!error) {
      await consumeQuantity(toItemUnit(amount, unit));
    }
  }

  return (
    <Sheet
      title={t('pantry.consume.title')}
      subtitle={t('pantry.consume.stock', { name: item.name, quantity: formatItemQuantity(item, { t, format }) })}
      onClose={onClose}
      footer={<Button grows label={t('pantry.consume.submit')} onPress={submitAmount} />}
    >
      <Row wraps>
        <Button
          grows
          variant="tonal"
          icon="ellipse"
          label={t('pantry.consume.all')}
          onPress={() => consumeQuantity(item.qty)}
        />
        <Button
          grows
          variant="tonal"
          icon="contrast"
          label={t('pantry.consume.half')}
          onPress={() => consumeQuantity(item.qty / 2)}
        />
      </Row>
      <AmountFields
        label={t('pantry.consume.amount')}
        text={text}
        unit={unit}
        units={UNITS.filter((candidate) => toItemUnit(1, candidate) !== null)}
        error={isSubmitted && error && t(error.issues[0].message)}
        onChangeText={setText}
        onChangeUnit={setUnit}
      />
    </Sheet>
  );
}
