import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast';

/** Extends useFieldArray with the array's own error text, and with removeRow(index), which offers Undo. */
export function useEditableRows({ control, getValues, name, removalMessage }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const fieldArray = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  const errorKey = (errors[name]?.root ?? errors[name])?.message;

  function removeRow(index) {
    const row = getValues(`${name}.${index}`);
    fieldArray.remove(index);
    if (row.text.trim() !== '') {
      const undo = () => fieldArray.insert(index, row, { shouldFocus: false });
      showToast({ message: removalMessage, undo });
    }
  }

  return { ...fieldArray, removeRow, errorText: errorKey && t(errorKey) };
}
