import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { listLoggedSets } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOCUS_THEME, SPACE } from '../../constants/theme';
import { useActiveWorkout } from '../../hooks/useActiveWorkout';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { ThemeContext } from '../../hooks/useTheme';
import { useTimers } from '../../hooks/useTimers';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { TimerTray } from '../timers/TimerTray';

/** Links to the workout in progress. It renders nothing when there is none. */
export function ResumeWorkoutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const today = useToday();
  const workout = useActiveWorkout();
  const timers = useTimers('rest');

  if (!workout) {
    return null;
  }
  const isStale = toCalendarDate(workout.activeAt) < today;
  const subtitle = isStale
    ? t('workouts.unfinished', { date: formatDate(workout.date, 'weekdayMonthDay') })
    : t('workouts.resume', { count: listLoggedSets(workout).length });

  return (
    <ThemeContext value={FOCUS_THEME}>
      <Card isFlush>
        <ListRow
          emoji="🏋️"
          title={workout.name}
          subtitle={subtitle}
          onPress={() => navigation.navigate('WorkoutSession', undefined, { pop: true })}
          style={styles.row}
        />
        {!isStale && timers.length > 0 && (
          <View style={styles.timers}>
            <TimerTray timers={timers} />
          </View>
        )}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.lg },
  timers: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
