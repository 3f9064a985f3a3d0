import { formatCountdown } from '@thyme-left/domain/cooking';
import { getElapsedSeconds } from '@thyme-left/domain/workouts';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { AppText } from '../../common/AppText';
import { Column } from '../../common/Column';
import { LinearProgress } from '../../common/LinearProgress';
import { Row } from '../../common/Row';
import { useSetProgress } from './useSetProgress';

const REFRESH_INTERVAL_MS = 1000;

/** The elapsed time, or the date of a backdated workout, and the share of sets that are logged. */
export function SessionProgress({ workout }) {
  const { formatDate } = useFormat();
  const now = useNow(REFRESH_INTERVAL_MS);
  const { progress, progressText } = useSetProgress(workout);

  return (
    <Column gap="sm">
      <Row wraps justify="space-between">
        <AppText variant="section" style={styles.time}>
          {workout.isBackdated
            ? formatDate(workout.date, 'weekdayMonthDay')
            : formatCountdown(getElapsedSeconds(workout, now))}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {progressText}
        </AppText>
      </Row>
      <LinearProgress progress={progress} height={6} label={progressText} />
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
