import { MEALS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMOJI_BY_MEAL } from '../../../constants/meals';
import { SPACE } from '../../../constants/theme';
import { toggleValue } from '../../../utils/toggleValue';
import { Chip } from '../../common/Chip';
import { FieldFrame } from '../../common/FieldFrame';
import { Row } from '../../common/Row';

export function PlannedMealChips({ plannedMeals, onChange }) {
  const { t } = useTranslation();
  const error = plannedMeals.length === 0 ? t('planner.generate.mealsRequired') : null;

  return (
    <FieldFrame label={t('planner.generate.meals')} error={error} style={styles.field}>
      <Row wraps>
        {MEALS.map((meal) => (
          <Chip
            key={meal}
            emoji={EMOJI_BY_MEAL[meal]}
            label={t(`foods.meals.${meal}`)}
            isSelected={plannedMeals.includes(meal)}
            onPress={() => onChange(toggleValue(plannedMeals, meal))}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
