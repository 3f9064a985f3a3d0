import { DAYS_PER_WEEK, getDaysBetween } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useCurrentWeekStart } from '../../hooks/useCurrentWeekStart';
import { WeekPager } from '../common/WeekPager';

const CAPTION_KEY_BY_WEEK_OFFSET = { '-1': 'previous', 0: 'current', 1: 'next' };

/** A WeekPager that names the weeks around today. With isFutureOnly, it stops at the current week. */
export function PlanWeekPager({ weekStart, onChange, isFutureOnly = false }) {
  const { t } = useTranslation();
  const weekOffset = getDaysBetween(useCurrentWeekStart(), weekStart) / DAYS_PER_WEEK;
  const captionKey = CAPTION_KEY_BY_WEEK_OFFSET[weekOffset];

  return (
    <WeekPager
      weekStart={weekStart}
      caption={captionKey && t(`planner.weeks.${captionKey}`)}
      canGoBack={!isFutureOnly || weekOffset > 0}
      onChange={onChange}
    />
  );
}
