import {
  EMPTY_INGREDIENT_ROW,
  MAX_INGREDIENT_COUNT,
  mergeIngredientRows,
  parseIngredientRows,
} from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { IngredientFields } from './IngredientFields';
import { PasteIngredientsSheet } from './PasteIngredientsSheet';
import { useEditableRows } from './useEditableRows';

export function IngredientListFields({ control, getValues, setValue }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const showToast = useToast();
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const { fields, insert, replace, removeRow, errorText } = useEditableRows({
    control,
    getValues,
    name: 'ingredients',
    removalMessage: t('recipes.editor.ingredientRemoved'),
  });

  function insertEmptyRow(index) {
    insert(index, EMPTY_INGREDIENT_ROW, { focusName: `ingredients.${index}.text` });
  }

  function appendRows(rows) {
    const filledRows = getValues('ingredients').filter((row) => `${row.amount}${row.text}`.trim() !== '');
    replace([...filledRows, ...rows]);
  }

  /** Fills the row at index from the first line of text. Further lines follow it; the Enter key adds an empty row. */
  function splitRow(index, text) {
    const [firstRow, ...otherRows] = parseIngredientRows(text, locale);
    if (!firstRow) {
      return;
    }
    if (fields.length + otherRows.length > MAX_INGREDIENT_COUNT) {
      showToast({ tone: 'danger', message: t('recipes.errors.tooManyIngredients') });
      return;
    }
    setValue(`ingredients.${index}`, mergeIngredientRows(getValues(`ingredients.${index}`), firstRow));
    if (otherRows.length > 0) {
      insert(index + 1, otherRows, { shouldFocus: false });
    } else {
      insertEmptyRow(index + 1);
    }
  }

  return (
    <>
      <SectionHeading
        title={t('recipes.ingredients')}
        actionLabel={t('recipes.editor.paste.open')}
        onAction={() => setIsPasteSheetOpen(true)}
      />
      <FieldFrame error={errorText}>
        <RowGroup>
          {fields.map((field, index) => (
            <IngredientFields key={field.id} control={control} index={index} onSplit={splitRow} onRemove={removeRow} />
          ))}
        </RowGroup>
      </FieldFrame>
      <Button
        variant="secondary"
        icon="add"
        label={t('recipes.editor.addIngredient')}
        disabled={fields.length >= MAX_INGREDIENT_COUNT}
        onPress={() => insertEmptyRow(fields.length)}
      />
      {isPasteSheetOpen && <PasteIngredientsSheet onSubmit={appendRows} onClose={() => setIsPasteSheetOpen(false)} />}
    </>
  );
}
