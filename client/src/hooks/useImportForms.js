import { useMutation } from '@tanstack/react-query';
import { importRequestSchema, pastedRecipeSchema } from '@thyme-left/domain/online';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { playErrorHaptic } from '../utils/haptics';
import { createFormResolver } from '../utils/createFormResolver';
import { useActions } from './useRuntime';

function useSingleFieldForm({ fieldName, schema, onSubmit }) {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: { [fieldName]: '' },
  });
  return {
    control,
    isDirty: formState.isDirty,
    fillField: (text) => setValue(fieldName, text, { shouldDirty: true, shouldValidate: true }),
    submit: handleSubmit(onSubmit),
  };
}

/** Calls onDraft with the Recipe draft that the backend reads from a link. */
export function useLinkImportForm(onDraft) {
  const { importRecipe } = useActions().online;
  const { mutate, isPending, error } = useMutation({ mutationFn: importRecipe, onError: playErrorHaptic, gcTime: 0 });

  function requestImport({ url }) {
    Keyboard.dismiss();
    mutate(url, { onSuccess: (draft) => onDraft(draft) });
  }

  return {
    ...useSingleFieldForm({ fieldName: 'url', schema: importRequestSchema, onSubmit: requestImport }),
    isPending,
    error,
  };
}

/** Calls onDraft with the Recipe draft in pasted text, which is parsed on the phone. */
export function useTextImportForm(onDraft) {
  return useSingleFieldForm({ fieldName: 'text', schema: pastedRecipeSchema, onSubmit: ({ draft }) => onDraft(draft) });
}
