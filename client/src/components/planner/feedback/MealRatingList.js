import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { EmptyState } from '../../common/EmptyState';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { FeedbackButtons } from './FeedbackButtons';
import { MealQuestionRow } from './MealQuestionRow';

/** Like or pass for each of cells, [{ slot, recipe }]. */
export function MealRatingList({ cells }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'planner.rating' });
  if (cells.length === 0) {
    return (
      <EmptyState emoji="🍽️" sideEmojis={['👍', '🥄', '⭐', '🌿']} title={t('noMealsTitle')} message={t('noMeals')} />
    );
  }

  return (
    <>
      <Column>
        <SectionHeading title={t('meals')} />
        <AppText color="secondaryText">{t('mealsHint')}</AppText>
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
  meal: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
