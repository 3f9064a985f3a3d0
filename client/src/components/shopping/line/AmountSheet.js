import { createQuantityTextSchema } from '@thyme-left/domain/pantry';
import { formatNumberInput } from '@thyme-left/domain/units';
import { upperFirst } from 'es-toolkit';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { ValueSheet } from '../ValueSheet';

export function AmountSheet({ line, onClose }) {
  const { t, format } = useTextContext();
  const { locale } = useServices();
  const runAction = useRunAction();
  const [{ amount, unit }] = line.amounts;

  return (
    <ValueSheet
      title={upperFirst(line.item.name)}
      label={t('shopping.line.amountIn', { unit: format.formatUnit(unit, amount) })}
      inputMode="decimal"
      schema={createQuantityTextSchema(locale)}
      initialText={formatNumberInput(amount, locale)}
      onSubmit={(nextAmount) => runAction((actions) => actions.shopping.setAmount(line, nextAmount))}
      onClose={onClose}
    />
  );
}
