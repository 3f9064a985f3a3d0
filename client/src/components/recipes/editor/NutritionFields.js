import { MACROS, analyzeFormValues, toNutritionFormValues } from '@thyme-left/domain/recipes';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useRuntime';
import { FormTextField } from '../../common/FormTextField';
import { Row } from '../../common/Row';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { ToggleRow } from '../../common/ToggleRow';
import { NutritionEstimate } from './NutritionEstimate';

export function NutritionFields({ control, setValue }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { isLargeText } = useLayout();
  const nutrition = useWatch({ control, name: 'nutritionPerServing' });
  const watchedValues = useDeferredValue(useWatch({ control, name: ['ingredients', 'servings'] }));
  const analysis = useMemo(() => {
    const [ingredients, servings] = watchedValues;
    return analyzeFormValues({ ingredients, servings }, locale);
  }, [watchedValues, locale]);

  /** Empty fields start from the estimate. Figures that the user typed are kept. */
  function toggleOverride(isOverridden) {
    const figures = nutrition.kcal === '' ? toNutritionFormValues(analysis?.nutritionPerServing, locale) : nutrition;
    setValue('nutritionPerServing', { ...figures, isOverridden }, { shouldDirty: true });
  }

  return (
    <>
      <SectionHeading title={t('recipes.editor.nutrition.title')} />
      {!nutrition.isOverridden && <NutritionEstimate analysis={analysis} />}
      <RowGroup>
        <ToggleRow
          title={t('recipes.editor.nutrition.override')}
          value={nutrition.isOverridden}
          onChange={toggleOverride}
        />
        {nutrition.isOverridden && (
          <Row wraps gap="md" align="flex-start" style={styles.figures}>
            {['kcal', ...MACROS].map((nutrient) => (
              <FormTextField
                key={nutrient}
                control={control}
                name={`nutritionPerServing.${nutrient}`}
                label={t(`recipes.editor.nutrition.${nutrient}`)}
                inputMode="decimal"
                style={isLargeText ? styles.fullWidth : styles.halfWidth}
              />
            ))}
          </Row>
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { padding: SPACE.lg },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { width: '100%' },
});
