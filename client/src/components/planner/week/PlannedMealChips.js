import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { FieldFrame } from '../../common/FieldFrame';
import { MealChips } from '../../recipes/MealChips';

export function PlannedMealChips({ plannedMeals, onChange }) {
  const { t } = useTranslation();
  const error = plannedMeals.length === 0 ? t('planner.generate.mealsRequired') : null;

  return (
    <FieldFrame label={t('planner.generate.meals')} error={error} style={styles.field}>
      <MealChips selectedMeals={plannedMeals} onChange={onChange} chipStyle={styles.chip} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
