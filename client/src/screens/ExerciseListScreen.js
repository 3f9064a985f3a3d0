import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../components/common/Card';
import { Column } from '../components/common/Column';
import { Screen } from '../components/common/Screen';
import { ExerciseBrowser } from '../components/workouts/exercises/ExerciseBrowser';
import { ExerciseRow } from '../components/workouts/exercises/ExerciseRow';
import { SPACE } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';

function renderExercise(exerciseId) {
  return (
    <Card isFlush style={styles.card}>
      <ExerciseRow exerciseId={exerciseId} />
    </Card>
  );
}

export function ExerciseListScreen() {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();

  return (
    <Screen isScrollable={false} title={t('workouts.routes.ExerciseList.title')}>
      <Column fills style={styles.content}>
        <ExerciseBrowser renderExercise={renderExercise} bottomPadding={bottomInset + SPACE.sm} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.lg },
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
