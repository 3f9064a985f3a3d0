import { useHasActiveWorkout } from '../../../hooks/useActiveWorkout';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { useProgram } from '../../../hooks/useWorkoutQueries';
import { QueryContent } from '../../common/QueryContent';
import { WorkoutSummaryCard } from '../history/WorkoutSummaryCard';
import { RestDayCard } from './RestDayCard';
import { StartWorkoutSection } from './StartWorkoutSection';

/** The finished workouts of date, and the controls that start or log one. */
export function DayWorkouts({ date, workouts }) {
  const isToday = date === useToday();
  const hasActiveWorkout = useHasActiveWorkout();
  const programQuery = useProgram(useProfile((profile) => profile.workoutProgramId));

  return (
    <QueryContent query={programQuery} loadingRowCount={2}>
      {(program) => (
        <>
          {workouts.map((workout) => (
            <WorkoutSummaryCard key={workout.id} workout={workout} />
          ))}
          {isToday && !hasActiveWorkout && <StartWorkoutSection program={program} />}
          {!isToday && workouts.length === 0 && <RestDayCard date={date} program={program} />}
        </>
      )}
    </QueryContent>
  );
}
