import { isPlainEntry } from '@thyme-left/domain/nutrition';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHasFullNutrition } from '../../../hooks/useNutrition';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/FieldFrame';
import { FormTextField } from '../../common/FormTextField';
import { Notice } from '../../common/Notice';
import { SegmentedControl } from '../../common/SegmentedControl';
import { MacroFields } from '../MacroFields';
import { NutrientField } from '../NutrientField';
import { useMealOptions } from '../useMealOptions';
import { EntryPreview } from './EntryPreview';
import { PortionFields } from './PortionFields';

/** form is the result of useEntryForm(entry). */
export function EntryFields({ entry, form }) {
  const { t } = useTranslation();
  const { control, editedEntry, hasNutrientFields } = form;
  const { field: mealField } = useController({ control, name: 'meal' });
  const mealOptions = useMealOptions();
  const hasFullNutrition = useHasFullNutrition();
  const isPlain = isPlainEntry(entry);

  return (
    <>
      {!isPlain && <EntryPreview entry={entry} editedEntry={editedEntry} />}
      {!isPlain && <PortionFields control={control} foodId={entry.foodId} />}
      {hasNutrientFields && (
        <NutrientField
          control={control}
          nutrient="kcal"
          label={t(isPlain ? 'nutrition.nutrients.kcal' : 'nutrition.entry.kcalPerServing')}
          autoFocus={isPlain && entry.kcal === null}
        />
      )}
      {isPlain && (
        <FormTextField
          control={control}
          name="name"
          label={t('nutrition.entry.name')}
          placeholder={t('nutrition.entry.namePlaceholder')}
        />
      )}
      {hasNutrientFields && hasFullNutrition && (
        <MacroFields control={control} hint={t('nutrition.entry.macrosOptional')} />
      )}
      <FieldFrame label={t('nutrition.entry.meal')}>
        <SegmentedControl
          label={t('nutrition.entry.meal')}
          options={mealOptions}
          value={mealField.value}
          onChange={mealField.onChange}
        />
      </FieldFrame>
      {form.canShowNutrientFields && (
        <Button isSmall variant="text" label={t('nutrition.entry.editNutrients')} onPress={form.showNutrientFields} />
      )}
      {entry.planStatus && <Notice icon="calendar" message={t('nutrition.entry.planHint')} />}
    </>
  );
}
