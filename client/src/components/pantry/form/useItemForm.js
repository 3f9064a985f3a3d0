import { findFood } from '@thyme-left/domain/foods';
import {
  addBatches,
  createItemFormSchema,
  findCorrections,
  findEditCorrections,
  updatePantryItem,
} from '@thyme-left/domain/pantry';
import { formatNumberInput, parseAmount } from '@thyme-left/domain/units';
import { isUndefined, omitBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useNow } from '../../../hooks/useNow';
import { useFoodDefaults, usePantryItems } from '../../../hooks/usePantry';
import { useServices } from '../../../hooks/useRuntime';
import { createFormResolver } from '../../../utils/createFormResolver';

/**
 * Holds the form for a stored item, or for a new one that starts from draft. Its values are only what the user has
 * entered; preview is the item that saving would produce, so defaults follow the name and never overwrite an entry.
 */
export function useItemForm({ item = null, draft = {} }) {
  const { locale } = useServices();
  const now = useNow();
  const pantryItems = usePantryItems();
  const foodDefaults = useFoodDefaults();
  const [resolver] = useState(() => createFormResolver(createItemFormSchema(locale)));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver,
    defaultValues: {
      name: item?.name ?? draft.name ?? '',
      ...(Number.isFinite(draft.qty) && { qty: formatNumberInput(draft.qty, locale) }),
    },
  });
  const values = useWatch({ control });

  const changes = { ...values, qty: parseAmount(values.qty, locale) || undefined };
  const context = { now, foodDefaults, createId: () => 'preview' };
  const preview = item
    ? updatePantryItem(item, changes, context)
    : addBatches(pantryItems, [mergeDraft(draft, changes)], context).addedItems[0];

  const setFields = useCallback(
    (fields) => {
      for (const [name, value] of Object.entries(fields)) {
        setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
      }
    },
    [setValue, formState.isSubmitted],
  );

  return {
    control,
    values,
    errors: formState.errors,
    isDirty: formState.isDirty,
    isNewItem: item === null,
    preview,
    qtyText: values.qty ?? formatNumberInput(preview.qty, locale),
    corrections: item ? findEditCorrections(preview, changes, foodDefaults) : findCorrections(preview, foodDefaults),
    setFields,
    /** Validates, then calls onValid with the changes to a stored item or the draft of a new one. */
    submit: (onValid) => handleSubmit((fields) => onValid(item ? fields : mergeDraft(draft, fields)))(),
  };
}

/** A scanned product keeps its food unless it is renamed to another known one. */
function mergeDraft(draft, fields) {
  const isOtherFood = fields.name !== draft.name && findFood(fields.name) !== null;
  return { ...draft, ...(isOtherFood && { foodId: null }), ...omitBy(fields, isUndefined) };
}
