import { createEntryFormSchema, isPlainEntry, toEntryFormValues } from '@thyme-left/domain/nutrition';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../../hooks/useRuntime';
import { createFormResolver } from '../../../utils/createFormResolver';

/** editedEntry is entry with the current values, or undefined while they are invalid. */
export function useEntryForm(entry) {
  const { locale } = useServices();
  // The nutrients of a catalog food and of a planned serving always come from their source.
  const canEditNutrients = !entry.foodId && !entry.planStatus;
  const [hasNutrientFields, setHasNutrientFields] = useState(
    canEditNutrients && (isPlainEntry(entry) || entry.kcal === null),
  );
  const schema = useMemo(
    () => createEntryFormSchema(entry, { hasNutrientFields, locale }),
    [entry, hasNutrientFields, locale],
  );
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: toEntryFormValues(entry, locale),
  });
  const values = useWatch({ control });

  return {
    control,
    handleSubmit,
    editedEntry: schema.safeParse(values).data,
    hasNutrientFields,
    canShowNutrientFields: canEditNutrients && !hasNutrientFields,
    showNutrientFields: () => setHasNutrientFields(true),
  };
}
