import { createPackFormSchema, inferPack } from '@thyme-left/domain/shopping';
import { formatNumberInput } from '@thyme-left/domain/units';
import { useForm } from 'react-hook-form';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { getPackLabelQuantity } from '../../../utils/shoppingText';
import { createFormResolver } from '../../../utils/createFormResolver';

/** Returns the form that edits the pack of a line, with submitPack, which saves it and then calls onSaved. */
export function usePackForm(line, onSaved) {
  const { t, format, measurementSystem } = useTextContext();
  const { locale } = useServices();
  const runAction = useRunAction();
  const initialPack = line.item.pack ?? inferPack(line.amounts[0]);
  const { amount, unit } = getPackLabelQuantity(initialPack, measurementSystem);
  const initialSize = { name: initialPack.name, size: formatNumberInput(amount, locale), unit };
  const form = useForm({
    resolver: createFormResolver(createPackFormSchema(locale)),
    defaultValues: {
      ...initialSize,
      price: format.formatPriceInput(initialPack.price),
    },
  });

  const submitPack = form.handleSubmit(async (typedPack) => {
    // The form shows a rounded size, which must not replace the exact one when only the price changes.
    const isResized = Object.entries(initialSize).some(([field, value]) => form.getValues(field) !== value);
    const pack = isResized ? typedPack : { ...initialPack, price: typedPack.price };
    if (
      await runAction((actions) => actions.shopping.setPack(line.item, pack), { message: t('shopping.pack.saved') })
    ) {
      onSaved();
    }
  });

  return { control: form.control, setValue: form.setValue, submitPack };
}
