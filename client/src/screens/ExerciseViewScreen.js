import { getExerciseById } from '@thyme-left/domain/workouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/common/Notice';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { StepSection } from '../components/recipes/view/StepSection';
import { ExerciseOverview } from '../components/workouts/exercises/ExerciseOverview';
import { ExerciseProgress } from '../components/workouts/exercises/ExerciseProgress';
import { useExerciseHistory } from '../hooks/useWorkoutQueries';

const TABS = ['instructions', 'progress'];

export function ExerciseViewScreen({ route }) {
  const { exerciseId, tab: initialTab = 'instructions' } = route.params;
  const { t } = useTranslation();
  const [tab, setTab] = useState(initialTab);
  const exercise = getExerciseById(exerciseId);
  const query = useExerciseHistory(exerciseId);
  const tabOptions = TABS.map((value) => ({ value, label: t(`workouts.exercise.${value}`) }));

  return (
    <Screen title={exercise.name}>
      <SegmentedControl label={exercise.name} options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'instructions' ? (
        <>
          <ExerciseOverview exercise={exercise} />
          <StepSection steps={exercise.instructions} />
          <Notice message={t('workouts.exercise.caution')} />
        </>
      ) : (
        <QueryContent query={query}>
          {(history) => <ExerciseProgress exerciseId={exerciseId} history={history} />}
        </QueryContent>
      )}
    </Screen>
  );
}
