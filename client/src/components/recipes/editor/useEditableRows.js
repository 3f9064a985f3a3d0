import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast';

/** Extends useFieldArray with the array's error text and removeRow(index), which offers Undo when hasContent(row). */
export function useEditableRows({ control, getValues, name, removalMessage, hasContent = hasText }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const fieldArray = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  const errorKey = (errors[name]?.root ?? errors[name])?.message;

  function removeRow(index) {
    const row = getValues(`${name}.${index}`);
    fieldArray.remove(index);
    if (hasContent(row)) {
      const undo = () => fieldArray.insert(index, row, { shouldFocus: false });
      showToast({ message: removalMessage, undo });
    }
  }

  return { ...fieldArray, removeRow, errorText: errorKey && t(errorKey) };
}

function hasText(row) {
  return row.text.trim() !== '';
}
