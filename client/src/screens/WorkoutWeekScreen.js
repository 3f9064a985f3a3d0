import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip } from '../components/common/DayStrip';
import { IconButton } from '../components/common/IconButton';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { WeekPager } from '../components/common/WeekPager';
import { ResumeWorkoutCard } from '../components/workouts/ResumeWorkoutCard';
import { DayWorkouts } from '../components/workouts/week/DayWorkouts';
import { WeekTotals } from '../components/workouts/week/WeekTotals';
import { WorkoutLinks } from '../components/workouts/week/WorkoutLinks';
import { WorkoutSettingsSheet } from '../components/workouts/WorkoutSettingsSheet';
import { useCurrentWeekStart } from '../hooks/useCurrentWeekStart';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { useToday } from '../hooks/useStoreValue';
import { useWeekWorkouts } from '../hooks/useWorkoutQueries';

export function WorkoutWeekScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const currentWeekStart = useCurrentWeekStart();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const { date, weekStart, selectDate } = useSelectedDate();
  const query = useWeekWorkouts(weekStart);
  const workouts = query.data ?? [];

  const selectWeek = (selectedStart) => selectDate(selectedStart === currentWeekStart ? today : selectedStart);

  return (
    <Screen
      title={t('common.navigation.Workouts')}
      trailing={
        <IconButton
          icon="options-outline"
          label={t('workouts.settings.title')}
          onPress={() => setIsSettingsOpen(true)}
        />
      }
    >
      <ResumeWorkoutCard />
      <WeekPager weekStart={weekStart} canGoForward={weekStart < currentWeekStart} onChange={selectWeek} />
      <DayStrip
        weekStart={weekStart}
        selectedDate={date}
        markedDates={workouts.map((workout) => workout.date)}
        markLabel={t('workouts.week.mark')}
        onSelect={selectDate}
      />
      {workouts.length > 0 && <WeekTotals workouts={workouts} />}
      <QueryContent query={query} loadingRowCount={2}>
        {() => <DayWorkouts date={date} workouts={workouts.filter((workout) => workout.date === date)} />}
      </QueryContent>
      <WorkoutLinks />
      {isSettingsOpen && <WorkoutSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </Screen>
  );
}
