import { useNavigation } from '@react-navigation/native';
import { listLoggedSets } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FOCUS_THEME, SPACE } from '../../constants/theme';
import { useActiveWorkout } from '../../hooks/useActiveWorkout';
import { ThemeContext } from '../../hooks/useTheme';
import { useTimers } from '../../hooks/useTimers';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { TimerTray } from '../timers/TimerTray';

/** Links to the workout in progress. It renders nothing when there is none. */
export function ResumeWorkoutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workout = useActiveWorkout();
  const timers = useTimers('rest');

  if (!workout) {
    return null;
  }
  return (
    <ThemeContext value={FOCUS_THEME}>
      <Card isFlush>
        <ListRow
          emoji="🏋️"
          title={workout.name}
          subtitle={t('workouts.resume', { count: listLoggedSets(workout).length })}
          onPress={() => navigation.navigate('WorkoutSession', undefined, { pop: true })}
          style={styles.row}
        />
        {timers.length > 0 && (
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
