import { BUILT_IN_PROGRAMS } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { ProgramRow } from '../components/workouts/programs/ProgramRow';
import { useCustomPrograms } from '../hooks/useWorkoutQueries';

export function ProgramListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useCustomPrograms();

  return (
    <Screen
      title={t('workouts.routes.ProgramList.title')}
      footer={
        <Button
          grows
          icon="add"
          label={t('workouts.programs.create')}
          onPress={() => navigation.navigate('ProgramEditor')}
        />
      }
    >
      <QueryContent query={query}>
        {(customPrograms) =>
          [...customPrograms, ...BUILT_IN_PROGRAMS].map((program) => <ProgramRow key={program.id} program={program} />)
        }
      </QueryContent>
    </Screen>
  );
}
