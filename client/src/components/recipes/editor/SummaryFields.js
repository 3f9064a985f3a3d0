import { CUISINES } from '@thyme-left/domain/recipes';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { FieldFrame } from '../../common/FieldFrame';
import { FormTextField } from '../../common/FormTextField';
import { Row } from '../../common/Row';
import { SelectField } from '../../common/SelectField';
import { MealChips } from '../MealChips';

export function SummaryFields({ control }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { field: mealsField } = useController({ control, name: 'meals' });
  const { field: cuisineField } = useController({ control, name: 'cuisine' });
  const cuisineOptions = [
    { value: null, label: t('recipes.editor.noCuisine') },
    ...CUISINES.map((cuisine) => ({ value: cuisine, label: t(`foods.cuisines.${cuisine}`) })),
  ];

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('recipes.editor.title')}
        placeholder={t('recipes.editor.titlePlaceholder')}
      />
      <Row stacksOnLargeText align="flex-start">
        {['minutes', 'servings'].map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`recipes.editor.${name}`)}
            inputMode="numeric"
            style={!isLargeText && styles.half}
          />
        ))}
      </Row>
      <FieldFrame
        label={t('recipes.editor.meals')}
        hint={mealsField.value.length === 0 && t('recipes.editor.noMealsHint')}
      >
        <MealChips selectedMeals={mealsField.value} onChange={mealsField.onChange} />
      </FieldFrame>
      <SelectField
        label={t('recipes.editor.cuisine')}
        options={cuisineOptions}
        value={cuisineField.value}
        onChange={cuisineField.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
