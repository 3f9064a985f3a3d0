import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { ExerciseRow } from '../exercises/ExerciseRow';

/** Opens the progress of the record's exercise. A narrow screen has no room for the badge beside the name. */
export function PersonalRecordCard({ record }) {
  const { exerciseId } = record;
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const dateText = useFormat().formatDate(record.date, 'full');
  const resultText = useWorkoutText().formatSet(record);

  return (
    <Card isFlush>
      <ExerciseRow
        exerciseId={exerciseId}
        subtitle={isNarrow ? `${resultText} · ${dateText}` : dateText}
        detail={!isNarrow && <Badge tone="warning" icon="trophy" label={resultText} />}
        trailing={null}
        onPress={() => navigation.navigate('ExerciseView', { exerciseId, tab: 'progress' })}
      />
    </Card>
  );
}
