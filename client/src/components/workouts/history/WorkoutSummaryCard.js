import { useNavigation } from '@react-navigation/native';
import { calculateVolume, groupSetsByExercise } from '@thyme-left/domain/workouts';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { MuscleThumbnail } from '../exercises/MuscleThumbnail';

const MAX_THUMBNAIL_COUNT = 5;

/** A finished workout, which opens its log. */
export const WorkoutSummaryCard = memo(function WorkoutSummaryCard({ workout }) {
  const { id, name, date, durationSeconds, sets, recordSetIds } = workout;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatDuration, formatVolume } = useWorkoutText();
  const shownEntries = groupSetsByExercise(sets).slice(0, MAX_THUMBNAIL_COUNT);
  const figures = compact([
    durationSeconds && formatDuration(durationSeconds),
    t('workouts.setCount', { count: sets.length }),
    calculateVolume(sets) > 0 && formatVolume(sets),
  ]);

  return (
    <Card onPress={() => navigation.navigate('WorkoutLog', { workoutId: id })}>
      <Column gap="xs">
        <Row wraps justify="space-between">
          <AppText variant="caption" color="secondaryText">
            {formatDate(date, 'weekdayMonthDay')}
          </AppText>
          {recordSetIds.length > 0 && (
            <Badge tone="warning" icon="trophy" label={t('workouts.recordCount', { count: recordSetIds.length })} />
          )}
        </Row>
        <AppText variant="section">{name}</AppText>
        <AppText variant="label" color="success">
          {figures.join(' · ')}
        </AppText>
      </Column>
      <Row justify="space-between">
        <Row gap="xs">
          {shownEntries.map(({ exerciseId }) => (
            <MuscleThumbnail key={exerciseId} exerciseId={exerciseId} size={42} />
          ))}
        </Row>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
    </Card>
  );
});
