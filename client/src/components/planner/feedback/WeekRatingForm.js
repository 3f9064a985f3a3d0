import { listRatableSlots } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { MealRatingList } from './MealRatingList';
import { WeekStars } from './WeekStars';

/** The stars of a week, and like or pass for each of its meals. Every answer is stored at once. */
export function WeekRatingForm({ input: { plan, recipes, today } }) {
  const { t } = useTranslation();
  const { formatWeekRange } = usePlannerText();
  const runAction = useRunAction();
  const cells = listRatableSlots(plan.slots, today)
    .map((slot) => ({ slot, recipe: recipes.find((recipe) => recipe.id === slot.recipeId) }))
    .filter((cell) => cell.recipe);

  return (
    <>
      <Card style={styles.summary}>
        <AppText variant="caption" color="secondaryText" align="center">
          {formatWeekRange(plan.weekStart)}
        </AppText>
        <AppText role="heading" variant="heading" align="center">
          {t('planner.rating.question')}
        </AppText>
        <WeekStars
          label={t('planner.rating.question')}
          rating={plan.rating}
          onChange={(rating) => runAction((actions) => actions.planner.rateWeek(plan.weekStart, rating))}
        />
        <AppText variant="label" color={plan.rating ? 'success' : 'secondaryText'} align="center">
          {t(`planner.rating.verdicts.${plan.rating ?? 'none'}`)}
        </AppText>
      </Card>
      <MealRatingList cells={cells} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
});
