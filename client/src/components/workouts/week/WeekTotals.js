import { useTranslation } from 'react-i18next';
import { SetTotals } from '../history/SetTotals';

export function WeekTotals({ workouts }) {
  const { t } = useTranslation();
  const workoutStat = { value: workouts.length, label: t('workouts.stats.workouts', { count: workouts.length }) };

  return <SetTotals leadingStat={workoutStat} sets={workouts.flatMap((workout) => workout.sets)} />;
}
