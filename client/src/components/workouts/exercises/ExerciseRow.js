import { useNavigation } from '@react-navigation/native';
import { getExerciseById } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../common/ListRow';
import { MuscleThumbnail } from './MuscleThumbnail';

/** Opens the exercise's page unless onPress is given. The other props go to ListRow. */
export function ExerciseRow({ exerciseId, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, muscle, equipment } = getExerciseById(exerciseId);

  return (
    <ListRow
      leading={<MuscleThumbnail exerciseId={exerciseId} />}
      title={name}
      subtitle={`${t(`workouts.muscles.${muscle}`)} · ${t(`workouts.equipment.${equipment}`)}`}
      onPress={() => navigation.navigate('ExerciseView', { exerciseId })}
      {...rowProps}
    />
  );
}
