import { listRatableSlots } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { FeedbackButtons } from './FeedbackButtons';
import { MealQuestionRow } from './MealQuestionRow';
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
      <Column>
        <SectionHeading title={t('planner.rating.meals')} />
        <AppText color="secondaryText">
          {t(cells.length > 0 ? 'planner.rating.mealsHint' : 'planner.rating.noMeals')}
        </AppText>
      </Column>
      <RowGroup>
        {cells.map((cell) => (
          <MealQuestionRow key={cell.slot.id} slot={cell.slot} recipe={cell.recipe} style={styles.meal}>
            <FeedbackButtons cell={cell} />
          </MealQuestionRow>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  meal: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
