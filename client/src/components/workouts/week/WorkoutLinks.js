import { useNavigation } from '@react-navigation/native';
import { EXERCISES } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';

const LINKS = [
  { routeName: 'ProgramList', emoji: '📋' },
  { routeName: 'ExerciseList', emoji: '💪' },
  { routeName: 'PersonalRecords', emoji: '🏆' },
  { routeName: 'PastWorkouts', emoji: '📖' },
];

export function WorkoutLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      {LINKS.map(({ routeName, emoji }) => (
        <ListRow
          key={routeName}
          emoji={emoji}
          title={t(`workouts.routes.${routeName}.title`)}
          subtitle={t(`workouts.routes.${routeName}.subtitle`, { exerciseCount: EXERCISES.length })}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
}
