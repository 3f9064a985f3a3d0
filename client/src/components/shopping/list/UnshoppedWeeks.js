import { listUnshoppedWeeks } from '@thyme-left/domain/shopping';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useProfile, useStoreValue, useToday } from '../../../hooks/useStoreValue';
import { Notice } from '../../common/Notice';
import { useMealReview } from '../../planner/useMealReview';

/** Offers this week's planned meals and, near its end, the coming week's, where the list does not cover them. */
export function UnshoppedWeeks({ planDates }) {
  const { t } = useTranslation();
  const today = useToday();
  const runAction = useRunAction();
  const { runAfterReview, reviewSheet } = useMealReview();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const planSlots = useStoreValue('planner', (state) => state.planSlots);

  function shopWeek(weekStart) {
    const message = ({ count }) => t('shopping.plan.shopped', { count });
    return runAction((actions) => actions.shopping.shopWeeks([weekStart]), { message, canUndo: true });
  }

  return (
    <>
      {listUnshoppedWeeks({ planDates, planSlots, today, weekStartsOn }).map(({ weekStart, isCurrent, mealCount }) => (
        <Notice
          key={weekStart}
          icon="calendar"
          message={t(isCurrent ? 'shopping.plan.currentWeek' : 'shopping.plan.comingWeek', { count: mealCount })}
          actionLabel={t(isCurrent ? 'shopping.plan.shopCurrentWeek' : 'shopping.plan.shopComingWeek')}
          onAction={() => runAfterReview(() => shopWeek(weekStart))}
        />
      ))}
      {reviewSheet}
    </>
  );
}
