import { useTranslation } from 'react-i18next';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { FollowProgramButton } from '../components/workouts/programs/FollowProgramButton';
import { ProgramMenuButton } from '../components/workouts/programs/ProgramMenuButton';
import { ProgramOverview } from '../components/workouts/programs/ProgramOverview';
import { useProgram } from '../hooks/useWorkoutQueries';

export function ProgramViewScreen({ route }) {
  const { t } = useTranslation();
  const query = useProgram(route.params.programId);
  const program = query.data;

  return (
    <Screen
      title={t('workouts.programs.title')}
      trailing={program && <ProgramMenuButton program={program} />}
      footer={program && <FollowProgramButton programId={program.id} />}
    >
      <QueryContent query={query}>
        {() =>
          program ? <ProgramOverview program={program} /> : <NoWorkoutsState textKey="workouts.programs.missing" />
        }
      </QueryContent>
    </Screen>
  );
}
