import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../components/common/SectionHeading';
import { WorkoutSummaryCard } from '../components/workouts/history/WorkoutSummaryCard';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { QueryListScreen } from '../components/workouts/QueryListScreen';
import { useFormat } from '../hooks/useFormat';
import { useLatestWorkouts } from '../hooks/useWorkoutQueries';

const PAGE_SIZE = 30;

export function PastWorkoutsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLatestWorkouts(limit);
  const formatMonth = (workout) => formatDate(workout.date, 'monthYear');

  function loadNextPage() {
    if (query.data.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  function renderWorkout({ item: workout, index }) {
    const isFirstOfMonth = index === 0 || formatMonth(query.data[index - 1]) !== formatMonth(workout);
    return (
      <>
        {isFirstOfMonth && <SectionHeading title={formatMonth(workout)} />}
        <WorkoutSummaryCard workout={workout} />
      </>
    );
  }

  return (
    <QueryListScreen
      title={t('workouts.routes.PastWorkouts.title')}
      query={query}
      emptyState={<NoWorkoutsState emoji="📖" textKey="workouts.noHistory" />}
      renderItem={renderWorkout}
      onEndReached={loadNextPage}
    />
  );
}
