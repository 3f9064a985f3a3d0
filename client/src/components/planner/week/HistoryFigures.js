import { useTranslation } from 'react-i18next';
import { StatGroup } from '../../common/StatGroup';
import { MAX_RATING } from '../feedback/WeekStars';

/** The figures of a week that has no meals to come. */
export function HistoryFigures({ plan: { slots, rating } }) {
  const { t } = useTranslation();
  const mealSlots = slots.filter((slot) => slot.recipeId !== null);
  const cookedCount = mealSlots.filter((slot) => slot.status === 'cooked').length;
  const formatFraction = (count, total) => t('planner.figures.fraction', { count, total });

  return (
    <StatGroup
      stats={[
        { value: formatFraction(cookedCount, mealSlots.length), label: t('planner.figures.cooked') },
        { value: mealSlots.filter((slot) => slot.feedback === 'like').length, label: t('planner.figures.liked') },
        {
          value: rating ? formatFraction(rating, MAX_RATING) : t('planner.figures.unrated'),
          label: t(rating ? 'planner.figures.rating' : 'planner.figures.noRating'),
        },
      ]}
    />
  );
}
